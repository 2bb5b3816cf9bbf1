import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';
import { File } from 'expo-file-system';
import { AccessibilityInfo, Linking, NativeModules } from 'react-native';

import { listRecentQueries } from '../../db/recentQueries';
import { camera, picturesOnDisk, pointCameraAt, savePicture } from '../support/nativeCamera';
import { moveAppTo, openTab, see, setUpPhone, tap, type } from '../support/renderApp';

const PLATE = 'Marca: Zorzal\nModelo: Ráfaga 30\nNº certificado: Q9002';
const MANUAL_ENTRY = 'Type what the plate says';
const phone = setUpPhone();

const preview = () => screen.queryByTestId('camera', { includeHiddenElements: true });
const reportReady = () => act(async () => preview().props.onCameraReady());

async function showViewfinder() {
  await openTab('Scan');
  fireEvent(await screen.findByTestId('camera'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

/** The next capture answers only when the returned function is called. */
function holdNextCapture(text) {
  let release;
  camera.takePicture.mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
  return () => act(async () => release(savePicture('Camera', { text })));
}

test('scanning starts once, when the camera is ready, and ends on the review with an announcement', async () => {
  await phone.open();
  const release = holdNextCapture(PLATE);
  await showViewfinder();
  await see('Starting the camera…');
  expect(camera.takePicture).not.toHaveBeenCalled();
  expect(preview().props).toMatchObject({ animateShutter: false, autoFocus: 'off' });
  expect(preview().props.selectedLens).toBeUndefined();

  await reportReady();
  await reportReady();
  await release();
  await see('Score 100');
  expect(camera.takePicture).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Ráfaga 30')).toHaveStyle({ backgroundColor: '#FDE68A' });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Identified: Zorzal Ráfaga 30',
    { queue: true },
  );
  expect([preview(), screen.queryByText('Vehicle sheet')]).toEqual([null, null]);
});

test.each([
  ['another tab', () => openTab('More'), () => openTab('Scan')],
  ['the background', () => moveAppTo('background'), () => moveAppTo('active')],
])(
  'going to %s turns off the camera and torch, and drops the frame under way',
  async (_place, leave, comeBack) => {
    await phone.open();
    const release = holdNextCapture(PLATE);
    await showViewfinder();
    await reportReady();
    await tap('Torch', 'switch');
    await tap('Zoom in');
    expect(preview().props).toMatchObject({ enableTorch: true, zoom: 0.25 });

    await leave();
    expect(preview()).toBeNull();
    await release();
    await comeBack();
    expect(preview().props.enableTorch).toBe(false);
    await waitFor(() => expect(picturesOnDisk()).toEqual([]));
    expect(screen.queryByText('Review results')).toBeNull();
  },
);

test('with nothing in view it advises, then pauses with a way to go on', async () => {
  await phone.open();
  await showViewfinder();
  await reportReady();
  await see('Blurred? Move back and zoom in');
  await see('No plate was recognised');
  await tap('Try the camera again');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('permission is asked for on a tap; a denial offers settings, and is read again on return', async () => {
  Object.assign(camera, { permission: 'undetermined', answerToPrompt: 'denied' });
  await phone.open();
  await openTab('Scan');
  await tap('Allow the camera');
  await tap('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  await see('Try the camera again');
  await see(MANUAL_ENTRY);

  await moveAppTo('background');
  camera.permission = 'granted';
  await moveAppTo('active');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a camera that does not mount leaves typing', async () => {
  await phone.open();
  await showViewfinder();
  await act(async () => preview().props.onMountError({ nativeEvent: { message: 'No camera' } }));
  await see('No camera is available');
  await type(MANUAL_ENTRY, 'q-9003');
  await see('Identified by its certificate');
});

test('without ML Kit, as in Expo Go, typing still works and refuses an overlong text', async () => {
  NativeModules.TextRecognition = undefined;
  await phone.open();
  await openTab('Scan');
  await see('This build cannot read text');
  expect(screen.queryByText('Scan a photo')).toBeNull();
  await type(MANUAL_ENTRY, 'Q9001 '.repeat(1000));
  await see(/The limit is 4,000 characters/);
});

test('pictures left by a killed app are swept at launch', async () => {
  savePicture('Camera', { text: PLATE });
  savePicture('ImageManipulator', { text: PLATE });
  await phone.open();
  expect(picturesOnDisk()).toEqual([]);
});

test('a match by name carries its warning to the sheet, the summary, saving and the check', async () => {
  const shareAsync = jest.spyOn(nativeSharing, 'shareAsync');
  await phone.open();
  pointCameraAt('Zorzal Brisa 2');
  await showViewfinder();
  await reportReady();
  await tap(/Q9001/);
  await see('Matched by name only');
  expect(screen.queryByText('Certified')).toBeNull();

  await tap('Share summary');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toMatch(
    /Matched by name only\n.*check the number on the plate/,
  );

  await tap('Save to My vehicles');
  await see('Does the plate show Q9001?');
  expect(screen.queryByLabelText('Nickname')).toBeNull();
  await tap('Yes, it matches');
  await see('Zorzal Brisa 2 · Q9001');
  await tap('Back');

  await tap('Check this vehicle');
  await see('Pass, but only if yours is this model');
  await see('Matched by name only');
});

test('scanned text that is carried to Search is not stored', async () => {
  await phone.open();
  pointCameraAt('Nuria Quesada');
  await showViewfinder();
  await reportReady();
  await tap('Read now');
  await see('Not found — try search');
  await tap('Search the catalog');
  const field = await screen.findByDisplayValue(/Quesada/i);
  await act(async () => fireEvent(field, 'submitEditing'));
  expect(await listRecentQueries()).toEqual([]);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/Quesada/i);
});
