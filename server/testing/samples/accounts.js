import { randomUUID } from 'node:crypto';
import { accepted, PASSWORD } from '../gym.js';
import { ANYONE, SIGNED_IN } from '../outsiders.js';

const notTheirs = (code) => ['signed_out', code, code, code];

/** The email is set to what it already is, so that finishing this disturbs no other sample. */
const startChange = async ({ owner, texts }) => {
  const body = { password: PASSWORD, newEmail: owner.email };
  const { challengeId } = accepted(await owner.post('/auth/change', body));
  return { challengeId, code: texts.at(-1).code };
};

export default {
  'GET /about': { outsiders: ANYONE },
  'GET /privacy': { outsiders: ANYONE },
  'GET /accounts/:id': { outsiders: ANYONE, call: ({ owner: { id } }) => ({ params: { id } }) },
  'POST /auth/signup': {
    outsiders: ANYONE,
    call: () => ({ body: { email: 'ada@example.com', password: PASSWORD, phone: '5125550100' } }),
  },
  'POST /auth/signin': {
    outsiders: ANYONE,
    call: ({ owner: { email } }) => ({ body: { email, password: PASSWORD } }),
  },
  'POST /auth/reset': { outsiders: ANYONE, call: ({ owner: { email } }) => ({ body: { email } }) },
  'POST /auth/verify-code': {
    outsiders: ['ok', 'expired_code', 'expired_code', 'expired_code'],
    call: async ({ owner: { email }, stranger, texts }) => {
      const { challengeId } = accepted(await stranger.post('/auth/reset', { email }));
      return { body: { challengeId, code: texts.at(-1).code, newPassword: PASSWORD } };
    },
  },
  'POST /auth/outcome': {
    outsiders: ANYONE,
    call: async ({ owner: { email }, stranger, texts }) => {
      const sent = accepted(await stranger.post('/auth/signin', { email, password: PASSWORD }));
      const body = { challengeId: sent.challengeId, requestId: randomUUID() };
      accepted(await stranger.post('/auth/verify-code', { ...body, code: texts.at(-1).code }));
      return { body };
    },
  },
  'POST /auth/change': {
    outsiders: SIGNED_IN,
    call: () => ({ body: { password: PASSWORD, newPassword: PASSWORD } }),
  },
  'POST /auth/verify-change': {
    outsiders: notTheirs('expired_code'),
    call: async (gym) => ({ body: await startChange(gym) }),
  },
  'GET /auth/changes/:challengeId': {
    outsiders: notTheirs('not_found'),
    call: async (gym) => {
      const typed = await startChange(gym);
      accepted(await gym.owner.post('/auth/verify-change', typed));
      return { params: { challengeId: typed.challengeId } };
    },
  },
  'POST /auth/signout': { outsiders: SIGNED_IN },
  'DELETE /me': { outsiders: SIGNED_IN },
};
