import { checkFilled, divisionName, fullDate, MEMBERSHIP_NUMBER_LENGTH, searchFor } from '#rules';
import { enforce, found, refuse } from '../http/refuse.js';
import { answers, division, listOf, object, text, uuid } from '../http/schemas.js';
import { currentCycle } from '../program/calendar.js';
import { activeFacilities, facilityById, lockDivision, requestMembership } from './queries.js';
import { facility } from './schemas.js';

export const membershipRoutes = async (app) => {
  const { db, clock } = app;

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

  app.post(
    '/division-choice',
    {
      schema: {
        summary: 'Lock a division for this cycle',
        body: object({ division }),
        response: answers({ division }),
      },
    },
    async ({ member, body }) => {
      const now = clock();
      const cycle = currentCycle(member, now);
      const choice = { userId: member.id, cycleId: cycle.id, ...body };
      const locked = found(await lockDivision(db, choice, now));
      if (locked !== body.division) {
        const reason = `${divisionName(locked)} is locked until ${fullDate(cycle.endDate)}.`;
        refuse('division_locked', { reason });
      }
      return { division: locked };
    },
  );
};
