import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={22} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
