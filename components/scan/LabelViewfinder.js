import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { LENSES, MAGNIFICATIONS } from '../../domain/picture/lens';
import { LABEL_SHAPES, viewfinderSize } from '../../domain/picture/viewfinder';
import { useCameraFrames } from '../../hooks/useLabelScan';
import { useOpenReview } from '../../hooks/useOpenReview';
import { cameraColors, spacing } from '../../theme';
import { PillButton } from '../design-system';
import { CaptureBar, HintPill, LensControls, ShapeChoice } from './CameraControls';
import { ViewfinderFrame } from './ViewfinderFrame';

const FRAMES_BEFORE_ADVICE = 4;
const lens = LENSES[Platform.OS];

function hintFor({ name, shape, frames, download }) {
  if (download !== null) return 'loadingReader';
  if (name !== 'aiming') return name;
  if (frames < FRAMES_BEFORE_ADVICE) return `aim.${shape}`;
  return frames < 3 * FRAMES_BEFORE_ADVICE ? 'moveBack' : 'moreLight';
}

export const CameraOff = () => <View style={styles.screen} />;

/** The camera runs for as long as this is mounted; the torch and the evidence go with it. */
export function LabelViewfinder(props) {
  const pictureSize = lens.pictureSizeFor(props.scan.state.shape);
  // A new size puts an iPhone's camera into another format, with another zoom range, so it starts anew.
  return <RunningCamera key={pictureSize} pictureSize={pictureSize} {...props} />;
}

function RunningCamera({ scan, pictureSize, onHelp }) {
  const { t } = useTranslation();
  const openReview = useOpenReview();
  const cameraRef = useRef(null);
  const [camera, setCamera] = useState(null);
  const [preview, setPreview] = useState(null);
  const [torch, setTorch] = useState(false);
  const [zoomStep, setZoomStep] = useState(0);
  const { state, send, choosePhoto } = scan;
  const hasFindings = state.name === 'confirming';
  useCameraFrames(scan, camera, preview);

  return (
    <View style={styles.screen}>
      <View style={styles.preview} onLayout={(event) => setPreview(event.nativeEvent.layout)}>
        <CameraView
          ref={cameraRef}
          facing="back"
          animateShutter={false}
          enableTorch={torch}
          pictureSize={pictureSize}
          zoom={lens.zoomFor(MAGNIFICATIONS[zoomStep])}
          onCameraReady={() => setCamera(cameraRef.current)}
          onMountError={() => send({ type: 'failed', stop: 'noCamera' })}
          style={StyleSheet.absoluteFill}
        />
        {preview && (
          <ViewfinderFrame
            preview={preview}
            size={viewfinderSize(preview, state.shape)}
            hasFindings={hasFindings}
          />
        )}
        <LensControls
          torch={torch}
          onTorch={setTorch}
          zoomStep={zoomStep}
          onZoomStep={setZoomStep}
          onHelp={onHelp}
        />
        <View style={styles.feedback}>
          <HintPill
            text={t(`scan.hints.${camera ? hintFor(state) : 'starting'}`)}
            progress={state.download}
          />
          {hasFindings && (
            <PillButton
              label={t('scan.reviewNow')}
              icon="list-outline"
              onPress={() => send({ type: 'findingsAccepted' })}
            />
          )}
        </View>
      </View>
      <ShapeChoice
        shapes={LABEL_SHAPES}
        value={state.shape}
        onChange={(shape) => send({ type: 'shapeChosen', shape })}
      />
      <CaptureBar
        isBusy={!camera || state.name === 'lastFrame'}
        onShutter={() => send({ type: 'shutterPressed' })}
        onPickPhoto={choosePhoto}
        onType={() => openReview()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: cameraColors.ground, flex: 1 },
  preview: { flex: 1, justifyContent: 'space-between', overflow: 'hidden', padding: spacing.md },
  feedback: { alignItems: 'center', gap: spacing.sm },
});
