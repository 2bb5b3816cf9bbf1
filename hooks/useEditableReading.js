import { useDeferredValue, useState } from 'react';

import { readTypedText } from '../domain/scan';
import { useScanIndex } from './useScanIndex';

/** The camera's reading stands, with the evidence of all its frames, until its text or the catalog changes. */
export function useEditableReading(cameraReading) {
  const index = useScanIndex();
  const [indexWhenScanned] = useState(index);
  const [draft, setDraft] = useState({ text: cameraReading?.text ?? '', scanned: cameraReading });
  const { text, scanned } = useDeferredValue(draft);
  const reading =
    text === scanned?.text && index === indexWhenScanned ? scanned : readTypedText(index, text, scanned);
  // Once the field has been emptied, all that follows was typed by hand.
  const setText = (typed) =>
    setDraft((before) => ({ text: typed, scanned: typed === '' ? null : before.scanned }));
  return { text: draft.text, setText, reading };
}
