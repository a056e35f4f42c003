import { createContext } from 'react';

/** While this is true, every control and text input below it is disabled. */
export const InputLockContext = createContext(false);
