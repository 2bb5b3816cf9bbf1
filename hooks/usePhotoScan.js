import { useEffect, useRef, useState } from 'react';

import { scanLibraryPhoto } from '../services/labelScanService';
import { useScanIndex } from './useScanIndex';

/** Reads a photo from the library. A result that arrives after the user has left the screen is dropped. */
export function usePhotoScan({ isFocused, onReading, onStopped }) {
  const index = useScanIndex();
  const scan = useRef(null);
  const [isReading, setIsReading] = useState(false);

  useEffect(() => () => scan.current?.abort(), [isFocused, index]);

  async function pickPhoto() {
    scan.current = new AbortController();
    const { signal } = scan.current;
    setIsReading(true);
    try {
      const reading = await scanLibraryPhoto(index, signal);
      if (reading && !signal.aborted) onReading(reading);
    } catch {
      if (!signal.aborted) onStopped('photoFailed');
    }
    setIsReading(false);
  }

  return { pickPhoto, isReading };
}
