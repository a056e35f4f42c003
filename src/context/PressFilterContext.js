import { createContext } from 'react';

/** Holds the one press filter that all screens share. */
export const PressFilterContext = createContext(null);
