import { writeFile } from 'node:fs/promises';
import { currentApiDocs } from './apiDocs/files.js';

for (const { url, text } of await currentApiDocs()) await writeFile(url, text);
console.log('Wrote docs/openapi.json and the tables of docs/api.md.');
