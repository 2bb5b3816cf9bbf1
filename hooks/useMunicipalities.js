import { skipToken, useQuery } from '@tanstack/react-query';

import { getMunicipality, searchMunicipalities } from '../db/municipalities';
import { usePagedRead } from './useDatabaseAccess';

export const useMunicipality = (ineCode) =>
  useQuery({
    queryKey: ['municipality', ineCode],
    queryFn: ineCode ? () => getMunicipality(ineCode) : skipToken,
  });

export const useMunicipalitySearch = (text) =>
  usePagedRead(['municipalities', text], (page) => searchMunicipalities(text, page));
