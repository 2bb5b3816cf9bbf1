import { useColors } from '../../context/AppearanceContext';
import { CONTROL_HEIGHT, spacing, typography } from '../../theme';
import { Field, InputFrame } from '../design-system';

export function DateField({ label, value, latest, error, onChange }) {
  const colors = useColors();
  const style = {
    ...typography.input,
    background: 'none',
    border: 0,
    color: colors.text,
    colorScheme: colors.scheme,
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    minWidth: 0,
    padding: `0 ${spacing.md}px 0 0`,
  };
  return (
    <Field label={label} error={error}>
      <InputFrame tone={error ? 'error' : null}>
        <input
          type="date"
          aria-label={label}
          max={latest}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value || null)}
          style={style}
        />
      </InputFrame>
    </Field>
  );
}
