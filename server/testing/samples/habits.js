import { randomUUID } from 'node:crypto';
import { accepted, NOW, TODAY } from '../gym.js';
import { OWNER, VERIFIED } from '../outsiders.js';

const change = (value) => ({ value, editedAt: NOW });
const newSession = () => ({ id: randomUUID(), date: TODAY, minutes: 45, type: 'Run' });
const sessionIdOf = async (owner) =>
  accepted(await owner.post('/challenge-sessions', newSession())).session.id;

export default {
  'GET /habit-days': {
    outsiders: VERIFIED,
    call: () => ({ query: { from: '2027-01-01', to: TODAY } }),
  },
  'PUT /habit-days/:date': {
    outsiders: VERIFIED,
    call: () => ({
      params: { date: TODAY },
      body: {
        waterGoalMl: 2000,
        changes: {
          workout: change(true),
          waterMl: change(500),
          steps: { ...change(900), source: 'health' },
        },
        waterTaps: [{ id: 'tap-1', action: 'add', ml: 250, editedAt: NOW }],
      },
    }),
  },
  'PUT /water-goal': {
    outsiders: VERIFIED,
    call: () => ({ body: { date: TODAY, waterGoalMl: 2500 } }),
  },
  'GET /challenge-sessions': {
    outsiders: VERIFIED,
    call: async ({ owner }) => ({
      query: { before: `${TODAY}_${NOW}_${await sessionIdOf(owner)}` },
    }),
  },
  'POST /challenge-sessions': { outsiders: VERIFIED, call: () => ({ body: newSession() }) },
  'DELETE /challenge-sessions/:id': {
    outsiders: OWNER,
    call: async ({ owner }) => ({ params: { id: await sessionIdOf(owner) } }),
  },
};
