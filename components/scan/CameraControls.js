import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAGNIFICATIONS } from '../../domain/picture/lens';
import { cameraColors, radii, spacing } from '../../theme';
import { Announcement, AppText, Icon, IconButton, ProgressBar, Touchable } from '../design-system';

// The picture needs the room, so text over it grows less than elsewhere.
const CameraText = (textProps) => (
  <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.text} {...textProps} />
);

const LensButton = (buttonProps) => (
  <IconButton color={cameraColors.onControl} style={styles.lens} {...buttonProps} />
);

export function LensControls({ torch, onTorch, zoomStep, onZoomStep, onHelp }) {
  const { t } = useTranslation();
  return (
    <View style={styles.top}>
      <LensButton icon="help-circle-outline" label={t('guide.title')} onPress={onHelp} />
      <View style={styles.spacer} />
      <LensButton
        icon="remove"
        label={t('scan.zoomOut')}
        disabled={zoomStep === 0}
        onPress={() => onZoomStep(zoomStep - 1)}
      />
      <LensButton
        icon="add"
        label={t('scan.zoomIn')}
        disabled={zoomStep === MAGNIFICATIONS.length - 1}
        onPress={() => onZoomStep(zoomStep + 1)}
      />
      <LensButton
        icon={torch ? 'flash' : 'flash-off-outline'}
        label={t('scan.torch')}
        role="switch"
        aria-checked={torch}
        onPress={() => onTorch(!torch)}
      />
    </View>
  );
}

export const HintPill = ({ text, progress }) => (
  <View style={styles.hint}>
    <Announcement message={text} />
    <CameraText>{text}</CameraText>
    {progress !== null && <ProgressBar fraction={progress} label={text} />}
  </View>
);

export function ShapeChoice({ shapes, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.shapes}>
      {shapes.map((shape) => (
        <Touchable
          key={shape}
          role="radio"
          aria-checked={shape === value}
          onPress={() => onChange(shape)}
          style={[styles.shape, shape === value && styles.chosenShape]}
        >
          <CameraText>{t(`scan.shapes.${shape}`)}</CameraText>
        </Touchable>
      ))}
    </View>
  );
}

const SideButton = ({ icon, label, onPress }) => (
  <Touchable onPress={onPress} style={styles.side}>
    <Icon name={icon} size={24} color={cameraColors.onControl} />
    <CameraText variant="tag">{label}</CameraText>
  </Touchable>
);

export function CaptureBar({ isBusy, onShutter, onPickPhoto, onType }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SideButton icon="images-outline" label={t('scan.pickPhoto')} onPress={onPickPhoto} />
      <Touchable aria-label={t('scan.shutter')} disabled={isBusy} onPress={onShutter} style={styles.shutter}>
        <View style={styles.shutterCore} />
      </Touchable>
      <SideButton icon="create-outline" label={t('scan.typeByHand')} onPress={onType} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { color: cameraColors.onControl, textAlign: 'center' },
  top: { flexDirection: 'row', gap: spacing.sm },
  spacer: { flex: 1 },
  lens: { backgroundColor: cameraColors.control, borderRadius: radii.control },
  hint: {
    alignSelf: 'center',
    backgroundColor: cameraColors.control,
    borderRadius: 20,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  shapes: { flexDirection: 'row', gap: spacing.sm, justifyContent: 'center', paddingHorizontal: spacing.sm },
  shape: {
    borderBottomWidth: 3,
    borderColor: cameraColors.ground,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  chosenShape: { borderColor: cameraColors.found },
  bar: { alignItems: 'center', flexDirection: 'row', paddingVertical: 10 },
  side: { alignItems: 'center', flex: 1, gap: 2, paddingHorizontal: spacing.xs },
  shutter: {
    borderColor: cameraColors.onControl,
    borderRadius: radii.pill,
    borderWidth: 3,
    height: 64,
    padding: 4,
    width: 64,
  },
  shutterCore: { backgroundColor: cameraColors.onControl, borderRadius: radii.pill, flex: 1 },
});
