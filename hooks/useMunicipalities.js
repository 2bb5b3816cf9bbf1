import { skipToken, useQuery } from '@tanstack/react-query';

import { getMunicipality, searchMunicipalities } from '../db/municipalities';
import { QUERY_KEYS } from '../stores/queryKeys';
import { usePagedRead } from './useDatabaseAccess';

export const useMunicipality = (ineCode) =>
  useQuery({
    queryKey: QUERY_KEYS.municipality(ineCode),
    queryFn: ineCode ? () => getMunicipality(ineCode) : skipToken,
  });

export const useMunicipalitySearch = (text) =>
  usePagedRead(QUERY_KEYS.municipalitySearch(text), (page) => searchMunicipalities(text, page));
