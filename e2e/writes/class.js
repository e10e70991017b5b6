import { rowSays, startClass } from '../support/classSteps.js';
import { COACH, NEWCOMER } from '../support/gym.js';

const NAME = 'Noah Kim';

export default [
  {
    write: 'enterScoreForMember',
    email: COACH,
    request: /^POST \/staff\/members\/.*\/scores/,
    prepare: async ({ phone }) => {
      await startClass(phone, [NAME], 'Ski-erg');
      await phone.type(`${NAME}, meters`, '231');
    },
    control: ['Save 1 score'],
    timesDone: async ({ gym }) => {
      const { scores } = await (await gym.as(NEWCOMER))('GET', '/scores');
      return scores.length + scores.filter(({ editedAt }) => editedAt).length;
    },
    showsUndone: ({ phone }) => phone.sees('Save 1 score', 'button'),
    showsDone: async ({ phone }) => {
      await rowSays(phone, NAME, 'Saved · 231 m');
      await phone.isOn('Class scores');
    },
  },
];
