import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { COACH, MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { openStaffTool } from './support/staffSteps.js';

const ENTRY = '/staff/program/deadlift/pro';

scene(
  'a target changes from the next cycle or now, and keeps another coach’s edit',
  async ({ gym, open }) => {
    const other = await gym.as(COACH);
    const coach = await open(COACH);
    await openStaffTool(coach, 'Targets and guides');
    await coach.tap(/^Deadlift, Pro Athlete/);
    await coach.tap('lb', 'radio');
    await coach.sees('Now: 40 reps at 100 lb');
    await coach.type('Load', '137');
    await other('PATCH', ENTRY, { targetValue: 42, body: 'Brace first.' });
    await coach.tap('Save');
    await coach.sees('Saved for your facility, from Q2 2027.');
    await coach.sees('Now: 40 reps at 100 lb · From Q2 2027: 42 reps at 137 lb');
    assert.equal(await coach.field('Guide').inputValue(), 'Brace first.');

    await coach.tap('Now', 'radio');
    await coach.type('Target', '0');
    await coach.seesNo('Saved for your facility');
    await coach.tap('Save');
    await coach.sees('must be from 1 to 120 reps');
    await coach.type('Target', '45');
    await coach.tap('Save');
    await coach.sees('Now: 45 reps at 100 lb · From Q2 2027: 45 reps at 137 lb');

    await coach.relaunch();
    await coach.tab('Learn');
    await coach.tap(/^Deadlift Most/);
    await coach.tap('Pro Athlete', 'radio');
    await coach.sees('Pace, 23 reps, by 30 seconds', 'group');
    await coach.sees('Load, 100 lb, including the bar', 'group');
  },
);

scene(
  'the week editor marks today, keeps what was picked, and warns of the past',
  async ({ gym, open }) => {
    const coach = await open(COACH);
    await openStaffTool(coach, 'Benchmark week');
    await coach.sees(/^Jan 6, 2027, today/, 'button');
    await coach.tap('Jan 1, 2027');
    await coach.type('Length in days', '3');
    await coach.tap('Q2 2027', 'radio');
    await coach.tap('Back');
    await coach.tap('Stay');
    await coach.tap('Q1 2027 · unsaved', 'radio');
    await coach.tap('Save week');
    await coach.sees('Jan 1 – Jan 3 is already over');
    assert.ok(!coach.calls.some((call) => call.startsWith('PUT /staff')));
    await coach.tap('Save anyway');
    await coach.sees('The Q1 2027 week is now Jan 1 – Jan 3.');
    assert.equal((await (await gym.as(MEMBER))('GET', '/me')).cycle.benchmarkWeekEnd, '2027-01-03');
    await coach.tap('Jan 20, 2027');
    await coach.seesNo('week is now');
  },
);

scene(
  'a member’s export says when it failed, and a double tap makes one file',
  async ({ open }) => {
    const member = await open(MEMBER);
    const downloads = [];
    member.page.on('download', (download) => downloads.push(download));
    await member.tab('Profile');
    await member.loseSignal();
    await member.tap(/^Export my data/);
    await member.sees('Not exported');
    await member.regainSignal();
    await Promise.all([member.page.waitForEvent('download'), member.doubleTap(/^Export my data/)]);
    await member.seesNo('Not exported');
    await member.seesNo('Making the file');

    assert.deepEqual(
      downloads.map((each) => each.suggestedFilename()),
      ['my-benchmarks-2027-01-06.csv'],
    );
    const csv = await text(await downloads[0].createReadStream());
    assert.match(csv, /^Score,Q3 2026,.*,Deadlift,38,reps,100,no,member/m);
  },
);

scene('a coach exports the quarter from the roster', async ({ open }) => {
  const coach = await open(COACH);
  await openStaffTool(coach, 'Roster');
  const [download] = await Promise.all([
    coach.page.waitForEvent('download'),
    coach.tap(/^Export Q1 2027/),
  ]);
  assert.equal(download.suggestedFilename(), 'austin-central-q1-2027.csv');
  assert.match(
    await text(await download.createReadStream()),
    /,member@example.com,A-1041,Q1 2027,Pro Athlete,/,
  );
});
