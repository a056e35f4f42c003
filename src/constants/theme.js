import palettes from './palettes.json';

// An "accent" is a color token that has a `<token>-tint` background. Each
// accent reaches 7:1 on its tint, on `surface` and on `page`.
export const LIGHT_COLORS = palettes.light;

/** `colorScheme` is 'light' or 'dark'. */
export const getPalette = (colorScheme, isHighContrast) =>
  isHighContrast
    ? {
        ...palettes[colorScheme],
        ...palettes.highContrastOverrides[colorScheme],
      }
    : palettes[colorScheme];

export const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
};

export const TEXT_VARIANTS = {
  digit: { fontSize: 120, weight: 'bold', maxScale: 1 },
  word: { fontSize: 58, weight: 'bold', maxScale: 1 },
  display: { fontSize: 46, weight: 'bold', maxScale: 1 },
  title: { fontSize: 32, weight: 'bold', maxScale: 1.4 },
  heading: { fontSize: 24, weight: 'bold', maxScale: 1.7 },
  button: { fontSize: 22, weight: 'bold', maxScale: 1.7 },
  label: { fontSize: 20, weight: 'bold', maxScale: 1.7 },
  banner: { fontSize: 20, weight: 'regular', maxScale: 1.5 },
  bannerDetail: { fontSize: 18, weight: 'regular', maxScale: 1.6 },
  body: { fontSize: 20, weight: 'regular', maxScale: 2 },
  paragraph: { fontSize: 20, weight: 'regular', maxScale: 1.7 },
  notice: { fontSize: 20, weight: 'bold', maxScale: 1.4 },
  detail: { fontSize: 18, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 18, weight: 'regular', maxScale: 1.3 },
  tab: { fontSize: 15, weight: 'semibold', maxScale: 2 },
};

export const MAX_TEXT_SCALE = 2;
export const MAX_CONTENT_WIDTH = 600;
export const MIN_TARGET_SIZE = 56;
export const CARD_SHADOW = '0 4px 14px rgba(52, 44, 24, 0.08)';

export const ANIMATION_DURATIONS_MS = {
  tick: 200,
  fade: 250,
  flip: 350,
  fill: 600,
};
export const GENTLE_ANIMATION_SCALE = 2;
export const GENTLE_DISPLAY_TIME_SCALE = 1.5;
