import { cpSync, rmSync } from 'node:fs';

import {
  done,
  inSpanishToo,
  refused,
  writtenNews,
  writtenRule,
  writtenVehicle,
  writtenVehicles,
} from '../support/editorDesk.js';
import { desk, deskWith, expectLive, liveBundle, project, writes } from './publishedProject.js';

const RECEIPT = 'content/published.json';

const withFirst = (changes, count = 30) => ({
  vehicles: [writtenVehicle(1, changes), ...writtenVehicles(count).slice(1)],
});

async function publishEdit(editor, tables, ...options) {
  editor.edit(tables);
  project.requests.length = 0;
  return editor.run('publish', ...options);
}

function cloneOf(editor, { hasReceipt = true } = {}) {
  const clone = deskWith(1);
  cpSync(editor.pathTo('content'), clone.pathTo('content'), { recursive: true });
  if (!hasReceipt) rmSync(clone.pathTo(RECEIPT));
  return clone;
}

describe('a loss', () => {
  const girona = { ineCode: '17079', name: 'Girona', verifiedAt: '2026-09-22', sourceRef: 'Made up' };
  const townRules = inSpanishToo({ ...girona, verified: true, localRules: 'Made up' }, 'localRules');
  const withSecondRule = (changes) => ({ rules: [writtenRule(), writtenRule({ id: 'pace', ...changes })] });

  it.each([
    ['vehicles: 1 removed\n  q9030', { vehicles: writtenVehicles(29) }],
    ['vehicles: 1 no longer certified\n  q9001', withFirst({ certificateStatus: 'unknown' })],
    ['rules: 1 removed\n  pace', { rules: [writtenRule()] }],
    ['rules: 1 no longer in force\n  pace', withSecondRule({ effectiveFrom: '2201-01-02' })],
    ['rules: 1 no longer tested\n  pace', withSecondRule({ field: null, operator: null })],
    ['infractions: 1 removed\n  too-fast', { infractions: [] }],
    ['news: 1 removed\n  hello', { news: [] }],
    ['municipalities: 1 left without local rules\n  17079  Girona', { municipalities: [] }],
  ])('needs a yes: %j', async (loss, tables) => {
    await publishEdit(desk, { ...withSecondRule(), news: [writtenNews()], municipalities: [townRules] });
    expect(await publishEdit(desk, tables)).toMatchObject(refused(`Users would lose this:\n${loss}`));
    expect(writes()).toEqual([]);
    expect(await desk.run('publish', '--yes')).toMatchObject(done('Version 3 is live.'));
  });
});

describe.each([
  ['with', true],
  ['without', false],
])('a checkout %s a receipt', (_name, hasReceipt) => {
  it("stops, even with --yes, and names what it would undo of colleagues' publications", async () => {
    const stale = cloneOf(desk, { hasReceipt });
    await publishEdit(desk, withFirst({ massKg: 16 }, 29), '--yes');
    await publishEdit(desk, { news: [writtenNews()] });

    const result = await publishEdit(stale, { rules: [writtenRule({ value: 30 })] }, '--yes');

    expect(result).toMatchObject(refused('lacks changes published after version 1 (version 3 is live)'));
    expect(result.stderr.match(/^ {2}.*/gm)).toEqual([
      '  vehicles: q9001  Zorzal Brisa 1: would lose its new massKg',
      '  vehicles: q9030  Zorzal Brisa 30: would come back',
      '  news: hello  Test news: would be removed',
    ]);
    expect(writes()).toEqual([]);
    await stale.run('publish', '--yes', '--overwrite');
    await expectLive(4, 30);
  });

  it('publishes a further change to what it has pulled', async () => {
    await publishEdit(desk, withFirst({ massKg: 16 }, 31));
    const fresh = cloneOf(desk, { hasReceipt });
    expect(await publishEdit(fresh, withFirst({ massKg: 17 }, 32))).toMatchObject(done('Version 3 is live.'));
  });
});

describe('the receipt', () => {
  it('shows that two editors changed one field from the same start', async () => {
    const stale = cloneOf(desk);
    await publishEdit(desk, withFirst({ massKg: 16 }));
    expect(await publishEdit(stale, withFirst({ massKg: 17 }))).toMatchObject(refused('its new massKg'));
  });

  it("may be behind, if the colleague's content has come without it", async () => {
    const behind = cloneOf(desk);
    const aliases = ['Aire', 'Soplo'].map((name) => ({ name, confirmed: true }));
    await publishEdit(desk, withFirst({ aliases: aliases.slice(0, 1) }, 31));
    expect(await publishEdit(behind, withFirst({ aliases }, 32))).toMatchObject(done('Version 3 is live.'));
  });

  it('lets an editor take back their own change, but not a rollback of it', async () => {
    await publishEdit(desk, withFirst({ massKg: 16 }));
    expect(await publishEdit(desk, withFirst())).toMatchObject(done('Version 3 is live.'));
    await desk.run('rollback', '2');
    expect(await desk.run('publish')).toMatchObject(refused('its new massKg'));
  });

  it('shows that a colleague has put the rows in another order', async () => {
    const stale = cloneOf(desk);
    await publishEdit(desk, { vehicles: writtenVehicles(30).reverse() });
    expect(await publishEdit(stale, { news: [writtenNews()] })).toMatchObject(
      refused('vehicles: would lose its new order'),
    );
  });

  it('is not written by a dry run', async () => {
    const before = desk.read(RECEIPT);
    await publishEdit(desk, withFirst({ massKg: 16 }), '--dry-run');
    expect(desk.read(RECEIPT)).toBe(before);
  });
});

it('asks when a legal date moves and a text still gives the old one', async () => {
  const withDeadline = (day) => ({
    limits: [{ id: 'deadline', day }],
    news: [writtenNews({ body: 'By 9 May 2031' })],
  });
  await publishEdit(desk, withDeadline('2031-05-09'));
  expect(await publishEdit(desk, withDeadline('2031-11-09'))).toMatchObject(
    refused('to 2031-11-09, and these may still give the old date:\nnews: 1 to read again\n  hello'),
  );
  expect(writes()).toEqual([]);
});

it('keeps a table that a newer tool has published', async () => {
  await project.publish(
    { ...(await liveBundle()), version: 2, recalls: [{ id: 'fork' }] },
    { signature: undefined },
  );
  expect(await publishEdit(desk, withFirst({ massKg: 16 }))).toMatchObject(refused('recalls: fork'));
});

it("publishes nothing while the computer's clock is wrong", async () => {
  project.intercept = (request, response, forward) =>
    request.url.includes('/list/')
      ? response.writeHead(200, { date: 'Wed, 01 Jan 2025 00:00:00 GMT' }).end('[]')
      : forward();
  expect(await publishEdit(desk, withFirst({ massKg: 16 }))).toMatchObject(refused("This computer's clock"));
  expect(writes()).toEqual([]);
});
