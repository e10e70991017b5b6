import { sql } from 'kysely';
import { answers, boolean } from './schemas.js';

export const healthRoutes = async (app) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server can reach its database',
        response: answers({ ok: boolean }),
      },
    },
    async () => {
      await sql`select 1`.execute(app.db);
      return { ok: true };
    },
  );
};
