import { cycleOfDay } from '#rules';
import { COACH, MEMBER } from '../support/gym.js';
import { openForm, openMovement, saveScore } from '../support/steps.js';

const timeATest = async (phone, stop) => {
  const { clock } = phone.context;
  // The date stands still at each stop, and timers go on running.
  const startedAt = await phone.page.evaluate(() => Date.now());
  const stopAt = async (seconds, name, words) => {
    await clock.setFixedTime(startedAt + seconds * 1000);
    await phone.foreground();
    await stop(phone, name, words);
  };
  await clock.setFixedTime(startedAt);
  await phone.tap('Start clock');
  await stopAt(2, 'clock-lead-in', 'Get ready');
  await stopAt(33, 'clock', /^37$/);
  await stopAt(62, 'clock-last-seconds', 'Finish strong');
  await clock.setSystemTime(startedAt + 72_000);
};

const duringTheWeek = async ({ gym, stop }, phone) => {
  await stop(phone, 'dashboard-before', 'Log ski-erg');
  await phone.tap('Log ski-erg');
  await saveScore(phone, 700, 'Meters');
  await stop(phone, 'refused', 'must be from');
  await saveScore(phone, 258, 'Meters');
  await phone.tap('Next: Floor press');
  await saveScore(phone, 27);
  await stop(phone, 'matched', 'Matched your PR');
  await phone.tap('Next: Deadlift');
  await timeATest(phone, stop);
  await phone.type('Reps', '41');
  await stop(phone, 'log-score', 'including the bar');
  await gym.set({ offline: true });
  await phone.tap('Save score');
  await stop(phone, 'not-saved', 'Scores need a connection');
  await phone.tap('Back');
  await stop(phone, 'dashboard-draft', 'Send 1 unsaved score');
  await gym.set({ offline: null });
  await openForm(phone, 'Deadlift');
  await phone.tap('Save score');
  await stop(phone, 'new-pr', 'So far');
  await phone.tap('Next: Goblet squat');
  await saveScore(phone, 33);
  await stop(phone, 'summary', 'Your week');
  await phone.tap('Done');
  await stop(phone, 'dashboard-banner', 'See your week');
  await phone.tap(/^Dismiss/);
  await stop(phone, 'dashboard', 'See your week');
  await openForm(phone, 'Deadlift');
  await saveScore(phone, 39);
  await stop(phone, 'replace-dialog', 'Your PR would drop');
  await phone.tap('Replace');
  await phone.tap('Done');
  await openMovement(phone, 'Deadlift');
  await phone.tap('Edit Q1 2027 score');
  await stop(phone, 'edit-score', /^Saved Jan/);
  await phone.type('Reps', '40');
  await phone.tap('Back');
  await stop(phone, 'leave-dialog', 'Leave without saving?');
};

const outsideTheWeek = async ({ gym, stop }, coach) => {
  await openForm(coach, 'Deadlift');
  await coach.type('Load', '135');
  await coach.type('Reps', '41');
  const call = await gym.as(COACH);
  await call('PUT', `/staff/benchmark-weeks/${cycleOfDay('2027-01-06').id}`, {
    benchmarkWeekStart: '2027-01-20',
    benchmarkWeekEnd: '2027-01-26',
  });
  await coach.relaunch();
  await stop(coach, 'dashboard-closed', 'Your first benchmark week starts');
  await coach.tap(/^Discard Deadlift/);
  await stop(coach, 'discard-dialog', 'the only copy');
  await coach.tap('Discard');
  await openMovement(coach, 'Deadlift');
  await coach.tap('Logging is closed');
  await stop(coach, 'closed', 'Ask a coach');
  await coach.tap('Practice with the clock');
  await stop(coach, 'practice', 'Nothing is saved');
};

export default async function logging(tour) {
  await (
    await tour.gym.as(MEMBER)
  )('PUT', '/goals/deadlift', { targetValue: 40 });
  await duringTheWeek(tour, await tour.open(MEMBER));
  await outsideTheWeek(tour, await tour.open(COACH));
}
