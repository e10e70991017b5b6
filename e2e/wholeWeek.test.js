import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { CLOCK_LENGTH_MS } from '#rules';
import { rowSays } from './support/classSteps.js';
import { COACH } from './support/gym.js';
import { scene } from './support/scene.js';
import { openStaffTool } from './support/staffSteps.js';

const CLASS_OF = 20;

const runClass = async (phone, names) => {
  await openStaffTool(phone, 'Run a class');
  for (const name of names) {
    await phone.type('Search', name);
    await phone.tap(new RegExp(`^${name} `), 'checkbox');
  }
  const tapsBefore = phone.taps;
  await phone.tap(`Go on with ${CLASS_OF}`);
  await phone.tap('Deadlift', 'radio');
  await phone.tap('Start clock');
  await phone.sees(`Class of ${CLASS_OF}`);
  await phone.page.clock.fastForward(CLOCK_LENGTH_MS);
  await phone.isOn('Class scores');

  for (const [index, name] of names.entries()) {
    await phone.field(`${name}, reps`).and(phone.page.locator(':focus')).waitFor();
    assert.match(await phone.field(`${name}, load`).inputValue(), /^\d+/);
    await phone.page.keyboard.type(String(21 + index));
    if (index === CLASS_OF - 1) break;
    await phone.page.keyboard.press('Enter');
    phone.taps += 1;
  }
  await phone.tap(`Save ${CLASS_OF} scores`);
  for (const [index, name] of names.entries())
    await rowSays(phone, name, `Saved · ${21 + index} reps`);
  assert.equal(phone.taps - tapsBefore, 23);
  await phone.tap('Back');
  await phone.tap('Back');
};

scene(
  'a coach takes a gym of 300 through the week: approve, a class, who missed, grant, export',
  async ({ gym, open }) => {
    const coach = await gym.as(COACH);
    const roster = async (query) =>
      (await coach('GET', `/staff/roster?limit=500&${query}`)).members;
    const phone = await open(COACH);

    const verifiedBefore = (await roster('')).length;
    await openStaffTool(phone, 'Members');
    await phone.tap('Tick all shown');
    await phone.tap(/^Approve \d/);
    await phone.sees('Approved 12 members');
    await phone.tap('Back');
    const everyone = await roster('');
    assert.equal(everyone.length, verifiedBefore + 12);
    assert.ok(everyone.length >= 300);

    const notStarted = await roster('progress=not_started');
    const names = notStarted.slice(0, CLASS_OF).map(({ name }) => name);
    await runClass(phone, names);

    await openStaffTool(phone, 'Roster');
    await phone.tap('Not started', 'radio');
    await phone.sees(notStarted[CLASS_OF].name);
    await phone.seesNo(names[0]);
    await phone.tap(/^Late entry/);
    await phone.tap('Grant to all who missed');
    await phone.tap('Grant');
    await phone.sees('Late entry is open for');
    assert.deepEqual(await roster('lateEntry=open'), await roster('progress=missed'));
    await phone.tap('Back');

    const download = phone.page.waitForEvent('download');
    await phone.tap(/^Export Q1\s2027/);
    const csv = await readFile(await (await download).path(), 'utf8');
    const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
    assert.equal(rows.length, everyone.length);
    assert.deepEqual(
      names.map((name) => rows.find((row) => row.Name === name)['Deadlift (reps)']),
      names.map((_, index) => String(21 + index)),
    );
  },
  { crowd: true },
);
