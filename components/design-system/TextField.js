import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { CONTROL_HEIGHT, radii, spacing, typography } from '../../theme';
import { Announcement } from './Announcement';
import { AppText } from './AppText';

/** A label above a control, and its error or hint beneath. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {(error || hint) && (
        <AppText variant="secondary" tone={error ? 'error' : 'muted'}>
          {error || hint}
        </AppText>
      )}
      {Boolean(error) && <Announcement message={`${label}: ${error}`} />}
    </View>
  );
}

export function InputFrame({ tone, style, children }) {
  const colors = useColors();
  const borderColor = colors[tone ?? 'fieldBorder'];
  const emphasis = tone && { boxShadow: `0 0 0 1px ${borderColor}` };
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }, emphasis, style]}>
      {children}
    </View>
  );
}

export function TextBox({
  label,
  invalid,
  leading,
  trailing,
  variant = 'input',
  style,
  onFocus,
  ...inputProps
}) {
  const colors = useColors();
  const [focusTone, setFocusTone] = useState(null);
  return (
    <InputFrame tone={invalid ? 'error' : focusTone} style={style}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        onFocus={() => {
          setFocusTone('primary');
          onFocus?.();
        }}
        onBlur={() => setFocusTone(null)}
        style={[
          typography[variant],
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

export const TextField = ({ label, error, hint, ...boxProps }) => (
  <Field label={label} error={error} hint={hint}>
    <TextBox label={label} invalid={Boolean(error)} {...boxProps} />
  </Field>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.md,
  },
  // The frame shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
