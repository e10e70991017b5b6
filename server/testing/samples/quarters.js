import { Q1 } from '../gym.js';
import { VERIFIED } from '../outsiders.js';

const params = { movementId: 'deadlift' };

export default {
  'POST /division-choice': {
    outsiders: VERIFIED,
    call: () => ({ body: { division: 'pro', cycleId: Q1 } }),
  },
  'GET /quarters': { outsiders: VERIFIED, call: () => ({}) },
  'GET /quarters/:cycleId': { outsiders: VERIFIED, call: () => ({ params: { cycleId: Q1 } }) },
  'PUT /goals': {
    outsiders: VERIFIED,
    call: () => ({ body: { cycleId: Q1, goals: [{ ...params, targetValue: 45 }] } }),
  },
  'PUT /goals/:movementId': {
    outsiders: VERIFIED,
    call: () => ({ params, body: { targetValue: 45, cycleId: Q1 } }),
  },
  'DELETE /goals/:movementId': {
    outsiders: VERIFIED,
    call: () => ({ params, query: { cycleId: Q1 } }),
  },
};
