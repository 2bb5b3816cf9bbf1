import { create } from 'zustand';

/** The reading under review, or null for typing by hand. Its text may name a person, so it lives only here. */
export const useReviewStore = create(() => ({ reading: null }));
