const palettes = require('./src/constants/palettes.json');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map(token => [token, `var(--${token})`]),
);

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}', '!./src/**/*.test.*'],
  presets: [require('nativewind/preset')],
  theme: { colors: { ...colors, transparent: 'transparent' } },
  // On the phone, NativeWind remounts a view that gains one of these classes.
  corePlugins: {
    ringWidth: false,
    rotate: false,
    scale: false,
    skew: false,
    space: false,
    transform: false,
  },
};
