import en from '../../i18n/en';
import es from '../../i18n/es';
import { languageForDevice, translator } from '../../i18n/index.js';

const placeholdersOf = (strings) =>
  typeof strings === 'string'
    ? (strings.match(/{{.+?}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, placeholdersOf(value)]));

test('both languages have the same strings, with the same placeholders', () => {
  expect(placeholdersOf(es)).toEqual(placeholdersOf(en));
});

test('dates and numbers are written as each language writes them', () => {
  const write = (lng) => [
    translator.t('common.date', { lng, date: '2027-01-22' }),
    translator.t('common.number', { lng, value: 12.5 }),
  ];
  expect(write('en')).toEqual(['22 January 2027', '12.5']);
  expect(write('es')).toEqual(['22 de enero de 2027', '12,5']);
});

test.each([
  [['eu', 'en'], 'es'],
  [['fr', 'es'], 'es'],
  [['en', 'es'], 'en'],
  [['de'], 'en'],
])('a device set to %j gets %s', (codes, language) => {
  expect(languageForDevice(codes.map((languageCode) => ({ languageCode })))).toBe(language);
});
