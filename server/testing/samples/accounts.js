import { accepted, PASSWORD } from '../gym.js';
import { ANYONE, SIGNED_IN } from '../outsiders.js';

export default {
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
  'POST /auth/signout': { outsiders: SIGNED_IN },
  'DELETE /me': { outsiders: SIGNED_IN },
};
