import { MEMBER } from '../support/gym.js';

const goalsOnServer = async (gym) => (await (await gym.as(MEMBER))('GET', '/me')).goals;

export default [
  {
    write: 'setGoal',
    email: MEMBER,
    request: /^PUT \/goals\/deadlift/,
    prepare: async ({ phone }) => {
      await phone.tab('Benchmarks');
      await phone.tap(/^Goals/);
      await phone.type('Deadlift goal', '45');
    },
    control: ['Save goal: Deadlift'],
    timesDone: async ({ gym }) =>
      (await goalsOnServer(gym)).filter(({ targetValue }) => targetValue === 45).length,
    showsUndone: ({ phone }) => phone.sees('Save goal: Deadlift', 'button'),
    showsDone: ({ phone }) => phone.sees('7 reps to go'),
  },
];
