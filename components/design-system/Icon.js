import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii } from '../../theme';

export const iconFont = Ionicons.font;

/** Decoration: the word beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 20, tone = 'muted', color }) {
  const colors = useColors();
  // The library's component wraps this text in two more, only to wait for a font that start-up has loaded.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors[tone] }]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

export function FeaturedIcon({ name, tone = 'primary', size = 44 }) {
  const colors = useColors();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.tints[tone] }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  circle: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});
