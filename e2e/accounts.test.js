import assert from 'node:assert/strict';
import { REASONS } from '#rules';
import { DEMO_PASSWORD } from '../server/stand-in/demoGym.js';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { enterCode, signInWith } from './support/steps.js';

const signUp = async (phone, email, number) => {
  await phone.type('Mobile number', number);
  await signInWith(phone, email, 'a long password');
};

scene('check 1: a sign-up with a valid code lands on the Facility screen', async ({ open }) => {
  const phone = await open();
  await phone.tap('Sign up');
  await phone.tap('Text me a code');
  await phone.sees('Enter your email address');
  await phone.sees('at least 8 characters.');
  await signUp(phone, MEMBER, '555-0100');
  await phone.sees('with its area code');
  await signUp(phone, MEMBER, '(512) 555-0100');
  await phone.sees('Email in use');
  await signUp(phone, 'fresh@example.com', '737 555 0190');
  await phone.sees('Phone number in use');
  await signUp(phone, 'fresh@example.com', '(512) 555-0100');

  await enterCode(phone, '654321');
  await phone.sees('Wrong code');
  await enterCode(phone, '123 456');
  await phone.isOn('Your facility');
});

scene(
  'check 2: a wrong password says so and offers a reset, which signs out other devices',
  async ({ open }) => {
    const otherDevice = await open(MEMBER);
    await otherDevice.isOn('Dashboard');
    const phone = await open();
    await phone.tap('Sign in');
    await signInWith(phone, MEMBER, 'not my password');
    await phone.sees('That password is wrong.');
    await phone.tap('Reset password');
    assert.equal(await phone.field('Email').inputValue(), MEMBER);
    await phone.type('New password', 'a better password');
    await phone.tap('Text me a code');
    await enterCode(phone);
    await phone.isOn('Dashboard');

    await otherDevice.foreground();
    await otherDevice.sees('You were signed out');
    await otherDevice.tap('Sign in');
    await signInWith(otherDevice, MEMBER, 'a better password');
    await otherDevice.isOn('Enter your code');
  },
);

scene('each failure code has its own message', async ({ gym, open }) => {
  const phone = await open();
  await phone.tap('Sign in');
  for (const code of [
    'unknown_email',
    'wrong_password',
    'expired_code',
    'too_many_attempts',
    'no_network',
    'phone_in_use',
    'email_in_use',
    'wrong_code',
  ]) {
    await gym.set({ refuse: code });
    await signInWith(phone, MEMBER, DEMO_PASSWORD);
    await phone.sees(REASONS[code]);
  }
  await phone.loseSignal();
  await phone.tap('Text me a code');
  await phone.sees(REASONS.no_network);
});

scene('the fifth wrong password says when the lock ends', async ({ open }) => {
  const phone = await open();
  await phone.tap('Sign in');
  for (let guess = 0; guess < 5; guess += 1) {
    await Promise.all([
      phone.page.waitForResponse('**/auth/signin'),
      signInWith(phone, MEMBER, `guess ${guess}`),
    ]);
    await phone.sees('Wrong password');
  }
  await phone.sees(/The lock ends at 12:1\d PM/);
  await signInWith(phone, MEMBER, DEMO_PASSWORD);
  await phone.sees(/Wait 15 minutes, then try again\. The lock ends at 12:1\d PM/);
});

scene('an expired code can be sent again, and Back keeps the form', async ({ gym, open }) => {
  const phone = await open();
  await phone.tap('Sign in');
  await signInWith(phone, MEMBER, DEMO_PASSWORD);
  await phone.isOn('Enter your code');
  await phone.page.goBack();
  assert.equal(await phone.field('Email').inputValue(), MEMBER);
  await phone.tap('Text me a code');
  await phone.isOn('Enter your code');

  await gym.set({ now: '2027-01-06T18:20:00Z' });
  await enterCode(phone);
  await phone.sees('Code expired');
  await phone.tap('Send a new code');
  await phone.sees('A new code is on its way.');
  await enterCode(phone);
  await phone.isOn('Dashboard');
});

scene('signing out ends the token and leaves no scores on the phone', async ({ gym, open }) => {
  const phone = await open(MEMBER);
  await phone.waitForCache('deadlift');
  await phone.tab('Profile');
  await Promise.all([phone.page.waitForResponse('**/auth/signout'), phone.tap('Sign out')]);
  await phone.sees('Beat your last quarter');
  assert.doesNotMatch(JSON.stringify(await phone.stored()), /deadlift|token|example\.com/);
  assert.deepEqual(await gym.db.selectFrom('tokens').selectAll().execute(), []);
});

scene('deleting the account empties the phone and frees the email', async ({ open }) => {
  const phone = await open(MEMBER);
  await phone.tap('Workout', 'checkbox');
  await phone.sees('1 of 5 done');
  await phone.tab('Profile');
  await phone.tap('Delete account');
  await phone.tap('Delete');
  await phone.tap('Sign up');
  assert.deepEqual(await phone.stored(), {});
  await signUp(phone, MEMBER, '737 555 0190');
  await phone.isOn('Enter your code');
});

scene('the browser’s Back button leaves a signed-in member on the Dashboard', async ({ open }) => {
  const phone = await open();
  await phone.tap('Sign in');
  await signInWith(phone, MEMBER, DEMO_PASSWORD);
  await enterCode(phone);
  await phone.isOn('Dashboard');
  await phone.page.goBack();
  await phone.tap(/^Challenge/);
  await phone.isOn('Challenge');
  await phone.page.goBack();
  await phone.isOn('Dashboard');
});

scene('a deletion whose reply was lost still empties the phone', async ({ open }) => {
  const phone = await open(MEMBER);
  await phone.tab('Profile');
  await phone.loseReplies('**/me');
  await phone.tap('Delete account');
  await phone.tap('Delete');
  await phone.sees('Account not deleted');
  await phone.regainSignal();
  await phone.sees('Beat your last quarter');
  await phone.seesNo('You were signed out');
  assert.deepEqual(await phone.stored(), {});
});
