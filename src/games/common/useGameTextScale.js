import { useAppearance } from '../../context/AppearanceContext';

// The width of a one-line prompt at text scale 1.
const PROMPT_WIDTH = 272;

/** Returns the largest text scale around a board, which leaves the board its space. */
export const useGameTextScale = () =>
  useAppearance().contentWidth / PROMPT_WIDTH;
