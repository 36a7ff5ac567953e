import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runReactNativeCli } from './reactNativeCli';

let outputDirectory;

function readGeneratedFile(fileName) {
  return readFileSync(
    path.join(outputDirectory, 'build/generated/ios/ReactCodegen', fileName),
    'utf8',
  );
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'ios-codegen-'));
  runReactNativeCli('codegen', '--platform=ios', `--outputPath=${outputDirectory}`);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test("emits the header that time-source's binding includes", () => {
  expect(readGeneratedFile('TimeSourceSpecJSI.h')).toContain('NativeTimeSourceCxxSpec');
});

test("registers time-source's provider class", () => {
  expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
    '@"TimeSource": @"TimeSourceModuleProvider"',
  );
});
