import { useNavigation } from '@react-navigation/native';

import { useOpenCheck } from './useOpenTab';

/** Where a saved vehicle leads, by its id, and the way to all of them. */
export function useOpenSaved() {
  const navigation = useNavigation();
  const openCheck = useOpenCheck();
  return {
    check: (id) => openCheck({ myVehicleId: id }),
    form: (id) => navigation.navigate('MyVehicleForm', { id }),
    list: () => navigation.navigate('MyVehicles'),
  };
}
