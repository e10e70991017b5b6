import { COACH } from '../support/gym.js';
import { openStaffTool } from '../support/steps.js';

export default async function program({ open, stop }) {
  const phone = await open(COACH);
  await openStaffTool(phone, 'Benchmark week');
  await phone.tap('Jan 20, 2027');
  await phone.tap('Save week');
  await stop(phone, 'staff-week', 'week is now');
  await phone.tap('Back');
  await openStaffTool(phone, 'Targets and guides');
  await stop(phone, 'staff-program', 'estimates');
  await phone.tap(/^Deadlift, Pro Athlete/);
  await stop(phone, 'staff-target', 'Scaling notes');
  await phone.relaunch();
  await phone.tab('Learn');
  await stop(phone, 'learn', 'Standards and scaling');
  await phone.tap(/^Deadlift/);
  await stop(phone, 'guide', 'Touch and go');
}
