import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import scooter from '../../assets/vehicle-placeholder.png';
import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme';
import { AppText, Panel } from '../design-system';
import { PlateDrawing, RegisterLabelDrawing } from './MarkingDrawings';

function Pin({ number, style }) {
  const colors = useColors();
  return (
    <View style={[styles.pin, { backgroundColor: colors.accent }, style]}>
      <AppText variant="tag" tone="onPrimary" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const Explanation = ({ title, text, style }) => (
  <View style={style}>
    <AppText variant="label">{title}</AppText>
    <AppText variant="secondary" tone="muted">
      {text}
    </AppText>
  </View>
);

/** Where the marking plate is, and how it differs from the register label. */
export function PlateGuide() {
  const { t } = useTranslation();
  return (
    <Panel>
      <View aria-hidden style={styles.overview}>
        <Image source={scooter} style={styles.scooter} />
        <Pin number={1} style={styles.onDeck} />
        <Pin number={2} style={styles.atRear} />
      </View>
      <Explanation title={t('guide.plateTitle')} text={t('guide.plateText')} />
      <PlateDrawing />
      <View style={styles.beside}>
        <Explanation title={t('guide.labelTitle')} text={t('guide.labelText')} style={styles.words} />
        <RegisterLabelDrawing />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  overview: { alignSelf: 'center' },
  scooter: { height: 120, width: 120 },
  pin: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: 22,
    justifyContent: 'center',
    position: 'absolute',
    width: 22,
  },
  onDeck: { left: 44, top: 79 },
  atRear: { left: 0, top: 54 },
  beside: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
});
