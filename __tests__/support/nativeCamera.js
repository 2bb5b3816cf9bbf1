// Stands in for the native halves of expo-camera, expo-image-manipulator and ML Kit; their JavaScript stays real.
// A picture is a file of JSON: `{ width, height, text, turn }`, where `turn` is how far its text is from upright.
import { Directory, File, Paths } from 'expo-file-system';
import { useImperativeHandle } from 'react';
import { NativeModules, View } from 'react-native';

const FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker'];
const ANDROID_PHOTO = { width: 3000, height: 4000, turn: 0 };

let pictureCount = 0;

export function savePicture(folder, content) {
  const picture = { ...ANDROID_PHOTO, ...content };
  const file = new File(Paths.cache, folder, `${++pictureCount}.jpg`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(picture));
  return { uri: file.uri, width: picture.width, height: picture.height };
}

const openPicture = (uri) => JSON.parse(new File(uri).textSync());

export const picturesOnDisk = () =>
  FOLDERS.map((name) => new Directory(Paths.cache, name)).flatMap((folder) =>
    folder.exists ? folder.list() : [],
  );

/** Like ML Kit on iOS, it reads only upright text. */
export async function recognizeUpright(uri) {
  const { text, turn } = openPicture(uri);
  return { text: turn % 360 === 0 ? text : '', blocks: [] };
}

export const camera = { takePicture: jest.fn(), recognize: jest.fn(), render: jest.fn() };
const mlKit = { recognize: camera.recognize };
NativeModules.TextRecognition = mlKit;

/** The camera shows these in turn, and then keeps showing the last. */
export function pointCameraAt(...scenes) {
  camera.takePicture.mockImplementation(async () => {
    const scene = scenes.length > 1 ? scenes.shift() : scenes[0];
    return savePicture('Camera', typeof scene === 'string' ? { text: scene } : scene);
  });
}

export function resetCamera() {
  for (const picture of picturesOnDisk()) picture.delete();
  Object.assign(camera, {
    permission: 'granted',
    answerToPrompt: 'granted',
    edits: [],
    unreleased: new Set(),
  });
  NativeModules.TextRecognition = mlKit;
  camera.takePicture.mockReset();
  camera.recognize.mockReset().mockImplementation(recognizeUpright);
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

const EDITS = {
  crop: (_picture, { width, height }) => ({ width, height }),
  resize: (picture, { width }) => ({ width, height: Math.round((picture.height * width) / picture.width) }),
  rotate: (picture, degrees) => ({ turn: picture.turn + degrees }),
};

export const nativeManipulator = {
  manipulate(source) {
    let picture = typeof source === 'string' ? openPicture(source) : source.picture;
    const edit = (name) => (argument) => {
      camera.edits.push({ [name]: argument });
      picture = { ...picture, ...EDITS[name](picture, argument) };
    };
    return sharedObject({
      ...Object.fromEntries(Object.keys(EDITS).map((name) => [name, edit(name)])),
      async renderAsync() {
        await camera.render();
        const { width, height } = picture;
        return sharedObject({
          picture,
          width,
          height,
          saveAsync: async () => savePicture('ImageManipulator', picture),
        });
      },
    });
  },
};
