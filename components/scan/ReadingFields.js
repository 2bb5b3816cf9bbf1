import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findById } from '../../domain/catalog';
import { useContent } from '../../hooks/useContent';
import { useVehicleNames } from '../../hooks/useVehicleNames';
import { spacing } from '../../theme';
import { AppText, Icon, RowGroup, SectionHeader } from '../design-system';
import { factText, figureText } from '../vehicle/vehicleWording';
import { catalogFact } from '../../domain/answer/subject';

const FIGURES = ['maxSpeedKmh', 'massKg', 'powerW', 'selfBalancing'];

function FieldRow({ title, read, listed, variant = 'label', differs }) {
  const { t } = useTranslation();
  const spoken = [
    `${title}: ${read}`,
    listed && `${t('review.columns.listed')}: ${listed}`,
    differs && t('review.differs'),
  ];
  return (
    <View accessible role="group" aria-label={spoken.filter(Boolean).join('. ')} style={styles.row}>
      <View style={styles.title}>
        {differs && <Icon name="warning" size={14} tone="warning" />}
        <AppText variant="caption" tone={differs ? 'warning' : 'muted'} style={styles.cell}>
          {differs ? `${title} · ${t('review.differs')}` : title}
        </AppText>
      </View>
      <View style={styles.cells}>
        <AppText variant={variant} style={styles.cell}>
          {read}
        </AppText>
        {listed && (
          <AppText variant={variant === 'code' ? variant : 'secondary'} tone="muted" style={styles.cell}>
            {listed}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** What the label said, beside the catalog's values for the best match. */
export function ReadingFields({ reading: { facts, matches, notices, registerNumber } }) {
  const { t } = useTranslation();
  const { vehicles } = useContent();
  const namesOf = useVehicleNames();
  const [best] = matches;
  const vehicle = best && best.reason !== 'brandOnly' ? findById(vehicles, best.vehicleId) : null;
  const warns = (code) => notices.some((notice) => notice.code === code);

  const fields = [
    {
      title: t('review.fields.plateNumber'),
      read: facts.plateNumber,
      listed: vehicle && (vehicle.certificateNo ?? t('common.noData')),
      variant: 'code',
      differs: Boolean(vehicle?.certificateNo) && vehicle.certificateNo !== facts.plateNumber,
    },
    {
      title: t('review.fields.name'),
      read: facts.name,
      listed: vehicle && namesOf(vehicle).title,
      differs: warns('numberDisagrees'),
    },
    ...FIGURES.map((field) => ({
      title: t(`vehicle.fields.${field}`),
      read: field in facts && figureText(t, field, facts[field]),
      listed: vehicle && factText(t, { facts: { [field]: catalogFact(vehicle, field) } }, field),
      differs: field === 'maxSpeedKmh' && warns('tooFast') && Boolean(vehicle?.certificateNo),
    })),
    { title: t('review.fields.year'), read: facts.year },
    { title: t('review.fields.registerNumber'), read: registerNumber, variant: 'code' },
  ].filter(({ read }) => read);
  if (fields.length === 0) return null;

  return (
    <>
      <SectionHeader title={t(`review.kinds.${facts.kind}`)} />
      <RowGroup>
        {vehicle && (
          <View aria-hidden style={[styles.row, styles.cells]}>
            {['read', 'listed'].map((column) => (
              <AppText key={column} variant="tag" tone="muted" style={styles.cell}>
                {t(`review.columns.${column}`)}
              </AppText>
            ))}
          </View>
        )}
        {fields.map((field) => (
          <FieldRow key={field.title} {...field} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
