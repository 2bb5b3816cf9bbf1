import TextRecognition from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';

/** False in Expo Go, which does not link ML Kit. */
export const isReaderAvailable = () => Boolean(NativeModules.TextRecognition);

/** ML Kit's model is built into the app, so there is nothing to load. */
export const loadReader = async () => async (uri) => (await TextRecognition.recognize(uri)).text;
