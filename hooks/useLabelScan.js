import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useReducer } from 'react';

import { NEW_SCAN, nextScanState, STOPS } from '../domain/picture/scanState';
import { discardPhoto, pickPhoto, readCameraFrames, readPhoto } from '../services/labelScanService';
import { useOpenReview } from './useOpenReview';
import { useScanIndex } from './useScanIndex';

// A phone without a vibrator scans all the same.
const ignore = () => {};
const vibrate = (type) => notificationAsync(NotificationFeedbackType[type]).catch(ignore);

/** Runs `work` as an effect: nothing that it sends after the clean-up arrives. */
function runReader(send, stopOnError, work) {
  const run = new AbortController();
  const sendUnlessLate = (event) => run.signal.aborted || send(event);
  const onDownload = (share) => sendUnlessLate({ type: 'downloaded', share });
  work({ signal: run.signal, onDownload }, sendUnlessLate).catch((error) =>
    sendUnlessLate({ type: 'failed', stop: error.stop ?? stopOnError }),
  );
  return () => run.abort();
}

function usePhotoReading({ name, photo }, send) {
  const index = useScanIndex();
  const isReading = name === 'readingPhoto';
  useEffect(() => {
    if (!isReading) return undefined;
    return runReader(send, 'photoFailed', async (options, report) =>
      report({ type: 'photoRead', evidence: await readPhoto(photo, { index, ...options }) }),
    );
  }, [isReading, photo, index, send]);
  useEffect(() => (photo ? () => discardPhoto(photo) : undefined), [photo]);
}

/** Feeds a scan with frames for as long as `camera`, which is null until it is ready, is mounted. */
export function useCameraFrames({ state, send }, camera, preview) {
  const index = useScanIndex();
  const { shape } = state;
  // The shutter starts a new run, so that its frame is taken after the tap.
  const isLastFrame = state.name === 'lastFrame';
  useEffect(() => {
    if (!camera || !preview) return undefined;
    return runReader(send, 'readerFailed', (options, report) => {
      const onFrame = (frame) => report({ type: 'frameRead', index, frame });
      return readCameraFrames({ camera, preview, shape, index, onFrame, ...options });
    });
  }, [camera, preview, shape, index, isLastFrame, send]);
  useEffect(() => () => send({ type: 'cameraClosed' }), [index, send]);
}

/** The scan's `state`, and `send` for the events of domain/picture/scanState.js. Opens the review when done. */
export function useLabelScan() {
  const navigation = useNavigation();
  const openReview = useOpenReview();
  const [state, send] = useReducer(nextScanState, NEW_SCAN);
  usePhotoReading(state, send);

  const onEnter = useEffectEvent((name) => {
    if (name === 'lastFrame') impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
    if (STOPS.includes(name)) vibrate('Error');
    if (name !== 'done') return;
    vibrate(state.evidence.reading.confident ? 'Success' : 'Warning');
    openReview(state.evidence.reading);
  });
  useEffect(() => onEnter(state.name), [state.name]);
  useEffect(() => navigation.addListener('blur', () => send({ type: 'screenLeft' })), [navigation]);
  useEffect(() => {
    const tab = navigation.getParent();
    const removers = [
      tab.addListener('blur', () => send({ type: 'restarted' })),
      tab.addListener('focus', () => navigation.isFocused() && send({ type: 'arrived' })),
    ];
    return () => removers.forEach((remove) => remove());
  }, [navigation]);

  function choosePhoto() {
    send({ type: 'pickerOpened' });
    pickPhoto().then(
      (photo) => send(photo ? { type: 'photoPicked', photo } : { type: 'pickerCancelled' }),
      () => send({ type: 'failed', stop: 'photoFailed' }),
    );
  }

  return { state, send, choosePhoto };
}
