// Importing this gives each test its own project, where `desk` has published version 1 with 30 vehicles.
import { createHash } from 'node:crypto';

import { writeReceipt } from '../../publisher/receipts.js';
import { done, openDesk, writtenVehicles } from '../support/editorDesk.js';
import { startTestProject } from '../support/testProject.js';

export let project;
export let desk;

export const deskWith = (vehicleCount) =>
  openDesk({ vehicles: writtenVehicles(vehicleCount) }, project.settings);
export function stepOf({ method, url }) {
  const object = /content\/([^?]+)/.exec(url)?.[1];
  return object ? `${method} ${object.replace(/-\w+\.jpg/, '')}` : 'GET the list';
}
export const writes = () => project.requests.map(stepOf).filter((step) => !step.startsWith('GET'));

export async function stored(name) {
  const { data, error } = await project.bucket.download(name);
  expect(error).toBeNull();
  return Buffer.from(await data.arrayBuffer());
}

export const liveManifest = async () => JSON.parse(await stored('manifest.json'));

/** What a phone would get, which must be whole. */
export async function liveBundle() {
  const manifest = await liveManifest();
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

// The tool publishes it once for each file of tests. The other tests get a copy, which is much faster.
let firstVersion;

async function publishFirstVersion() {
  expect(await desk.run('publish')).toMatchObject(done('Version 1 is live.'));
  const { data: objects } = await project.bucket.list();
  firstVersion = await Promise.all(objects.map(async ({ name }) => [name, await stored(name)]));
}

async function copyFirstVersion() {
  await Promise.all(firstVersion.map(([name, body]) => project.put(name, body)));
  writeReceipt(desk.pathTo('content'), project.url, await liveManifest());
}

beforeEach(async () => {
  project = await startTestProject();
  desk = deskWith(30);
  await (firstVersion ? copyFirstVersion() : publishFirstVersion());
  project.requests.length = 0;
});

afterEach(() => project.stop());
