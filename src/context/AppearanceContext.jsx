import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import {
  GENTLE_ANIMATION_SCALE,
  GENTLE_DISPLAY_TIME_SCALE,
  getPalette,
  MAX_CONTENT_WIDTH,
  MAX_TEXT_SCALE,
} from '../constants/theme';
import { selectSettings } from '../store/settingsSlice';
import { useServices } from './ServicesContext';

export const AppearanceContext = createContext(null);

/** Returns what the settings, the system and the window size decide together. */
export const useAppearance = () => useContext(AppearanceContext);

const calculateLayout = (width, height, textScale) => {
  const isNarrowScreen = width < 360;
  const gutter = isNarrowScreen ? 12 : 20;
  const contentWidth = Math.min(width - 2 * gutter, MAX_CONTENT_WIDTH);
  const unscaledLineWidth = contentWidth / textScale;

  return {
    contentWidth,
    isNarrowScreen,
    isShortScreen: height < 700,
    isLargeScreen: contentWidth === MAX_CONTENT_WIDTH && height >= 1000,
    // Side-by-side controls stack and decorative tiles are hidden.
    isStacked: unscaledLineWidth < 250,
    // One long word fills a line, so icons beside text are hidden too.
    isCompact: unscaledLineWidth < 205,
  };
};

export const AppearanceProvider = ({ children }) => {
  const { accessibility } = useServices();
  const {
    textScale: appTextScale,
    highContrast,
    gentlePace,
  } = useSelector(selectSettings);
  const { width, height } = useWindowDimensions();
  const isDarkMode = useColorScheme() === 'dark';
  const [system, setSystem] = useState(() => ({
    fontScale: accessibility.getFontScale(),
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
  }));

  useEffect(
    () =>
      accessibility.subscribe(changes =>
        setSystem(current => ({ ...current, ...changes })),
      ),
    [accessibility],
  );

  const appearance = useMemo(() => {
    // A system scale below 1 would take text under its minimum size.
    const systemTextScale = Math.max(system.fontScale, 1);
    const textScale = Math.min(appTextScale * systemTextScale, MAX_TEXT_SCALE);
    const colors = getPalette(isDarkMode ? 'dark' : 'light', highContrast);
    return {
      ...calculateLayout(width, height, textScale),
      textScale,
      systemTextScale,
      // `ThemeRoot` can override `colors` for a subtree, and never `appColors`.
      colors,
      appColors: colors,
      isDarkMode,
      isHighContrast: highContrast,
      animationScale: gentlePace ? GENTLE_ANIMATION_SCALE : 1,
      displayTimeScale: gentlePace ? GENTLE_DISPLAY_TIME_SCALE : 1,
      isScreenReaderEnabled: system.isScreenReaderEnabled,
      isReduceMotionEnabled: system.isReduceMotionEnabled,
    };
  }, [
    appTextScale,
    highContrast,
    gentlePace,
    isDarkMode,
    system,
    width,
    height,
  ]);

  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
};
