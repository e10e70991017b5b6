import { found } from '../http/refuse.js';
import {
  answers,
  boolean,
  listOf,
  movementId,
  number,
  object,
  orNull,
  string,
  text,
  uuid,
} from '../http/schemas.js';
import { changeScore } from './change.js';
import { revisionsOf, scoreOfMember, scoresOfMember } from './queries.js';
import { saveScore } from './save.js';
import { revision, score } from './schemas.js';

const REVISIONS_LISTED = 50;
const params = object({ id: text(64) });

export const scoreRoutes = async (app) => {
  const { db, clock } = app;

  app.get(
    '/scores',
    {
      schema: {
        summary: "The member's scores, hidden ones included",
        response: answers({ scores: listOf(score) }),
      },
    },
    async ({ member }) => ({ scores: await scoresOfMember(db, { userId: member.id }) }),
  );

  app.post(
    '/scores',
    {
      schema: {
        summary: 'Log or replace a score; a repeated requestId gets its first answer',
        body: object(
          { requestId: uuid, movementId, value: number },
          { loadKg: orNull(number), replace: boolean, cycleId: uuid },
        ),
        response: {
          ...answers({ score, newRecord: boolean, previousBest: orNull(number) }),
          409: object({ code: string, reason: string }, { existing: score }),
        },
      },
    },
    ({ member, body }) => saveScore(db, member, body, clock()),
  );

  app.patch(
    '/scores/:id',
    {
      schema: {
        summary: 'Edit, hide or unhide a score, at any time',
        params,
        body: {
          ...object({}, { value: number, loadKg: orNull(number), hidden: boolean }),
          minProperties: 1,
        },
        response: answers({ score }),
      },
    },
    async ({ member, params: { id }, body }) => ({
      score: await changeScore(db, member.id, id, body, clock()),
    }),
  );

  app.get(
    '/scores/:id/revisions',
    {
      schema: {
        summary: `A score's last ${REVISIONS_LISTED} earlier values, newest first`,
        params,
        response: answers({ revisions: listOf(revision) }),
      },
    },
    async ({ member, params: { id } }) => {
      const { recordedAt } = found(await scoreOfMember(db, member.id, id));
      const revisions = await revisionsOf(db, id, REVISIONS_LISTED);
      return {
        revisions: revisions.map((was) => ({ ...was, savedAt: was.editedAt ?? recordedAt })),
      };
    },
  );
};
