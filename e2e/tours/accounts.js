import { DEMO_PASSWORD } from '../../server/stand-in/demoGym.js';
import { MEMBER } from '../support/gym.js';
import { enterCode, signInWith } from '../support/steps.js';

const LONG_EMAIL = 'a.rather.long.address@members.example.com';

export default async function accounts({ open, stop }) {
  const phone = await open();
  await stop(phone, 'welcome', 'Beat your last quarter');
  await phone.tap('Privacy and support');
  await stop(phone, 'about', 'support@example.com');
  await phone.tap('Back');
  await phone.tap('Sign in');
  await signInWith(phone, MEMBER, 'not-the-password');
  await stop(phone, 'sign-in', 'Wrong password');
  await phone.tap('Reset password');
  await stop(phone, 'reset', 'New password');
  await phone.relaunch();
  await phone.tap('Sign up');
  await phone.type('Mobile number', '(737) 555-0190');
  await signInWith(phone, LONG_EMAIL, DEMO_PASSWORD);
  await stop(phone, 'sign-up', 'Phone number in use');
  await phone.type('Mobile number', '(512) 555-0100');
  await phone.tap('Text me a code');
  await stop(phone, 'code', 'Enter your code');

  const member = await open(MEMBER);
  await member.tab('Profile');
  await stop(member, 'profile', 'Change email');
  await member.tap('Change password');
  await stop(member, 'change-password', 'Current password');
  await member.tap('Back');
  await member.tap('Change email');
  await member.type('New email', LONG_EMAIL);
  await member.type('Current password', DEMO_PASSWORD);
  await stop(member, 'change-email', 'Current password');
  await member.tap('Text me a code');
  await enterCode(member);
  await stop(member, 'email-changed', 'You now sign in with');
  await member.tap('Done');
  await member.tap('Delete account');
  await stop(member, 'delete-account-dialog', 'Delete your account?');
  await member.tap('Delete');
  await stop(member, 'account-deleted', 'Your account is deleted');
}
