import { cycleName, isVerified } from '#rules';
import { found, refuse } from '../http/refuse.js';
import {
  answers,
  boolean,
  listOf,
  matching,
  number,
  object,
  oneOf,
  text,
  uuid,
} from '../http/schemas.js';
import { membershipStatus, userFields } from '../membership/schemas.js';
import { currentCycle, grantLateEntry, namedCycle } from '../program/calendar.js';
import { lateEntry } from '../program/schemas.js';
import { memberOfFacility, searchMembers, setMembershipStatus } from './members.js';

export const staffMemberRoutes = async (app) => {
  const { db, clock } = app;

  app.get(
    '/members',
    {
      schema: {
        summary: "The facility's members, searched by email, phone or membership number",
        querystring: object(
          {},
          {
            status: oneOf(['', ...membershipStatus.enum]),
            q: text(100),
            limit: matching('^[1-9]\\d{0,4}$', 'a whole number from 1 to 99999'),
          },
        ),
        response: answers({
          members: listOf(object({ ...userFields, repeatedNumber: boolean })),
          total: number,
        }),
      },
    },
    async ({ member: coach, query }) => {
      const members = await searchMembers(db, coach.facilityId, query);
      return { members: members.slice(0, query.limit), total: members.length };
    },
  );

  app.patch(
    '/members/:id',
    {
      schema: {
        summary: 'Approve or reject a member',
        params: object({ id: text(64) }),
        body: object({ membershipStatus: oneOf(['verified', 'rejected']) }),
        response: answers({ member: object(userFields) }),
      },
    },
    async ({ member: coach, params, body }) => ({
      member: found(
        await setMembershipStatus(db, coach.facilityId, params.id, body.membershipStatus),
      ),
    }),
  );

  app.post(
    '/late-entries',
    {
      schema: {
        summary: "Let a member log a cycle's scores for the next 7 days",
        body: object({ userId: uuid, cycleId: uuid }),
        response: answers({ lateEntry }),
      },
    },
    async ({ member: coach, body }) => {
      const now = clock();
      const member = found(await memberOfFacility(db, coach.facilityId, body.userId));
      if (!isVerified(member)) {
        refuse('not_verified', { reason: 'Approve this membership before granting late entry.' });
      }
      if (namedCycle(body.cycleId).id > currentCycle(coach, now).id) {
        refuse('out_of_range', { reason: `${cycleName(body.cycleId)} has not started yet.` });
      }
      return { lateEntry: await grantLateEntry(db, body, now) };
    },
  );
};
