import { skipToken, useQuery } from '@tanstack/react-query';

import { getMunicipality, searchMunicipalities } from '../db/municipalities';
import { usePlaceStore } from '../stores/placeStore';
import { QUERY_KEYS } from '../stores/queryKeys';
import { usePagedRead } from './useDatabaseAccess';

function placeStatus(place, municipality) {
  if (!place) return 'none';
  if (place.ineCode && municipality === undefined) return 'pending';
  return municipality?.verified && municipality.localRules ? 'verified' : 'unverified';
}

/** The town that checks are made for. `status` is 'none', 'pending', 'verified' or 'unverified'. */
export function useChosenPlace() {
  const { place } = usePlaceStore();
  const ineCode = place?.ineCode;
  const query = useQuery({
    queryKey: QUERY_KEYS.municipality(ineCode),
    queryFn: ineCode ? () => getMunicipality(ineCode) : skipToken,
  });
  return { status: placeStatus(place, query.data), municipality: query.data ?? null, query };
}

export const useMunicipalitySearch = (text) =>
  usePagedRead(QUERY_KEYS.municipalitySearch(text), (page) => searchMunicipalities(text, page));
