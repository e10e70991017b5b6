import { checkEmail, checkNewPassword, cleanEmail } from '#rules';
import { atomically } from '../database/conflicts.js';
import { enforce, refuse } from '../http/refuse.js';
import { findChallenge, judgeCode, spendChallenge, startChallenge } from './challenges.js';
import { judgeGuess, lockKey } from './lock.js';
import { readPhone } from './phone.js';
import { hashPassword, isPassword } from './secrets.js';
import { issueToken, signOutEverywhere } from './tokens.js';
import { createUser, refuseIfTaken, updateUser, userByEmail } from './users.js';

// Sign-up, sign-in and reset each end in a texted code, and `verifyCode` finishes all three.

const accountFor = async (db, email) => (await userByEmail(db, email)) ?? refuse('unknown_email');

const challengeFor = (purpose, { id, email, phone }) => ({ purpose, userId: id, email, phone });

export const signUp = async (app, request) => {
  const { email, password, phone } = request.body;
  enforce(checkEmail(email) ?? checkNewPassword(password));
  const contact = {
    email: cleanEmail(email),
    phone: readPhone(phone, app.codeSender.callingCodes),
  };
  await refuseIfTaken(app.db, contact);
  const passwordHash = await hashPassword(password);
  return startChallenge(app, request, { purpose: 'signup', ...contact, passwordHash });
};

export const signIn = async (app, request) => {
  const user = await accountFor(app.db, request.body.email);
  await judgeGuess(app.db, lockKey({ userId: user.id }), app.clock(), {
    isRight: await isPassword(user.passwordHash, request.body.password),
    wrongCode: 'wrong_password',
  });
  return startChallenge(app, request, challengeFor('signin', user));
};

export const startReset = async (app, request) =>
  startChallenge(app, request, challengeFor('reset', await accountFor(app.db, request.body.email)));

export const verifyCode = async ({ db, clock }, { body }) => {
  const now = clock();
  const challenge = await findChallenge(db, body.challengeId, now);
  const isReset = challenge.purpose === 'reset';
  // Checked first, so that a short password does not use up the code.
  if (isReset) enforce(checkNewPassword(body.newPassword ?? ''));
  await judgeCode(db, challenge, body, now);
  const passwordHash = isReset ? await hashPassword(body.newPassword) : null;

  return atomically(db, async (trx) => {
    await spendChallenge(trx, challenge);
    const userId = challenge.userId ?? (await createUser(trx, challenge, now));
    if (isReset) {
      await updateUser(trx, userId, { passwordHash });
      await signOutEverywhere(trx, userId);
    }
    return { token: await issueToken(trx, userId, now), userId };
  });
};
