import { cycleOfDay } from '#rules';
import { COACH, MEMBER } from '../support/gym.js';
import { openForm, openMovement, saveScore } from '../support/steps.js';

export default async function logging({ gym, open, stop }) {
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
  await openMovement(phone, 'Deadlift');
  await phone.tap('Edit Q1 2027 score');
  await stop(phone, 'edit-score', /^Saved Jan/);
  const coach = await open(COACH);
  await (
    await gym.as(COACH)
  )('PUT', `/staff/benchmark-weeks/${cycleOfDay('2027-01-06').id}`, {
    benchmarkWeekStart: '2027-01-20',
    benchmarkWeekEnd: '2027-01-26',
  });
  await coach.relaunch();
  await stop(coach, 'dashboard-closed', 'Your first benchmark week starts');
  await openMovement(coach, 'Deadlift');
  await coach.tap('Logging is closed');
  await stop(coach, 'closed', 'Ask a coach');
}
