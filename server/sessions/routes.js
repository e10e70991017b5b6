import {
  checkFilled,
  checkSession,
  latestDayAnywhere,
  SESSION_TYPE_LENGTH,
  sessionPosition,
} from '#rules';
import { enforce, refuse } from '../http/refuse.js';
import {
  answers,
  boolean,
  day,
  idParams,
  listOf,
  matching,
  number,
  object,
  orNull,
  string,
  text,
  uuid,
} from '../http/schemas.js';
import { instant } from '../time.js';
import { addSession, deleteSession, sessionsBefore } from './queries.js';
import { session } from './schemas.js';

const PAGE_SIZE = 100;
const position = matching('^[\\d-]{10}_[\\dT:.Z-]{24}_[\\da-f-]{36}$', "an earlier page's “next”");

export const sessionRoutes = async (app) => {
  const { db, clock } = app;

  app.get(
    '/challenge-sessions',
    {
      schema: {
        summary: `Sessions, newest first, ${PAGE_SIZE} a page; pass next as before`,
        querystring: object({}, { before: position }),
        response: answers({ sessions: listOf(session), next: orNull(string) }),
      },
    },
    async ({ member, query }) => {
      const rows = await sessionsBefore(db, member.id, query.before, PAGE_SIZE + 1);
      const sessions = rows.slice(0, PAGE_SIZE);
      return { sessions, next: rows.length > PAGE_SIZE ? sessionPosition(sessions.at(-1)) : null };
    },
  );

  app.post(
    '/challenge-sessions',
    {
      schema: {
        summary: 'Log a session; a repeated id adds nothing, and says if it has been deleted',
        body: object({ id: uuid, date: day, minutes: number, type: text(SESSION_TYPE_LENGTH) }),
        response: answers({ session, deleted: boolean }),
      },
    },
    async ({ member, body }) => {
      const now = clock();
      enforce(
        checkSession(body, latestDayAnywhere(now)) ?? checkFilled(body.type, 'a session type'),
      );
      const fields = { ...body, id: body.id.toLowerCase(), type: body.type.trim() };
      const stored = await addSession(db, {
        ...fields,
        userId: member.id,
        createdAt: instant(now),
      });
      return { session: stored, deleted: stored.deleted };
    },
  );

  app.delete(
    '/challenge-sessions/:id',
    {
      schema: {
        summary: 'Delete a session',
        params: idParams,
        response: answers(),
      },
    },
    async ({ member, params }) => {
      const marker = { userId: member.id, id: params.id.toLowerCase() };
      if (!(await deleteSession(db, marker, instant(clock())))) refuse('not_found');
      return {};
    },
  );
};
