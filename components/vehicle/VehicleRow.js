import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { vehicleName } from '../../domain/catalog';
import { AppText, Row, Wrap } from '../design-system';
import { CertificateTag } from './CertificateTag';
import { VehiclePhoto } from './VehiclePhoto';
import { otherNames } from './vehicleWording';

export const VehicleRow = memo(function VehicleRow({ vehicle, warning, onPick, children }) {
  const { t } = useTranslation();
  return (
    <Row
      standalone
      leading={<VehiclePhoto photoUrl={vehicle.photoUrl} />}
      title={vehicleName(vehicle)}
      subtitle={otherNames(t, vehicle).join(' · ') || null}
      onPress={() => onPick(vehicle)}
    >
      <Wrap>
        {vehicle.certificateNo && <AppText variant="code">{vehicle.certificateNo}</AppText>}
        <CertificateTag status={vehicle.certificateStatus} warning={warning} />
      </Wrap>
      {children}
    </Row>
  );
});
