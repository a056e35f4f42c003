/** The phones and settings on which the layout test visits every state. */
const PHONE_PROFILES = [
  { name: 'standard', viewport: { width: 390, height: 844 }, query: {} },
  {
    name: 'dark',
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    query: { textScale: 1.3 },
  },
  {
    name: 'contrast',
    viewport: { width: 360, height: 640 },
    query: { textScale: 1.6, highContrast: true },
  },
  {
    name: 'smallest',
    viewport: { width: 320, height: 568 },
    query: { textScale: 1.6, fontScale: 2 },
  },
];

const SCREENSHOT_PROFILES = [
  ...PHONE_PROFILES,
  {
    name: 'extraLarge',
    viewport: { width: 390, height: 844 },
    query: { textScale: 1.6 },
  },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, query: {} },
];

module.exports = { PHONE_PROFILES, SCREENSHOT_PROFILES };
