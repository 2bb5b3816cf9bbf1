import { clearCheckRecords, listCheckRecords, saveCheckRecord } from '../../db/checkRecords';
import { replaceContent } from '../../db/contentReplace';
import { deleteMyVehicle, listMyVehicles, saveMyVehicle, updateMyVehicles } from '../../db/myVehicles';
import { validateBundle } from '../../domain/bundle/validate';
import { withEdits } from '../../domain/savedVehicle';
import { madeUpBundle, madeUpVehicle } from '../support/madeUpContent';
import { relaunch, reinstall } from '../support/updateScenario';

const NOW = '2027-01-08T10:00:00Z';

function installCatalog(...ids) {
  const vehicles = ids.map((id) => madeUpVehicle({ id, certificateNo: null, certificateStatus: 'none' }));
  return replaceContent(validateBundle(madeUpBundle({ vehicles }), { installed: {} }), {
    etag: 'e',
    downloadedAt: NOW,
  });
}

const edit = (id, edits) => updateMyVehicles([id], (saved) => withEdits(saved, edits, []), NOW);

beforeEach(async () => {
  await reinstall();
  await installCatalog('a', 'b', 'c');
  await saveMyVehicle({ id: 'stays', nickname: 'Stays', vehicleId: 'a' }, NOW);
  await saveMyVehicle({ id: 'goes', nickname: 'Goes', vehicleId: 'b' }, NOW);
});

test('edits of different fields, made at once, are all kept', async () => {
  await Promise.all([edit('stays', { notes: 'New tyres' }), edit('stays', { doneSteps: ['insure'] })]);
  expect((await listMyVehicles())[0]).toMatchObject({ notes: 'New tyres', doneSteps: ['insure'] });
});

test('editing a deleted vehicle fails, and does not bring it back', async () => {
  await deleteMyVehicle('goes');
  await expect(edit('goes', { notes: 'Late' })).rejects.toThrow('has been deleted');
  expect(await listMyVehicles()).toMatchObject([{ id: 'stays' }]);
});

describe('a saved vehicle whose entry is gone', () => {
  const links = async () => (await listMyVehicles()).map((saved) => [saved.vehicleId, saved.formerVehicleId]);
  const STILL_LINKED = ['a', null];

  beforeEach(() => installCatalog('a', 'c'));

  test('is the only one unlinked, through restarts and further updates', async () => {
    await relaunch();
    await installCatalog('a');
    expect(await links()).toEqual([STILL_LINKED, [null, 'b']]);
  });

  test('gets its link back when the entry returns, even after an edit', async () => {
    await edit('goes', { notes: 'New tyres' });
    await installCatalog('a', 'b');
    expect(await links()).toEqual([STILL_LINKED, ['b', null]]);
  });

  test.each(['c', null])('keeps the link that its owner has chosen since: %s', async (vehicleId) => {
    await edit('goes', { vehicleId });
    await installCatalog('a', 'b', 'c');
    expect(await links()).toEqual([STILL_LINKED, [vehicleId, null]]);
  });
});

describe('the history', () => {
  const CHECK = { vehicleId: 'a', myVehicleId: null, ineCode: null, resultSummary: { pass: 1 }, shown: {} };
  const record = (id, changes) => saveCheckRecord({ ...CHECK, id, ...changes }, NOW);
  const listed = async (field) => (await listCheckRecords({ limit: 30, offset: 0 })).map((row) => row[field]);

  test('holds a result once, at its latest showing', async () => {
    await record('first');
    await record('in Madrid', { ineCode: '28079' });
    await record('failed', { shown: { state: 'fail' } });
    await record('again');
    expect(await listed('id')).toEqual(['again', 'failed', 'in Madrid']);
  });

  test('marks a deleted vehicle and a removed model, but not a scooter that was never listed', async () => {
    await record('deleted', { myVehicleId: 'stays' });
    await record('removed', { vehicleId: 'b' });
    await record('unlinked', { vehicleId: 'b', myVehicleId: 'goes' });
    await record('unlisted', { vehicleId: null });
    await deleteMyVehicle('stays');
    await installCatalog('a');
    expect(await listed('isVehicleRemoved')).toEqual([false, false, true, true]);
  });

  test('is cleared without the saved vehicles', async () => {
    await record('first', { myVehicleId: 'stays' });
    await clearCheckRecords();
    expect(await listed('id')).toEqual([]);
    expect(await listMyVehicles()).toHaveLength(2);
  });
});
