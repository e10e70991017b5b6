import { answers, listOf, number, object, string, uuid } from '../http/schemas.js';
import { namedCycle } from '../program/calendar.js';
import { begunCycleId } from '../scores/byCoach.js';
import {
  grantLateEntry,
  grantToAllWhoMissed,
  openGrantsByCycle,
  withdrawLateEntries,
} from './lateEntries.js';
import { asStaff, asStaffOf } from './rights.js';
import { lateEntry } from './schemas.js';

export const lateEntryRoutes = async (app) => {
  const { db, clock } = app;

  app.get(
    '/late-entries',
    {
      schema: {
        summary: 'How many members have late entry open, by cycle',
        response: answers({ cycles: listOf(object({ cycleId: string, members: number })) }),
      },
    },
    async ({ member: coach }) => ({
      cycles: await openGrantsByCycle(db, coach.facilityId, clock()),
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
    ({ member: coach, body: { userId, cycleId } }) =>
      asStaffOf(db, coach, userId, async (trx, member) => {
        const grant = { userId: member.id, cycleId: begunCycleId(coach, cycleId, clock()) };
        return { lateEntry: await grantLateEntry(trx, grant, clock()) };
      }),
  );

  app.post(
    '/late-entries/missed',
    {
      schema: {
        summary:
          'Grant late entry to everyone who lacks a score of the cycle and has no open grant',
        body: object({ cycleId: uuid }),
        response: answers({ granted: number }),
      },
    },
    ({ member: coach, body: { cycleId } }) =>
      asStaff(db, coach, async (trx) => {
        const begunId = begunCycleId(coach, cycleId, clock());
        return { granted: await grantToAllWhoMissed(trx, coach.facilityId, begunId, clock()) };
      }),
  );

  app.delete(
    '/late-entries',
    {
      schema: {
        summary: "Withdraw a member's late entry for a cycle, or with no userId everyone's",
        querystring: object({ cycleId: uuid }, { userId: uuid }),
        response: answers(),
      },
    },
    async ({ member: coach, query }) => {
      const grants = { cycleId: namedCycle(query.cycleId).id, userId: query.userId?.toLowerCase() };
      await asStaff(db, coach, (trx) => withdrawLateEntries(trx, coach.facilityId, grants));
      return {};
    },
  );
};
