import { createContext } from 'react';

/** Carries the play state past `TurnFrame`, so that a tap renders only `TurnContent`. */
export const PlayStateContext = createContext(null);
