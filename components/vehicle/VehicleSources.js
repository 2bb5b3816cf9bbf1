import { useTranslation } from 'react-i18next';

import { AppText, RowGroup } from '../design-system';
import { SourceRow } from '../WebLink';
import { vehicleSources } from './vehicleWording';

export function VehicleSources({ vehicle }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {vehicleSources(t, vehicle).map(({ title, reference, note }) => (
        <SourceRow key={title} title={title} source={reference}>
          {note && <AppText variant="secondary">{note}</AppText>}
        </SourceRow>
      ))}
    </RowGroup>
  );
}
