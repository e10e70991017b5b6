import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { hashOfFiles, ROOT, runExpo, stampMatches } from './tools.js';

const OUTPUT = join(ROOT, 'web-build');
const STAMP = join(OUTPUT, '.sources');
const NOT_SOURCE =
  /^(\.|node_modules$|android$|ios$|dist$|testing$|__mocks__$|trimmed$)|\.test\.jsx?$/;

const sourcesIn = (folder) =>
  readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? sourcesIn(path) : path;
    });

// Once here, rather than by the server for each visitor.
const compressLargeFiles = () => {
  for (const name of readdirSync(OUTPUT, { recursive: true })) {
    const path = join(OUTPUT, name);
    if (/\.(js|ttf)$/.test(name)) writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
};

/** Goes by content, since a checkout or a copy changes every file's time. */
export const ensureWebBuild = () => {
  const sources = hashOfFiles(['package-lock.json', ...sourcesIn('rules'), ...sourcesIn('mobile')]);
  if (stampMatches(STAMP, sources)) return;
  console.log('Building the web app…');
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  compressLargeFiles();
  writeFileSync(STAMP, sources);
};
