import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, readAutolinkedDependencies } from './reactNativeCli';
import packageJson from '../../package.json';

function hasNativeCode(packageName) {
  const fileNames = readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName));
  return fileNames.some(fileName => fileName === 'android' || fileName.endsWith('.podspec'));
}

const nativePackageNames = Object.keys(packageJson.dependencies)
  .filter(packageName => packageName !== 'react-native')
  .filter(hasNativeCode);
const autolinkedDependencies = readAutolinkedDependencies();

test.each(nativePackageNames)('%s autolinks on both platforms', packageName => {
  expect(autolinkedDependencies[packageName].platforms).toMatchObject({
    android: { sourceDir: expect.any(String) },
    ios: { podspecPath: expect.any(String) },
  });
});

describe('time-source', () => {
  const { root, platforms } = autolinkedDependencies['time-source'];
  const { android, ios } = platforms;

  test.each([
    ['podspec', ios.podspecPath],
    ['CMakeLists.txt', android.cxxModuleCMakeListsPath],
    ['generated CMakeLists.txt', android.cmakeListsPath],
    ['header', path.join(root, 'cpp', `${android.cxxModuleHeaderName}.h`)],
  ])('has its %s at the reported path', (_description, filePath) => {
    expect(existsSync(filePath)).toBe(true);
  });

  test('is a pure C++ dependency on Android', () => {
    expect(android.isPureCxxDependency).toBe(true);
  });

  test('defines the CMake target that the app links', () => {
    expect(readFileSync(android.cxxModuleCMakeListsPath, 'utf8')).toContain(
      `add_library(${android.cxxModuleCMakeListsModuleName} `,
    );
  });
});
