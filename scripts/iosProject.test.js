import fs from 'node:fs';
import plist from 'plist';
import { displayName } from '../app.json';
import { version } from '../package.json';
import { FONT_FAMILIES } from '../src/constants/theme';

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
