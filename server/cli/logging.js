import { LogController } from 'fastify';

const SLOW_MS = 1000;

// The route's pattern, such as /scores/:id. The address that was asked for holds ids and searches.
const describe = (request, reply) => ({
  method: request.method,
  route: request.routeOptions.url,
  status: reply.statusCode,
  ms: Math.round(reply.elapsedTime),
});

/** Replaces each of Fastify's own lines that would name the caller or what they asked for. */
class AnonymousLog extends LogController {
  // A line for every quick success would cost throughput and bury the ones worth reading.
  requestCompleted(error, request, reply) {
    if (error || reply.statusCode >= 400 || reply.elapsedTime >= SLOW_MS) {
      reply.log.info({ ...describe(request, reply), code: error?.code }, 'request');
    }
  }

  replyAlreadySent(error, request, reply) {
    reply.log.warn(describe(request, reply), 'reply sent twice');
  }

  headersAlreadySent(error, request, reply) {
    this.replyAlreadySent(error, request, reply);
  }
}

/** Fastify's options for one JSON line per event on standard output. */
export const loggingOptions = () => ({
  logController: new AnonymousLog({ disableRequestLogging: true }),
  logger: {
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: ({ name, code }) => ({ name, code }) },
  },
});
