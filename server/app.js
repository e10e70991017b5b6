import { existsSync } from 'node:fs';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { accountRoutes } from './accounts/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { goalRoutes } from './goals/routes.js';
import { habitRoutes } from './habits/routes.js';
import { addAccessControl } from './http/access.js';
import { answerError, answerUnknownRoute, BODY_LIMIT_BYTES } from './http/errors.js';
import { healthRoutes } from './http/health.js';
import { WEB_BUILD_FOLDER, webApp } from './http/webApp.js';
import { membershipRoutes } from './membership/routes.js';
import { keepHeapSmall } from './memory.js';
import { programRoutes } from './program/routes.js';
import { quarterRoutes } from './quarters/routes.js';
import { exportRoutes } from './exports/routes.js';
import { scoreRoutes } from './scores/routes.js';
import { sessionRoutes } from './sessions/routes.js';
import { settingsRoutes } from './settings/routes.js';
import { staffRoutes } from './staff/routes.js';

const DEFAULT_REQUESTS_PER_MINUTE = 1200;
const REQUEST_LIMIT_MS = 30_000;

// Left alone, Node allows the headers 60 seconds, takes the longer of the two as the whole
// request's limit, and looks only every 30 seconds.
const arrivalLimit = (ms) => ({
  requestTimeout: ms,
  http: { headersTimeout: ms, connectionsCheckingInterval: Math.ceil(ms / 60) },
});

// Answers are small and repetitive. The quickest level, with no stream or thread, shrinks them
// nearly as far for a fraction of the time and memory.
const API_COMPRESSION = {
  encodings: ['gzip'],
  globalDecompression: false,
  zlibOptions: { level: 1 },
  syncThreshold: 128 * 1024,
};

const ROUTES = [
  healthRoutes,
  accountRoutes,
  dashboardRoutes,
  settingsRoutes,
  membershipRoutes,
  programRoutes,
  scoreRoutes,
  goalRoutes,
  habitRoutes,
  sessionRoutes,
  quarterRoutes,
  exportRoutes,
  staffRoutes,
];

// Many clients name a JSON body on every call, also on one that has none.
const allowEmptyBodies = (app) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
};

/**
 * The whole server, short of listening. `clock()` gives milliseconds, and `codeSender` is
 * `{ callingCodes, newCode(), send(phone, text) }`.
 */
export const buildServer = ({
  db,
  clock,
  codeSender,
  about = {},
  isStandIn = false,
  requestLimitMs = REQUEST_LIMIT_MS,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
  fastifyOptions,
}) => {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    ...arrivalLimit(requestLimitMs),
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false, verbose: true } },
    frameworkErrors: answerError,
    ...fastifyOptions,
  });
  app.decorate('db', db);
  app.decorate('clock', clock);
  app.decorate('codeSender', codeSender);
  app.decorate('about', about);
  app.decorate('isStandIn', isStandIn);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);
  app.addHook('onListen', keepHeapSmall);
  allowEmptyBodies(app);

  app.register(async (api) => {
    await api.register(compress, API_COMPRESSION);
    await addAccessControl(api, { requestsPerMinute });
    for (const routes of ROUTES) api.register(routes);
  });
  if (existsSync(WEB_BUILD_FOLDER)) app.register(webApp);
  return app;
};
