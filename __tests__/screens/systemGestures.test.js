import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';
import { AccessibilityInfo, Modal } from 'react-native';

import { openSheet, openTab, see, setUpPhone, tap, type } from '../support/renderApp';

const phone = setUpPhone();

beforeEach(() => phone.open());
afterEach(() => jest.restoreAllMocks());

// While a modal is up, Android sends Back to it and not to the navigator.
const pressBackOnModal = () =>
  act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());

test.each([
  ['Search', 'Advanced'],
  ['Check', /Choose a vehicle/],
  ['Check', /Choose a municipality/],
])('Back closes the sheet that %s opens with %s, and stays on that tab', async (tab, opener) => {
  await openTab(tab);
  await tap(opener);
  await pressBackOnModal();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(screen.getByRole('button', { name: opener })).toBeOnTheScreen();
});

test("a field's error is spoken, and Back leaves Advanced without applying anything", async () => {
  await tap('Advanced');
  await type('Power (W): From', 'many');
  await tap('Apply');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Power \(W\): /),
    { queue: true },
  );
  await type('Power (W): From', '900');
  await pressBackOnModal();
  await see('Zorzal Brisa 2');
});

test('the share sheet gets a text file in the cache, which a later share overwrites', async () => {
  const shareAsync = jest.spyOn(nativeSharing, 'shareAsync').mockResolvedValue();
  for (const model of ['Brisa 2', 'Pluma']) {
    shareAsync.mockClear();
    await openSheet(model);
    await tap('Share summary');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri.startsWith(Paths.cache.uri) && uri.endsWith('.txt')).toBe(true);
    expect(options).toMatchObject({ mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
    expect(new File(uri).textSync().match(/Brisa 2|Pluma/g)).toEqual([model]);
    await tap('Back');
  }
});

test('a share that the system refuses is reported', async () => {
  jest.spyOn(nativeSharing, 'shareAsync').mockRejectedValue(new Error('No activity'));
  await openSheet('Brisa 2');
  await tap('Share summary');
  await see(/could not be shared/);
});
