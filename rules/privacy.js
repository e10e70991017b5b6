import { WHAT_STAFF_SEE } from './people.js';

/** What the service is called where the operator has set no name for the gym. */
export const PRODUCT_NAME = 'Fitness Benchmark Tracker';

/** Where to turn with a question, whether or not the operator has set a contact. */
export const supportText = ({ gymName, supportContact }) =>
  supportContact
    ? `Contact ${gymName ?? 'your gym'} at ${supportContact}`
    : 'Ask at your gym’s front desk';

/** The one privacy text, which the app shows and the server serves at /privacy. */
export const privacyNotice = (about) => [
  {
    id: 'summary',
    title: 'In short',
    paragraphs: [
      `Your records are kept on a server run by ${about.gymName ?? 'your gym'}, and the app talks to no other. Nothing is sold or shared outside the gym. There are no adverts, analytics or tracking, and no other member sees your results.`,
    ],
  },
  {
    id: 'kept',
    title: 'What the server keeps',
    paragraphs: [
      'Your name, email, mobile number, facility, membership number and settings. Your password is kept only as a hash, which cannot be read back.',
      'Your divisions, goals and scores with their loads and earlier values, and your habits, water, steps, sleep and challenge sessions. A hidden score is kept too.',
      'A coach can enter a score for you in a class, and the gym can import your past results. Those scores are marked, and you can edit or hide them like any other.',
      'To stop password guessing, failed attempts and texts are counted for about two hours at most, under a hash of your account, number or network address.',
    ],
  },
  {
    id: 'staff',
    title: 'What coaches see',
    paragraphs: [
      WHAT_STAFF_SEE,
      'They also see when you signed up, and never your challenge sessions. They can export a quarter’s results to a spreadsheet, which stays with them after you leave.',
      'Whoever runs the server can reach its database. Your number and each sign-in code pass through the gym’s text service and your phone carrier.',
    ],
  },
  {
    id: 'health',
    title: 'Health data',
    paragraphs: [
      'Connecting Apple Health or Health Connect is optional. The app reads steps and sleep, writes nothing there, and sends one total of each for a day to the gym’s server, only to show them to you. Turn it off in Profile or in your phone’s settings. Totals already sent stay until you delete your account.',
    ],
  },
  {
    id: 'phone',
    title: 'What your phone keeps',
    paragraphs: [
      'Your sign-in and a copy of your records, until you sign out. Changes that are not sent yet, drafts of scores and your preferences stay after that, for when you sign in again. A coach’s phone also keeps the drafts of a class.',
      'Reminders are scheduled on the phone. Export in Profile makes a file of all your records, which goes only where you send it.',
    ],
  },
  {
    id: 'delete',
    title: 'Delete your account',
    paragraphs: [
      'In the app, open Profile and tap Delete account. You can also sign in to the app in a browser, at the address of the gym’s server, and do it there.',
      'That removes every record about you from the server at once, and empties the phone that you do it on. It cannot be undone. The gym’s backups hold the records until it deletes those.',
      `Cannot sign in, or have a question? ${supportText(about)}`,
    ],
  },
];
