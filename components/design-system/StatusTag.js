import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'close-circle',
  info: 'information-circle',
  muted: 'help-circle',
};

export function StatusTag({ tone, label, icon = TONE_ICONS[tone] }) {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.tints[tone], borderColor: colors[tone] }]}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="tag" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.tag,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  label: { flexShrink: 1 },
});
