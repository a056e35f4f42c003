import fs from 'node:fs';
import plist from 'plist';
import { displayName } from '../app.json';
import { dependencies, version } from '../package.json';
import { FONT_FAMILIES, getPalette } from '../src/constants/theme';

const readPlist = fileName =>
  plist.parse(fs.readFileSync(`ios/MemoryPorch/${fileName}`, 'utf8'));

/** Returns the distinct values of the setting `name` across build configurations. */
const readBuildSetting = name => {
  const project = fs.readFileSync(
    'ios/MemoryPorch.xcodeproj/project.pbxproj',
    'utf8',
  );
  const matches = project.matchAll(new RegExp(`${name} = "?([^";]+)`, 'g'));
  return [...new Set(Array.from(matches, ([, value]) => value))];
};

/** Returns the iOS versions that the package's podspecs state as literals. */
const listRequiredIosVersions = packageName => {
  const directory = `node_modules/${packageName}`;
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.podspec'))
    .map(fileName => fs.readFileSync(`${directory}/${fileName}`, 'utf8'))
    .flatMap(podspec => [
      ...podspec.matchAll(/\bios(?:\.deployment_target)?[ ,:=>]+["']([\d.]+)/g),
    ])
    .map(([, iosVersion]) => Number(iosVersion));
};

const formatHexColor = ({ red, green, blue }) =>
  `#${Buffer.from([red, green, blue].map(value => Math.round(value * 255)))
    .toString('hex')
    .toUpperCase()}`;

const infoPlist = readPlist('Info.plist');

test('has the version of package.json', () => {
  expect(readBuildSetting('MARKETING_VERSION')).toEqual([version]);
});

test("has Android's application id as its bundle identifier", () => {
  const buildScript = fs.readFileSync('android/app/build.gradle', 'utf8');
  const [, applicationId] = buildScript.match(/applicationId = "(.+)"/);

  expect(readBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    applicationId,
  ]);
});

test('has the display name of app.json', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(displayName);
});

test.each(Object.values(FONT_FAMILIES))('links the font %s', fontFamily => {
  expect(infoPlist.UIAppFonts).toContain(`${fontFamily}.ttf`);
});

test('describes its use of the camera and the photo library, and of nothing else', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('camera'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photo'),
  });
});

test('does not expose the documents directory through file sharing', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

test('lists the tel scheme, without which canOpenURL rejects', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toContain('tel');
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('has the deployment target of the Podfile', () => {
  const podfile = fs.readFileSync('ios/Podfile', 'utf8');
  const [, deploymentTarget] = podfile.match(/deployment_target = '(.+)'/);

  expect(readBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([
    deploymentTarget,
  ]);
});

test('has a deployment target that every library supports', () => {
  const [deploymentTarget] = readBuildSetting('IPHONEOS_DEPLOYMENT_TARGET');

  const requiredVersions = Object.keys(dependencies).flatMap(
    listRequiredIosVersions,
  );

  expect(requiredVersions).not.toEqual([]);
  expect(Number(deploymentTarget)).toBeGreaterThanOrEqual(
    Math.max(...requiredVersions),
  );
});

test('follows dark mode', () => {
  expect(infoPlist).not.toHaveProperty('UIUserInterfaceStyle');
});

test("has the page color of each mode as the splash screen's background", () => {
  const catalog = 'ios/MemoryPorch/Colors.xcassets';
  const [colorSet] = fs.readdirSync(catalog);
  const { colors } = JSON.parse(
    fs.readFileSync(`${catalog}/${colorSet}/Contents.json`, 'utf8'),
  );

  const backgrounds = colors.map(({ appearances, color }) => [
    appearances?.[0].value ?? 'light',
    formatHexColor(color.components),
  ]);

  expect(backgrounds).toEqual([
    ['light', getPalette('light').page],
    ['dark', getPalette('dark').page],
  ]);
});
