import { checkFilled, MEMBERSHIP_NUMBER_LENGTH, searchFor } from '#rules';
import { enforce, refuse } from '../http/refuse.js';
import { answers, listOf, object, text, uuid } from '../http/schemas.js';
import { activeFacilities, facilityById, requestMembership } from './queries.js';
import { facility } from './schemas.js';

export const membershipRoutes = async (app) => {
  const { db } = app;

  app.get(
    '/facilities',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Active facilities, searched by name, city or state',
        querystring: object({}, { q: text(100) }),
        response: answers({ facilities: listOf(facility) }),
      },
    },
    async ({ query }) => {
      const matches = searchFor(query.q ?? '');
      const facilities = await activeFacilities(db);
      return {
        facilities: facilities.filter(({ name, city, state }) => matches(name, city, state)),
      };
    },
  );

  app.post(
    '/membership-requests',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Ask a facility to verify a membership',
        body: object({ facilityId: uuid, membershipNumber: text(MEMBERSHIP_NUMBER_LENGTH) }),
        response: answers(),
      },
    },
    async ({ member, body }) => {
      // Otherwise a coach could make themselves staff of any facility.
      if (member.role === 'staff') refuse('staff_facility');
      enforce(checkFilled(body.membershipNumber, 'your membership number'));
      const home = await facilityById(db, body.facilityId.toLowerCase());
      if (!home?.active) refuse('not_found', { reason: 'That facility is not in the network.' });
      await requestMembership(db, member.id, {
        facilityId: home.id,
        membershipNumber: body.membershipNumber.trim(),
      });
      return {};
    },
  );
};
