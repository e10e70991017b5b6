import { DEMO_PASSWORD } from '../../server/stand-in/demoGym.js';
import { COACH, MEMBER } from '../support/gym.js';
import { enterCode, openStaffTool, signInWith } from '../support/steps.js';

export default async function members({ open, stop }) {
  const phone = await open(COACH);
  await phone.tab('Profile');
  await stop(phone, 'staff-profile', 'Approve or reject');
  await openStaffTool(phone, 'Pending members');
  await stop(phone, 'staff-pending', 'pending@example.com');
  await phone.tap('Back');
  await openStaffTool(phone, 'Late entry');
  await phone.tap(`Grant late entry to ${MEMBER}`);
  await stop(phone, 'staff-late-entry', 'can log');
  const joiner = await open();
  await joiner.tap('Sign up');
  await joiner.type('Mobile number', '(512) 555-0100');
  await signInWith(joiner, 'a.rather.long.address@members.example.com', DEMO_PASSWORD);
  await enterCode(joiner);
  await stop(joiner, 'facility', 'Membership number');
  await joiner.tap(/^Facility: /);
  await stop(joiner, 'facility-list', 'Albuquerque Central');
  await joiner.tap(/^Austin Central/, 'option');
  await joiner.type('Membership number', 'A-1041');
  await joiner.tap('Request verification');
  await stop(joiner, 'pending', 'moves on by itself');
  await joiner.tap('Back');
  await stop(joiner, 'locked', 'Waiting for your gym');
}
