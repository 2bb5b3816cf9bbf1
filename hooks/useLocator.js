import { useMutation } from '@tanstack/react-query';

import { locateMunicipality } from '../services/locationService';
import { chooseMunicipality } from '../stores/placeStore';

function adoptSureAnswer({ outcome, municipalities }) {
  if (outcome === 'found') chooseMunicipality(municipalities[0].ineCode);
  if (outcome === 'noMatch') chooseMunicipality(null);
}

/** Sets the check's municipality from the device's location, or by hand. */
export function useLocator() {
  const { mutate, reset, isPending, data } = useMutation({ mutationFn: () => locateMunicipality() });
  return {
    isLocating: isPending,
    answer: data,
    locate: () => mutate(undefined, { onSuccess: adoptSureAnswer }),
    chooseByHand(ineCode) {
      // Also drops a look-up still under way, so that a late fix cannot overwrite this choice.
      reset();
      chooseMunicipality(ineCode);
    },
  };
}
