import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, readAutolinkedDependencies } from './reactNativeCli';

/** Returns the <uses-permission> elements in the manifest of a Gradle module. */
function readPermissions(moduleDirectory) {
  const manifestPath = path.join(moduleDirectory, 'src/main/AndroidManifest.xml');
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  const matches = manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g);
  return Array.from(matches, ([element, name]) => ({
    name,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

test('the app and its libraries together request only the permissions in use', () => {
  const libraryDirectories = Object.values(readAutolinkedDependencies()).map(
    dependency => dependency.platforms.android.sourceDir,
  );
  const appDirectory = path.join(PROJECT_ROOT, 'android/app');
  const permissions = [appDirectory, ...libraryDirectories].flatMap(readPermissions);

  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const requestedNames = permissions
    .map(({ name }) => name)
    .filter(name => !removedNames.includes(name));

  expect(new Set(requestedNames)).toEqual(
    new Set([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]),
  );
});
