const SURFACE_BRIGHTNESS = 0.7;

const darkenColor = hexColor =>
  hexColor.replace(/[0-9A-F]{2}/gi, channel =>
    Math.round(parseInt(channel, 16) * SURFACE_BRIGHTNESS)
      .toString(16)
      .padStart(2, '0'),
  );

/** Returns the tokens that a game of `color` replaces in the app's palette. */
export const createGamePalette = (color, isHighContrast) => {
  if (isHighContrast) {
    return { 'piece-accent': color };
  }
  const surfaceColor = darkenColor(color);
  return {
    page: color,
    surface: surfaceColor,
    'surface-raised': surfaceColor,
    inset: surfaceColor,
    track: surfaceColor,
    divider: surfaceColor,
    foreground: '#FFFFFF',
    'foreground-muted': '#F3EEE3',
    outline: '#FFFFFFB3',
    primary: '#F6BE45',
    'primary-tint': surfaceColor,
    'on-primary': '#111827',
    'piece-accent': color,
  };
};
