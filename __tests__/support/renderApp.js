import { notifyManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../App';
import { translator } from '../../i18n';
import { useCheckStore } from '../../stores/checkStore';
import { usePlaceStore } from '../../stores/placeStore';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { queryClient } from '../../stores/queryClient';
import { useSearchStore } from '../../stores/searchStore';
import { madeUpBundle } from './madeUpContent';
import { resetCamera } from './nativeCamera';
import { sqliteHooks } from './nativeSqlite';
import { startTestProject } from './testProject';
import { reinstall } from './updateScenario';

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction(act);

const missingKeys = [];
translator.options.saveMissing = true;
translator.on('missingKey', (_languages, _namespace, key) => missingKeys.push(key));

const appStateListeners = new Set();

async function send(getControl, ...event) {
  await waitFor(getControl);
  // Looked up again, as a list may have moved it to another row since.
  await act(async () => void fireEvent(getControl(), ...event));
}

export const tap = (name, role = 'button') => send(() => screen.getByRole(role, { name }), 'press');
export const openTab = (name) => send(() => screen.getByLabelText(name), 'press');
export const type = (label, text) => send(() => screen.getByLabelText(label), 'changeText', text);
export const see = (text) => screen.findAllByText(text);

export async function moveAppTo(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export async function openSheet(name) {
  await openTab('Search');
  await tap(new RegExp(name));
}

/** Gives each test of the file a fresh install of the whole app, on the phone's code path. */
export function setUpPhone() {
  const phone = {
    project: null,
    start: () => render(<App />),
    /** Publishes the bundle, opens the app and waits until it has been downloaded. */
    async open(bundle = madeUpBundle()) {
      await phone.project.publish(bundle);
      phone.start();
      await tap('I understand');
      await screen.findByLabelText('Brand, model or certificate');
    },
  };

  beforeAll(async () => {
    phone.project = await startTestProject();
  });
  beforeEach(async () => {
    Object.assign(process.env, phone.project.settings);
    phone.project.intercept = null;
    sqliteHooks.beforeStatement = null;
    for (const store of [useCheckStore, usePlaceStore, usePreferencesStore, useSearchStore])
      store.setState(store.getInitialState());
    await reinstall();
    queryClient.clear();
    resetCamera();
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_event, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });
  afterEach(() => expect(missingKeys.splice(0)).toEqual([]));
  afterAll(async () => {
    await phone.project.stop();
    queryClient.clear();
  });
  return phone;
}
