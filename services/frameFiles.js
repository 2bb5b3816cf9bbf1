import { Directory, File, Paths } from 'expo-file-system';

// Where expo-camera, expo-image-manipulator and expo-image-picker write their copies.
const FRAME_FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker'];

function remove(entry) {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The sweep at the next launch tries again.
  }
}

export const deleteFrame = (uri) => remove(new File(uri));

/** Removes what a scan left behind when the app was killed in the middle of it. */
export function sweepFrames() {
  for (const folder of FRAME_FOLDERS) remove(new Directory(Paths.cache, folder));
}
