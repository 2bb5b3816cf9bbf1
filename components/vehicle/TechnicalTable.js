import { useTranslation } from 'react-i18next';

import { VEHICLE_FIELDS } from '../../domain/vehicleFields';
import { DetailRow, RowGroup } from '../design-system';
import { factNote, figureText } from './vehicleWording';

const SHOWN_FACTS = [...VEHICLE_FIELDS.map(({ name }) => name), 'selfBalancing'];

export function TechnicalTable({ subject }) {
  const { t } = useTranslation();
  const { category } = subject.figures;
  const row = (field, value, note) => (
    <DetailRow
      key={field}
      label={t(`vehicle.fields.${field}`)}
      value={figureText(t, field, value)}
      valueTone={value === null ? 'muted' : undefined}
      note={note}
    />
  );
  return (
    <RowGroup>
      {SHOWN_FACTS.map((field) =>
        row(field, subject.facts[field]?.value ?? null, factNote(t, subject, field)),
      )}
      {row('category', category && t(`vehicle.category.${category}`))}
    </RowGroup>
  );
}
