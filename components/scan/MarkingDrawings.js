import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { markingColors, radii } from '../../theme';
import { AppText } from '../design-system';

// The layouts are those of Royal Decree 52/2026. Their captions are in Spanish on every vehicle.
const Drawn = ({ style, ...textProps }) => (
  <AppText variant="tag" allowFontScaling={false} style={[styles.engraving, style]} {...textProps} />
);

const Box = ({ text, isSought }) => (
  <View style={[styles.box, isSought && styles.sought]}>
    <Drawn style={isSought && styles.ink}>{text}</Drawn>
  </View>
);

export function PlateDrawing() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.plate}>
      <View style={styles.rim}>
        <View style={styles.rivet} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Drawn style={styles.heading}>VEHÍCULO DE MOVILIDAD PERSONAL</Drawn>
            <Drawn style={styles.heading}>Vmax: 25 km/h</Drawn>
          </View>
          <View style={styles.line}>
            <Drawn>SERIE:</Drawn>
            <Box text="000000000" />
          </View>
          <View style={styles.line}>
            <Drawn>Nº CERTIFICADO:</Drawn>
            <Box text="A0000" isSought />
            <Box text={t('guide.year')} />
          </View>
          <View style={styles.line}>
            <Box text={t('guide.brand')} />
            <Box text={t('guide.model')} />
          </View>
        </View>
        <View style={styles.rivet} />
      </View>
    </View>
  );
}

export function RegisterLabelDrawing() {
  return (
    <View aria-hidden style={[styles.label, { borderColor: useColors().fieldBorder }]}>
      <Drawn style={[styles.ink, styles.registerNumber]}>{'M\n0000\nBBB'}</Drawn>
      <View style={styles.band}>
        <Drawn style={styles.ink}>A0000</Drawn>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  engraving: { color: markingColors.engraving, fontSize: 10, lineHeight: 15, textAlign: 'center' },
  heading: { fontSize: 7.5 },
  ink: { color: markingColors.labelInk },
  plate: { backgroundColor: markingColors.plate, borderRadius: 14, maxWidth: 320, padding: 3 },
  rim: {
    alignItems: 'center',
    borderColor: markingColors.engraving,
    borderRadius: 11,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 5,
    padding: 4,
  },
  rivet: { backgroundColor: markingColors.rivet, borderRadius: radii.pill, height: 9, width: 9 },
  lines: { flex: 1, gap: 3 },
  line: { alignItems: 'center', flexDirection: 'row', gap: 5, justifyContent: 'space-between' },
  box: { borderColor: markingColors.engraving, borderRadius: 4, borderWidth: 1, flex: 1 },
  sought: { backgroundColor: markingColors.sought, borderColor: markingColors.sought },
  label: {
    backgroundColor: markingColors.label,
    borderRadius: 30,
    borderWidth: 1,
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 6,
    width: 84,
  },
  registerNumber: { fontSize: 21, lineHeight: 22 },
  band: {
    backgroundColor: markingColors.labelBand,
    borderBottomLeftRadius: 16,
    borderBottomRightRadius: 16,
    paddingBottom: 1,
  },
});
