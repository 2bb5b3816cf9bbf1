import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { matchBrands } from '../../domain/search/filters';
import { spacing } from '../../theme';
import { Chip, ChipStrip, Field, TextBox, Wrap } from '../design-system';

export function BrandFilter({ control, content }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'brand' }).field;
  const brands = matchBrands(content, value).map((brand) => brand.name);
  return (
    <Field label={t('filters.brand')} hint={brands.length === 0 ? t('filters.noSuchBrand') : null}>
      <TextBox
        label={t('filters.brand')}
        placeholder={t('filters.anyBrand')}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        maxLength={60}
      />
      {!brands.includes(value) && <ChipStrip labels={brands} onPick={onChange} />}
    </Field>
  );
}

export function RangeFilter({ control, name }) {
  const { t } = useTranslation();
  // A reversed range is reported on its maximum, so a new minimum must check that again.
  const min = useController({ control, name: `${name}.min`, rules: { deps: `${name}.max` } });
  const max = useController({ control, name: `${name}.max` });
  const error = min.fieldState.error ?? max.fieldState.error;
  const label = t(`filters.${name}`);
  return (
    <Field label={label} error={error && t(`filters.errors.${error.message}`)}>
      <View style={styles.bounds}>
        {Object.entries({ min, max }).map(([end, { field, fieldState }]) => (
          <TextBox
            key={end}
            ref={field.ref}
            label={`${label}: ${t(`filters.${end}`)}`}
            placeholder={t(`filters.${end}`)}
            value={field.value}
            onChangeText={field.onChange}
            invalid={fieldState.invalid}
            inputMode="decimal"
            maxLength={8}
            style={styles.bound}
          />
        ))}
      </View>
    </Field>
  );
}

export function ChoiceFilter({ control, name, options }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const toggle = (option) =>
    onChange(value.includes(option) ? value.filter((each) => each !== option) : [...value, option]);
  return (
    <Field label={t(`vehicle.fields.${name}`)}>
      <Wrap>
        {options.map((option) => (
          <Chip
            key={option}
            label={t(`vehicle.${name}.${option}`)}
            checked={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Wrap>
    </Field>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', gap: spacing.sm },
  bound: { flex: 1 },
});
