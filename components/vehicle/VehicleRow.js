import { useVehicleNames } from '../../hooks/useVehicleNames';
import { AppText, Row, Wrap } from '../design-system';
import { CertificateTag } from './CertificateTag';
import { VehiclePhoto } from './VehiclePhoto';

/** `label` is what a scan said of the unit, if anything. */
export function VehicleRow({ vehicle, label, onPick, children }) {
  const { title, subtitle } = useVehicleNames()(vehicle);
  return (
    <Row
      standalone
      leading={<VehiclePhoto photoUrl={vehicle.photoUrl} />}
      title={title}
      subtitle={subtitle}
      onPress={() => onPick(vehicle)}
    >
      <Wrap>
        {vehicle.certificateNo && <AppText variant="code">{vehicle.certificateNo}</AppText>}
        <CertificateTag vehicle={vehicle} label={label} />
      </Wrap>
      {children}
    </Row>
  );
}
