// A current iPhone, with its status bar and home indicator.
const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

/** The phones and settings on which the layout test visits every state. */
const PHONE_PROFILES = [
  { name: 'standard', ...STANDARD_PHONE, query: {} },
  {
    name: 'dark',
    ...STANDARD_PHONE,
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
    ...STANDARD_PHONE,
    query: { textScale: 1.6 },
  },
  {
    name: 'darkContrast',
    ...STANDARD_PHONE,
    colorScheme: 'dark',
    query: { highContrast: true },
  },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, query: {} },
];

/** Gives `page` the screen of `profile`. Its `query` is for `openApp`. */
const applyProfile = async (
  page,
  { viewport, insets = {}, colorScheme = 'light' },
) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
};

module.exports = { applyProfile, PHONE_PROFILES, SCREENSHOT_PROFILES };
