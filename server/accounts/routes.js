import { EMAIL_LENGTH } from '#rules';
import { found } from '../http/refuse.js';
import { answers, object, string, text } from '../http/schemas.js';
import { signIn, signUp, startReset, verifyCode } from './flows.js';
import { sweepWhileOpen } from './sweep.js';
import { revokeToken } from './tokens.js';
import { deleteUser, userById } from './users.js';

const email = text(EMAIL_LENGTH);
// Above the rules' own limit, so that their plainer refusal is the one that people see.
const password = text(1000);
const challengeStarted = answers({ challengeId: string });

export const accountRoutes = async (app) => {
  sweepWhileOpen(app);

  const publicRoute = (path, flow, schema) =>
    app.post(path, { config: { access: 'public' }, schema }, (request) => flow(app, request));

  publicRoute('/auth/signup', signUp, {
    summary: 'Start a sign-up and text a code; call again to resend',
    body: object({ email, password, phone: text(40) }),
    response: challengeStarted,
  });

  publicRoute('/auth/signin', signIn, {
    summary: 'Check the password and text a code; call again to resend',
    body: object({ email, password }),
    response: challengeStarted,
  });

  publicRoute('/auth/reset', startReset, {
    summary: 'Start a password reset and text a code; call again to resend',
    body: object({ email }),
    response: challengeStarted,
  });

  publicRoute('/auth/verify-code', verifyCode, {
    summary: 'Trade a texted code for a token; a reset needs newPassword',
    body: object({ challengeId: text(64), code: text(20) }, { newPassword: password }),
    response: answers({ token: string, userId: string }),
  });

  app.post(
    '/auth/signout',
    { config: { access: 'account' }, schema: { summary: 'End this token', response: answers() } },
    async ({ member }) => {
      await revokeToken(app.db, member.tokenHash);
      return {};
    },
  );

  app.delete(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Delete the account and every record about it', response: answers() },
    },
    async ({ member }) => {
      await deleteUser(app.db, found(await userById(app.db, member.id)));
      return {};
    },
  );
};
