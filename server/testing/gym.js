import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cycleOfDay, shiftCycle } from '#rules';
import { hashPassword, randomCode } from '../accounts/secrets.js';
import { issueToken } from '../accounts/tokens.js';
import { createUser, updateUser } from '../accounts/users.js';
import { buildServer } from '../app.js';
import { openDatabase, REQUEST_PATIENCE_MS } from '../database/open.js';
import { callerOf } from './caller.js';
import { emptyDatabaseUrl } from './database.js';

/** Noon in Chicago, on the second day of Q1 2027's default benchmark week. */
export const NOW = '2027-03-20T17:00:00.000Z';
export const TODAY = '2027-03-20';
export const Q1 = cycleOfDay(TODAY).id;
export const Q2 = shiftCycle(Q1, 1).id;
export const LAST_Q4 = shiftCycle(Q1, -1).id;
export const PASSWORD = 'a long enough password';

const passwordHash = await hashPassword(PASSWORD);

const facility = (name, city, state, timeZone) => ({
  id: randomUUID(),
  name,
  city,
  state,
  timeZone,
  active: true,
});

const stoppedClock = () => {
  let now = Date.parse(NOW);
  return Object.assign(() => now, {
    set: (moment) => (now = Date.parse(moment)),
    advance: (ms) => (now += ms),
  });
};

const recordingSender = (texts) => ({
  callingCodes: ['1'],
  newCode: randomCode,
  send: async (phone, text) => texts.push({ phone, code: /\d{6}/.exec(text)[0] }),
});

/**
 * A server with two facilities and a stopped clock, on a database of its own unless `url` names
 * one. It closes with the test.
 */
export const openGym = async (t, { url, patienceMs = REQUEST_PATIENCE_MS, ...parts } = {}) => {
  const db = await openDatabase(url ?? (await emptyDatabaseUrl()), { patienceMs });
  const [clock, texts, log] = [stoppedClock(), [], []];
  const codeSender = recordingSender(texts);
  const fastifyOptions = {
    logger: { level: 'trace', stream: { write: (line) => log.push(line) } },
  };
  const app = buildServer({ db, clock, codeSender, fastifyOptions, ...parts });
  t.after(async () => {
    await app.close();
    await db.destroy();
  });

  const home = facility('Eastside', 'Austin', 'TX', 'America/Chicago');
  const away = facility('Harbor', 'San José', 'CA', 'America/Los_Angeles');
  await db.insertInto('facilities').values([home, away]).execute();

  const signedIn = async ({ id, email, phone }) => {
    const token = await issueToken(db, id, clock());
    const caller = callerOf(app, { token });
    return {
      id,
      token,
      email,
      phone,
      ...caller,
      log: (value, more) =>
        caller.post('/scores', { requestId: randomUUID(), movementId: 'deadlift', value, ...more }),
      me: async () => accepted(await caller.get('/me')),
    };
  };

  let people = 0;
  /** A signed-in, verified member of the home facility, except where `fields` say otherwise. */
  const addMember = async (fields) => {
    people += 1;
    const contact = { email: `member${people}@example.com`, phone: `+1737${5550000 + people}` };
    const id = await createUser(db, { ...contact, passwordHash }, clock());
    const membership = {
      facilityId: home.id,
      membershipNumber: `M-${people}`,
      membershipStatus: 'verified',
    };
    await updateUser(db, id, { ...membership, ...fields });
    return signedIn({ id, ...contact });
  };
  const addCoach = (fields) => addMember({ role: 'staff', ...fields });

  return {
    app,
    db,
    clock,
    codeSender,
    texts,
    log,
    home,
    away,
    signedIn,
    addMember,
    addCoach,
    stranger: callerOf(app),
  };
};

/** The body of an answer that must be a success. */
export const accepted = ({ status, body }) => {
  assert.equal(status, 200, JSON.stringify(body));
  return body;
};

/** The body of an answer that must be this refusal. */
export const refused = ({ status, body }, expectedStatus, code, reason = /\S/) => {
  assert.deepEqual([status, body.code], [expectedStatus, code], JSON.stringify(body));
  assert.match(body.reason, reason);
  return body;
};

export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many answers were `ok`, and how many had each failure code. */
export const tally = (answers) =>
  answers
    .map(({ body }) => body.code ?? 'ok')
    .reduce((counts, key) => ({ ...counts, [key]: (counts[key] ?? 0) + 1 }), {});
