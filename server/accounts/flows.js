import { checkEmail, checkNewPassword, cleanEmail } from '#rules';
import { atomically } from '../database/conflicts.js';
import { networkOf } from '../http/network.js';
import { enforce, refuse } from '../http/refuse.js';
import { findOpenCode, judgeCode, orEarlierAnswer, sendCode, spendCode } from './codes.js';
import { judgeGuess, locksOf, refuseIfLocked } from './lock.js';
import { phoneEnding, phoneInFull, readPhone, readStoredPhone } from './phone.js';
import { fingerprint, hashPassword, isPassword } from './secrets.js';
import { refuseIfNoTextLeft, textCountersOf } from './textLimits.js';
import { claimedToken, issueToken, makeRoomForToken, signOutEverywhere } from './tokens.js';
import {
  createUser,
  hasEnded,
  refuseIfTaken,
  updateUser,
  userByEmail,
  userByPhone,
} from './users.js';

// Sign-up, sign-in and reset each end in a texted code, and `verifyCode` finishes all three.

const accountByEmail = async ({ db, clock }, email) => {
  const user = await userByEmail(db, email);
  return user && !hasEnded(user, clock()) ? user : refuse('unknown_email');
};

const accountByPhone = async ({ db, codeSender }, phone) =>
  (await userByPhone(db, readStoredPhone(phone, codeSender.callingCodes))) ??
  refuse('unknown_email', { reason: 'No account uses that number. Check it, or sign up.' });

/** The hash is costly, so it does not run for a guesser who is locked or could get no text anyway. */
export const checkPassword = async ({ db, clock }, request, user, purpose) => {
  const network = networkOf(request);
  const locks = locksOf({ userId: user.id }, network);
  await refuseIfLocked(db, locks, clock());
  await refuseIfNoTextLeft(db, textCountersOf({ ...user, purpose }, fingerprint(network)), clock());
  const isRight = await isPassword(user.passwordHash, request.body.password);
  await judgeGuess(db, locks, clock(), { isRight, wrongCode: 'wrong_password' });
};

/** Where the text went, for someone who has given the password. A reviewer gets none. */
export const sentToOwner = (user) => (user.reviewCodeHash ? null : phoneEnding(user.phone, 4));

export const signUp = async (app, request) => {
  const { email, password, phone } = request.body;
  enforce(checkEmail(email) ?? checkNewPassword(password));
  const account = {
    email: cleanEmail(email),
    phone: readPhone(phone, app.codeSender.callingCodes),
  };
  await refuseIfTaken(app.db, account);
  return {
    challengeId: await sendCode(app, request, {
      purpose: 'signup',
      account,
      newPassword: password,
    }),
    sentTo: phoneInFull(account.phone),
  };
};

/**
 * The phone can stand in for a mistyped or forgotten email. A reset has no such way in: numbers
 * are reissued, and the next holder would need nothing else.
 */
export const signIn = async (app, request) => {
  const { email, phone } = request.body;
  if ((email === undefined) === (phone === undefined)) {
    refuse('invalid_input', { reason: 'Give either email or phone.' });
  }
  const account = await (phone === undefined
    ? accountByEmail(app, email)
    : accountByPhone(app, phone));
  await checkPassword(app, request, account, 'signin');
  return {
    challengeId: await sendCode(app, request, { purpose: 'signin', account }),
    sentTo: sentToOwner(account),
  };
};

export const startReset = async (app, request) => {
  const account = await accountByEmail(app, request.body.email);
  // A reviewer's code never changes, so it must not be enough without the password.
  if (account.reviewCodeHash) {
    refuse('invalid_input', { reason: 'A review account cannot be reset. Ask for a new one.' });
  }
  return {
    challengeId: await sendCode(app, request, { purpose: 'reset', account }),
    sentTo: phoneEnding(account.phone, 2),
  };
};

const claimOf = ({ challengeId, requestId }) => requestId && `${challengeId} ${requestId}`;

/** What `verifyCode` answered to these two ids, if it has. */
export const earlierAnswer = ({ db, clock }, { body }) =>
  claimOf(body) && claimedToken(db, claimOf(body), clock());

const tradeCodeForToken = async (app, request) => {
  const { body } = request;
  const open = await findOpenCode(app, request, ['signup', 'signin', 'reset']);
  const isReset = open.purpose === 'reset';
  // Checked first, so that a short password does not use up the code.
  if (isReset) enforce(checkNewPassword(body.newPassword ?? ''));
  await judgeCode(app, open, body);
  const passwordHash = isReset ? await hashPassword(body.newPassword) : null;

  return atomically(app.db, async (trx) => {
    const now = app.clock();
    await spendCode(trx, open);
    const userId = open.userId ?? (await createUser(trx, open, now));
    if (isReset) {
      await updateUser(trx, userId, { passwordHash });
      await signOutEverywhere(trx, userId);
    }
    await makeRoomForToken(trx, userId);
    return { token: await issueToken(trx, userId, now, claimOf(body)), userId };
  });
};

export const verifyCode = (app, request) =>
  orEarlierAnswer(tradeCodeForToken(app, request), () => earlierAnswer(app, request));
