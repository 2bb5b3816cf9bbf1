import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { NO_EVIDENCE } from '../domain/scan';
import { CameraError, hasFindings, scanWithCamera } from '../services/labelScanService';
import { useScanIndex } from './useScanIndex';

const FRAMES_BEFORE_ADVICE = 3;
const NOTHING_YET = { evidence: NO_EVIDENCE, frames: 0 };

// A phone without a vibrator scans all the same.
const ignore = () => {};
const signalOutcome = (type) => notificationAsync(NotificationFeedbackType[type]).catch(ignore);

function hintFor({ evidence: { reading }, frames }) {
  if (hasFindings(reading)) return 'holdStill';
  if (frames < FRAMES_BEFORE_ADVICE) return 'aim';
  return frames < 3 * FRAMES_BEFORE_ADVICE ? 'moveBack' : 'moreLight';
}

/**
 * Scans through `camera`, which is null until it is ready, and calls `onReading` with what there is to review.
 * With nothing to review, it calls `onStopped` with 'nothingFound', 'noCamera' or 'readerFailed'.
 */
export function useLabelReader({ camera, preview, shape, onReading, onStopped }) {
  const index = useScanIndex();
  const [progress, setProgress] = useState(NOTHING_YET);
  const [isLastFrame, setIsLastFrame] = useState(false);

  const evidenceSoFar = useEffectEvent(() => progress.evidence);
  const finish = useEffectEvent(({ reading }) => {
    signalOutcome(reading.confident ? 'Success' : 'Warning');
    if (isLastFrame || hasFindings(reading)) onReading(reading);
    else onStopped('nothingFound');
  });
  const fail = useEffectEvent((error) => {
    signalOutcome('Error');
    onStopped(error instanceof CameraError ? 'noCamera' : 'readerFailed');
  });

  useEffect(() => {
    if (!camera || !preview) return undefined;
    const scan = new AbortController();
    const unlessLate = (handle) => (result) => scan.signal.aborted || handle(result);
    scanWithCamera({
      camera,
      preview,
      shape,
      index,
      signal: scan.signal,
      evidence: evidenceSoFar(),
      frames: isLastFrame ? 1 : undefined,
      onEvidence: (evidence) => setProgress(({ frames }) => ({ evidence, frames: frames + 1 })),
    }).then(
      unlessLate((evidence) => finish(evidence)),
      unlessLate((error) => fail(error)),
    );
    return () => scan.abort();
  }, [camera, preview, shape, index, isLastFrame]);

  const { reading } = progress.evidence;
  return {
    hint: (!camera && 'starting') || (isLastFrame && 'reading') || hintFor(progress),
    offer: hasFindings(reading) ? reading : null,
    isLastFrame,
    takeLastFrame() {
      impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
      setIsLastFrame(true);
    },
  };
}
