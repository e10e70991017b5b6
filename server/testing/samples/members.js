import { Q1 } from '../gym.js';
import { OWNERS_STAFF, SIGNED_IN, STAFF } from '../outsiders.js';

export default {
  'GET /facilities': { outsiders: SIGNED_IN, call: () => ({ query: { q: 'austin' } }) },
  'POST /membership-requests': {
    outsiders: ['signed_out', 'ok', 'ok', 'staff_facility'],
    call: ({ home }) => ({ body: { facilityId: home.id, membershipNumber: 'M-1' } }),
  },
  'GET /staff/members': {
    outsiders: STAFF,
    call: () => ({ query: { status: 'verified', q: 'member', limit: '10' } }),
  },
  'PATCH /staff/members/:id': {
    outsiders: OWNERS_STAFF,
    call: ({ owner }) => ({ params: { id: owner.id }, body: { membershipStatus: 'verified' } }),
  },
  'POST /staff/late-entries': {
    outsiders: OWNERS_STAFF,
    call: ({ owner }) => ({ body: { userId: owner.id, cycleId: Q1 } }),
  },
};
