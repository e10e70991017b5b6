import { Q1, TODAY } from '../gym.js';
import { SIGNED_IN, STAFF } from '../outsiders.js';

const ENTRY = { movementId: 'deadlift', division: 'pro' };

export default {
  'GET /guides': { outsiders: SIGNED_IN },
  'PUT /staff/benchmark-weeks/:cycleId': {
    outsiders: STAFF,
    call: () => ({
      params: { cycleId: Q1 },
      body: { benchmarkWeekStart: TODAY, benchmarkWeekEnd: '2027-03-22' },
    }),
  },
  'PUT /staff/targets/:movementId/:division': {
    outsiders: STAFF,
    call: () => ({
      params: ENTRY,
      body: { targetValue: 50, recommendedLoadKg: 40, scalingNotes: 'Go light.' },
    }),
  },
  'PUT /staff/guides/:movementId/:division': {
    outsiders: STAFF,
    call: () => ({ params: ENTRY, body: { body: 'Brace first.' } }),
  },
};
