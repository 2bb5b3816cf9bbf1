import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ScrollPage } from '../components/design-system';
import { CameraOff, LabelViewfinder } from '../components/scan/LabelViewfinder';
import { PhotoProgress } from '../components/scan/PhotoProgress';
import { PlateGuide } from '../components/scan/PlateGuide';
import { WithoutCamera } from '../components/scan/WithoutCamera';
import { NoCatalog } from '../components/updates/NoCatalog';
import { STOPS, wantsCamera } from '../domain/picture/scanState';
import { useAppState } from '../hooks/useAppState';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useContent } from '../hooks/useContent';
import { useLabelScan } from '../hooks/useLabelScan';

/** With `params.target`, such as 'document', the viewfinder opens in that shape. */
export default function LabelCaptureScreen({ route }) {
  return useContent() ? <LabelCapture params={route.params} /> : <NoCatalog />;
}

function LabelCapture({ params }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const appState = useAppState();
  const camera = useCameraAccess(isFocused);
  const scan = useLabelScan();
  const [showsGuide, setShowsGuide] = useState(false);
  const { state, send } = scan;

  useEffect(() => {
    if (params?.target) send({ type: 'shapeChosen', shape: params.target });
  }, [params, send]);

  if (state.name === 'readingPhoto') return <PhotoProgress download={state.download} />;
  if (STOPS.includes(state.name)) return <WithoutCamera reason={state.name} camera={camera} scan={scan} />;
  if (camera.access && camera.access !== 'granted') {
    return <WithoutCamera reason={camera.access} camera={camera} scan={scan} />;
  }

  const isInView = isFocused && appState !== 'background' && !showsGuide;
  return (
    <>
      {camera.access && isInView && wantsCamera(state) ? (
        <LabelViewfinder scan={scan} onHelp={() => setShowsGuide(true)} />
      ) : (
        <CameraOff />
      )}
      {showsGuide && (
        <BottomSheet title={t('guide.title')} onClose={() => setShowsGuide(false)}>
          <ScrollPage>
            <PlateGuide />
          </ScrollPage>
        </BottomSheet>
      )}
    </>
  );
}
