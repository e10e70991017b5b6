import { DEMO_PASSWORD } from '../../server/stand-in/demoGym.js';
import { COACH, MEMBER, NEWCOMER } from '../support/gym.js';
import { openStaffTool } from '../support/staffSteps.js';
import { enterCode, pick, signInWith } from '../support/steps.js';

const joining = async ({ open, stop }) => {
  const phone = await open();
  await phone.tap('Sign up');
  await phone.type('Mobile number', '(512) 555-0100');
  await signInWith(phone, 'a.rather.long.address@members.example.com', DEMO_PASSWORD);
  await enterCode(phone);
  await stop(phone, 'facility', 'Membership number');
  await phone.tap(/^Facility: /);
  await stop(phone, 'facility-list', 'Albuquerque Central');
  await phone.tap(/^Austin Central/, 'option');
  await phone.type('Your name', 'Maximiliana Featherstonehaugh-Ortiz');
  await phone.type('Membership number', 'a1041');
  await phone.tap('Request verification');
  await stop(phone, 'pending', 'moves on by itself');
  await phone.tap('Back');
  await stop(phone, 'locked', 'Waiting for your gym');
};

const coaching = async ({ open, stop }) => {
  const phone = await open(COACH);
  await openStaffTool(phone, 'Members');
  await phone.tap('Tick all shown');
  await stop(phone, 'staff-members', 'Same number as');
  await phone.tap(/^Approve \d/);
  await stop(phone, 'staff-approved', 'Undo');
  await phone.type('Search', 'a-1041');
  await phone.tap('Remove Maya Torres');
  await stop(phone, 'staff-remove', 'Their tabs lock');
  await phone.tap('Cancel');
  await phone.tap('Back');

  await openStaffTool(phone, 'Roster');
  await phone.tap('Earlier quarter');
  await stop(phone, 'staff-roster', 'Pro Athlete');
  await phone.type('Search', 'maya torres');
  await phone.tap(/^Maya Torres/);
  await stop(phone, 'staff-member-page', 'Show every quarter');
  await phone.tap('Back');
  await phone.tap(/^Late entry/);
  await phone.tap('Grant to all who missed');
  await stop(phone, 'staff-grant-all', 'keeps its end');
  await phone.tap('Grant');
  await stop(phone, 'staff-late-entry', 'Open until');
  await phone.tap('Back');
  await phone.tap('Back');
  await stop(phone, 'staff-home', 'Run a class');
};

const moving = async ({ gym, open, stop }) => {
  await gym.db.updateTable('users').set({ name: null }).where('email', '=', MEMBER).execute();
  const phone = await open(MEMBER);
  await stop(phone, 'name-prompt', 'Add my name');
  await phone.tap('Add my name');
  await stop(phone, 'name', 'What staff can see');
  await phone.tap('Back');
  await phone.tab('Profile');
  await phone.tap(/^Austin Central/);
  await phone.type('Your name', 'Maya Torres');
  await pick(phone, 'Facility', /^Albuquerque Central/);
  await phone.tap('Request verification');
  await stop(phone, 'facility-warning', 'Your tabs will lock');
  await phone.tap('Send request');
  await stop(phone, 'facility-cancel', 'Cancel the change');

  const removal = { membershipStatus: 'rejected', wasRemoved: true };
  await gym.db.updateTable('users').set(removal).where('email', '=', NEWCOMER).execute();
  await stop(await open(NEWCOMER), 'removed', 'Membership ended');
};

export default async function members(stage) {
  for (const part of [joining, coaching, moving]) await part(stage);
}
