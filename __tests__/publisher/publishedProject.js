// Importing this gives each test its own project, where `desk` has published version 1 with 30 vehicles.
import { createHash } from 'node:crypto';

import { done, openDesk, writtenVehicles } from '../support/editorDesk.js';
import { startTestProject } from '../support/testProject.js';

export let project;
export let desk;

export const deskWith = (vehicleCount) =>
  openDesk({ vehicles: writtenVehicles(vehicleCount) }, project.settings);
export const stepOf = ({ method, url }) =>
  `${method} ${/content\/([^?]+)/.exec(url)[1].replace(/-\w+\.jpg/, '')}`;
export const writes = () => project.requests.map(stepOf).filter((step) => !step.startsWith('GET'));

export async function stored(name) {
  const { data, error } = await project.bucket.download(name);
  expect(error).toBeNull();
  return Buffer.from(await data.arrayBuffer());
}

/** What a phone would get, which must be whole. */
export async function liveBundle() {
  const manifest = JSON.parse(await stored('manifest.json'));
  const body = await stored(manifest.url);
  const bundle = JSON.parse(body);
  expect(manifest).toMatchObject({
    version: bundle.version,
    bytes: body.length,
    sha256: createHash('sha256').update(body).digest('hex'),
  });
  return bundle;
}

export async function expectLive(version, vehicleCount) {
  const bundle = await liveBundle();
  expect({ version: bundle.version, vehicleCount: bundle.vehicles.length }).toEqual({
    version,
    vehicleCount,
  });
}

beforeEach(async () => {
  project = await startTestProject();
  desk = deskWith(30);
  expect(await desk.run('publish')).toMatchObject(done('Version 1 is live.'));
  project.requests.length = 0;
});

afterEach(() => project.stop());
