import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchSavedVehicles } from '../../domain/savedVehicle';
import { useCheckedNames } from '../../hooks/useCheckedNames';
import { useMyVehicles } from '../../hooks/useMyVehicles';
import { useOpenCheck } from '../../hooks/useOpenTab';
import { useSavedNames } from '../../hooks/useSavedNames';
import { NotListedButton } from '../answer/NotListedButton';
import { Icon, Row } from '../design-system';
import { VehicleResults } from '../search/VehicleResults';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';
import { PickerSheet } from '../vehicle/VehiclePicker';

/** Names the vehicle being checked, and lets the user choose another. `clues` is null until there is one. */
export function VehicleChoice({ clues }) {
  const { t } = useTranslation();
  const names = useCheckedNames(clues);
  const [isPicking, setIsPicking] = useState(false);
  const [title, ...details] = names
    ? [names.nickname, names.model ?? t('saved.unlisted'), names.number].filter(Boolean)
    : [t('saved.chooseVehicle')];
  return (
    <>
      <Row
        standalone
        leading={<VehiclePhoto photoUrl={names?.photoUrl} size={44} />}
        title={title}
        subtitle={details.join(' · ') || null}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <CheckPicker onClose={() => setIsPicking(false)} />}
    </>
  );
}

function CheckPicker({ onClose }) {
  const { t } = useTranslation();
  const myVehicles = useMyVehicles().data ?? [];
  const namesOf = useSavedNames();
  const openCheck = useOpenCheck();

  function choose(clues) {
    onClose();
    openCheck(clues);
  }
  const chooseListed = ({ id }) => choose({ vehicleId: id });
  const renderSaved = (saved) => (
    <Row
      standalone
      title={saved.nickname}
      subtitle={namesOf(saved).line}
      trailing={<Icon name="bookmark" tone="primary" />}
      onPress={() => choose({ myVehicleId: saved.id })}
    />
  );

  return (
    <PickerSheet
      fieldLabel={myVehicles.length > 0 ? t('saved.pickerField') : null}
      onClose={onClose}
      renderResults={(query) => (
        <VehicleResults
          query={query}
          onPick={chooseListed}
          header={query.trim() === '' && <NotListedButton onOpen={onClose} />}
          onNotListed={onClose}
          firstRows={searchSavedVehicles(myVehicles, query, namesOf)}
          renderFirstRow={renderSaved}
        />
      )}
    />
  );
}
