import { createContext } from 'react';

/** Inside a sheet, the function that an input calls with its host instance on focus; else null. */
export const InputFocusContext = createContext(null);
