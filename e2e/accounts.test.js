import assert from 'node:assert/strict';
import { REASONS } from '#rules';
import { DEMO_PASSWORD } from '../server/stand-in/demoGym.js';
import { MEMBER, PENDING } from './support/gym.js';
import { scene } from './support/scene.js';
import { enterCode, openForm, signInWith } from './support/steps.js';

const signUp = async (phone, email, number) => {
  await phone.type('Mobile number', number);
  await signInWith(phone, email, 'a long password');
};

/** All that the phone keeps, but for the gym's own name and contact. */
const storedOfMembers = async (phone) => {
  const { about, ...rest } = await phone.stored();
  return rest;
};

const confirmDeletion = async (phone) => {
  await phone.tab('Profile');
  await phone.tap('Delete account');
  await phone.tap('Delete');
};

scene('check 1: a sign-up with a valid code lands on the Facility screen', async ({ open }) => {
  const phone = await open();
  await phone.tap('Sign up');
  await phone.tap('Text me a code');
  await phone.sees('Enter your email address');
  await phone.sees('at least 8 characters.');
  await signUp(phone, MEMBER, '555-0100');
  await phone.sees('with its area code');
  await phone.type('Mobile number', '512 555-0100');
  await phone.seesNo('with its area code');
  await signUp(phone, MEMBER, '(512) 555-0100');
  await phone.sees('Email in use');
  await signUp(phone, 'fresh@example.com', '737 555 0190');
  await phone.sees('Phone number in use');
  await signUp(phone, 'fresh@example.com', '(512) 555-0100');

  await enterCode(phone, '654321');
  await phone.sees('Wrong code');
  await phone.type('Code', '123 456');
  await phone.seesNo('Wrong code');
  await phone.tap('Verify');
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
    if (guess < 4) await phone.sees('Wrong password');
  }
  await phone.sees(/is wrong\. Wait 15 minutes, then try again\. The lock ends at 12:1\d PM/);
  await phone.seesNo('Reset password');
  await signInWith(phone, MEMBER, DEMO_PASSWORD);
  await phone.sees(/attempts\. Wait 15 minutes, then try again\. The lock ends at 12:1\d PM/);
});

scene('an expired code can be sent again, and Back keeps the form', async ({ gym, open }) => {
  const phone = await open();
  await phone.tap('Sign in');
  await signInWith(phone, MEMBER, DEMO_PASSWORD);
  await phone.sees('the number that ends in 0190');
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
  assert.doesNotMatch(JSON.stringify(await storedOfMembers(phone)), /deadlift|token|example\.com/);
  assert.deepEqual(await gym.db.selectFrom('tokens').selectAll().execute(), []);
});

scene('deleting the account empties the phone and frees the email', async ({ open }) => {
  const phone = await open(MEMBER);
  await phone.tap('Workout', 'checkbox');
  await phone.sees('1 of 5 done');
  await openForm(phone, 'Deadlift');
  await phone.type('Reps', '117');
  await phone.waitForCache('117');
  await phone.relaunch();
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await phone.sees('1 draft score not sent yet');
  await phone.tap('Cancel');
  await confirmDeletion(phone);
  await phone.tap('Sign up');
  assert.deepEqual(await storedOfMembers(phone), {});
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

scene(
  'a deletion whose reply was lost empties the phone, also after a relaunch',
  async ({ open }) => {
    const phone = await open(MEMBER);
    await phone.isOn('Dashboard');
    await phone.loseSignal();
    await phone.tap('Workout', 'checkbox');
    await phone.loseReplies('**/me');
    await confirmDeletion(phone);
    await phone.sees('Could not confirm');
    await phone.page.goto('about:blank');
    await phone.context.unrouteAll({ behavior: 'wait' });
    await phone.relaunch();
    await phone.sees('Your account is deleted');
    assert.deepEqual(await storedOfMembers(phone), {});
  },
);

scene(
  'a deletion that never arrived loses nothing when the token is revoked later',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.isOn('Dashboard');
    await phone.loseSignal();
    await phone.tap('Stretching', 'checkbox');
    await confirmDeletion(phone);
    await phone.sees('Could not confirm');
    await gym.db.deleteFrom('tokens').execute();
    await phone.regainSignal();
    await phone.sees('You are signed out, but your account');

    await phone.tap('Sign in');
    await signInWith(phone, MEMBER, DEMO_PASSWORD);
    await Promise.all([phone.page.waitForResponse('**/habit-days/*'), enterCode(phone)]);
    await phone.isTicked('Stretching');

    await gym.db.deleteFrom('tokens').execute();
    await confirmDeletion(phone);
    await phone.sees('You are signed out, but your account');
  },
);

scene(
  '“Phone in use” leads in by that number, and on to a new email and password',
  async ({ open }) => {
    const phone = await open();
    await phone.tap('Sign up');
    await signUp(phone, 'right@example.com', '737 555 0192');
    await phone.tap('Sign in');
    await phone.isOn('Sign in');
    await phone.type('Password', DEMO_PASSWORD);
    await phone.tap('Text me a code');
    await enterCode(phone);
    await phone.tab('Profile');
    await phone.sees(PENDING);

    await phone.tap('Change email');
    await phone.type('New email', MEMBER);
    await phone.type('Current password', DEMO_PASSWORD);
    await phone.tap('Text me a code');
    await phone.sees('Another account uses that email.');
    await phone.type('New email', 'right@example.com');
    await phone.seesNo('Another account uses that email.');
    await phone.tap('Back');
    await phone.tap('Stay');
    await phone.tap('Text me a code');
    await enterCode(phone);
    await phone.tap('Done');
    await phone.sees('right@example.com');

    await phone.tap('Change password');
    await phone.type('New password', 'a better password');
    await phone.type('Current password', DEMO_PASSWORD);
    await phone.tap('Text me a code');
    await enterCode(phone);
    await phone.tap('Done');

    await phone.loseSignal();
    await phone.relaunch();
    await phone.tab('Profile');
    await phone.tap('Privacy and support');
    await phone.sees('Contact Demo Gym at support@example.com');
    await phone.sees(/Version \d+\.\d+\.\d+/);
    await phone.sees('A hidden score shows only as logged');
  },
);
