import { createContext } from 'react';

// Nearly every row reads these, and a context costs it far less than a query or a timer of its own.
export const ContentContext = createContext(null);
export const DaysContext = createContext(null);
