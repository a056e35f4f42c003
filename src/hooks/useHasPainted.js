import { useDeferredValue } from 'react';

/** Returns false in the first render, which can then omit what is below the screen. */
export const useHasPainted = () => useDeferredValue(true, false);
