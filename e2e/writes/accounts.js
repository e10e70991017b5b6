import { DEMO_CODE } from '../../server/stand-in/build.js';
import { DEMO_PASSWORD } from '../../server/stand-in/demoGym.js';
import { MEMBER } from '../support/gym.js';

const FRESH = 'fresh@example.com';

const rowsWith = async (gym, table, email) =>
  (await gym.db.selectFrom(table).select('email').where('email', '=', email).execute()).length;

const fillInSignUp = async ({ phone }) => {
  await phone.tap('Sign up');
  await phone.type('Email', FRESH);
  await phone.type('Password', DEMO_PASSWORD);
  await phone.type('Mobile number', '512 555 0100');
};

const typeCode = async ({ phone }) => {
  await phone.tap('Text me a code');
  await phone.type('Code', DEMO_CODE);
};

const askToDelete = ({ phone }) => phone.tap('Delete account');

export default [
  {
    write: 'requestCode',
    kind: 'repeatable',
    request: /^POST \/auth\/signup/,
    prepare: fillInSignUp,
    control: ['Text me a code'],
    timesDone: ({ gym }) => rowsWith(gym, 'codeChallenges', FRESH),
    showsUndone: ({ phone }) => phone.isOn('Sign up'),
    showsDone: ({ phone }) => phone.sees('We texted 6 digits to (512) 555-0100.'),
  },
  {
    write: 'verifyCode',
    request: /^POST \/auth\/verify-code/,
    prepare: async (parts) => {
      await fillInSignUp(parts);
      await typeCode(parts);
    },
    control: ['Verify'],
    timesDone: ({ gym }) => rowsWith(gym, 'users', FRESH),
    showsUndone: ({ phone }) => phone.isOn('Enter your code'),
    showsDone: ({ phone }) => phone.isOn('Your facility'),
  },
  {
    write: 'verifyChange',
    email: MEMBER,
    request: /^POST \/auth\/verify-change/,
    prepare: async ({ phone }) => {
      await phone.tab('Profile');
      await phone.tap('Change email');
      await phone.type('New email', FRESH);
      await phone.type('Current password', DEMO_PASSWORD);
      await typeCode({ phone });
    },
    control: ['Verify'],
    timesDone: ({ gym }) => rowsWith(gym, 'users', FRESH),
    showsUndone: ({ phone }) => phone.isOn('Enter your code'),
    showsDone: ({ phone }) => phone.sees(`You now sign in with ${FRESH}.`),
  },
  {
    write: 'deleteAccount',
    email: MEMBER,
    request: /^DELETE \/me$/,
    prepare: async ({ phone }) => {
      await phone.tab('Profile');
      await askToDelete({ phone });
    },
    control: ['Delete'],
    again: askToDelete,
    timesDone: async ({ gym }) => 1 - (await rowsWith(gym, 'users', MEMBER)),
    showsUndone: ({ phone }) => phone.sees('Nothing was deleted'),
    showsDone: ({ phone }) => phone.sees('Your account is deleted'),
  },
];
