import { COACH, MEMBER, NEWCOMER, PENDING } from './support/gym.js';
import { scene } from './support/scene.js';
import { openForm, openStaffTool, pick, saveScore } from './support/steps.js';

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
    await openStaffTool(coach, 'Pending members');
    await coach.tap(`Approve ${PENDING}`);
    await coach.sees('No one is pending');

    await phone.tap('Decide later');
    await phone.isOn('Benchmarks');
    await phone.sees(/^Deadlift No score yet/, 'button');
  },
);

scene(
  'a rejected member corrects the request, and moves on when it is approved',
  async ({ open }) => {
    const coach = await open(COACH);
    await openStaffTool(coach, 'Pending members');
    await coach.tap(`Reject ${PENDING}`);
    await coach.sees(`Rejected ${PENDING}`);

    const phone = await open(PENDING);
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

    await coach.foreground();
    await coach.sees('Number already in use');
    await coach.tap(`Approve ${PENDING}`);
    await phone.isOn('Pick a division');
  },
);

scene(
  'a coach moves the week, changes a target and grants late entry; a member sees each',
  async ({ open }) => {
    const phone = await open(MEMBER);
    await phone.sees('Log ski-erg');
    const coach = await open(COACH);

    await openStaffTool(coach, 'Benchmark week');
    await coach.tap('Jan 20, 2027');
    await coach.type('Length in days', '15');
    await coach.tap('Save week');
    await coach.sees('must be from 1 to 14 days');
    await coach.type('Length in days', '3');
    await coach.tap('Save week');
    await coach.sees('is now Jan 20 – Jan 22');
    await phone.tap('Refresh');
    await phone.sees('In 14 days · Jan 20 – Jan 22');
    await phone.seesNo('Log ski-erg');

    const guide = "<b>Brace</b> 100%, don't rush 💪";
    await coach.tap('Back');
    await openStaffTool(coach, 'Targets and guides');
    await coach.tap(/^Deadlift, Pro Athlete/);
    await coach.type('Target', '48');
    await coach.type('Guide', guide);
    await coach.tap('Save');
    await coach.sees('Saved for your facility.');
    await phone.tap('Refresh');
    await phone.sees(/^Deadlift, 75% of target, 36 of 48 reps/, 'img');
    await phone.tab('Learn');
    await phone.tap(/^Deadlift/);
    await phone.sees(guide);
    await phone.tap('Back');

    await coach.tap('Back');
    await coach.tap('Back');
    await openStaffTool(coach, 'Late entry');
    await pick(coach, 'Quarter', 'Q1 2027');
    await coach.type('Search', 'A-1041');
    await coach.seesNo(NEWCOMER);
    await coach.tap(`Grant late entry to ${MEMBER}`);
    await coach.sees('can log Q1 2027 scores until Jan 13');
    await phone.tab('Dashboard');
    await phone.tap('Refresh');
    await phone.sees('Late entry · Q1 2027', 'heading');
    await openForm(phone, 'Deadlift');
    await saveScore(phone, 48);
    await phone.sees(/^Deadlift, 100% of target/, 'img');
  },
);

scene(
  'a change of facility waits for the new gym, and keeps history and division',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.tab('Profile');
    await phone.tap(/^Austin Central/);
    await phone.tap('Request verification');
    await phone.tap(/^Austin Central Verified/);
    await phone.tap(/^Facility: /);
    await phone.type('Search by name or city', 'portland');
    await phone.tap(/^Portland Central/, 'option');
    await phone.tap('Request verification');
    await phone.sees('Pending', 'heading');

    const coach = await gym.as('other-coach@example.com');
    const [{ id }] = (await coach('GET', '/staff/members?status=pending')).members;
    await coach('PATCH', `/staff/members/${id}`, { membershipStatus: 'verified' });
    await phone.foreground();
    await phone.sees(/^Pro Athlete Locked/, 'button');
    await phone.tab('Dashboard');
    await phone.sees(/^Deadlift, 90% of target/, 'img');
  },
);
