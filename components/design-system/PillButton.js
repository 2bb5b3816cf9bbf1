import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useColors } from '../../context/AppearanceContext';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

const PRESS_SPRING = { damping: 16, stiffness: 320, mass: 1 };

/** `variant` is 'filled', 'outline' or 'plain'; `tone` colours the last two. */
export function PillButton({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = 'primary',
  busy = false,
  style,
}) {
  const colors = useColors();
  const depth = useSharedValue(0);
  const pressMotion = useAnimatedStyle(() => ({
    opacity: 1 - 0.1 * depth.get(),
    transform: [{ scale: 1 - 0.04 * depth.get() }],
  }));
  const labelTone = variant === 'filled' ? 'onPrimary' : tone;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      onPressIn={() => depth.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => depth.set(withSpring(0, PRESS_SPRING))}
      style={[styles.target, style]}
    >
      <Animated.View
        style={[
          styles.pill,
          variant === 'outline' && styles.outline,
          { borderColor: colors[tone] },
          pressMotion,
        ]}
      >
        {variant === 'filled' && <Gradient colors={colors.buttonGradient} style={StyleSheet.absoluteFill} />}
        {busy && <ActivityIndicator color={colors[labelTone]} aria-hidden />}
        {!busy && icon && <Icon name={icon} tone={labelTone} />}
        <AppText variant="button" tone={labelTone} style={styles.label}>
          {label}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.pill, maxWidth: '100%' },
  pill: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  outline: { borderWidth: 1.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
