import { Q1 } from '../gym.js';
import { OWNERS_STAFF, SIGNED_IN, STAFF } from '../outsiders.js';

export default {
  'GET /facilities': { outsiders: SIGNED_IN, call: () => ({ query: { q: 'austin' } }) },
  'POST /membership-requests': {
    outsiders: ['signed_out', 'ok', 'ok', 'staff_facility'],
    call: ({ home }) => ({
      body: { facilityId: home.id, membershipNumber: 'M-1', name: 'Ada Park' },
    }),
  },
  'GET /membership-requests/way-back': { outsiders: SIGNED_IN },
  'DELETE /membership-requests': {
    outsiders: ['signed_out', 'out_of_date', 'out_of_date', 'staff_facility'],
  },
  'PUT /me/name': { outsiders: SIGNED_IN, call: () => ({ body: { name: 'Ada Park' } }) },
  'GET /me/rights': { outsiders: SIGNED_IN },
  'GET /staff/members': {
    outsiders: STAFF,
    call: () => ({ query: { status: 'verified', q: 'member', limit: '10' } }),
  },
  'PATCH /staff/members/:id': {
    outsiders: OWNERS_STAFF,
    call: ({ owner }) => ({ params: { id: owner.id }, body: { membershipStatus: 'verified' } }),
  },
  'POST /staff/decisions': {
    outsiders: STAFF,
    call: async ({ owner }) => {
      const { id, membershipNumber } = (await owner.me()).user;
      return { body: { decisions: [{ id, membershipNumber, from: 'verified', to: 'removed' }] } };
    },
  },
  'GET /staff/roster': {
    outsiders: STAFF,
    call: () => ({
      query: {
        cycleId: Q1,
        progress: 'missed',
        lateEntry: 'none',
        q: 'member',
        after: '',
        limit: '10',
      },
    }),
  },
  'GET /staff/roster/:id': {
    outsiders: OWNERS_STAFF,
    call: ({ owner }) => ({ params: { id: owner.id }, query: { cycleId: Q1 } }),
  },
  'GET /staff/late-entries': { outsiders: STAFF },
  'POST /staff/late-entries/missed': { outsiders: STAFF, call: () => ({ body: { cycleId: Q1 } }) },
  'DELETE /staff/late-entries': {
    outsiders: STAFF,
    call: ({ owner }) => ({ query: { userId: owner.id, cycleId: Q1 } }),
  },
  'POST /staff/late-entries': {
    outsiders: OWNERS_STAFF,
    call: ({ owner }) => ({ body: { userId: owner.id, cycleId: Q1 } }),
  },
};
