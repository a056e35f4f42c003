const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');

// Of the games, only the registry and each game's `index.js` may load.
const DEFERRED_MODULES =
  /src\/games\/(?!registry|\w+\/index\.js)|src\/domain\/search|libphonenumber|stemmer|levenshtein/;

test('Today loads no game content, search or phone-number data', async ({
  page,
}) => {
  const app = await openApp(page, { scenario: 'sample' });
  await app.findControl('button', 'Edit routine').waitFor();

  // `__r` is Metro's module loader.
  const loadedPaths = await page.evaluate(() =>
    [...window.__r.getModules().values()]
      .filter(module => module.isInitialized)
      .map(module => module.verboseName),
  );

  expect(loadedPaths).toContain('src/screens/today/Today.jsx');
  expect(loadedPaths.filter(path => DEFERRED_MODULES.test(path))).toEqual([]);
});
