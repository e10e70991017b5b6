import { randomBytes, randomInt } from 'node:crypto';
import { cycleOfDay, DAY_MS, daysOfCycle } from '#rules';
import { hashPassword, keyedHash, randomCode } from '../accounts/secrets.js';
import { createUser, updateUser } from '../accounts/users.js';
import { atomically, insertIfAbsent } from '../database/conflicts.js';
import { moveBenchmarkWeek } from '../program/calendar.js';
import { dayInZone, instant } from '../time.js';

const REVIEW_DAYS = 30;

const FACILITY = {
  id: '00000000-0000-8000-8000-000000000001',
  name: 'App review',
  city: 'Cupertino',
  state: 'CA',
  timeZone: 'America/Los_Angeles',
  active: true,
  listed: false,
};

// Every account needs a number of its own, and +999 is one that no country has.
const undialablePhone = () => `+999${randomInt(10 ** 9, 10 ** 10)}`;

/** A reviewer has no coach to open the week, so it covers each of their days, in either cycle. */
const keepWeekOpen = async (trx, firstDay, lastDay) => {
  for (const cycle of [firstDay, lastDay].map(cycleOfDay)) {
    const { first, last } = daysOfCycle(cycle);
    await moveBenchmarkWeek(trx, {
      facilityId: FACILITY.id,
      cycleId: cycle.id,
      benchmarkWeekStart: first > firstDay ? first : firstDay,
      benchmarkWeekEnd: last < lastDay ? last : lastDay,
    });
  }
};

/** An ordinary verified member for a store's reviewer, whose code is fixed and never texted. */
export const addReviewer = async (db, now) => {
  const email = `reviewer-${randomBytes(4).toString('hex')}@example.com`;
  const password = randomBytes(10).toString('hex');
  const code = randomCode();
  const passwordHash = await hashPassword(password);
  const endsAt = now + REVIEW_DAYS * DAY_MS;
  const [firstDay, lastDay] = [now, endsAt].map((ms) => dayInZone(ms, FACILITY.timeZone));

  await atomically(db, async (trx) => {
    await insertIfAbsent(trx, 'facilities', FACILITY);
    await keepWeekOpen(trx, firstDay, lastDay);
    const id = await createUser(trx, { email, phone: undialablePhone(), passwordHash }, now);
    await updateUser(trx, id, {
      name: 'App reviewer',
      facilityId: FACILITY.id,
      membershipNumber: 'REVIEW',
      membershipStatus: 'verified',
      reviewCodeHash: keyedHash(id, code),
      reviewEndsAt: instant(endsAt),
    });
  });
  return { email, password, code, lastDay };
};
