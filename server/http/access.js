import rateLimit from '@fastify/rate-limit';
import { isVerified, RefusalError } from '#rules';
import { memberForToken } from '../accounts/tokens.js';
import { networkOf } from './network.js';
import { refuse } from './refuse.js';

// A route names who may call it in `config.access`. One that says nothing needs a verified member.
const GUARDS = {
  public: () => {},
  account: (member) => member ?? refuse('signed_out'),
  verified: (member) => isVerified(GUARDS.account(member)) || refuse('not_verified'),
  staff: (member) => GUARDS.account(member).role === 'staff' || refuse('not_staff'),
};

export const accessOf = (config) => config?.access ?? 'verified';

const callerOf = ({ db, clock }, { headers }) => {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  return token ? memberForToken(db, token, clock()) : null;
};

/** Finds the caller, counts the request against them (or their address), then checks access. */
export const addAccessControl = async (api, { requestsPerMinute }) => {
  api.decorateRequest('member', null);

  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });

  await api.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.member?.id ?? networkOf(request),
    errorResponseBuilder: () => new RefusalError({ code: 'rate_limited' }),
  });
  const countRequest = api.rateLimit();

  // Only once the body is in. A sender can hold it back, and would keep the rights they had before.
  api.addHook('preValidation', async (request, reply) => {
    const access = accessOf(request.routeOptions.config);
    if (access !== 'public') request.member = await callerOf(api, request);
    await countRequest(request, reply);
    GUARDS[access](request.member);
  });
};
