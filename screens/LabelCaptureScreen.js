import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  LoadingState,
  Notice,
  PillButton,
  ScrollPage,
  TextButton,
} from '../components/design-system';
import { CameraOff, LabelViewfinder } from '../components/scan/LabelViewfinder';
import { PlateGuide } from '../components/scan/PlateGuide';
import { WithoutCamera } from '../components/scan/WithoutCamera';
import { NoCatalog } from '../components/updates/NoCatalog';
import { useAppState } from '../hooks/useAppState';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useContent } from '../hooks/useContent';
import { usePhotoScan } from '../hooks/usePhotoScan';

export default function LabelCaptureScreen({ navigation }) {
  return useContent() ? <LabelCapture navigation={navigation} /> : <NoCatalog />;
}

function LabelCapture({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const appState = useAppState();
  const review = (reading) => navigation.navigate('LabelReview', { reading });
  const { access, request, openSettings, settingsFailed } = useCameraAccess(isFocused);
  const [stoppedBy, setStoppedBy] = useState(null);
  const { pickPhoto, isReading } = usePhotoScan({ isFocused, onReading: review, onStopped: setStoppedBy });
  const [shape, setShape] = useState('plate');
  const [showsGuide, setShowsGuide] = useState(false);

  // Coming back from another tab starts afresh; coming back from a sheet keeps what was typed.
  useEffect(() => navigation.getParent().addListener('blur', () => setStoppedBy(null)), [navigation]);

  function startCamera() {
    setStoppedBy(null);
    request();
  }

  const obstacle = stoppedBy ?? (access === 'granted' ? null : access);
  if (isReading) return <LoadingState label={t('scan.readingPhoto')} />;
  if (obstacle) {
    const isDenied = access === 'denied';
    return (
      <WithoutCamera state={obstacle}>
        {isDenied && (
          <PillButton label={t('scan.openSettings')} icon="settings-outline" onPress={openSettings} />
        )}
        {isDenied && settingsFailed && <Notice text={t('scan.settingsByHand')} />}
        {access !== 'noReader' && (
          <>
            <PillButton
              label={t(access === 'undetermined' ? 'scan.allowCamera' : 'scan.retryCamera')}
              variant={isDenied ? 'outline' : 'filled'}
              onPress={startCamera}
            />
            <TextButton label={t('scan.pickPhoto')} icon="images-outline" onPress={pickPhoto} />
          </>
        )}
      </WithoutCamera>
    );
  }

  const isCameraOn = access === 'granted' && isFocused && appState !== 'background' && !showsGuide;
  return (
    <>
      {isCameraOn ? (
        <LabelViewfinder
          shape={shape}
          onShape={setShape}
          onReading={review}
          onStopped={setStoppedBy}
          onPickPhoto={pickPhoto}
          onType={() => review(null)}
          onHelp={() => setShowsGuide(true)}
        />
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
