import { EMAIL_LENGTH } from '#rules';
import { atomically } from '../database/conflicts.js';
import { found } from '../http/refuse.js';
import { answers, boolean, object, orNull, string, text, uuid } from '../http/schemas.js';
import { aboutRoutes } from './about.js';
import { finishChange, finishedChange, startChange } from './changes.js';
import { earlierAnswer, signIn, signUp, startReset, verifyCode } from './flows.js';
import { sweepWhileOpen } from './sweep.js';
import { holdCaller, revokeToken } from './tokens.js';
import { deleteUser, userById } from './users.js';

const email = text(EMAIL_LENGTH);
const phone = text(40);
// Above the rules' own limit, so that their plainer refusal is the one that people see.
const password = text(1000);
// Giving the same id again keeps the code of the text before working.
const resend = { challengeId: uuid };
const typedCode = { challengeId: text(64), code: text(20) };

const codeSent = answers({ challengeId: string, sentTo: orNull(string) });
const signedIn = answers({ token: string, userId: string });
const changed = answers({ email: string });

export const accountRoutes = async (app) => {
  sweepWhileOpen(app);
  aboutRoutes(app);

  const routeFor = (access) => (name, handle, schema) => {
    const [method, url] = name.split(' ');
    const handler = async (request) => handle(app, request);
    app.route({ method, url, config: { access }, schema, handler });
  };
  const [forAnyone, forSignedIn] = [routeFor('public'), routeFor('account')];

  forAnyone('POST /auth/signup', signUp, {
    summary: 'Start a sign-up and text a code; call again to resend',
    body: object({ email, password, phone }, resend),
    response: codeSent,
  });

  forAnyone('POST /auth/signin', signIn, {
    summary: 'Check the password of an email or a phone and text a code; call again to resend',
    body: object({ password }, { email, phone, ...resend }),
    response: codeSent,
  });

  forAnyone('POST /auth/reset', startReset, {
    summary: 'Start a password reset and text a code; call again to resend',
    body: object({ email }, resend),
    response: codeSent,
  });

  forAnyone('POST /auth/verify-code', verifyCode, {
    summary: 'Trade a texted code for a token; a reset needs newPassword',
    body: object(typedCode, { newPassword: password, requestId: uuid }),
    response: signedIn,
  });

  forAnyone('POST /auth/outcome', async (...call) => found(await earlierAnswer(...call)), {
    summary: 'The answer that verify-code gave to this requestId in the last day',
    body: object({ challengeId: text(64), requestId: uuid }),
    response: signedIn,
  });

  forSignedIn('POST /auth/change', startChange, {
    summary: 'Check the password and text a code, to change the email or the password',
    body: object({ password }, { newEmail: email, newPassword: password, ...resend }),
    response: codeSent,
  });

  forSignedIn('POST /auth/verify-change', finishChange, {
    summary: 'Make the change with its code; a new password signs out other devices',
    body: object(typedCode),
    response: changed,
  });

  forSignedIn(
    'GET /auth/changes/:challengeId',
    async (_, { member, params }) => found(await finishedChange(app, member, params.challengeId)),
    {
      summary: 'The answer that verify-change last gave to this token',
      params: object({ challengeId: text(64) }),
      response: changed,
    },
  );

  forSignedIn(
    'POST /auth/signout',
    async ({ db }, { member }) => {
      await revokeToken(db, member.tokenHash);
      return {};
    },
    { summary: 'End this token', response: answers() },
  );

  forSignedIn(
    'DELETE /me',
    async ({ db }, { member }) => {
      await atomically(db, async (trx) => deleteUser(trx, await holdCaller(trx, member)));
      return {};
    },
    { summary: 'Delete the account and every record about it', response: answers() },
  );

  // A token is dead both after a deletion and after a sign-out elsewhere. This tells them apart.
  forAnyone(
    'GET /accounts/:id',
    async ({ db }, { params }) => ({ exists: Boolean(await userById(db, params.id)) }),
    {
      summary: 'Whether an account exists, for a deletion whose answer was lost',
      params: object({ id: uuid }),
      response: answers({ exists: boolean }),
    },
  );
};
