import { useMemo } from 'react';
import FocusedStatusBar from '../../components/FocusedStatusBar';
import ThemeRoot from '../../components/ThemeRoot';
import { useAppearance } from '../../context/AppearanceContext';
import { createGamePalette } from './createGamePalette';

/** Fills the screen with a game's `color` and gives its children that palette. */
const GameTheme = ({ color, children }) => {
  const { isHighContrast, isDarkMode } = useAppearance();
  const palette = useMemo(
    () => createGamePalette(color, isHighContrast),
    [color, isHighContrast],
  );

  return (
    <ThemeRoot colorOverrides={palette} className="flex-1 bg-page">
      <FocusedStatusBar isBackgroundDark={isDarkMode || !isHighContrast} />
      {children}
    </ThemeRoot>
  );
};

export default GameTheme;
