import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { REASONS } from '#rules';
import { oneOf, string } from '../../server/http/schemas.js';

const { version } = createRequire(import.meta.url)('../../package.json');

export const WHO_MAY_CALL = {
  public: 'Anyone',
  account: 'Signed in',
  verified: 'Verified',
  staff: 'Staff',
};

const FAILURE = {
  $id: 'Failure',
  type: 'object',
  properties: {
    code: oneOf(Object.keys(REASONS)),
    reason: string,
    lockedUntil: string,
    field: string,
  },
  required: ['code', 'reason'],
};

/** The routes are declared again on a server of their own, so the real one never loads swagger. */
export const openApiOf = async (routes) => {
  const app = Fastify({ exposeHeadRoutes: false });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Fitness Benchmark Tracker', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => $id },
  });
  app.addSchema(FAILURE);
  for (const { method, url, schema, access } of routes) {
    const described = {
      ...schema,
      description: `Who may call it: ${WHO_MAY_CALL[access].toLowerCase()}.`,
      security: access === 'public' ? [] : [{ token: [] }],
      response: { ...schema.response, default: { $ref: 'Failure' } },
    };
    app.route({ method, url, schema: described, handler: () => {} });
  }
  await app.ready();
  return app.swagger();
};
