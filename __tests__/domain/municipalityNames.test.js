import { municipalityDisplayName, municipalitySearchKey } from '../../domain/municipalityNames.js';

test.each([
  ['Coruña, A', 'A Coruña'],
  ["Hospitalet de Llobregat, L'", "L'Hospitalet de Llobregat"],
  ['Balears, Illes', 'Illes Balears'],
  ['Vila Joiosa, la/Villajoyosa', 'La Vila Joiosa/Villajoyosa'],
  ["Lorcha/Orxa, l'", "Lorcha/l'Orxa"],
  ['el Campello', 'El Campello'],
  ['Las Rozas de Madrid', 'Las Rozas de Madrid'],
  ['Saus, Camallera i Llampaies', 'Saus, Camallera i Llampaies'],
])('%s is shown as %s, and both have one search key', (name, shown) => {
  expect(municipalityDisplayName(name)).toBe(shown);
  expect(municipalitySearchKey(name)).toBe(municipalitySearchKey(shown));
});

test('keys sort as the shown names do, a name before its longer namesakes', () => {
  const names = ['Coruña, A', 'Ávila', 'Avilés', 'Elx/Elche', 'León', 'León del Río', 'Leona'];
  const keys = names.map((name) => municipalitySearchKey(name));
  expect([...keys].sort()).toEqual(keys);
});
