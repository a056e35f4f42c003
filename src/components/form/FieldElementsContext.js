import { createContext } from 'react';

/** Holds a `Map` from field names to views, so a form can scroll to an error. */
export const FieldElementsContext = createContext(null);
