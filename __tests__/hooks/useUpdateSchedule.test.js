import NetInfo from '@react-native-community/netinfo';
import { renderHook } from '@testing-library/react-native';
import { setTimeout as reallyWait } from 'node:timers/promises';
import { AppState } from 'react-native';

import { loadContent } from '../../db/content.js';
import { useUpdateSchedule } from '../../hooks/useUpdateSchedule.js';
import { NEW, OLD, reinstall, relaunch, setUpUpdateScenario, status } from '../support/updateScenario.js';

const SECOND = 1000;
const HOUR = 3600 * SECOND;

const scenario = setUpUpdateScenario();
const refuse = (response) => response.writeHead(500).end();

/** How many times the manifest was asked for, once any running update has ended. */
async function checksMade() {
  while (status().phase !== 'idle') await reallyWait(5);
  return scenario.project.requests.length - scenario.bundleRequests().length;
}

function checksAfter(ms) {
  jest.advanceTimersByTime(ms);
  return checksMade();
}

function launch() {
  renderHook(useUpdateSchedule);
  return checksMade();
}

function moveTo(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.lastCall[1](appState);
  return checksMade();
}

function setConnected(isConnected) {
  NetInfo.refresh.mockResolvedValue({ isConnected });
  NetInfo.addEventListener.mock.lastCall?.[0]({ isConnected });
  return checksMade();
}

beforeEach(async () => {
  await relaunch();
  await setConnected(true);
  AppState.currentState = 'active';
  jest.useFakeTimers();
});

test('a launch checks, however recent the last check, and then every six hours', async () => {
  expect(await launch()).toBe(1);
  await scenario.expectWhollyNew();
  expect(await checksAfter(6 * HOUR - 1)).toBe(1);
  expect(await checksAfter(1)).toBe(2);
  expect(await checksAfter(6 * HOUR)).toBe(3);
  expect(scenario.bundleRequests()).toHaveLength(1);
});

test('the stored content does not wait for the network', async () => {
  const held = new Promise((resolve) => scenario.intercept('manifest', resolve));
  const launched = launch();
  const response = await held;
  expect((await loadContent()).bundle.version).toBe(OLD.version);
  refuse(response);
  await launched;
});

test('nothing is checked in the background, and a return checks only when six hours have passed', async () => {
  await launch();
  await moveTo('background');
  await checksAfter(HOUR);
  expect(await moveTo('active')).toBe(1);
  await moveTo('background');
  expect(await checksAfter(24 * HOUR)).toBe(1);
  expect(await moveTo('active')).toBe(2);
});

test('a clock set back costs one early check, not a long silence', async () => {
  await launch();
  await moveTo('background');
  jest.setSystemTime(Date.now() - 1000 * HOUR);
  expect(await moveTo('active')).toBe(2);
  expect(await checksAfter(6 * HOUR - 1)).toBe(2);
  expect(await checksAfter(1)).toBe(3);
});

test('failures back off, and a success ends that', async () => {
  scenario.intercept('manifest', refuse);
  await launch();
  expect(await checksAfter(10 * SECOND)).toBe(2);
  expect(await checksAfter(19 * SECOND)).toBe(2);
  expect(await moveTo('active')).toBe(2);

  scenario.project.intercept = null;
  expect(await checksAfter(SECOND)).toBe(3);
  await scenario.expectWhollyNew();
  expect(await checksAfter(5 * HOUR)).toBe(3);
});

test('an empty catalog fills itself when the connection returns', async () => {
  await reinstall();
  await setConnected(false);
  expect(await launch()).toBe(0);
  expect(status().failure).toEqual({ code: 'offline' });

  await setConnected(false);
  await setConnected(true);
  expect((await loadContent()).bundle.version).toBe(NEW.version);
});

test('an empty catalog does not wait out its back-off on a return to the app', async () => {
  await reinstall();
  scenario.intercept('manifest', refuse);
  await launch();
  await moveTo('background');
  expect(await moveTo('active')).toBe(2);
});

test('a cold start with no network keeps the content and its last check, and updates once connected', async () => {
  await setConnected(false);
  expect(await launch()).toBe(0);
  expect(status()).toMatchObject({ failure: { code: 'offline' }, lastCheckAt: expect.any(String) });
  await scenario.expectWhollyOld();

  await setConnected(false);
  await setConnected(true);
  await scenario.expectWhollyNew();
});

describe('the app goes to the background during an update', () => {
  async function leaveDuring(object) {
    const held = new Promise((resolve) => {
      scenario.intercept(object, (response, forward) => resolve({ response, forward }));
    });
    launch();
    const request = await held;
    scenario.project.intercept = null;
    return { ...request, ended: moveTo('background') };
  }

  test('and the system lets it finish', async () => {
    const { forward, ended } = await leaveDuring('bundle');
    forward();
    expect(await ended).toBe(1);
    await scenario.expectWhollyNew();
  });

  test.each([
    ['drops', 'manifest', (response) => response.destroy()],
    ['drops', 'bundle', (response) => response.destroy()],
    ['freezes', 'bundle', () => jest.advanceTimersByTime(HOUR)],
  ])(
    'and the system %s the %s: no failure is shown, and it goes on upon return',
    async (_how, object, cut) => {
      const { response, ended } = await leaveDuring(object);
      cut(response);
      expect(await ended).toBe(1);
      expect(status().failure).toBeNull();
      await scenario.expectWhollyOld();

      expect(await moveTo('active')).toBe(2);
      await scenario.expectWhollyNew();
    },
  );

  test('and the server refuses: that is still a failure', async () => {
    const { response, ended } = await leaveDuring('bundle');
    refuse(response);
    await ended;
    expect(status().failure).toEqual({ code: 'server', status: 500 });
  });
});

test('a reconnection after a good check asks for nothing', async () => {
  await launch();
  await setConnected(false);
  expect(await setConnected(true)).toBe(1);
});

test('unmounting ends the schedule', async () => {
  const { unmount } = renderHook(useUpdateSchedule);
  await checksMade();
  unmount();
  expect(await checksAfter(24 * HOUR)).toBe(1);
});
