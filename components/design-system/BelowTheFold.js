import { useDeferredValue } from 'react';

/** Mounts its children in the background, once what is above them has been drawn. */
export const BelowTheFold = ({ children }) => useDeferredValue(true, false) && children;
