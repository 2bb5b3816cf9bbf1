// Stands in for the native halves of expo-camera, expo-image-manipulator and ML Kit; their JavaScript stays real.
// What each picture file shows is kept beside it as a scene: see scenes.js.
import { Directory, File, Paths } from 'expo-file-system';
import { useImperativeHandle } from 'react';
import { NativeModules, View } from 'react-native';
import UPNG from 'upng-js';

import { SCENE_EDITS, sceneOf, textLinesIn } from './scenes';

const FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker'];

const scenes = new Map();

/** A PNG really holds the scene's ground, so that code can change it. A JPEG makes a clear one black, as on Android. */
function saveScene(folder, scene, format) {
  const { width, height, ground } = scene;
  const file = new File(Paths.cache, folder, `${scenes.size}.${format}`);
  file.create({ intermediates: true });
  if (format === 'png') {
    const pixels = new Uint8Array(4 * width * height).fill(ground === 'clear' ? 0 : 255);
    file.write(new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0)));
  }
  scenes.set(file.uri, { ...scene, ground: ground === 'clear' ? 'black' : ground });
  return { uri: file.uri, width, height };
}

function openScene(uri) {
  const file = new File(uri);
  if (!file.exists) throw new Error(`No such file: ${uri}`);
  if (!uri.endsWith('.png')) return scenes.get(uri);
  const [red, , , alpha] = new Uint8Array(UPNG.toRGBA8(UPNG.decode(file.bytesSync()))[0]);
  return { ...scenes.get(uri), ground: (alpha < 255 && 'clear') || (red === 255 ? 'white' : 'black') };
}

export const savePicture = (folder, { format = 'jpg', ...content }) =>
  saveScene(folder, sceneOf(content), format);

export const picturesOnDisk = () =>
  FOLDERS.map((name) => new Directory(Paths.cache, name)).flatMap((folder) =>
    folder.exists ? folder.list().map(({ uri }) => uri) : [],
  );

/** ML Kit gives lines in no dependable order. */
export const recognizeText = async (uri) => ({
  blocks: textLinesIn(openScene(uri))
    .reverse()
    .map((line) => ({ lines: [line] })),
});

export const camera = { takePicture: jest.fn(), recognize: jest.fn(), render: jest.fn() };
const mlKit = { recognize: camera.recognize };
NativeModules.TextRecognition = mlKit;

/** The camera shows these in turn, and then keeps showing the last. */
export function pointCameraAt(...sights) {
  camera.takePicture.mockImplementation(async () => {
    const sight = sights.length > 1 ? sights.shift() : sights[0];
    return savePicture('Camera', typeof sight === 'string' ? { text: sight } : sight);
  });
}

export function resetCamera() {
  for (const uri of picturesOnDisk()) new File(uri).delete();
  Object.assign(camera, {
    permission: 'granted',
    answerToPrompt: 'granted',
    edits: [],
    unreleased: new Set(),
  });
  NativeModules.TextRecognition = mlKit;
  camera.takePicture.mockReset();
  camera.recognize.mockReset().mockImplementation(recognizeText);
  camera.render.mockReset();
  pointCameraAt('');
}

export function NativeCameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePicture: camera.takePicture }), []);
  return <View testID="camera" {...props} />;
}

const permissionStatus = async () => ({
  status: camera.permission,
  granted: camera.permission === 'granted',
  canAskAgain: false,
});

export const nativeCameraModule = {
  getCameraPermissionsAsync: permissionStatus,
  requestCameraPermissionsAsync() {
    camera.permission = camera.answerToPrompt;
    return permissionStatus();
  },
};

function sharedObject(members) {
  const object = { ...members, release: () => camera.unreleased.delete(object) };
  camera.unreleased.add(object);
  return object;
}

export const nativeManipulator = {
  manipulate(source) {
    let scene = typeof source === 'string' ? openScene(source) : source.scene;
    const edit = (name) => (argument) => {
      camera.edits.push({ [name]: argument });
      scene = SCENE_EDITS[name](scene, argument);
    };
    return sharedObject({
      ...Object.fromEntries(Object.keys(SCENE_EDITS).map((name) => [name, edit(name)])),
      async renderAsync() {
        await camera.render();
        const saveAsync = async ({ format }) => saveScene('ImageManipulator', scene, format);
        return sharedObject({ scene, width: scene.width, height: scene.height, saveAsync });
      },
    });
  },
};
