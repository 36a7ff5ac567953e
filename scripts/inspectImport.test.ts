import { spawnSync } from 'node:child_process';
import path from 'node:path';

function runScript(fixtureName: string) {
  return spawnSync('npm', ['run', '-s', 'inspect-import', '--', fixtureName], {
    cwd: path.join(__dirname, '../test/fixtures'),
    encoding: 'utf8',
  });
}

test('prints a JSON line for each run', () => {
  const { stdout, status } = runScript('clock_times.csv');

  const lines = stdout.trim().split('\n');
  expect(lines.map(line => JSON.parse(line).rateSecPerDay)).toEqual([5, -3]);
  expect(status).toBe(0);
});

test('prints the question and exits with 1 if the app would ask', () => {
  expect(runScript('ambiguous_dates.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Which date is “01/02/2026”?'),
  });
});
