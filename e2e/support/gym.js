import assert from 'node:assert/strict';
import { issueToken } from '../../server/accounts/tokens.js';
import { userByEmail } from '../../server/accounts/users.js';
import { openDatabase } from '../../server/database/open.js';
import { buildStandIn, DEMO_CODE } from '../../server/stand-in/build.js';
import { DEMO_PASSWORD } from '../../server/stand-in/demoGym.js';

/** Noon in Chicago on a Wednesday, five days into Q1 2027. */
export const NOW = '2027-01-06T18:00:00Z';

export const MEMBER = 'member@example.com';
export const NEWCOMER = 'new@example.com';
export const PENDING = 'pending@example.com';
export const COACH = 'coach@example.com';

/** The stand-in on a free loopback port, with its clock running on from `now`. */
export const startGym = async ({ now = NOW, databaseUrl = ':memory:', port = 0, crowd } = {}) => {
  const offsetMs = Date.parse(now) - Date.now();
  const app = await buildStandIn({
    db: await openDatabase(databaseUrl),
    crowd,
    baseClock: () => Date.now() + offsetMs,
  });
  const url = await app.listen({ host: '127.0.0.1', port });

  const call = async (method, path, payload, token) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const answer = await app.inject({ method, url: path, payload, headers });
    assert.equal(answer.statusCode, 200, `${method} ${path}: ${answer.body}`);
    return answer.json();
  };

  const signIn = async (email) => {
    const { challengeId } = await call('POST', '/auth/signin', { email, password: DEMO_PASSWORD });
    return call('POST', '/auth/verify-code', { challengeId, code: DEMO_CODE });
  };

  return {
    url,
    db: app.db,
    clock: app.clock,
    signIn,
    set: (switches) => call('PUT', '/stand-in', switches),
    /** Calls the API as that account would from another device. */
    as: async (email) => {
      const { id } = await userByEmail(app.db, email);
      const token = await issueToken(app.db, id, app.clock());
      return (method, path, payload) => call(method, path, payload, token);
    },
    close: () => app.close(),
  };
};
