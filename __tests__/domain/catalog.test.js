import { figureSource, overstatesTrust } from '../../domain/catalog.js';

const mixed = {
  figuresSourceRef: 'A comparison site',
  figuresTrust: 'comparator',
  figureSources: [{ fields: ['massKg'], sourceRef: 'The maker', trust: 'manufacturer' }],
};

test("a figure has its own source, or else the row's", () => {
  expect(figureSource(mixed, 'massKg')).toEqual({ sourceRef: 'The maker', trust: 'manufacturer' });
  expect(figureSource(mixed, 'powerW')).toEqual({ sourceRef: 'A comparison site', trust: 'comparator' });
});

test('a row stored by release 1.0.0 has one source for every figure', () => {
  expect(figureSource({ ...mixed, figureSources: undefined }, 'massKg').trust).toBe('comparator');
});

test('a row may not claim more trust than its weakest source', () => {
  const weak = [{ fields: ['massKg'], sourceRef: 'A comparison site', trust: 'comparator' }];
  expect(overstatesTrust(mixed)).toBe(false);
  expect(overstatesTrust({ figuresTrust: 'press', figureSources: weak })).toBe(true);
});
