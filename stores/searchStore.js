import { create } from 'zustand';

import { NO_FILTERS } from '../domain/search/filters';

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

export const clearSearch = () => useSearchStore.setState(useSearchStore.getInitialState());
