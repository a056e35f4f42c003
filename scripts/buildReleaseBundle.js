const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_ROOT, runCommand, runReactNative } = require('./runCommand');

const HERMES_COMPILER_BY_HOST = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const runHermesCompiler = compilerArguments => {
  const compilerPath = require.resolve(
    HERMES_COMPILER_BY_HOST[process.platform],
  );
  if (process.platform === 'linux' && process.arch === 'arm64') {
    // The package's only Linux compiler is an x86-64 executable.
    runCommand('qemu-x86_64', [compilerPath, ...compilerArguments]);
  } else {
    runCommand(compilerPath, compilerArguments);
  }
};

/**
 * Bundles the app for `platform`, 'android' or 'ios', and compiles it to Hermes
 * bytecode under `build/`, with the options of an Android release build. Returns
 * the bytecode's size and the bundled files' paths relative to the project root.
 */
const buildReleaseBundle = platform => {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = path.join(outputDirectory, 'index.bundle.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache outlives a change of the Babel configuration.
    '--reset-cache',
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // `-output-source-map` moves the debug information out of the bytecode.
  runHermesCompiler([
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    bytecodeSizeBytes: fs.statSync(bytecodePath).size,
    sourcePaths: sources.map(source => path.relative(PROJECT_ROOT, source)),
  };
};

module.exports = { buildReleaseBundle };
