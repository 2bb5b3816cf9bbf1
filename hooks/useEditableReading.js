import { useDeferredValue, useMemo, useState } from 'react';

import { readTypedText } from '../domain/scan';
import { useScanIndex } from './useScanIndex';

/** The camera's reading stands, with the evidence of all its frames, until its text or the catalog changes. */
export function useEditableReading(scanned) {
  const index = useScanIndex();
  const [indexWhenScanned] = useState(index);
  const [text, setText] = useState(scanned?.text ?? '');
  const settledText = useDeferredValue(text);
  const reading = useMemo(
    () =>
      settledText === scanned?.text && index === indexWhenScanned
        ? scanned
        : readTypedText(index, settledText, scanned),
    [index, indexWhenScanned, scanned, settledText],
  );
  return { text, setText, reading };
}
