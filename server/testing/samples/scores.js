import { randomUUID } from 'node:crypto';
import { Q1 } from '../gym.js';
import { OWNER, VERIFIED } from '../outsiders.js';

export default {
  'GET /scores': { outsiders: VERIFIED },
  'POST /scores': {
    outsiders: VERIFIED,
    call: () => ({
      body: {
        requestId: randomUUID(),
        movementId: 'deadlift',
        value: 31,
        loadKg: 45,
        replace: true,
        cycleId: Q1,
      },
    }),
  },
  'PATCH /scores/:id': {
    outsiders: OWNER,
    call: ({ score }) => ({
      params: { id: score.id },
      body: { value: 32, loadKg: 50, hidden: true },
    }),
  },
  'GET /scores/:id/revisions': {
    outsiders: OWNER,
    call: ({ score }) => ({ params: { id: score.id } }),
  },
};
