import { useState } from 'react';

import { PendingQuery } from '../components/design-system';
import { MyVehicleForm, VehicleDeleted } from '../components/saved/MyVehicleForm';
import { draftFromClues } from '../domain/savedVehicle';
import { useCatalogVehicles, useMyVehicle, useMyVehicles } from '../hooks/useMyVehicles';
import { chooseVehicleToCheck, useCheckStore } from '../stores/checkStore';

/** Takes the `id` of the vehicle to edit, or the `clues` that a new one starts from. */
export default function MyVehicleFormScreen({ route }) {
  const { id, clues = {} } = route.params;
  return id ? <SavedVehicle key={id} id={id} /> : <NewVehicle clues={clues} />;
}

function NewVehicle({ clues }) {
  const vehicles = useCatalogVehicles();
  const isOnCheck = useCheckStore(({ choice }) => choice === clues);
  // Made once, so that its model keeps its name if an update removes it meanwhile.
  const [draft] = useState(() => draftFromClues(clues, vehicles));

  // A check that has just been saved goes on as that saved vehicle's, so that its steps can be ticked.
  function followOnCheck(id) {
    if (isOnCheck) chooseVehicleToCheck({ myVehicleId: id });
  }
  return <MyVehicleForm vehicle={draft} onAdded={followOnCheck} />;
}

function SavedVehicle({ id }) {
  const query = useMyVehicles();
  const saved = useMyVehicle(id);
  // If another tab deletes it, the form stays up with what was typed.
  const [lastStored, setLastStored] = useState(saved);
  if (saved && saved !== lastStored) setLastStored(saved);

  if (!query.data) return <PendingQuery query={query} />;
  return lastStored ? <MyVehicleForm vehicle={lastStored} isDeleted={!saved} /> : <VehicleDeleted />;
}
