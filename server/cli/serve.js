import { buildServer } from '../app.js';
import { isDemoDatabase } from '../database/demoMark.js';
import { connectDatabase, REQUEST_PATIENCE_MS } from '../database/open.js';
import { kannelCodeSender } from '../texts/kannel.js';
import { databaseLabel, withDatabase } from './database.js';
import { loggingOptions } from './logging.js';
import { readSetting, SETTINGS } from './settings.js';
import { stopSignal } from './stopSignal.js';

// Longer than a hanging text gateway can hold a request, and within Docker's 10 seconds of grace.
const DRAIN_MS = 8000;
const IDLE_CHECK_MS = 100;
const DISCONNECT_MS = 1000;

const listen = (app, host, port) =>
  app.listen({ host, port }).catch((error) => {
    if (error.code === 'EADDRINUSE') throw new Error(`PORT ${port} is in use. Choose another.`);
    if (error.code === 'EACCES') throw new Error(`PORT ${port} needs root. Use 1024 or above.`);
    if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
    throw new Error(`HOST “${host}” is not an address of this machine. Use 127.0.0.1 or 0.0.0.0.`);
  });

const drain = async (app) => {
  // Node closes idle connections only once, so one that was busy then would be kept alive.
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(idleCheck);
  clearTimeout(deadline);
};

const refuseIfDemo = async (db, url) => {
  if (!(await isDemoDatabase(db))) return;
  throw new Error(
    `${databaseLabel(url)} is a demo database, whose passwords are public. Set DATABASE_URL to another.`,
  );
};

export const serve = async () => {
  const settings = Object.fromEntries(
    Object.keys(SETTINGS).map((name) => [name, readSetting(name)]),
  );
  const database = databaseLabel(settings.DATABASE_URL);
  // An upgrade may take far longer than a request is allowed, so it has a connection of its own.
  await withDatabase(refuseIfDemo, { mayCreate: true });
  const db = await connectDatabase(settings.DATABASE_URL, { patienceMs: REQUEST_PATIENCE_MS });
  try {
    const app = buildServer({
      db,
      clock: Date.now,
      codeSender: kannelCodeSender({
        gatewayUrl: settings.TEXT_GATEWAY_URL,
        callingCodes: settings.TEXT_CALLING_CODES,
      }),
      about: { gymName: settings.GYM_NAME, supportContact: settings.SUPPORT_CONTACT },
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
      fastifyOptions: {
        ...loggingOptions(),
        trustProxy: settings.TRUST_PROXY,
        // A request that got in while closing is answered in full, not with Fastify's own 503.
        return503OnClosing: false,
      },
    });
    const stopped = stopSignal();
    const url = await listen(app, settings.HOST, settings.PORT);
    app.log.info({ url, database }, 'ready');
    app.log.info({ signal: await stopped }, 'draining');
    await drain(app);
    app.log.info('stopped');
    // Whatever still waits for a sick database has no caller left, and was never acknowledged.
    setTimeout(() => process.exit(), DISCONNECT_MS).unref();
  } finally {
    await db.destroy();
  }
};
