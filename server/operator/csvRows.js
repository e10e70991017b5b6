import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import Papa from 'papaparse';
import { unescaped } from '../exports/csv.js';

const MB = 1024 * 1024;

export const DELIMITERS = [',', ';', '\t', '|'];

export const readCsvText = async (file, limitMb = 1) => {
  // `end` is inclusive, so this reads one byte past the limit and no more.
  const bytes = await buffer(createReadStream(file, { end: limitMb * MB })).catch(({ code }) => {
    throw new Error(`${file} cannot be read (${code}). Give the path of a CSV file.`);
  });
  if (bytes.length > limitMb * MB) {
    throw new Error(`${file} is over the limit of ${limitMb} MB. Import it in parts.`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${file} is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.`);
  }
};

// Cells pasted from the web carry non-breaking and zero-width spaces.
const tidy = (cell) =>
  unescaped(cell.replace(/[\u200b\ufeff]/g, '').trim())
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .normalize();

const onOneLine = (cell) => cell.replace(/[ \n]+/g, ' ');

/**
 * The rows that hold anything, each with the line of the file on which it starts. `paragraphs` are
 * its `cells` with their line breaks kept.
 */
export const csvRows = (text, delimiter) => {
  const source = text.replace(/\r+\n|\r/g, '\n');
  const rows = [];
  let line = 1;
  let start = 0;
  Papa.parse(source, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta: { cursor } }) => {
      const paragraphs = data.map(tidy);
      const cells = paragraphs.map(onOneLine);
      const hasBadQuotes = errors.length > 0;
      if (cells.some(Boolean)) rows.push({ line, cells, paragraphs, hasBadQuotes });
      line += source.slice(start, cursor).split('\n').length - 1;
      start = cursor;
    },
  });
  return rows;
};
