import { compact, fold, foldedWords } from '../../utils/text.js';

test('folding drops case and accents, composed or not', () => {
  expect(fold('Ávila CORUÑA')).toBe('avila coruna');
  expect(fold('A\u0301vila')).toBe('avila');
});

test('compact text keeps only letters and digits', () => {
  expect(['A-1055', ' a 1055 ', 'A.1055'].map(compact)).toEqual(['a1055', 'a1055', 'a1055']);
});

test('words are split at anything else', () => {
  expect(foldedWords("L'Hospitalet (de Llobregat)")).toEqual(['l', 'hospitalet', 'de', 'llobregat']);
});
