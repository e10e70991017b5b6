import { setTimeout as sleep } from 'node:timers/promises';
import { MEMBERSHIP_NUMBER_LENGTH, MOST_DECISIONS } from '#rules';
import { found } from '../http/refuse.js';
import {
  answers,
  boolean,
  idParams,
  listOf,
  number,
  object,
  oneOf,
  orNull,
  string,
  text,
} from '../http/schemas.js';
import { membershipStatus, userFields } from '../membership/schemas.js';
import { decideMany, decideOne, noteSeenNumbers } from './decisions.js';
import { searchPeople } from './people.js';
import { pagingFields } from './schemas.js';

const NOTING_MS = 100;

const standing = oneOf(['pending', 'verified', 'rejected', 'removed']);
const seenNumber = text(MEMBERSHIP_NUMBER_LENGTH);
const holder = object({ id: string, name: orNull(string), email: string, membershipStatus });

export const staffMemberRoutes = async (app) => {
  const { db } = app;

  app.get(
    '/members',
    {
      schema: {
        summary: "The facility's people by name, searched by name, email, phone or number",
        querystring: object({}, { status: oneOf(['', ...membershipStatus.enum]), ...pagingFields }),
        response: answers({
          members: listOf(
            object({ ...userFields, repeatedNumber: boolean, otherHolders: listOf(holder) }),
          ),
          next: orNull(string),
          total: number,
        }),
      },
    },
    async ({ member: coach, query, log }) => {
      const limit = query.limit && Number(query.limit);
      const page = await searchPeople(db, coach.facilityId, { ...query, limit });
      // A database that is locked or full must not take the list away too.
      const noting = noteSeenNumbers(db, coach, page.members).catch((error) =>
        log.warn({ code: error.code }, 'The numbers shown to a coach were not noted'),
      );
      await Promise.race([noting, sleep(NOTING_MS)]);
      return page;
    },
  );

  app.patch(
    '/members/:id',
    {
      schema: {
        summary: 'Approve or reject a member; membershipNumber is the number that was checked',
        params: idParams,
        body: object(
          { membershipStatus: oneOf(['verified', 'rejected']) },
          { membershipNumber: seenNumber },
        ),
        response: answers({ member: object(userFields) }),
      },
    },
    async ({ member: coach, params, body }) => ({
      member: found(await decideOne(db, coach, params.id, body)),
    }),
  );

  app.post(
    '/decisions',
    {
      schema: {
        summary: 'Approve, reject or remove many, or undo that; answers with those it held for',
        body: object({
          decisions: {
            ...listOf(
              object({
                id: text(64),
                membershipNumber: orNull(seenNumber),
                from: standing,
                to: standing,
              }),
            ),
            maxItems: MOST_DECISIONS,
          },
        }),
        response: answers({ members: listOf(object(userFields)) }),
      },
    },
    async ({ member: coach, body }) => ({ members: await decideMany(db, coach, body.decisions) }),
  );
};
