import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import scooter from '../../assets/vehicle-placeholder.png';
import { useColors } from '../../context/AppearanceContext';
import { markingColors, radii, spacing } from '../../theme';
import { AppText, Panel } from '../design-system';

const DrawnText = (textProps) => <AppText variant="tag" allowFontScaling={false} {...textProps} />;

function Pin({ number, style }) {
  const colors = useColors();
  return (
    <View style={[styles.pin, { backgroundColor: colors.accent }, style]}>
      <DrawnText tone="onPrimary">{number}</DrawnText>
    </View>
  );
}

function Drawing() {
  const { t } = useTranslation();
  const edge = { borderColor: useColors().fieldBorder };
  return (
    <View aria-hidden style={styles.drawing}>
      <View>
        <Image source={scooter} style={styles.scooter} />
        <Pin number={1} style={styles.onDeck} />
        <Pin number={2} style={styles.atRear} />
      </View>
      <View style={styles.samples}>
        <View style={[styles.plate, edge]}>
          <DrawnText style={styles.engraving}>{t('guide.sampleName')}</DrawnText>
          <DrawnText style={styles.engraving}>A0000 · 25 km/h</DrawnText>
          <Pin number={1} style={styles.onCorner} />
        </View>
        <View style={[styles.label, edge]}>
          <DrawnText style={styles.ink}>{'M 0000\nBBB'}</DrawnText>
          <DrawnText style={[styles.ink, styles.band]}>A0000</DrawnText>
          <Pin number={2} style={styles.onCorner} />
        </View>
      </View>
    </View>
  );
}

/** Where the marking plate is, and how it differs from the register label. */
export function PlateGuide() {
  const { t } = useTranslation();
  return (
    <Panel>
      <Drawing />
      {['plate', 'label'].map((part) => (
        <View key={part}>
          <AppText variant="label">{t(`guide.${part}Title`)}</AppText>
          <AppText variant="secondary" tone="muted">
            {t(`guide.${part}Text`)}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-evenly' },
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
  onCorner: { left: -14, top: -12 },
  samples: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  plate: {
    backgroundColor: markingColors.plate,
    borderRadius: 3,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  engraving: { color: markingColors.engraving },
  label: {
    backgroundColor: markingColors.label,
    borderRadius: 3,
    borderWidth: 1,
    gap: 6,
    paddingTop: spacing.sm,
    width: 58,
  },
  ink: { color: markingColors.labelInk, textAlign: 'center' },
  band: { backgroundColor: markingColors.labelBand, paddingVertical: 2 },
});
