import { createContext } from 'react';

/** Holds the `controller` of `useScrollController` for the enclosing `Screen`. */
export const ScrollContext = createContext(null);
