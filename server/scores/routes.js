import { found } from '../http/refuse.js';
import { answers, boolean, idParams, listOf, number, object, orNull } from '../http/schemas.js';
import { saveScoreForMember } from './byCoach.js';
import { saveOwnScore } from './byMember.js';
import { changeScore } from './change.js';
import { revisionsOf, scoreOfMember, selectScoreHistory } from './queries.js';
import { newScore, replaceQuestion, revision, score } from './schemas.js';
import { scoreForStaff } from './staffView.js';

const REVISIONS_LISTED = 50;

const scoreChanges = object(
  {},
  {
    value: number,
    loadKg: orNull(number),
    hidden: boolean,
    isUnseen: { ...boolean, enum: [false] },
  },
);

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
    async ({ member }) => ({ scores: await selectScoreHistory(db, member.id).execute() }),
  );

  app.post(
    '/scores',
    {
      schema: {
        summary: 'Log or replace a score; a repeated requestId gets its first answer',
        body: newScore,
        response: {
          ...answers({ score, newRecord: boolean, previousBest: orNull(number) }),
          409: replaceQuestion(score),
        },
      },
    },
    ({ member, body }) => saveOwnScore(db, member, body, clock()),
  );

  app.post(
    '/staff/members/:id/scores',
    {
      config: { access: 'staff' },
      schema: {
        summary: "Log or replace a member's score, in any cycle that has begun",
        params: idParams,
        body: newScore,
        response: { ...answers({ score: scoreForStaff }), 409: replaceQuestion(scoreForStaff) },
      },
    },
    ({ member: coach, params, body }) => saveScoreForMember(db, coach, params.id, body, clock()),
  );

  app.patch(
    '/scores/:id',
    {
      schema: {
        summary: "Edit, hide or unhide a score at any time, or mark a coach's entry as seen",
        params: idParams,
        body: { ...scoreChanges, minProperties: 1 },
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
        params: idParams,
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
