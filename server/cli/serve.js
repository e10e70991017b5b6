import { buildServer } from '../app.js';
import { isDemoDatabase } from '../database/demoMark.js';
import { kannelCodeSender } from '../texts/kannel.js';
import { connect, databaseLabel } from './database.js';
import { loggingOptions } from './logging.js';
import { readSetting, SETTINGS } from './settings.js';
import { stopSignal } from './stopSignal.js';

// Longer than a hanging text gateway can hold a request, and within Docker's 10 seconds of grace.
const DRAIN_MS = 8000;
const IDLE_CHECK_MS = 100;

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

export const serve = async () => {
  const settings = Object.fromEntries(
    Object.keys(SETTINGS).map((name) => [name, readSetting(name)]),
  );
  const database = databaseLabel(settings.DATABASE_URL);
  const db = await connect(settings.DATABASE_URL);
  try {
    if (await isDemoDatabase(db)) {
      throw new Error(
        `${database} is a demo database, whose passwords are public. Set DATABASE_URL to another.`,
      );
    }
    const app = buildServer({
      db,
      clock: Date.now,
      codeSender: kannelCodeSender({
        gatewayUrl: settings.TEXT_GATEWAY_URL,
        callingCodes: settings.TEXT_CALLING_CODES,
      }),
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
  } finally {
    await db.destroy();
  }
};
