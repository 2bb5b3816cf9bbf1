import { createClient } from '@supabase/supabase-js';

import { editorClient } from '../../dev/emulator.js';
import { CLIENT_OPTIONS } from '../../domain/backendSettings.js';
import { CONTENT_BUCKET } from '../../domain/bundle/format.js';
import { done, JPEG, openDesk, refused, writtenVehicle, writtenVehicles } from '../support/editorDesk.js';
import {
  desk,
  deskWith,
  expectLive,
  liveBundle,
  project,
  stepOf,
  stored,
  writes,
} from './publishedProject.js';

describe('publish', () => {
  it('shows the difference, uploads photos and bundle, reads it back and only then writes the manifest, uncached', async () => {
    desk.edit({ vehicles: [writtenVehicle(2, { massKg: 15 }), ...writtenVehicles(31).slice(2)] });
    desk.write('content/photos/q9031.jpg', JPEG);
    const caching = {};
    project.intercept = (request, _response, forward) => {
      caching[stepOf(request)] = request.headers['cache-control'];
      forward();
    };

    const { stdout } = await desk.run('publish', '--yes');

    expect(stdout).toContain('vehicles: 1 added\n  q9031  Zorzal Brisa 31\nvehicles: 1 removed\n  q9001');
    expect(stdout).toContain('vehicles: 1 changed in massKg\n  q9002');
    expect(writes()).toEqual([
      'POST photos/q9031',
      'POST bundle-2.json',
      'POST manifest.json',
      'POST manifest-2.json',
    ]);
    expect(project.requests.map(stepOf).join()).toContain('POST bundle-2.json,GET bundle-2.json');
    expect(caching).toMatchObject({
      'POST bundle-2.json': 'max-age=31536000',
      'POST manifest.json': 'max-age=0',
    });
    expect(await stored((await liveBundle()).vehicles.at(-1).photoUrl)).toEqual(JPEG);
  });

  it('writes nothing when nothing changed or in a dry run, but publishes a new order', async () => {
    expect(await desk.run('publish')).toMatchObject(done('Nothing changed: version 1 stays live.'));
    desk.edit({ vehicles: writtenVehicles(30).reverse() });
    expect(await desk.run('publish', '--dry-run')).toMatchObject(done('Only the order'));
    expect(writes()).toEqual([]);
    expect(await desk.run('publish')).toMatchObject(done('Version 2 is live.'));
  });

  it('publishes nothing invalid', async () => {
    desk.edit({ rules: [] });
    expect(await desk.run('publish', '--yes')).toMatchObject(refused('There are no rules'));
    expect(writes()).toEqual([]);
  });

  it('takes its settings from .env, unless the environment has them', async () => {
    const { EXPO_PUBLIC_SUPABASE_URL, SUPABASE_SECRET_KEY } = project.settings;
    const home = openDesk({ vehicles: writtenVehicles(31) }, { EXPO_PUBLIC_SUPABASE_URL });
    expect(await home.run('publish')).toMatchObject(refused('Set SUPABASE_SECRET_KEY'));
    home.write('content/photos/q9001.jpg', JPEG);
    home.write('.env', 'SUPABASE_SECRET_KEY=sb_secret_mistyped');
    expect(await home.run('publish')).toMatchObject(refused('Check that SUPABASE_SECRET_KEY'));
    home.write('.env', `EXPO_PUBLIC_SUPABASE_URL=unusable\nSUPABASE_SECRET_KEY=${SUPABASE_SECRET_KEY}`);
    const result = await home.run('publish');
    expect(result).toMatchObject(done('Version 2 is live.'));
    expect(result.stdout + result.stderr).not.toContain(SUPABASE_SECRET_KEY);
  });

  it('says to apply the migrations when the project has no bucket', async () => {
    await project.bucket.remove(['manifest.json', 'manifest-1.json', 'bundle-1.json']);
    await editorClient(project.settings).storage.deleteBucket(CONTENT_BUCKET);
    desk.write('content/photos/q9001.jpg', JPEG);
    expect(await desk.run('publish')).toMatchObject(refused('Apply the migrations'));
  });

  it('repairs a damaged live bundle once confirmed', async () => {
    await project.put('bundle-1.json', '{}');
    expect(await desk.run('publish')).toMatchObject(refused('without seeing the difference'));
    await desk.run('publish', '--yes');
    await expectLive(2, 30);
  });
});

describe('rollback', () => {
  it("publishes an earlier version's content as a new version, asking first if that removes rows", async () => {
    const first = await liveBundle();
    await deskWith(45).run('publish');
    expect(await desk.run('rollback', '1')).toMatchObject(refused('vehicles: 15 removed'));
    expect(await desk.run('rollback', '1', '--yes')).toMatchObject(done('Version 3 is live.'));
    expect(await liveBundle()).toEqual({
      ...first,
      version: 3,
      publishedAt: expect.not.stringContaining(first.publishedAt),
    });
  });

  it('writes nothing for the live content, an absent version or a damaged one', async () => {
    expect(await desk.run('rollback', '1')).toMatchObject(done('Nothing changed'));
    expect(await desk.run('rollback', '2')).toMatchObject(refused('There is no version 2'));
    await project.put('bundle-1.json', '{"version":1}');
    expect(await desk.run('rollback', '1', '--yes')).toMatchObject(refused('Version 1, vehicles'));
    expect(writes()).toEqual([]);
  });
});

it("keeps the app's key from writing to the bucket that the migration creates", async () => {
  const { storage } = createClient(
    project.emulatorUrl(''),
    project.settings.EXPO_PUBLIC_SUPABASE_KEY,
    CLIENT_OPTIONS,
  );
  const { error } = await storage
    .from(CONTENT_BUCKET)
    .upload('written-by-the-app.json', '{}', { contentType: 'application/json' });
  expect(error.statusCode).toBe('403');
});
