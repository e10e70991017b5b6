import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import Papa from 'papaparse';

const LIMIT_MB = 1;
const LIMIT_BYTES = LIMIT_MB * 1024 * 1024;

export const DELIMITERS = [',', ';', '\t', '|'];

export const readCsvText = async (file) => {
  // `end` is inclusive, so this reads one byte past the limit and no more.
  const bytes = await buffer(createReadStream(file, { end: LIMIT_BYTES })).catch(({ code }) => {
    throw new Error(`${file} cannot be read (${code}). Give the path of a CSV file.`);
  });
  if (bytes.length > LIMIT_BYTES) {
    throw new Error(`${file} is over the limit of ${LIMIT_MB} MB. Import it in parts.`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${file} is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.`);
  }
};

// Cells pasted from the web carry non-breaking and zero-width spaces.
const tidy = (cell) =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

/** The rows that hold anything, each with the line of the file on which it starts. */
export const csvRows = (text, delimiter) => {
  const source = text.replace(/\r+\n|\r/g, '\n');
  const rows = [];
  let line = 1;
  let start = 0;
  Papa.parse(source, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta: { cursor } }) => {
      const cells = data.map(tidy);
      if (cells.some(Boolean)) rows.push({ line, cells, hasBadQuotes: errors.length > 0 });
      line += source.slice(start, cursor).split('\n').length - 1;
      start = cursor;
    },
  });
  return rows;
};
