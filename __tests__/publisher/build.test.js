import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import {
  done,
  inSpanishToo,
  JPEG,
  openDesk,
  refused,
  writtenRule,
  writtenVehicle,
} from '../support/editorDesk.js';
import { madeUpBundle, madeUpRule, madeUpVehicle } from '../support/madeUpContent.js';

const uncertified = { certificateNo: null, certificateStatus: 'none' };

describe('build', () => {
  it('writes a manifest that describes the bundle, and the same bytes every time', async () => {
    const desks = [openDesk(), openDesk()];
    await Promise.all(desks.map((desk) => desk.build('--bundle-version', '7')));
    const body = desks[1].read('out/bundle-7.json');
    expect(JSON.parse(desks[0].read('out/manifest.json'))).toMatchObject({
      version: 7,
      publishedAt: '2026-09-22T12:00:00Z',
      url: 'bundle-7.json',
      sha256: createHash('sha256').update(body).digest('hex'),
      bytes: Buffer.byteLength(body),
      schemaVersion: 1,
    });
    expect(body).not.toContain(':null');
  });

  it('derives the category and certified equipment, and withholds shop weights from 50 kg', async () => {
    const { vehicles } = await openDesk({
      vehicles: [
        writtenVehicle(1, { massKg: 49.9 }),
        writtenVehicle(2, { use: 'cargo', massKg: 50 }),
        writtenVehicle(3, { ...uncertified, use: 'cargo', maxSpeedKmh: 26 }),
      ],
      rules: [writtenRule(), writtenRule({ id: 'mass', field: 'massKg', operator: 'lt', value: 50 })],
    }).build();
    expect(
      vehicles.map((each) => [each.category, each.massKg, each.hasLights, each.hasBell, each.hasReflectors]),
    ).toEqual([
      ['A', 49.9, true, true, true],
      ['B', undefined, true, true, true],
      ['other', 14.5, undefined, undefined, undefined],
    ]);
  });

  it('leaves draft local rules out', async () => {
    const draft = inSpanishToo(
      { ineCode: '28079', localRules: 'Hearsay', sourceRef: 'A blog' },
      'localRules',
    );
    const { municipalities } = await openDesk({ municipalities: [draft] }).build();
    expect(municipalities.filter(({ ineCode }) => ineCode === '28079')).toEqual([
      { ineCode: '28079', name: 'Madrid', province: 'Madrid', population: expect.any(Number) },
    ]);
  });

  it('names a photo by its content', async () => {
    const desk = openDesk();
    const names = [];
    for (const picture of [JPEG, Buffer.concat([JPEG, JPEG])]) {
      desk.write('content/photos/q9001.jpg', picture);
      const [{ photoUrl }] = (await desk.build()).vehicles;
      expect(photoUrl).toMatch(/^photos\/q9001-[0-9a-f]+\.jpg$/);
      expect(readFileSync(desk.pathTo(`out/${photoUrl}`))).toEqual(picture);
      names.push(photoUrl);
    }
    expect(names[1]).not.toBe(names[0]);
  });

  it('refuses an unofficial figure that would fail a certified model, and writes nothing', async () => {
    const tooFast = { figuresTrust: 'comparator', maxSpeedKmh: 45 };
    const desk = openDesk({
      vehicles: [writtenVehicle(1, { ...tooFast, ...uncertified }), writtenVehicle(2, tooFast)],
    });
    const result = await desk.run('build', '--out', 'out');
    expect(result).toMatchObject(refused('row 2 (q9002), maxSpeedKmh: This unofficial figure'));
    expect(result.stderr).toContain('1 problem found');
    expect(existsSync(desk.pathTo('out'))).toBe(false);
  });
});

describe('check', () => {
  const secondVehicle = (changes) => ({ vehicles: [writtenVehicle(1), writtenVehicle(2, changes)] });

  it('names the file, line, row and field of every error', async () => {
    const desk = openDesk({ ...secondVehicle({ massKg: '14,5' }), news: [{ id: 'hello' }] });
    const line = desk.read('content/vehicles.yaml').split('\n').indexOf('  massKg: 14,5') + 1;
    const result = await desk.run('check');
    expect(result).toMatchObject(refused(`vehicles.yaml:${line}, row 2 (q9002), massKg: `));
    expect(result.stderr).toContain('news.yaml:1, row 1 (hello), title: ');
  });

  it.each([
    ['id: "q9001" is used twice', secondVehicle({ id: 'q9001' })],
    ['id: Use lower-case', secondVehicle({ id: 'Q 9002' })],
    ['masKg: There is no such field', secondVehicle({ masKg: 12 })],
    ['use: Expected personal or cargo', secondVehicle({ use: 'goods' })],
    ['category: It follows from', secondVehicle({ category: 'B' })],
    ['photoUrl: Leave it out', secondVehicle({ photoUrl: 'picture.jpg' })],
    ['powerW: Expected 20 to 30000', secondVehicle({ powerW: 1.5 })],
    ['certificateNo: A certified model needs it', secondVehicle({ certificateNo: null })],
    ['figuresSourceRef: A vehicle with figures needs it', secondVehicle({ figuresSourceRef: null })],
    ['vehicles.yaml: There are no vehicles', { vehicles: [] }],
    ['relatedRuleIds: No rule has the id "speed"', { rules: [writtenRule({ id: 'pace' })] }],
    ['translations.es.body: The Spanish text is missing', { rules: [madeUpRule()] }],
    ['field: Vehicles have no "speed"', { rules: [writtenRule({ field: 'speed' })] }],
    ['operator: A rule that tests a field', { rules: [writtenRule({ operator: null })] }],
    [
      'appliesTo.category: There is no such field',
      { rules: [writtenRule({ appliesTo: { category: 'B' } })] },
    ],
    [
      'sourceRef: A verified municipality needs it',
      { municipalities: [{ ineCode: '28079', name: 'Madrid', verified: true }] },
    ],
    ['row 1 (28999), name: ', { municipalities: [{ ineCode: '28999' }] }],
  ])('reports %s', async (words, tables) => {
    expect(await openDesk(tables).run('check')).toMatchObject(refused(words));
  });

  it.each([
    ['news.yaml:2: Not valid YAML', 'news.yaml', '- id: hello\n  title: Today: news\n'],
    ['news.yaml:1: Expected a list of rows', 'news.yaml', 'id: hello\n'],
    ['news.yaml:1: Expected a row', 'news.yaml', '- hello\n'],
    ['news.yaml:2: A text that starts with * needs quotes', 'news.yaml', '- id: hello\n  body: **Bold**\n'],
    ['Save the file as UTF-8', 'news.yaml', Buffer.from('- title: Más', 'latin1')],
    ["after its vehicle's id", 'photos/q7777.jpg', JPEG],
    ['not a JPEG', 'photos/q9001.jpg', 'Text'],
    ['up to 500 KB', 'photos/q9001.jpg', 'x'.repeat(500_001)],
  ])('reports %s', async (words, file, body) => {
    const desk = openDesk();
    desk.write(`content/${file}`, body);
    expect(await desk.run('check')).toMatchObject(refused(words));
  });

  it.each([
    ['a valid bundle', JSON.stringify(madeUpBundle()), done('is valid: 3 vehicles')],
    [
      'an invalid row',
      JSON.stringify(madeUpBundle({ vehicles: [madeUpVehicle({ brand: 7 })] })),
      refused('b.json, vehicles, row 1 (q9001), brand: '),
    ],
    ['a cut file', '{"version":', refused('b.json is not JSON')],
    ['JSON that is no bundle', 'null', refused('b.json: ')],
  ])('judges %s', async (_name, body, outcome) => {
    const desk = openDesk();
    desk.write('b.json', body);
    expect(await desk.run('check', 'b.json')).toMatchObject(outcome);
  });
});

it.each([
  ['--help', done('rollback')],
  ['check', done('is valid')],
  ['check absent.json', refused('error: ENOENT: no such file')],
  ['publish', refused('Set EXPO_PUBLIC_SUPABASE_URL')],
  ['build', { status: 2 }],
  ['rollback last', { status: 2 }],
  ['deploy', { status: 2 }],
])('gives "%s" its exit code', async (words, outcome) => {
  expect(await openDesk().run(...words.split(' '))).toMatchObject(outcome);
});
