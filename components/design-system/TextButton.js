import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function TextButton({ label, icon, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={18} tone="primary" />}
      <AppText variant="label" tone="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  label: { flexShrink: 1 },
});
