import { randomUUID } from 'node:crypto';
import { Q1 } from '../gym.js';
import { OWNER, OWNERS_STAFF, VERIFIED } from '../outsiders.js';

const replacement = () => ({
  requestId: randomUUID(),
  movementId: 'deadlift',
  value: 31,
  loadKg: 45,
  replace: true,
  cycleId: Q1,
});

export default {
  'GET /scores': { outsiders: VERIFIED },
  'POST /scores': { outsiders: VERIFIED, call: () => ({ body: replacement() }) },
  'POST /staff/members/:id/scores': {
    outsiders: OWNERS_STAFF,
    call: ({ owner }) => ({ params: { id: owner.id }, body: replacement() }),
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
