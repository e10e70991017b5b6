import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../testing/scratchFolder.js';
import { readCsvText } from './csvRows.js';
import { readFacilitySheet } from './facilitySheet.js';

const HEADER = 'name,city,state,time zone';
const ROW = 'Cañon,Austin,TX,America/Chicago';
const FACILITY = { name: 'Cañon', city: 'Austin', state: 'TX', timeZone: 'America/Chicago' };

const readBytes = async (bytes) => {
  const file = join(scratchFolder(), 'facilities.csv');
  writeFileSync(file, bytes);
  return readFacilitySheet(await readCsvText(file));
};

for (const [form, text] of Object.entries({
  'a byte order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
  'bare CR line ends': `${HEADER}\r${ROW}`,
  'semicolons and a sep= line': `sep=;\n${HEADER}\n${ROW}`.replaceAll(',', ';'),
  tabs: `${HEADER}\n${ROW}`.replaceAll(',', '\t'),
  'title rows': `"Gyms; all, 2027",,,\nName,of our network\n\n${HEADER}\n${ROW}`,
  'empty rows and columns': `,,,,\n,${HEADER},\n\n,,,,\n,${ROW},\n , ,\n`,
  'other headings in another order':
    'TimeZone,STATE,Facility Name, City \nAmerica/Chicago,TX,Cañon,Austin',
  'a wrapped heading': `name,city,state,"Time\nZone"\n${ROW}`,
  'a zone in any case': `${HEADER}\nCañon,Austin,TX,america/CHICAGO`,
  'pasted spaces and split accents': `${HEADER}\n Can\u0303on\u00a0,\u200bAustin,TX,America/Chicago`,
  'two exports joined': `${HEADER}\n${ROW}\n${HEADER}\n${ROW}`,
  'a blank active cell': `${HEADER},active\n${ROW},`,
})) {
  test(`reads ${form}`, async () => {
    assert.deepEqual((await readBytes(text)).facilities, [FACILITY]);
  });
}

test('reads the example in the docs', async () => {
  const file = new URL('../../docs/facilities.example.csv', import.meta.url);
  const { facilities } = readFacilitySheet(await readCsvText(file));
  assert.equal(facilities[1].name, 'Harbor, North Pier');
  assert.deepEqual(
    facilities.map(({ active }) => active),
    [true, true, true, true, false],
  );
});

test('reads each way of writing yes and no', () => {
  const activeFor = (word) =>
    readFacilitySheet(`${HEADER},Active?\n${ROW},${word}`).facilities[0].active;
  for (const word of ['yes', 'Y', 'TRUE', '1', 'Open']) assert.equal(activeFor(word), true);
  for (const word of ['No', 'n', 'FALSE', '0', 'closed']) assert.equal(activeFor(word), false);
});

test('reads a zone typed with a space', () => {
  const { facilities } = readFacilitySheet(`${HEADER}\nPier,Boston,MA,America/New York`);
  assert.equal(facilities[0].timeZone, 'America/New_York');
});

test('reports the columns that it did not use', () => {
  assert.deepEqual(readFacilitySheet(`${HEADER},Closed\n${ROW},yes`).ignoredHeadings, ['Closed']);
});

for (const [fault, text, expected] of [
  ['an empty file', '', /No header row found.*name, city, state, time zone/],
  ['a missing column', `Gyms\nname,city,state\nA,B,C`, /Line 2 has no time zone column/],
  ['a doubled column', `${HEADER},Gym\n${ROW},A`, /Line 1: “name” and “Gym” both mean name/],
  ['a header alone', HEADER, /No facilities follow the header on line 1/],
  ['an empty cell', `${HEADER}\nA,,TX,UTC`, /Line 2: city is empty/],
  ['an unknown zone', `${HEADER}\nA,B,TX,America/Austin`, /Line 2: time zone is “America\/Austin”/],
  ['a zone with no daylight saving', `${HEADER}\nA,B,NY,EST`, /Line 2: time zone is “EST”/],
  ['an unclear active cell', `${HEADER},active\n${ROW},soon`, /Line 2: active is “soon”/],
  ['a stray comma', `${HEADER}\nPier, North,Boston,MA,UTC`, /Line 2: more cells than the header/],
  ['an unclosed quote', `${HEADER}\n"Pier,Boston,MA,UTC\n${ROW}`, /Line 2: a quotation mark/],
  ['a control character', `${HEADER}\nA\0,B,TX,UTC`, /Line 2: name has an unreadable character/],
  ['a long name', `${HEADER}\n${'A'.repeat(101)},B,TX,UTC`, /Line 2: name is over 100/],
  ['two rows that disagree', `${HEADER}\n${ROW}\ncanon,AUSTIN,tx,UTC`, /Line 3: .* as line 2/],
]) {
  test(`refuses ${fault}`, () => assert.throws(() => readFacilitySheet(text), expected));
}

test('counts lines as an editor does, and lists every fault', () => {
  const text = `Gyms\r\n\r\n${HEADER}\r\n"Two\r\nlines",B,TX,UTC\r\n\r\nA,,TX,UTC\r\nB,C,,UTC`;
  assert.throws(() => readFacilitySheet(text), /Line 7: city is empty\.\nLine 8: state is empty/);
});

test('cuts a long list of faults short', () => {
  const text = `${HEADER}\n${'A,,TX,UTC\n'.repeat(25)}`;
  assert.throws(() => readFacilitySheet(text), /Line 21: .*\n…and 5 more faults/);
});

test('refuses other encodings, and says how to save the file', async () => {
  const text = `${HEADER}\n${ROW}`;
  for (const bytes of [Buffer.from(text, 'latin1'), Buffer.from(`\ufeff${text}`, 'utf16le')]) {
    await assert.rejects(readBytes(bytes), /save it as “CSV UTF-8”/);
  }
});

test('takes a file of 1 MB and not a byte more', async () => {
  const full = Buffer.alloc(1024 * 1024, ' ');
  full.write(`${HEADER}\n${ROW}\n`);
  assert.deepEqual((await readBytes(full)).facilities, [FACILITY]);
  await assert.rejects(readBytes(Buffer.concat([full, Buffer.from(' ')])), /limit of 1 MB/);
});
