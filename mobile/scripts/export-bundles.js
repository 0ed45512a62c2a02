// Usage: node scripts/export-bundles.js <web|android|ios|all> <output directory>
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const precompressBundles = require('./precompress');

const [platform, outputDirectory] = process.argv.slice(2);
const projectDirectory = path.join(__dirname, '..');
const rootEnvFile = path.join(projectDirectory, '../.env');
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
// As in a Gradle release build, a source map takes the debug data out of the bytecode.
const sourceMapArguments = platform === 'web' ? [] : ['--source-maps'];

// The server and the web app that it serves share one settings file.
if (existsSync(rootEnvFile)) process.loadEnvFile(rootEnvFile);

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    ...bytecodeArguments,
    ...sourceMapArguments,
  ],
  {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
  },
);
if (status === 0 && platform === 'web')
  precompressBundles(path.resolve(projectDirectory, outputDirectory));
process.exitCode = status ?? 1;
