import { MEMBER, NEWCOMER } from '../support/gym.js';
import { enterAsCoach } from '../support/history.js';

const onServer = async (gym, email = MEMBER) => (await gym.as(email))('GET', '/me');

const openGoals = async (phone) => {
  await phone.tab('Benchmarks');
  await phone.tap(/^Goals/);
};

const choosePro = ({ phone }) => phone.tap('Choose Pro Athlete');

export default [
  {
    write: 'setGoals',
    email: MEMBER,
    request: /^PUT \/goals/,
    prepare: async ({ phone }) => {
      await openGoals(phone);
      await phone.type('Deadlift goal', '45');
    },
    control: ['Save goal: Deadlift'],
    timesDone: async ({ gym }) =>
      (await onServer(gym)).goals.filter(({ targetValue }) => targetValue === 45).length,
    showsUndone: ({ phone }) => phone.sees('Save goal: Deadlift', 'button'),
    showsDone: ({ phone }) => phone.sees('7 reps to go'),
  },
  {
    write: 'setGoals',
    title: 'setGoals, as suggested',
    email: MEMBER,
    request: /^PUT \/goals/,
    prepare: async ({ phone }) => {
      await openGoals(phone);
      await phone.tap('Suggest goals');
    },
    control: ['Accept goals'],
    timesDone: async ({ gym }) => (await onServer(gym)).goals.length / 4,
    showsUndone: ({ phone }) => phone.isOn('Suggested goals'),
    showsDone: ({ phone }) => phone.sees('8 m to go'),
  },
  {
    write: 'removeGoal',
    email: MEMBER,
    arrange: async ({ gym }) =>
      (await gym.as(MEMBER))('PUT', '/goals/skierg', { targetValue: 260 }),
    request: /^DELETE \/goals\/skierg/,
    prepare: ({ phone }) => openGoals(phone),
    control: ['Remove goal: Ski-erg'],
    timesDone: async ({ gym }) => 1 - (await onServer(gym)).goals.length,
    showsUndone: ({ phone }) => phone.sees('8 m to go'),
    showsDone: ({ phone }) => phone.seesNo('8 m to go'),
  },
  {
    write: 'lockDivision',
    email: NEWCOMER,
    request: /^POST \/division-choice/,
    prepare: choosePro,
    again: choosePro,
    control: ['Confirm'],
    timesDone: async ({ gym }) => Number((await onServer(gym, NEWCOMER)).division === 'pro'),
    showsUndone: ({ phone }) => phone.isOn('Pick a division'),
    showsDone: ({ phone }) => phone.sees('Deadlift, No score yet', 'img'),
  },
  {
    write: 'markSeen',
    email: MEMBER,
    arrange: ({ gym }) => enterAsCoach(gym, MEMBER, [{ movementId: 'deadlift', value: 41 }]),
    request: /^PATCH \/scores\//,
    prepare: ({ phone }) => phone.sees(/^New PR/, 'alert'),
    control: ['Dismiss banner'],
    timesDone: async ({ gym }) =>
      Number((await onServer(gym)).scores.every(({ isUnseen }) => !isUnseen)),
    showsUndone: ({ phone }) => phone.sees(/^New PR/, 'alert'),
    showsDone: ({ phone }) => phone.seesNo(/^New PR/, 'alert'),
  },
];
