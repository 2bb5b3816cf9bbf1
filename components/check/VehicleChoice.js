import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { vehicleName } from '../../domain/catalog';
import { useMyVehicles } from '../../hooks/useMyVehicles';
import { chooseVehicleToCheck } from '../../stores/checkStore';
import { Row, SectionHeader, Stack } from '../design-system';
import { SavedVehicleRow } from '../saved/SavedVehicleRow';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';
import { VehiclePicker } from '../vehicle/VehiclePicker';

export function VehicleChoice({ vehicles, check }) {
  const { t } = useTranslation();
  const myVehicles = useMyVehicles().data ?? [];
  const [isPicking, setIsPicking] = useState(false);
  const choose = useCallback((choice) => {
    chooseVehicleToCheck(choice);
    setIsPicking(false);
  }, []);
  const chooseFromCatalog = useCallback((vehicle) => choose({ vehicleId: vehicle.id }), [choose]);

  const { saved, vehicle = {} } = check ?? {};
  const [title, ...details] = [
    saved?.nickname,
    vehicle.id && vehicleName(vehicle),
    vehicle.certificateNo,
  ].filter(Boolean);

  const savedShortcuts = (
    <Stack>
      <SectionHeader title={t('titles.MyVehicles')} />
      {myVehicles.map((each) => (
        <SavedVehicleRow key={each.id} saved={each} onPress={() => choose({ myVehicleId: each.id })} />
      ))}
      <SectionHeader title={t('check.catalog')} />
    </Stack>
  );

  return (
    <>
      <Row
        standalone
        leading={<VehiclePhoto photoUrl={vehicle.photoUrl} size={44} />}
        title={title ?? t('check.chooseVehicle')}
        subtitle={details.join(' · ') || null}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <VehiclePicker
          vehicles={vehicles}
          shortcuts={myVehicles.length > 0 ? savedShortcuts : null}
          onPick={chooseFromCatalog}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
