import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { inspectFile } from './inspectFile';

async function main(filePaths: string[]): Promise<void> {
  if (filePaths.length !== 1) {
    throw new Error('Usage: npm run -s inspect-import -- FILE');
  }
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', filePaths[0]);
  const { isImportable, runs, messages } = await inspectFile(
    {
      name: path.basename(filePath),
      sizeBytes: (await stat(filePath)).size,
      readBytes: () => readFile(filePath),
    },
    {
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      now: Date.now(),
      createId: randomUUID,
    },
  );
  runs.forEach(run => console.log(JSON.stringify(run)));
  messages.forEach(message => console.error(message));
  process.exitCode = isImportable ? 0 : 1;
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
