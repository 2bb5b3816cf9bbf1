import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_ICONS } from './StatusTag';

export function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, text, children }) {
  const colors = useColors();
  const borderColor = tone === 'muted' ? colors.border : colors[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors.tints[tone], borderColor }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        {title && <AppText variant="label">{title}</AppText>}
        {text && <AppText variant="secondary">{text}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  words: { flex: 1, gap: 2 },
});
