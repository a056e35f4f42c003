import { findDevelopmentSources } from './findDevelopmentSources';

test.each([
  'dev/fakes/device.js',
  'dev\\fakes\\device.js',
  'test/actions.js',
  'node_modules/sql.js/dist/sql-wasm.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/nativewind/node_modules/react-native-web/dist/index.js',
])('reports %s', sourcePath => {
  expect(findDevelopmentSources([sourcePath])).toEqual([sourcePath]);
});

test.each([
  'src/services/database.js',
  'node_modules/react-native/src/private/dev/index.js',
  'node_modules/react-native-webview/index.js',
])('accepts %s', sourcePath => {
  expect(findDevelopmentSources([sourcePath])).toEqual([]);
});
