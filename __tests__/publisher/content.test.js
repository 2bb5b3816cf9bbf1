import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { parse } from 'yaml';

import { assess } from '../../domain/answer/assess.js';
import { CONTENT_TABLES, REQUIRED_TABLES } from '../../domain/bundle/format.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import { isForUncertified } from '../../domain/check/chooseRules.js';
import { hasEnded, isUpcoming } from '../../domain/check/legalDay.js';
import { appliesToType } from '../../domain/check/vehicleTypes.js';
import { openDesk } from '../support/editorDesk.js';

const desk = openDesk();
let published;
let bundle;

beforeAll(async () => {
  published = await desk.build('--content', path.resolve('content'));
  bundle = validateBundle(published).bundle;
});

const idsOf = (rows) => rows.map(({ id }) => id);
const certified = () => bundle.vehicles.filter(({ certificateStatus }) => certificateStatus === 'valid');

describe('the real content', () => {
  it('builds to at most 1.2 MB, and 200 KB gzipped', () => {
    const body = Buffer.from(desk.read('out/bundle-1.json'));
    expect(body.length).toBeLessThanOrEqual(1_200_000);
    expect(gzipSync(body).length).toBeLessThanOrEqual(200_000);
  });

  it('publishes every written row', () => {
    for (const table of CONTENT_TABLES.filter((name) => name !== 'municipalities')) {
      const written = parse(readFileSync(`content/${table}.yaml`, 'utf8')) ?? [];
      expect(idsOf(bundle[table])).toEqual(idsOf(written));
    }
    expect(REQUIRED_TABLES.filter((table) => bundle[table].length === 0)).toEqual([]);
  });

  it('leaves out nulls and empty lists', () => {
    expect(JSON.stringify(published).match(/"\w+":(null|\[\])/g)).toBeNull();
  });

  it("has Spain's 8,132 municipalities in 52 provinces, under today's names", () => {
    expect(bundle.municipalities).toHaveLength(8132);
    expect(new Set(bundle.municipalities.map(({ province }) => province)).size).toBe(52);
    expect(published.municipalities).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ ineCode: '48916', name: 'Usansolo', province: 'Bizkaia' }),
        expect.objectContaining({ ineCode: '31088', name: 'Valle de Elorz/Elortzibar', province: 'Navarra' }),
      ]),
    );
  });

  it('has local rules only where verified', () => {
    const withRules = published.municipalities.filter((row) => JSON.stringify(row).includes('"localRules"'));
    expect(withRules.filter(({ verified }) => !verified)).toEqual([]);
    expect(withRules.find(({ name }) => name === 'Barcelona').localRules).toMatch(/helmet/i);
  });

  it('gives each text in both languages, with the same figures', () => {
    const figuresIn = (text) => (text.replace(/(?<=\d)[.,](?=\d)/g, '').match(/\d+/g) ?? []).sort().join();
    const pairs = CONTENT_TABLES.flatMap((table) => published[table] ?? []).flatMap((row) =>
      Object.entries(row.translations?.es ?? {})
        // Each language has its own search words.
        .filter(([field]) => field !== 'keywords')
        .map(([field, spanish]) => [row[field], spanish].map((text) => JSON.stringify(text))),
    );
    const isSentence = (text) => text.split(' ').length > 4;
    expect(pairs.length).toBeGreaterThan(bundle.rules.length);
    expect(pairs.filter(([english, spanish]) => english === spanish && isSentence(english))).toEqual([]);
    expect(pairs.filter(([english, spanish]) => figuresIn(english) !== figuresIn(spanish))).toEqual([]);
  });

  it('names each legal text in full', () => {
    const abbreviated = ({ dgtCodes, ...row }) => /\b(RGV|RGC|LSV|LRC|RDL?)\b/.test(JSON.stringify(row));
    expect(idsOf([...bundle.rules, ...bundle.infractions, ...bundle.news].filter(abbreviated))).toEqual([]);
  });

  it('fails no certified model, and answers that each is certified', () => {
    const doubted = certified().filter((vehicle) => {
      const { state, answer } = assess({ vehicleId: vehicle.id }, bundle, '2027-01-23');
      return state === 'fail' || answer.code !== 'certified';
    });
    expect(certified().length).toBeGreaterThanOrEqual(350);
    expect(idsOf(doubted)).toEqual([]);
  });

  // Release 1.0.0 shows these rules under its verdict.
  it.each([
    ['2027-01-21', 'no-certificate-allowance', 'is registered and labelled'],
    ['2027-01-22', 'no-certificate-last-day', 'sources differ on whether today is the last day'],
    ['2027-01-23', 'no-certificate-ban', 'no longer be ridden'],
  ])(
    'gives one reason on %s for having no certificate, and never the allowance over 25 km/h',
    (day, id, words) => {
      const reasonsFor = (category) =>
        bundle.rules
          .filter(isForUncertified)
          .filter((rule) => !isUpcoming(rule, day) && !hasEnded(rule, day))
          .filter((rule) => appliesToType(rule, { category, selfBalancing: false }));
      for (const category of ['A', 'B']) {
        expect(reasonsFor(category)).toMatchObject([{ id, body: expect.stringContaining(words) }]);
      }
      expect(idsOf(reasonsFor('other'))).toEqual(['too-fast-no-allowance']);
      expect(JSON.stringify([reasonsFor('A'), reasonsFor('other')])).not.toMatch(/not certified/i);
    },
  );
});
