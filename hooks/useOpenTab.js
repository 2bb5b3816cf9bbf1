import { useNavigation } from '@react-navigation/native';

import { chooseVehicleToCheck } from '../stores/checkStore';

/** Switches to a tab's first screen, whatever was left open in that tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tab) => navigation.navigate(tab, { screen: 'Home', pop: true });
}

export function useOpenCheck() {
  const openTab = useOpenTab();
  return (choice) => {
    chooseVehicleToCheck(choice);
    openTab('Check');
  };
}
