import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { json } from 'node:stream/consumers';

import { closeDatabase, withDatabase } from '../../db/connection.js';
import { locateMunicipality } from '../../services/locationService.js';
import { storeMunicipalities } from '../support/storedMunicipalities.js';
import { startTestProject } from '../support/testProject.js';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const MADRID = { ineCode: '28079', name: 'Madrid', province: 'Madrid', verified: false };
const PUERTA_DEL_SOL = { latitude: 40.416915, longitude: -3.703987, accuracy: 8, altitude: 657 };

let project;

const standAt = (place, timestamp = Date.now()) =>
  getCurrentPositionAsync.mockResolvedValue({ coords: { ...PUERTA_DEL_SOL, ...place }, timestamp });
const permit = (details) =>
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
const setConnected = (isConnected) => NetInfo.refresh.mockResolvedValue({ isConnected });
const expectOnly = (outcome) =>
  expect(locateMunicipality()).resolves.toEqual({ outcome, municipalities: [] });

beforeAll(async () => {
  project = await startTestProject();
  await storeMunicipalities([
    ['28079', 'Madrid', 'Madrid'],
    ['48036', 'Galdakao', 'Bizkaia'],
    ['48916', 'Usansolo', 'Bizkaia'],
    ['15999', 'Coruña, A', 'Coruña, A'],
  ]);
});
beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(process.env, project.settings);
  Object.assign(project, { intercept: null, requests: [] });
  setConnected(true);
  permit();
  standAt(PUERTA_DEL_SOL);
});
afterAll(() => Promise.all([project.stop(), closeDatabase()]));

test('finds the municipality and stores nothing', async () => {
  const countWrites = () => withDatabase((database) => database.getFirstAsync('SELECT total_changes()'));
  const writesBefore = await countWrites();
  expect(await locateMunicipality()).toEqual({ outcome: 'found', municipalities: [MADRID] });
  expect(await countWrites()).toEqual(writesBefore);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('sends only the rounded position, in the body of one POST', async () => {
  let body;
  project.intercept = async (request, response) => {
    body = await json(request);
    response.end();
  };
  await locateMunicipality();
  expect(project.requests).toEqual([{ method: 'POST', url: '/functions/v1/resolve-municipality' }]);
  expect(body).toEqual({ latitude: 40.417, longitude: -3.704, accuracy: 50 });
});

test('matches by name when the catalog has another code', async () => {
  standAt({ latitude: 43.362, longitude: -8.411 });
  expect(await locateMunicipality()).toMatchObject({
    outcome: 'found',
    municipalities: [{ ineCode: '15999' }],
  });
});

test('lets the user choose among several', async () => {
  standAt({ latitude: 43.231, longitude: -2.846 });
  expect(await locateMunicipality()).toMatchObject({
    outcome: 'choose',
    municipalities: [{ name: 'Galdakao' }, { name: 'Usansolo' }],
  });
});

test.each([
  ["Android's coarse permission", () => permit({ android: { accuracy: 'coarse' } })],
  ["iOS's reduced accuracy", () => permit({ ios: { accuracy: 'reduced' } })],
  ['a vague fix', () => standAt({ accuracy: 2000 })],
  ['a fix of unknown accuracy', () => standAt({ accuracy: null })],
  ['a fix from an hour ago', () => standAt(PUERTA_DEL_SOL, Date.now() - 3_600_000)],
])('asks for confirmation after %s', async (_cause, arrange) => {
  arrange();
  expect(await locateMunicipality()).toEqual({ outcome: 'choose', municipalities: [MADRID] });
});

test.each([
  ['at sea', 39, 0.5],
  ['in a municipality that the catalog lacks', 37.389, -5.984],
])('has no match %s', (_where, latitude, longitude) => {
  standAt({ latitude, longitude });
  return expectOnly('noMatch');
});

test('reads no position without permission', async () => {
  permit({ status: 'denied' });
  await expectOnly('denied');
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['asking for permission', requestForegroundPermissionsAsync],
  ['reading the position', getCurrentPositionAsync],
])('is unavailable when %s throws', (_step, nativeCall) => {
  nativeCall.mockRejectedValue(new Error('Location services are off'));
  return expectOnly('unavailable');
});

test.each([
  ['offline', 'with no connection', () => setConnected(false)],
  ['failed', 'with no project set', () => (process.env.EXPO_PUBLIC_SUPABASE_URL = '')],
])('gives %s %s, and asks for no permission', async (outcome, _when, arrange) => {
  arrange();
  await expectOnly(outcome);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [546, 'application/json', '{"code":"WORKER_LIMIT"}'],
  [200, 'text/html', '<h1>Sign in to this Wi-Fi</h1>'],
  [200, 'application/json', '{"municipalities":[{"ineCode":"28'],
  [200, 'application/json', '{"municipalities":[null],"certain":true}'],
])('fails on a %i in %s: %s', (status, type, body) => {
  project.intercept = (_request, response) => response.writeHead(status, { 'Content-Type': type }).end(body);
  return expectOnly('failed');
});

test('is offline when the connection drops during the call', () => {
  project.intercept = (_request, response) => {
    setConnected(false);
    response.destroy();
  };
  return expectOnly('offline');
});

describe('deadlines', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('gives up on a fix after 15 s, and never sends it when it comes late', async () => {
    const fix = { coords: PUERTA_DEL_SOL, timestamp: Date.now() };
    getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 15_001, fix)));
    await Promise.all([expectOnly('unavailable'), jest.advanceTimersByTimeAsync(60_000)]);
    expect(project.requests).toEqual([]);
  });

  test('gives up on the function after 10 s', () => {
    project.intercept = () => jest.advanceTimersByTime(10_000);
    return expectOnly('failed');
  });
});
