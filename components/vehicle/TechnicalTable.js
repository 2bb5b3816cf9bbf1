import { useTranslation } from 'react-i18next';

import { DetailRow, RowGroup } from '../design-system';
import { figureCaveat, figureText, TECHNICAL_FIELDS } from './vehicleWording';

export function TechnicalTable({ vehicle }) {
  const { t } = useTranslation();
  const values = { ...vehicle, category: vehicle.category && t(`vehicle.category.${vehicle.category}`) };
  return (
    <RowGroup>
      {[...TECHNICAL_FIELDS, 'selfBalancing', 'category'].map((field) => {
        const caveat = figureCaveat(vehicle, field);
        return (
          <DetailRow
            key={field}
            label={t(`vehicle.fields.${field}`)}
            value={figureText(t, field, values[field])}
            valueTone={values[field] === null ? 'muted' : undefined}
            note={caveat && t(`vehicle.${caveat}`)}
          />
        );
      })}
    </RowGroup>
  );
}
