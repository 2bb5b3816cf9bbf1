import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHOICE_FIELDS, filtersSchema, NO_FILTERS, RANGE_FIELDS } from '../../domain/search/filters';
import { useGutter } from '../../hooks/useScreenWidth';
import { applyFilters, useSearchStore } from '../../stores/searchStore';
import { spacing } from '../../theme';
import { AppText, BottomSheet, PillButton, ScrollPage, Wrap } from '../design-system';
import { BrandFilter, ChoiceFilter, RangeFilter } from './FilterFields';

const resolver = valibotResolver(filtersSchema, undefined, { raw: true });

export function FilterSheet({ content, onClose }) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const defaultValues = useSearchStore((search) => search.filters);
  const { control, handleSubmit, reset } = useForm({ defaultValues, resolver });

  const apply = handleSubmit((filters) => {
    applyFilters(filters);
    onClose();
  });

  return (
    <BottomSheet title={t('filters.title')} onClose={onClose}>
      <ScrollPage>
        <BrandFilter control={control} content={content} />
        {RANGE_FIELDS.map((name) => (
          <RangeFilter key={name} control={control} name={name} />
        ))}
        <AppText variant="caption" tone="muted">
          {t('filters.rangeHint')}
        </AppText>
        {Object.entries(CHOICE_FIELDS).map(([name, options]) => (
          <ChoiceFilter key={name} control={control} name={name} options={options} />
        ))}
      </ScrollPage>
      <Wrap style={[styles.footer, gutter]}>
        <PillButton
          label={t('filters.reset')}
          variant="outline"
          onPress={() => reset(NO_FILTERS)}
          style={styles.action}
        />
        <PillButton label={t('filters.apply')} onPress={apply} style={styles.action} />
      </Wrap>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md },
  action: { flexGrow: 1 },
});
