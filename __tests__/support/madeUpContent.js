// Made-up brands and numbers. Rows hold only the fields that every bundle must have, unless a test adds more.

export const madeUpVehicle = (changes = {}) => ({
  id: 'q9001',
  brand: 'Zorzal',
  model: 'Brisa 2',
  certificateNo: 'Q9001',
  certificateStatus: 'valid',
  category: 'A',
  maxSpeedKmh: 25,
  powerW: 350,
  massKg: 14.5,
  wheelInch: 10,
  brakes: 2,
  hasLights: true,
  hasBell: true,
  hasReflectors: true,
  photoUrl: null,
  sourceRef: 'Made up for tests',
  verifiedAt: '2026-09-22',
  updatedAt: '2026-09-22T00:00:00Z',
  ...changes,
});

export const madeUpRule = (changes = {}) => ({
  id: 'speed',
  kind: 'requirement',
  title: 'Top speed',
  body: 'No faster than 25 km/h.',
  field: 'maxSpeedKmh',
  operator: 'lte',
  value: 25,
  legalRef: 'Test code, art. 1',
  effectiveFrom: '2021-01-02',
  ...changes,
});

export const madeUpInfraction = (changes = {}) => ({
  id: 'too-fast',
  title: 'Riding a machine that is too fast',
  description: 'Made up for tests.',
  severity: 'very_serious',
  fineRangeText: '€500',
  legalRef: 'Test code, art. 9',
  relatedRuleIds: ['speed'],
  ...changes,
});

export const madeUpMunicipality = (changes = {}) => ({
  ineCode: '28079',
  name: 'Madrid',
  province: 'Madrid',
  verified: false,
  verifiedAt: null,
  localRules: null,
  sourceRef: null,
  ...changes,
});

export const madeUpBundle = (changes = {}) => ({
  version: 1,
  publishedAt: '2026-12-01T09:00:00Z',
  vehicles: [
    madeUpVehicle(),
    madeUpVehicle({ id: 'q9002', certificateNo: 'Q9002', model: 'Ráfaga 30', maxSpeedKmh: 30 }),
    madeUpVehicle({ id: 'q9003', certificateNo: 'Q9003', model: 'Pluma', massKg: null }),
  ],
  rules: [
    madeUpRule(),
    madeUpRule({ id: 'mass', title: 'Mass', body: 'Up to 50 kg.', field: 'massKg', value: 50 }),
  ],
  infractions: [madeUpInfraction()],
  municipalities: [madeUpMunicipality()],
  news: [
    { id: 'hello', title: 'Test news', body: 'Made up for tests.', publishedAt: '2026-11-30T09:00:00Z' },
  ],
  ...changes,
});
