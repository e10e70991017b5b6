import { from } from '../lazily.js';

export default [
  {
    name: 'add-staff',
    operands: ['EMAIL'],
    summary: 'Make an account staff of a facility',
    details: 'They sign up in the app first. Run it again to move them to another facility.',
    options: {
      facility: {
        value: 'NAME',
        required: true,
        about: 'Its name, or "Name, City, State" where several share one',
      },
    },
    settings: ['DATABASE_URL'],
    run: from('./run/accounts.js', 'addStaffCommand'),
  },
  {
    name: 'remove-staff',
    operands: ['EMAIL'],
    summary: 'Make a staff account an ordinary member',
    details: 'It takes effect at once. They keep their membership and their own records.',
    settings: ['DATABASE_URL'],
    run: from('./run/accounts.js', 'removeStaffCommand'),
  },
  {
    name: 'set-phone',
    operands: ['EMAIL', 'PHONE'],
    summary: 'Replace a lost phone number',
    details: [
      'It signs the account out everywhere and cancels its open codes.',
      'Check who is asking: whoever holds the new number can reset the password.',
    ].join('\n'),
    settings: ['DATABASE_URL', 'TEXT_CALLING_CODES'],
    run: from('./run/accounts.js', 'setPhoneCommand'),
  },
  {
    name: 'find-account',
    operands: ['PHONE'],
    summary: 'Say which email a phone number belongs to',
    details: 'Check who is asking: the email and the phone together can reset the password.',
    settings: ['DATABASE_URL', 'TEXT_CALLING_CODES'],
    run: from('./run/accounts.js', 'findAccountCommand'),
  },
  {
    name: 'unlock',
    operands: ['EMAIL'],
    summary: 'Let a locked account sign in again',
    details: "It forgets the account's wrong guesses, and the texts sent to its phone.",
    settings: ['DATABASE_URL'],
    run: from('./run/accounts.js', 'unlockCommand'),
  },
  {
    name: 'add-reviewer',
    summary: "Make a 30-day account for an app store's reviewer",
    details: [
      'It is an ordinary verified member at a hidden facility, where benchmark week stays open.',
      'It prints a random email, password and code. No text is ever sent to it.',
    ].join('\n'),
    settings: ['DATABASE_URL'],
    run: from('./run/accounts.js', 'addReviewerCommand'),
  },
];
