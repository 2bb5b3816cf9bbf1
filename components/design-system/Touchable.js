import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET } from '../../theme';

/** The base of rows, chips and icon buttons: thumb-sized, and faded while pressed. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.faded]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  faded: { opacity: 0.55 },
});
