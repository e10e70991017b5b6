import rateLimit from '@fastify/rate-limit';

/** What limits count against. One IPv6 customer holds a whole /64, so that is one network. */
export const networkOf = (request) => rateLimit.normalizeIP(request.ip ?? '');
