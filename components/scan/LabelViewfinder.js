import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LABEL_SHAPES, viewfinderSize } from '../../domain/scan/cropGeometry';
import { useLabelReader } from '../../hooks/useLabelReader';
import { cameraColors, spacing } from '../../theme';
import { PillButton } from '../design-system';
import { CaptureBar, HintPill, LensControls, ShapeChoice } from './CameraControls';
import { ViewfinderFrame } from './ViewfinderFrame';

export const CameraOff = () => <View style={styles.screen} />;

/** The camera runs for as long as this is mounted; the torch and the evidence go with it. */
export function LabelViewfinder({ shape, onShape, onReading, onStopped, onPickPhoto, onType, onHelp }) {
  const { t } = useTranslation();
  const cameraRef = useRef(null);
  const [camera, setCamera] = useState(null);
  const [preview, setPreview] = useState(null);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(0);
  const { hint, offer, isLastFrame, takeLastFrame } = useLabelReader({
    camera,
    preview,
    shape,
    onReading,
    onStopped,
  });

  return (
    <View style={styles.screen}>
      <View style={styles.preview} onLayout={(event) => setPreview(event.nativeEvent.layout)}>
        <CameraView
          ref={cameraRef}
          facing="back"
          animateShutter={false}
          enableTorch={torch}
          zoom={zoom}
          onCameraReady={() => setCamera(cameraRef.current)}
          onMountError={() => onStopped('noCamera')}
          style={StyleSheet.absoluteFill}
        />
        {preview && (
          <ViewfinderFrame
            preview={preview}
            size={viewfinderSize(preview, shape)}
            hasFindings={offer !== null}
          />
        )}
        <LensControls torch={torch} onTorch={setTorch} zoom={zoom} onZoom={setZoom} onHelp={onHelp} />
        <View style={styles.feedback}>
          <HintPill text={t(`scan.hints.${hint}`)} />
          {offer && (
            <PillButton label={t('scan.reviewNow')} icon="list-outline" onPress={() => onReading(offer)} />
          )}
        </View>
      </View>
      <ShapeChoice shapes={Object.keys(LABEL_SHAPES)} value={shape} onChange={onShape} />
      <CaptureBar
        isBusy={!camera || isLastFrame}
        onShutter={takeLastFrame}
        onPickPhoto={onPickPhoto}
        onType={onType}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: cameraColors.ground, flex: 1 },
  preview: { flex: 1, justifyContent: 'space-between', overflow: 'hidden', padding: spacing.md },
  feedback: { alignItems: 'center', gap: spacing.sm },
});
