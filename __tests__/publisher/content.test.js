import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { validateBundle } from '../../domain/bundle/validate.js';
import { checkVehicle } from '../../domain/check/checkVehicle.js';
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

  it.each(Object.entries({ vehicles: 451, rules: 55, infractions: 25, news: 8 }))(
    'has its %s: %d or more',
    (table, floor) => expect(bundle[table].length).toBeGreaterThanOrEqual(floor),
  );

  it("has Spain's 8,132 municipalities in 52 provinces, under today's names", () => {
    expect(bundle.municipalities).toHaveLength(8132);
    expect(new Set(bundle.municipalities.map(({ province }) => province)).size).toBe(52);
    expect(published.municipalities).toEqual(
      expect.arrayContaining([
        { ineCode: '48916', name: 'Usansolo', province: 'Bizkaia' },
        { ineCode: '31088', name: 'Valle de Elorz/Elortzibar', province: 'Navarra' },
      ]),
    );
  });

  it("has local rules only where verified, and Barcelona's without its disputed age", () => {
    const withText = published.municipalities.filter((row) => Object.keys(row).length > 3);
    expect(withText.filter(({ verified }) => !verified)).toEqual([]);
    const barcelona = withText.find(({ name }) => name === 'Barcelona');
    expect(barcelona.localRules).toContain('helmet');
    expect(JSON.stringify(barcelona)).not.toMatch(/\b16\b/);
  });

  it('gives each text in both languages, with the same figures', () => {
    const figuresIn = (text) => (text.replace(/(?<=\d)[.,](?=\d)/g, '').match(/\d+/g) ?? []).sort();
    const verified = bundle.municipalities.filter((row) => row.verified);
    for (const row of [...bundle.rules, ...bundle.infractions, ...bundle.news, ...verified]) {
      for (const [field, spanish] of Object.entries(row.translations.es)) {
        expect(spanish).not.toBe(row[field]);
        expect([spanish, figuresIn(spanish)]).toEqual([spanish, figuresIn(row[field])]);
      }
    }
  });

  it('names each legal text in full', () => {
    const abbreviated = (row) => /\b(RGV|RGC|LSV|LRC|RDL?)\b/.test(JSON.stringify(row));
    expect(idsOf([...bundle.rules, ...bundle.infractions, ...bundle.news].filter(abbreviated))).toEqual([]);
  });

  it('dates no news item or source in the future', () => {
    const dates = [
      ...bundle.news.map(({ publishedAt }) => publishedAt.slice(0, 10)),
      ...[...bundle.vehicles, ...bundle.municipalities].map(({ verifiedAt }) => verifiedAt),
    ];
    expect(dates.filter((date) => new Date(date) > new Date())).toEqual([]);
  });

  it('fails no certified model, and gives none a reason about lacking a certificate', () => {
    const doubted = certified().filter((vehicle) => {
      const { state, certificateReasons } = checkVehicle(vehicle, bundle, '2027-01-23');
      return state === 'fail' || certificateReasons.length > 0;
    });
    expect(certified().length).toBeGreaterThanOrEqual(350);
    expect(idsOf(doubted)).toEqual([]);
  });

  it.each([
    ['2027-01-21', 'no-certificate-allowance', 'is registered and labelled'],
    ['2027-01-22', 'no-certificate-last-day', 'sources differ on whether today is the last day'],
    ['2027-01-23', 'no-certificate-ban', 'no longer be ridden'],
  ])(
    'gives one reason on %s for having no certificate, and never the allowance over 25 km/h',
    (day, id, words) => {
      const reasonsFor = (category) =>
        checkVehicle({ certificateStatus: 'unknown', category }, bundle, day).certificateReasons;
      for (const category of ['A', 'B', null]) {
        expect(reasonsFor(category)).toMatchObject([{ id, body: expect.stringContaining(words) }]);
      }
      expect(idsOf(reasonsFor('other'))).toEqual(['too-fast-no-allowance']);
      expect(JSON.stringify([reasonsFor('A'), reasonsFor('other')])).not.toMatch(/not certified/i);
    },
  );
});
