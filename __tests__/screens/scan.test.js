import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import nativePicker from 'expo-image-picker/src/ExponentImagePicker';
import { AccessibilityInfo, Linking, NativeModules, Platform } from 'react-native';

import { camera, picturesOnDisk, pointCameraAt, recognizeText, savePicture } from '../support/nativeCamera';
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

async function pickPhoto(scene) {
  const assets = scene && [savePicture('ImagePicker', scene)];
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: !scene, assets });
  await tap('Scan a photo');
}

const expectAnnounced = (message) =>
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, {
    queue: true,
  });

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
  expect(preview().props.pictureSize).toBe(Platform.select({ ios: '1920x1080', android: '2560x1920' }));
  expect(preview().props.selectedLens).toBeUndefined();

  await reportReady();
  await reportReady();
  await release();
  await see('Score 100');
  expect(camera.takePicture).toHaveBeenCalledTimes(1);
  expectAnnounced('Fit the plate inside the frame');
  expectAnnounced('Identified: Zorzal Ráfaga 30');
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
    expect(preview().props).toMatchObject({
      enableTorch: true,
      zoom: expect.closeTo(Platform.select({ ios: 0.085, android: 0.273 })),
    });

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
  await see('Score 100');
});

test('without ML Kit, as in Expo Go, typing still works', async () => {
  NativeModules.TextRecognition = undefined;
  await phone.open();
  await openTab('Scan');
  await see('This build cannot read text');
  expect(screen.queryByText('Scan a photo')).toBeNull();
  await type(MANUAL_ENTRY, 'Q9001');
  await see('Score 100');
});

test('pictures left by a killed app are swept at launch', async () => {
  savePicture('Camera', { text: PLATE });
  savePicture('ImageManipulator', { text: PLATE });
  await phone.open();
  expect(picturesOnDisk()).toEqual([]);
});

test('Back does not bounce into the review just left, and the next plate opens its own', async () => {
  await phone.open();
  pointCameraAt(PLATE);
  await showViewfinder();
  await reportReady();
  await tap('Back');
  await showViewfinder();
  await reportReady();
  await see('Already read. Aim at another, or tap the shutter');
  expect(screen.queryByText('Review results')).toBeNull();

  pointCameraAt('Nº CERTIFICADO: Q9003 2025\nZorzal Pluma');
  await screen.findByDisplayValue('Nº CERTIFICADO: Q9003 2025\nZorzal Pluma');
});

test('"Read now" on nothing says that no text was read', async () => {
  await phone.open();
  await showViewfinder();
  await reportReady();
  await tap('Read now');
  await see('No text was read');
  expect(screen.queryByText(/Not found/)).toBeNull();
});

test('a good photo after a broken one leaves no error behind, and no copy of either', async () => {
  camera.permission = 'denied';
  await phone.open();
  await openTab('Scan');
  camera.render.mockRejectedValueOnce(new Error('Not a picture'));
  await pickPhoto({ text: '' });
  await see('That photo could not be read');
  await pickPhoto({ text: PLATE, turn: 30 });
  await see('Score 100');
  await tap('Back');
  await see('Camera access is off');
  expect([screen.queryByText('That photo could not be read'), picturesOnDisk()]).toEqual([null, []]);
});

test('a photo past the limit is refused unopened, and backing out of the picker keeps what was typed', async () => {
  await phone.open();
  await showViewfinder();
  await pickPhoto({ text: PLATE, width: 12_000, height: 9000 });
  await see(/The limit is 65 megapixels/);
  expect(camera.render).not.toHaveBeenCalled();
  await type(MANUAL_ENTRY, 'Q9003');
  await pickPhoto(null);
  expect(screen.getByDisplayValue('Q9003')).toBeOnTheScreen();
});

test.each([
  ['the background goes on to its review', () => moveAppTo('background'), () => moveAppTo('active'), true],
  ['another tab is dropped', () => openTab('More'), () => openTab('Scan'), false],
])('a photo whose reading is left for %s', async (_outcome, leave, comeBack, isReviewed) => {
  await phone.open();
  await showViewfinder();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  camera.recognize.mockImplementationOnce((uri) => held.then(() => recognizeText(uri)));
  await pickPhoto({ text: PLATE });
  await see('Reading the photo…');
  await leave();
  await act(async () => release());
  await comeBack();
  await waitFor(() => expect(picturesOnDisk()).toEqual([]));
  expect(screen.queryByText('Score 100') !== null).toBe(isReviewed);
});
