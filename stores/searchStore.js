import { create } from 'zustand';

import { countFilters, NO_FILTERS } from '../domain/search/filters';

/** `holdsScannedText` keeps a query that came from the scanner out of the recent ones, until it is emptied. */
export const useSearchStore = create(() => ({ query: '', holdsScannedText: false, filters: NO_FILTERS }));

export const setSearchQuery = (query) =>
  useSearchStore.setState(({ holdsScannedText }) => ({
    query,
    holdsScannedText: holdsScannedText && query !== '',
  }));

export const searchScannedText = (query) =>
  useSearchStore.setState({ query, holdsScannedText: query !== '', filters: NO_FILTERS });

export const applyFilters = (filters) => useSearchStore.setState({ filters });

/** Clears the Advanced filters, or the text when none is set, so that the action always widens the search. */
export function clearFilters() {
  if (countFilters(useSearchStore.getState().filters) > 0) applyFilters(NO_FILTERS);
  else setSearchQuery('');
}
