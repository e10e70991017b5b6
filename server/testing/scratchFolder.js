import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders = [];

process.on('exit', () => {
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** An empty folder that is removed with the process, after anything using it has been closed. */
export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'benchmark-test-'));
  folders.push(folder);
  return folder;
};
