import { CLASS_SIZE, MOVEMENTS, PROGRESS } from '#rules';
import { goalsInCycle } from '../goals/queries.js';
import { goal } from '../goals/schemas.js';
import { found } from '../http/refuse.js';
import {
  answers,
  division,
  idParams,
  listOf,
  matching,
  number,
  object,
  oneOf,
  orNull,
  string,
  uuid,
} from '../http/schemas.js';
import { userFields } from '../membership/schemas.js';
import { currentCycle, namedCycle } from '../program/calendar.js';
import { divisionInCycle } from '../quarters/queries.js';
import { asSeenByStaff, scoreForStaff } from '../scores/staffView.js';
import { openLateEntries } from './lateEntries.js';
import { rosterOf, withUserFields } from './people.js';
import { rosterPage, rosterTotals } from './roster.js';
import { lateEntry, pagingFields } from './schemas.js';

const PAGE = { usual: 50, most: 500 };

const idList = matching(
  `^[0-9a-fA-F-]{36}(,[0-9a-fA-F-]{36}){0,${CLASS_SIZE - 1}}$`,
  `up to ${CLASS_SIZE} ids with commas between`,
);

const rosterMember = object({
  id: string,
  name: orNull(string),
  email: string,
  membershipNumber: orNull(string),
  division: orNull(division),
  scores: listOf(scoreForStaff),
  lastLoadsKg: object({}, Object.fromEntries(MOVEMENTS.map(({ id }) => [id, number]))),
  lateEntryUntil: orNull(string),
});

const total = object({
  division: orNull(division),
  not_started: number,
  partly_done: number,
  done: number,
});

export const rosterRoutes = async (app) => {
  const { db, clock } = app;

  const cycleIdOf = (coach, { cycleId }) =>
    (cycleId ? namedCycle(cycleId) : currentCycle(coach, clock())).id;

  app.get(
    '/roster',
    {
      schema: {
        summary: "Verified members by name with a cycle's scores, 50 a page, and its totals",
        querystring: object(
          {},
          {
            cycleId: uuid,
            progress: oneOf(['', ...Object.keys(PROGRESS)]),
            lateEntry: oneOf(['', 'open', 'none']),
            ids: idList,
            ...pagingFields,
          },
        ),
        response: answers({
          members: listOf(rosterMember),
          next: orNull(string),
          cycleId: string,
          totals: listOf(total),
        }),
      },
    },
    async ({ member: coach, query }) => {
      const cycleId = cycleIdOf(coach, query);
      const onlyIds = query.ids?.toLowerCase().split(',');
      const limit = Math.min(query.limit ?? onlyIds?.length ?? PAGE.usual, PAGE.most);
      const [page, totals] = await Promise.all([
        rosterPage(db, coach.facilityId, { ...query, cycleId, onlyIds, limit }, clock()),
        rosterTotals(db, coach.facilityId, cycleId),
      ]);
      return { ...page, cycleId, totals };
    },
  );

  app.get(
    '/roster/:id',
    {
      schema: {
        summary: "A verified member's scores, and their division and goals in one cycle",
        params: idParams,
        querystring: object({}, { cycleId: uuid }),
        response: answers({
          member: object(userFields),
          division: orNull(division),
          goals: listOf(goal),
          scores: listOf(scoreForStaff),
          lateEntries: listOf(lateEntry),
        }),
      },
    },
    async ({ member: coach, params: { id }, query }) => {
      const cycleId = cycleIdOf(coach, query);
      const onRoster = rosterOf(db, coach.facilityId).where('users.id', '=', id);
      const member = found(await withUserFields(onRoster).executeTakeFirst());
      const scores = await onRoster
        .innerJoin('scores', 'scores.userId', 'users.id')
        .selectAll('scores')
        .orderBy('movementId')
        .orderBy('cycleId')
        .execute();
      return {
        member,
        division: await divisionInCycle(db, id, cycleId),
        goals: await goalsInCycle(db, id, cycleId),
        scores: scores.map(asSeenByStaff),
        lateEntries: await openLateEntries(db, id, clock()),
      };
    },
  );
};
