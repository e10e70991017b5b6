import { checkEmail, checkNewPassword, cleanEmail, sortKeyOf } from '#rules';
import { atomically } from '../database/conflicts.js';
import { enforce, refuse } from '../http/refuse.js';
import { findOpenCode, judgeCode, orEarlierAnswer, sendCode, spendCode } from './codes.js';
import { checkPassword, sentToOwner } from './flows.js';
import { fingerprint } from './secrets.js';
import { holdCaller, signOutEverywhere, tokenByHash } from './tokens.js';
import { updateUser, userByEmail, userById } from './users.js';

// A signed-in member changes their email or their password, with the password and a texted code.

const EMAIL_IN_USE = {
  field: 'newEmail',
  reason: 'Another account uses that email. Check the spelling, or use another.',
};

const refuseIfAnothers = async (db, email, userId) => {
  const holder = await userByEmail(db, email);
  if (holder && holder.id !== userId) refuse('email_in_use', EMAIL_IN_USE);
};

export const startChange = async (app, request) => {
  const { newEmail, newPassword } = request.body;
  if ((newEmail === undefined) === (newPassword === undefined)) {
    refuse('invalid_input', { reason: 'Give either newEmail or newPassword.' });
  }
  enforce(newEmail === undefined ? checkNewPassword(newPassword) : checkEmail(newEmail));
  const user = (await userById(app.db, request.member.id)) ?? refuse('signed_out');
  const email = cleanEmail(newEmail ?? user.email);
  await refuseIfAnothers(app.db, email, user.id);
  await checkPassword(app, request, user, 'change');
  const account = { ...user, email };
  return {
    challengeId: await sendCode(app, request, { purpose: 'change', account, newPassword }),
    sentTo: sentToOwner(user),
  };
};

/** What `finishChange` answered, if this is the last change that the caller's token made. */
export const finishedChange = async ({ db }, member, codeId) => {
  const token = await tokenByHash(db, member.tokenHash);
  if (token?.lastChange !== fingerprint(codeId)) return undefined;
  return { email: (await userById(db, member.id))?.email ?? refuse('signed_out') };
};

const applyChange = async (trx, user, tokenHash, { email, passwordHash, hash }) => {
  if (passwordHash) {
    await updateUser(trx, user.id, { passwordHash });
    await signOutEverywhere(trx, user.id, { keptTokenHash: tokenHash });
  } else {
    await updateUser(trx, user.id, { email, sortKey: sortKeyOf({ ...user, email }) });
  }
  await trx.updateTable('tokens').set({ lastChange: hash }).where('hash', '=', tokenHash).execute();
};

const spendCodeOnChange = async (app, request) => {
  const { member } = request;
  const open = await findOpenCode(app, request, ['change']);
  if (open.userId !== member.id) refuse('expired_code');
  await judgeCode(app, open, request.body);
  return atomically(app.db, async (trx) => {
    const user = await holdCaller(trx, member);
    await spendCode(trx, open);
    await applyChange(trx, user, member.tokenHash, open);
    return { email: open.passwordHash ? user.email : open.email };
  }).catch(async (error) => {
    // The email was free when the code was sent, and its unique rule has the last word.
    if (!open.passwordHash) await refuseIfAnothers(app.db, open.email, member.id);
    throw error;
  });
};

export const finishChange = (app, request) =>
  orEarlierAnswer(spendCodeOnChange(app, request), () =>
    finishedChange(app, request.member, request.body.challengeId),
  );
