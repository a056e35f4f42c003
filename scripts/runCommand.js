const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const REACT_NATIVE_CLI = path.join(
  PROJECT_ROOT,
  'node_modules/react-native/cli.js',
);

/** Runs `command` in the project root and returns its standard output. Throws if it fails. */
const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });

const runReactNative = commandArguments =>
  runCommand(process.execPath, [REACT_NATIVE_CLI, ...commandArguments]);

module.exports = { PROJECT_ROOT, runCommand, runReactNative };
