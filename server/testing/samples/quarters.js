import { VERIFIED } from '../outsiders.js';

export default {
  'POST /division-choice': { outsiders: VERIFIED, call: () => ({ body: { division: 'pro' } }) },
  'PUT /goals/:movementId': {
    outsiders: VERIFIED,
    call: () => ({ params: { movementId: 'deadlift' }, body: { targetValue: 45 } }),
  },
};
