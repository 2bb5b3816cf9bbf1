import { done, refused, writtenVehicles } from '../support/editorDesk.js';
import { desk, deskWith, expectLive, liveBundle, project, stored, writes } from './publishedProject.js';

/** As the tool of release 1.0.0 does it: unsigned, and with no record. */
const publishAs = async (version) =>
  project.publish({ ...(await liveBundle()), version }, { signature: undefined });

describe('with the manifest deleted at version 41', () => {
  beforeEach(async () => {
    await publishAs(9);
    await publishAs(41);
    await project.bucket.remove(['manifest.json']);
  });

  it('publishes the same content as version 42', async () => {
    expect(await desk.run('publish')).toMatchObject(done('is missing. Continuing from version 41'));
    await expectLive(42, 30);
  });

  it('still asks before a loss', async () => {
    expect(await deskWith(3).run('publish')).toMatchObject(refused('vehicles: 27 removed'));
    expect(writes()).toEqual([]);
  });

  it("finds the highest bundle past the listing's first page", async () => {
    for (let index = 0; index < 100; index++) await project.put(`a-${index}.json`, '{}');
    await desk.run('publish');
    await expectLive(42, 30);
  });
});

it('goes above the newest release when an older manifest has been put back', async () => {
  const older = await stored('manifest.json');
  desk.edit({ vehicles: writtenVehicles(31) });
  await desk.run('publish');
  await project.put('manifest.json', older);
  expect(await desk.run('publish')).toMatchObject(done('has gone back to version 1'));
  await expectLive(3, 31);
});

it('publishes after, and rolls back to, a version that is a timestamp', async () => {
  await publishAs(20270107120000);
  await deskWith(31).run('publish');
  expect(await desk.run('rollback', '20270107120000', '--yes')).toMatchObject({
    status: 0,
    stderr: expect.not.stringContaining('never'),
  });
  await expectLive(20270107120002, 30);
});

it.each([2 ** 53 - 2, 2 ** 53 - 1])('refuses to follow version %d', async (version) => {
  await publishAs(version);
  expect(await deskWith(31).run('publish')).toMatchObject(refused('Versions end at 9007199254740990'));
  expect(writes()).toEqual([]);
});

it('says that a version was never live before rolling back to it', async () => {
  const first = await liveBundle();
  await project.put(
    'bundle-2.json',
    JSON.stringify({ ...first, version: 2, vehicles: first.vehicles.reverse() }),
  );
  expect(await desk.run('rollback', '2')).toMatchObject(refused('Version 2 was never live'));
  await deskWith(31).run('publish');
  expect(await desk.run('rollback', '2', '--yes')).toMatchObject({
    ...done('Version 4 is live.'),
    stderr: expect.stringContaining('Version 2 was never live'),
  });
});

it('says that it cannot tell, for a version from before the records', async () => {
  await deskWith(31).run('publish');
  await project.bucket.remove(['manifest-1.json']);
  expect(await desk.run('rollback', '1')).toMatchObject(refused('Version 1 may never have been live'));
});
