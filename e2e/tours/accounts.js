import { DEMO_PASSWORD } from '../../server/stand-in/demoGym.js';
import { MEMBER } from '../support/gym.js';
import { enterCode, signInWith } from '../support/steps.js';

export default async function accounts({ open, stop }) {
  const phone = await open();
  await stop(phone, 'welcome', 'Beat your last quarter');
  await phone.tap('Sign in');
  await signInWith(phone, MEMBER, 'not-the-password');
  await stop(phone, 'sign-in', 'Wrong password');
  await phone.tap('Reset password');
  await stop(phone, 'reset', 'New password');
  await phone.relaunch();
  await phone.tap('Sign up');
  await phone.type('Mobile number', '(512) 555-0100');
  await stop(phone, 'sign-up', 'Mobile number');
  await signInWith(phone, 'a.rather.long.address@members.example.com', DEMO_PASSWORD);
  await stop(phone, 'code', 'Enter your code');
  await enterCode(phone);
  const member = await open(MEMBER);
  await member.tab('Profile');
  await member.tap('Delete account');
  await stop(member, 'delete-account-dialog', 'Delete your account?');
}
