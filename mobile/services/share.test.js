import { fakeDisk } from 'expo-file-system';
import { openSheets } from 'expo-sharing';
import { discardExports, shareCsv } from './share';

const Q1 = { fileName: 'eastside-q1-2027.csv', csv: '\ufeffName\r\nZoë\r\n' };
const Q2 = { fileName: 'eastside-q2-2027.csv', csv: 'Name\r\n' };

/** Shares the file, and gives the sheet that opened once it is closed again. */
const shareAndClose = async (file) => {
  const sharing = shareCsv(file);
  while (openSheets.size === 0) await new Promise((resolve) => setTimeout(resolve, 10));
  const [sheet] = openSheets;
  sheet.close();
  await sharing;
  return sheet;
};

beforeEach(() => fakeDisk.reset());

test('the sheet gets the whole file as CSV, which is still there when it closes', async () => {
  const { url, options } = await shareAndClose(Q1);
  expect(url).toBe('file:///app/cache/exports/eastside-q1-2027.csv');
  expect(options).toMatchObject({
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  expect(fakeDisk.files()).toEqual({ [url]: Q1.csv });
});

test('only the latest export is kept, and none after a sign-out', async () => {
  await discardExports();
  await shareAndClose(Q1);
  const { url } = await shareAndClose(Q2);
  expect(Object.keys(fakeDisk.files())).toEqual([url]);
  await discardExports();
  expect(fakeDisk.files()).toEqual({});
});

test('a full phone opens no sheet, and the next try works', async () => {
  fakeDisk.isFull = true;
  await expect(shareCsv(Q1)).rejects.toThrow('No space');
  expect(openSheets.size).toBe(0);
  fakeDisk.isFull = false;
  expect((await shareAndClose(Q1)).url).toContain(Q1.fileName);
});
