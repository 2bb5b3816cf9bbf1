import { useMutation } from '@tanstack/react-query';

import { locateMunicipality } from '../services/locationService';
import { chooseMunicipality, forgetMunicipality } from '../stores/placeStore';

function adopt({ outcome, municipalities }) {
  if (outcome === 'found') chooseMunicipality(municipalities[0].ineCode);
  if (outcome === 'noMatch') chooseMunicipality(null);
  // The last town's rules must not stay up while the user is asked which town this is.
  if (outcome === 'choose') forgetMunicipality();
}

/** Sets the check's municipality from the device's location, or by hand. */
export function useLocator() {
  const { mutate, reset, isPending, data } = useMutation({ mutationFn: () => locateMunicipality() });
  return {
    isLocating: isPending,
    result: data,
    locate: () => mutate(undefined, { onSuccess: adopt }),
    chooseByHand(ineCode) {
      // Also drops a look-up still under way, so that a late fix cannot overwrite this choice.
      reset();
      chooseMunicipality(ineCode);
    },
  };
}
