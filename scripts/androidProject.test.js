import fs from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { displayName } from '../app.json';
import { dependencies } from '../package.json';
import { FONT_FAMILIES, getPalette } from '../src/constants/theme';

const MAIN_DIRECTORY = 'android/app/src/main';
const MAIN_MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

const findElements = (parent, tagName) =>
  Array.from(parent.getElementsByTagName(tagName));

const readElements = (filePath, tagName) =>
  findElements(
    new DOMParser().parseFromString(
      fs.readFileSync(filePath, 'utf8'),
      'text/xml',
    ),
    tagName,
  );

/** Returns the texts of the `tagName` elements in a resource file, by name. */
const readResources = (resourcePath, tagName) =>
  Object.fromEntries(
    readElements(`${MAIN_DIRECTORY}/res/${resourcePath}`, tagName).map(
      element => [element.getAttribute('name'), element.textContent],
    ),
  );

const getPermissionName = element =>
  element.getAttribute('android:name').replace('android.permission.', '');

const isRemoval = element => element.getAttribute('tools:node') === 'remove';

const listRemovedPermissions = manifestPath =>
  readElements(manifestPath, 'uses-permission')
    .filter(isRemoval)
    .map(getPermissionName);

const listRequestedPermissions = manifestPath =>
  readElements(manifestPath, 'uses-permission')
    .filter(element => !isRemoval(element))
    .map(getPermissionName);

test('removes the INTERNET permission from a release', () => {
  expect(listRemovedPermissions(RELEASE_MANIFEST)).toContain('INTERNET');
});

// Notifee's permissions are in a prebuilt archive, which this test does not read.
test('removes every permission that the source manifests request', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => fs.existsSync(manifestPath));

  const requestedPermissions = [MAIN_MANIFEST, ...libraryManifests].flatMap(
    listRequestedPermissions,
  );

  expect(
    [MAIN_MANIFEST, RELEASE_MANIFEST].flatMap(listRemovedPermissions),
  ).toEqual(expect.arrayContaining(requestedPermissions));
});

test('opts out of backups', () => {
  const [application] = readElements(MAIN_MANIFEST, 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules',
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all app storage from %s',
  tagName => {
    const [rules] = readElements(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      tagName,
    );

    const excludedDomains = findElements(rules, 'exclude').map(element =>
      element.getAttribute('domain'),
    );

    expect(excludedDomains).toEqual([
      'database',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  },
);

test('has the display name of app.json', () => {
  expect(readResources('values/strings.xml', 'string').app_name).toBe(
    displayName,
  );
});

test.each(Object.values(FONT_FAMILIES))('links the font %s', fontFamily => {
  expect(fs.readdirSync(`${MAIN_DIRECTORY}/assets/fonts`)).toContain(
    `${fontFamily}.ttf`,
  );
});

test('has a theme that follows dark mode', () => {
  const [appTheme] = readElements(
    `${MAIN_DIRECTORY}/res/values/styles.xml`,
    'style',
  );

  expect(appTheme.getAttribute('parent')).toContain('DayNight');
});

test('fixes the style of the system bars in no theme', () => {
  const items = readResources('values/styles.xml', 'item');

  expect(items['android:windowLightStatusBar']).toBe(
    '@bool/has_light_system_bars',
  );
  expect(items).not.toHaveProperty('darkContentBarsStyle');
});

describe.each([
  ['light', 'values', 'true'],
  ['dark', 'values-night', 'false'],
])('in %s mode', (colorScheme, directoryName, expectedLightBars) => {
  test("has the palette's colors in the splash screen and the theme", () => {
    const { page, primary } = getPalette(colorScheme);

    expect(readResources(`${directoryName}/colors.xml`, 'color')).toMatchObject(
      { accent: primary, bootsplash_background: page },
    );
  });

  test(`has ${colorScheme} system bars`, () => {
    expect(readResources(`${directoryName}/bools.xml`, 'bool')).toEqual({
      has_light_system_bars: expectedLightBars,
    });
  });
});
