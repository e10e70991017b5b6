import assert from 'node:assert/strict';
import { addStaff, removeStaff } from '../server/operator/accounts.js';
import { COACH, MEMBER, PENDING } from './support/gym.js';
import { scene } from './support/scene.js';
import { openStaffTool } from './support/staffSteps.js';

const PRIYA = /^Priya Shah/;

scene(
  'check 3: Benchmarks is locked for a pending member, and opens on approval',
  async ({ open }) => {
    const phone = await open(PENDING);
    await phone.tab('Learn');
    await phone.tap(/^Deadlift/);
    await phone.sees('Standards', 'heading');
    await phone.tap('Back');
    for (const tab of ['Habits', 'Benchmarks']) {
      await phone.tab(tab);
      await phone.sees('Waiting for your gym', 'heading');
    }

    const coach = await open(COACH);
    await coach.tap(/^Staff tools .*1 waiting/);
    await openStaffTool(coach, 'Members');
    await coach.sees('(737) 555-0192');
    await coach.tap(PRIYA, 'checkbox');
    await coach.tap('Approve 1');
    await coach.sees('No one is waiting');

    await phone.tap('Decide later');
    await phone.isOn('Benchmarks');
    await phone.sees(/^Deadlift No score yet/, 'button');
  },
);

scene(
  'a rejection, a changed number, Undo and a removal each reach the member',
  async ({ open }) => {
    const coach = await open(COACH);
    await openStaffTool(coach, 'Members');
    await coach.tap(PRIYA, 'checkbox');
    await coach.tap('Reject 1');
    await coach.sees('Rejected Priya Shah');

    const phone = await open(PENDING);
    await phone.sees('could not match');
    await coach.tap('Undo');
    await phone.tap('Check my request');
    await coach.tap(PRIYA, 'checkbox');

    await phone.tap('Correct my request');
    await phone.tap(/^Facility: /);
    await phone.type('Search by name or city', 'san jose');
    await phone.sees(/^San José Central/, 'option');
    await phone.seesNo(/^Albuquerque/, 'option');
    await phone.type('Search by name or city', "<b>%'");
    await phone.sees('Nothing matches');
    await phone.type('Search by name or city', 'austin, tx');
    await phone.tap(/^Austin Central/, 'option');
    await phone.type('Membership number', 'a 1041');
    await phone.tap('Request verification');
    await phone.sees('Pending', 'heading');

    await coach.tap('Approve 1');
    await coach.sees('had changed since you looked');
    await coach.sees('Same number as Maya Torres (verified)');
    await coach.tap(PRIYA, 'checkbox');
    await coach.tap('Approve 1');
    await phone.tap('Decide later');

    await coach.type('Search', 'A1041');
    await coach.doubleTap('Remove Priya Shah');
    await coach.tap('Remove');
    await coach.sees('Removed Priya Shah');
    await phone.sees('Membership ended', 'heading');
    await phone.seesNo('could not match');
  },
);

scene(
  'a coach with 300 members approves many, pages the roster and reads a member',
  async ({ gym, open }) => {
    const coach = await open(COACH);
    await openStaffTool(coach, 'Members');
    await coach.tap('Tick all shown');
    await coach.tap('Approve 12');
    await coach.sees('Approved 12 members');
    await coach.sees('Same number as');
    await coach.tap('Back');

    await openStaffTool(coach, 'Roster');
    await coach.sees('Everyone: 131 not started, 87 partly done, 87 done', 'group');
    await coach.tap('Done', 'radio');
    await coach.seesNo('Needs ');
    await coach.tap('Show more');
    await coach.seesNo('Show more');
    await coach.sees(/^Zoë/, 'button');
    assert.equal(await coach.find('button', /4\/4 Logged/i).count(), 87);

    await coach.type('Search', 'b2001');
    await coach.tap(/^Aisha Abbott/);
    await coach.sees('Logged, hidden');
    await coach.sees('16 reps at 20 lb');
    await gym.db
      .updateTable('users')
      .set({ membershipStatus: 'pending' })
      .where('name', '=', 'Aisha Abbott')
      .execute();
    await coach.tap('Refresh');
    await coach.sees('No longer on your roster');
    await coach.seesNo('16 reps');
  },
  { crowd: true },
);

scene(
  'an account with no name is asked once, and staff rights come and go by themselves',
  async ({ gym, open }) => {
    await gym.db.updateTable('users').set({ name: null }).where('email', '=', MEMBER).execute();
    const phone = await open(MEMBER);
    await phone.tap('No thanks');
    await phone.waitForCache('wasAskedForName');
    await phone.relaunch();
    await phone.isOn('Dashboard');
    await phone.seesNo('Add my name');

    await addStaff(gym.db, MEMBER, 'Austin Central');
    await phone.tap(/^Staff tools/);
    await phone.isOn('Staff tools');
    await removeStaff(gym.db, MEMBER);
    await phone.isOn('Dashboard');
    await phone.seesNo('Staff tools');
  },
);

scene(
  'leaving an inactive gym warns, waits for the new one, and keeps history and division',
  async ({ gym, open }) => {
    await gym.db
      .updateTable('facilities')
      .set({ active: false })
      .where('name', '=', 'Austin Central')
      .execute();
    const phone = await open(MEMBER);
    await phone.tab('Profile');
    await phone.tap(/^Austin Central Verified/);
    await phone.tap('Request verification');
    await phone.sees('You are still verified');
    await phone.tap('Facility: Austin Central');
    await phone.type('Search by name or city', 'portland');
    await phone.tap(/^Portland Central/, 'option');
    await phone.tap('Back');
    await phone.tap('Stay');
    await phone.tap('Request verification');
    await phone.sees('Your tabs will lock');
    await phone.tap('Send request');
    await phone.sees('Go back to Austin Central');

    const coach = await gym.as('other-coach@example.com');
    const [{ id }] = (await coach('GET', '/staff/members?status=pending')).members;
    await coach('PATCH', `/staff/members/${id}`, { membershipStatus: 'verified' });
    await phone.foreground();
    await phone.sees(/^Pro Athlete Locked/, 'button');
    await phone.tab('Dashboard');
    await phone.sees(/^Deadlift, 90% of target/, 'img');
  },
);
