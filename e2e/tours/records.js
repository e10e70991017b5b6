import { MEMBER, NEWCOMER } from '../support/gym.js';
import { enterAsCoach } from '../support/history.js';
import { openForm, openMovement, saveScore } from '../support/steps.js';

const scrollTo = (phone, name) =>
  phone.find('heading', name).evaluate((node) => node.scrollIntoView());

const throughHistory = async (phone, stop) => {
  await phone.tab('Benchmarks');
  await stop(phone, 'benchmarks', 'goals met');
  await scrollTo(phone, 'Quarters');
  await stop(phone, 'quarters', 'Show earlier quarters');
  await phone.tap(/^Q4 2026/);
  await stop(phone, 'recap', 'Stretching');
  await scrollTo(phone, 'Habits');
  await stop(phone, 'recap-habits', 'Stretching');
  await phone.tap('Back');
  await openMovement(phone, 'Deadlift');
  await stop(phone, 'movement', 'Best at each load');
  await phone.tap('Total moved', 'radio');
  await stop(phone, 'total-moved', 'Target 4,000 lb');
  await phone.tap('Hide Q4 2025 score');
  await stop(phone, 'hidden-score', 'Hidden');
  await phone.tap('Back');
};

const throughGoals = async (gym, phone, stop) => {
  await phone.tap(/^Goals/);
  await phone.type('Ski-erg goal', '240');
  await phone.tap('Save goal: Ski-erg');
  await stop(phone, 'goals', 'below your PR');
  await phone.type('Floor press goal', '30');
  await phone.tap('Save goal: Floor press');
  await phone.sees('3 reps to go');
  await gym.set({ delayMs: 60_000 });
  await phone.type('Deadlift goal', '45');
  await phone.tap('Save goal: Deadlift');
  await stop(phone, 'slow', 'Waiting for the server');
  await gym.set({ delayMs: null });
  await phone.relaunch();
};

const throughResults = async (gym, phone, stop) => {
  await openForm(phone, 'Deadlift');
  await phone.type('Load', '135');
  await saveScore(phone, 33);
  await stop(phone, 'heavier', 'Heaviest yet');
  await phone.tap('Done');
  await openForm(phone, 'Floor press');
  await phone.type('Load', '20');
  await saveScore(phone, 34);
  await stop(phone, 'lighter-pr', 'Goal met');
  await phone.tap('Done');
  await enterAsCoach(gym, MEMBER, [
    { movementId: 'skierg', value: 261 },
    { movementId: 'goblet_squat', value: 30 },
  ]);
  await phone.tap('Refresh');
  await stop(phone, 'several-prs', '2 new PRs');
};

const intoNewCycle = async (gym, phone, stop) => {
  await gym.set({ now: '2027-04-05T18:00:00Z' });
  await phone.foreground();
  await stop(phone, 'new-cycle', 'Stretching');
  await phone.tap('Start Q2 2027');
  await stop(phone, 'division-with-scores', 'You: 261 m');
  await phone.tap('Choose Pro Athlete');
  await phone.tap('Confirm');
  await stop(phone, 'suggested-goals', 'Accept goals');
};

export default async function records({ gym, open, stop }) {
  const newcomer = await open(NEWCOMER);
  await stop(newcomer, 'division', 'Choose Pro Athlete');
  await newcomer.tap('Choose Pro Athlete');
  await stop(newcomer, 'division-dialog', 'Lock in Pro Athlete?');
  await newcomer.tap('Cancel');
  await newcomer.tap('Decide later');
  await stop(newcomer, 'dashboard-empty', 'No score yet');
  await openMovement(newcomer, 'Deadlift');
  await stop(newcomer, 'movement-empty', 'No scores to chart');

  const phone = await open(MEMBER);
  await throughHistory(phone, stop);
  await throughGoals(gym, phone, stop);
  await throughResults(gym, phone, stop);
  await intoNewCycle(gym, phone, stop);
}
