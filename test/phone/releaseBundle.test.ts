import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runReactNativeCli } from './reactNativeCli';

const BUNDLE_TIMEOUT_MS = 600_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(bench|dev|scripts|test)\/|^src\/.*\.test\.|node_modules\/(sql\.js|react-native-web)\//;
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

/** React Native ships hermesc for Linux as an x86-64 binary only. */
const HERMESC_COMMAND =
  process.platform === 'linux' && process.arch !== 'x64'
    ? ['qemu-x86_64', HERMESC_PATH]
    : [HERMESC_PATH];

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let outputDirectory;
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), `${platform}-bundle-`));
    bundlePath = path.join(outputDirectory, 'index.bundle');
    runReactNativeCli(
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    );
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    sourcePaths = sources.map(source => path.relative(PROJECT_ROOT, source));
  }, BUNDLE_TIMEOUT_MS);

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('compiles to Hermes bytecode', () => {
    const [command, ...leadingArguments] = HERMESC_COMMAND;
    const { status, stderr } = spawnSync(
      command,
      [...leadingArguments, '-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
      { encoding: 'utf8' },
    );

    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  });

  test("contains the app and the phone's services", () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        'src/app/App.tsx',
        'src/platform/services.ts',
        'modules/time-source/src/NativeTimeSource.ts',
      ]),
    );
  });

  test('contains no development code', () => {
    expect(sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))).toEqual([]);
  });
});
