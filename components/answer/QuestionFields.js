import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CHOICES } from '../../domain/answer/questions';
import { Chip, Field, TextField, Wrap } from '../design-system';
import { figureText } from '../vehicle/vehicleWording';

/** What a scan, the catalog or the purchase date already says, which holds while the question is left open. */
const knownText = (t, name, fact) =>
  fact && t(`questions.known.${fact.source}`, { value: figureText(t, name, fact.value) });

export function ChoiceQuestion({ control, name, values, known }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const label = t(`questions.${name}.label`, values);
  return (
    <Field label={label} hint={knownText(t, name, known) ?? t(`questions.${name}.hint`)}>
      <Wrap role="radiogroup" aria-label={label}>
        {Object.keys(CHOICES[name]).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`questions.options.${option}`)}
            checked={field.value === option}
            onPress={() => field.onChange(option)}
          />
        ))}
      </Wrap>
    </Field>
  );
}

function TypedQuestion({ control, name, errorValues, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      label={t(`questions.${name}.label`)}
      value={value}
      onChangeText={onChange}
      error={error && t(`questions.errors.${error.message}`, errorValues)}
      {...fieldProps}
    />
  );
}

export function NumberQuestion({ control }) {
  return (
    <TypedQuestion
      control={control}
      name="plateNumber"
      variant="codeInput"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function FigureQuestion({ control, field: { name, type, range }, known }) {
  const { t } = useTranslation();
  return (
    <TypedQuestion
      control={control}
      name={name}
      inputMode={type === 'count' ? 'numeric' : 'decimal'}
      hint={[t(`questions.${name}.hint`), knownText(t, name, known)].filter(Boolean).join(' ')}
      errorValues={{ min: figureText(t, name, range[0]), max: figureText(t, name, range[1]) }}
    />
  );
}
