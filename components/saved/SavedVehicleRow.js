import { useTranslation } from 'react-i18next';

import { vehicleName } from '../../domain/catalog';
import { resolveSavedVehicle } from '../../domain/check/subject';
import { useContent } from '../../hooks/useContent';
import { AppText, Row } from '../design-system';
import { CertificateTag } from '../vehicle/CertificateTag';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';

export function SavedVehicleRow({ saved, onPress }) {
  const { t } = useTranslation();
  const content = useContent();
  const { vehicle, warning } = resolveSavedVehicle(saved, content?.vehicles ?? []);
  return (
    <Row
      standalone
      leading={<VehiclePhoto photoUrl={vehicle.photoUrl} />}
      title={saved.nickname}
      subtitle={vehicle.id ? vehicleName(vehicle) : (vehicle.certificateNo ?? t('saved.notLinked'))}
      onPress={onPress}
    >
      {content && <CertificateTag status={vehicle.certificateStatus} warning={warning} />}
      {saved.notes !== '' && (
        <AppText variant="secondary" numberOfLines={2}>
          {saved.notes}
        </AppText>
      )}
    </Row>
  );
}
