import { Q1, Q2, TODAY } from '../gym.js';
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
  'GET /staff/program': { outsiders: STAFF },
  'PATCH /staff/program/:movementId/:division': {
    outsiders: STAFF,
    call: () => ({
      params: ENTRY,
      body: { from: 'next', targetValue: 45, recommendedLoadKg: 50, body: 'Brace first.' },
    }),
  },
  'DELETE /staff/program/:movementId/:division/:part': {
    outsiders: STAFF,
    call: () => ({ params: { ...ENTRY, part: 'target' }, query: { from: 'now' } }),
  },
  'DELETE /staff/benchmark-weeks/:cycleId': {
    outsiders: STAFF,
    call: () => ({ params: { cycleId: Q2 } }),
  },
  'GET /staff/exports/:cycleId': {
    outsiders: STAFF,
    call: () => ({ params: { cycleId: Q1 }, query: { unit: 'lb' } }),
  },
  'GET /me/export': { outsiders: SIGNED_IN, call: () => ({ query: { unit: 'lb' } }) },
};
