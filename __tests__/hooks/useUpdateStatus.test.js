import NetInfo from '@react-native-community/netinfo';
import { QueryObserver } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';

import { loadContent } from '../../db/content.js';
import { useUpdateStatus } from '../../hooks/useUpdateStatus.js';
import { queryClient } from '../../stores/queryClient.js';
import { useUpdateStore } from '../../stores/updateStore.js';
import { madeUpMunicipality } from '../support/madeUpContent.js';
import { NEW, OLD, relaunch, setUpUpdateScenario, status } from '../support/updateScenario.js';

const scenario = setUpUpdateScenario();

/** Presses "Update now". Gives what the hook shows at the end, and each state on the way. */
async function pressUpdateNow() {
  const { result, unmount } = renderHook(useUpdateStatus);
  const states = [];
  const unsubscribe = useUpdateStore.subscribe((state) => states.push(state));
  await act(() => result.current.updateNow());
  unsubscribe();
  unmount();
  return { shown: result.current, states };
}

afterEach(() => NetInfo.refresh.mockResolvedValue({ isConnected: true }));

test('a large update goes through each phase in few steps', async () => {
  const town = (_town, index) => madeUpMunicipality({ ineCode: `${10_000 + index}`, name: 'Ñ€🛴'.repeat(9) });
  await scenario.project.publish({ ...NEW, municipalities: Array.from({ length: 20_000 }, town) });
  const { shown, states } = await pressUpdateNow();

  const phases = [...new Set(states.map(({ phase }) => phase))];
  expect(phases).toEqual(['checking', 'downloading', 'verifying', 'applying', 'idle']);
  const shares = states.filter(({ phase }) => phase === 'applying').map(({ progress }) => progress);
  expect(shares).toEqual([0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
  expect(states.filter(({ phase }) => phase !== 'downloading').length).toBeLessThan(30);
  expect(states.filter(({ phase }) => phase === 'downloading').length).toBeLessThanOrEqual(101);
  expect(shown).toEqual({
    phase: 'idle',
    progress: null,
    failure: null,
    outcome: 'updated',
    lastCheckAt: expect.stringMatching(/^\d{4}-.*Z$/),
    updateNow: expect.any(Function),
  });
});

test('an open screen has the new content by the time the update ends', async () => {
  const slowRead = () => sleep(100).then(loadContent);
  const screen = new QueryObserver(queryClient, { queryKey: ['open'], queryFn: slowRead, gcTime: 0 });
  const close = screen.subscribe(() => {});
  expect((await screen.refetch()).data.bundle.version).toBe(OLD.version);
  await pressUpdateNow();
  expect(screen.getCurrentResult().data.bundle.version).toBe(NEW.version);
  close();
});

test('a failure keeps the last good check from before a restart, and stays until a retry succeeds', async () => {
  const { lastCheckAt } = status();
  const failure = { code: 'server', status: 500 };
  await relaunch();
  scenario.intercept('manifest', (response) => response.writeHead(500).end());
  expect((await pressUpdateNow()).shown).toMatchObject({ failure, outcome: null, lastCheckAt });

  scenario.project.intercept = null;
  const { states } = await pressUpdateNow();
  expect(states.map((state) => state.failure)).toEqual([...Array(states.length - 1).fill(failure), null]);
});

test('unusable settings are named, and nothing is asked for', async () => {
  Object.assign(process.env, { EXPO_PUBLIC_SUPABASE_KEY: '' });
  await pressUpdateNow();
  expect(scenario.project.requests).toEqual([]);
  await scenario.expectHarmless({ code: 'settings', settings: ['EXPO_PUBLIC_SUPABASE_KEY'] });
});

test('"Update now" tries even when the system says offline, and blames that only if it fails', async () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: false });
  scenario.intercept('manifest', (response) => response.destroy());
  await pressUpdateNow();
  await scenario.expectHarmless({ code: 'offline' });
});
