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
];
