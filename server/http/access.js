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

/** Finds the caller, counts the request against them (or their address), then checks access. */
export const addAccessControl = async (api, { requestsPerMinute }) => {
  api.decorateRequest('member', null);

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (accessOf(request.routeOptions.config) === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.member = await memberForToken(api.db, token, api.clock());
  });

  await api.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.member?.id ?? networkOf(request),
    errorResponseBuilder: () => new RefusalError({ code: 'rate_limited' }),
  });

  // The limiter runs last among the onRequest hooks, so a stranger's refusals are counted too.
  api.addHook('preParsing', async (request) => {
    GUARDS[accessOf(request.routeOptions.config)](request.member);
  });
};
