import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the React Native CLI, as Gradle and CocoaPods do, and returns its standard output. */
export function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    // Babel plugins change their output when they find Jest's variables.
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined },
    stdio: 'pipe',
  });
}

/** Returns the autolinking configuration of each native dependency, keyed by package name. */
export function readAutolinkedDependencies() {
  return JSON.parse(runReactNativeCli('config')).dependencies;
}
