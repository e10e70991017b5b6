import { COACH } from '../support/gym.js';
import { openStaffTool } from '../support/staffSteps.js';

export default async function program({ open, stop }) {
  const phone = await open(COACH);
  await openStaffTool(phone, 'Benchmark week');
  await phone.tap('Jan 20, 2027');
  await phone.tap('Save week');
  await stop(phone, 'staff-week', 'week is now');
  await phone.tap('Jan 1, 2027');
  await phone.type('Length in days', '2');
  await phone.tap('Save week');
  await stop(phone, 'staff-week-past', 'Save a week in the past?');

  await phone.relaunch();
  await openStaffTool(phone, 'Targets and guides');
  await phone.tap(/^Deadlift, Pro Athlete/);
  await phone.type('Target', '44');
  await phone.tap('Save');
  await stop(phone, 'staff-target', 'Saved for your facility');
  await phone.tap('Use the network’s target');
  await stop(phone, 'staff-target-reset', 'It will be 40 reps');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await stop(phone, 'staff-program', 'estimates');

  await phone.relaunch();
  await phone.tab('Learn');
  await stop(phone, 'learn', 'Standards and scaling');
  await phone.tap(/^Deadlift Most/);
  await phone.tap('Pro Athlete', 'radio');
  await stop(phone, 'guide', 'Touch and go');
}
