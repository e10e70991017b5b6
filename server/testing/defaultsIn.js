import { readdirSync } from 'node:fs';

/** The default exports of a folder's files, so that a new file needs no line in a list. */
export const defaultsIn = (folderUrl) =>
  Promise.all(
    readdirSync(folderUrl)
      .sort()
      .map(async (name) => (await import(new URL(name, folderUrl))).default),
  );
