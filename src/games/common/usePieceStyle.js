import { useAppearance } from '../../context/AppearanceContext';

const COLORS_BY_TONE = {
  plain: 'piece',
  chosen: 'piece-chosen',
  correct: 'piece-correct',
  muted: 'piece-inset',
};

/** Returns a piece's fill and edge. `tone` is 'plain', 'chosen', 'correct' or 'muted'. */
export const usePieceStyle = (tone = 'plain') => {
  const { colors, isHighContrast } = useAppearance();

  return {
    borderRadius: 20,
    backgroundColor: colors[COLORS_BY_TONE[tone]],
    ...(isHighContrast
      ? { borderWidth: 2, borderColor: colors.outline }
      : { boxShadow: '0 3px 0 rgba(0, 0, 0, 0.25)' }),
  };
};
