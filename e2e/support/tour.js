import { DEMO_PASSWORD } from '../../server/stand-in/demoGym.js';
import { COACH, MEMBER, NEWCOMER } from './gym.js';
import {
  enterCode,
  openForm,
  openMovement,
  openStaffTool,
  saveScore,
  signInWith,
} from './steps.js';

// Walks through every screen and dialog, for the accessibility tests and the screenshots.
// `stop(phone, name, words)` waits for the words, then hands the screen to the caller.

const benchmarkWeek = async ({ gym, open, stop }) => {
  const phone = await open(MEMBER);
  await stop(phone, 'dashboard-before', 'Log ski-erg');
  await phone.tap('Log ski-erg');
  await saveScore(phone, 700, 'Meters');
  await stop(phone, 'refused', 'must be from');
  await saveScore(phone, 258, 'Meters');
  await phone.tap('Next: Floor press');
  await saveScore(phone, 27);
  await stop(phone, 'matched', 'Matched your PR');
  await phone.tap('Next: Deadlift');
  await phone.type('Reps', '41');
  await stop(phone, 'log-score', 'including the bar');
  await phone.tap('Back');
  await stop(phone, 'leave-dialog', 'Leave without saving?');
  await phone.tap('Stay');
  await gym.set({ offline: true });
  await phone.tap('Save score');
  await stop(phone, 'not-saved', 'Scores need a connection');
  await gym.set({ offline: null });
  await phone.tap('Try again');
  await stop(phone, 'new-pr', 'Next: Goblet squat');
  await phone.tap('Next: Goblet squat');
  await saveScore(phone, 33);
  await stop(phone, 'summary', 'Your week');
  await phone.tap('Done');
  await stop(phone, 'dashboard-banner', 'See your week');
  await phone.tap('Dismiss banner');
  await stop(phone, 'dashboard', 'See your week');
  await openForm(phone, 'Deadlift');
  await saveScore(phone, 39);
  await stop(phone, 'replace-dialog', 'Your PR would drop');
  await phone.tap('Replace');
  await phone.tap('Done');
  await phone.tab('Benchmarks');
  await stop(phone, 'benchmarks', 'quarters tested');
  await openMovement(phone, 'Deadlift');
  await stop(phone, 'movement', 'History');
  await phone.tap('Hide Q4 2025 score');
  await stop(phone, 'hidden-score', 'Hidden');
  await phone.tap('Edit Q1 2027 score');
  await stop(phone, 'edit-score', /^Saved Jan/);
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/^Goals/);
  await phone.type('Ski-erg goal', '240');
  await phone.tap('Save goal: Ski-erg');
  await stop(phone, 'goals', 'below your PR');
  await gym.set({ delayMs: 60_000 });
  await phone.type('Deadlift goal', '45');
  await phone.tap('Save goal: Deadlift');
  await stop(phone, 'slow', 'Waiting for the server');
  await gym.set({ delayMs: null });
};

const betweenBenchmarks = async ({ gym, open, stop }) => {
  const phone = await open(MEMBER);
  await phone.tap(/^Challenge/);
  await stop(phone, 'challenge-empty', 'No sessions yet');
  await phone.tap('Log session');
  await phone.tap(/^Type: /);
  await stop(phone, 'type-list', 'Conditioning');
  await phone.tap('Run', 'option');
  await phone.tap(/^Date: /);
  await stop(phone, 'challenge', 'Jan 2027');
  await phone.tap(/^Delete Strength/);
  await stop(phone, 'delete-session-dialog', 'Delete this session?');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tab('Habits');
  await phone.tap('Workout', 'checkbox');
  await phone.tap('Hydration', 'checkbox');
  await stop(phone, 'habits', '2 of 5 done');
  await phone.tap('Add 250 ml');
  await phone.sees(/^2,250 ml$/);
  await phone.tap('Hydration', 'checkbox');
  await stop(phone, 'untick-dialog', 'Untick hydration?');
  await phone.tap('Cancel');
  await phone.tap('Enter by hand');
  await stop(phone, 'steps-and-sleep', 'Sleep hours');
  await phone.tap('Back');
  await phone.tab('Learn');
  await stop(phone, 'learn', 'Standards and scaling');
  await phone.tap(/^Deadlift/);
  await stop(phone, 'guide', 'Touch and go');
  await phone.tap('Back');
  await phone.tab('Profile');
  await phone.tap('Daily habit reminder', 'switch');
  await stop(phone, 'profile', 'Remind me at');
  await phone.tap('Health connection', 'switch');
  await stop(phone, 'health-dialog', 'Allow steps and sleep?');
  await phone.tap('Allow');
  await phone.tap('Delete account');
  await stop(phone, 'delete-account-dialog', 'Delete your account?');
  await phone.tap('Cancel');
  await gym.set({ offline: true });
  await phone.tab('Dashboard');
  await phone.tap('Refresh');
  await phone.tap('Stretching', 'checkbox');
  await phone.sees('Offline');
  await stop(phone, 'offline', 'Waiting to sync');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await stop(phone, 'sign-out-dialog', 'not sent yet');
  await gym.set({ offline: null });
};

const joining = async ({ open, stop }) => {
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
  await stop(phone, 'facility', 'Membership number');
  await phone.tap(/^Facility: /);
  await stop(phone, 'facility-list', 'Albuquerque Central');
  await phone.tap(/^Austin Central/, 'option');
  await phone.type('Membership number', 'A-1041');
  await phone.tap('Request verification');
  await stop(phone, 'pending', 'moves on by itself');
  await phone.tap('Back');
  await stop(phone, 'locked', 'Waiting for your gym');

  const newcomer = await open(NEWCOMER);
  await stop(newcomer, 'division', 'Choose Pro Athlete');
  await newcomer.tap('Choose Pro Athlete');
  await stop(newcomer, 'division-dialog', 'Lock in Pro Athlete?');
  await newcomer.tap('Cancel');
  await newcomer.tap('Decide later');
  await stop(newcomer, 'dashboard-empty', 'No score yet');
  await openMovement(newcomer, 'Deadlift');
  await stop(newcomer, 'movement-empty', 'No scores to chart');
};

const coaching = async ({ open, stop }) => {
  const phone = await open(COACH);
  await phone.tab('Profile');
  await stop(phone, 'staff-profile', 'Approve or reject');
  await openStaffTool(phone, 'Pending members');
  await stop(phone, 'staff-pending', 'pending@example.com');
  await phone.tap('Back');
  await openStaffTool(phone, 'Late entry');
  await phone.tap(`Grant late entry to ${MEMBER}`);
  await stop(phone, 'staff-late-entry', 'can log');
  await phone.tap('Back');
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
  await stop(phone, 'dashboard-closed', 'Your first benchmark week starts');
  await openMovement(phone, 'Deadlift');
  await phone.tap('Logging is closed');
  await stop(phone, 'closed', 'Ask a coach');
};

export const TOURS = { benchmarkWeek, betweenBenchmarks, joining, coaching };

/** Runs one tour, calling `visit(page, name)` at each screen. */
export const takeTour = (tour, { gym, open }, visit) =>
  tour({
    gym,
    open,
    stop: async (phone, name, words) => {
      await phone.sees(words);
      await visit(phone.page, name);
    },
  });
