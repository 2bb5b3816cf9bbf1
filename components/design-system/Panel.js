import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme';

export function Panel({ tone, style, ...viewProps }) {
  const colors = useColors();
  const look = tone
    ? { backgroundColor: colors.tints[tone], borderColor: colors[tone] }
    : { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: colors.cardShadow };
  return <View style={[styles.panel, look, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, borderWidth: 1, gap: spacing.md, padding: 18 },
});
