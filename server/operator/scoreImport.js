import { randomUUID } from 'node:crypto';
import { numberKey } from '#rules';
import { atomically } from '../database/conflicts.js';
import { insertAll } from '../database/insertAll.js';
import { recordsOfFacility } from '../exports/queries.js';
import { currentCycle } from '../program/calendar.js';
import { instant } from '../time.js';
import { readScoreSheet } from './scoreSheet.js';
import { refuseIfFaulty, withoutRepeats } from './sheet.js';

const slotOf = ({ userId, cycleId, movementId = '' }) => `${userId} ${cycleId} ${movementId}`;

const SAME_SCORE = { keyOf: slotOf, fields: ['value', 'loadKg'], what: 'member and quarter' };
const SAME_DIVISION = { ...SAME_SCORE, fields: ['division'] };

/** Gives `find(row)`: `{ member }`, `{ problem }`, or neither where nobody has such an account. */
const memberFinder = (members) => {
  const byEmail = new Map(members.map((member) => [member.email, member]));
  const byNumber = new Map();
  for (const member of members.filter(({ membershipNumber }) => membershipNumber)) {
    const key = numberKey(member.membershipNumber);
    byNumber.set(key, [...(byNumber.get(key) ?? []), member]);
  }

  return ({ email, number }) => {
    const member = byEmail.get(email);
    const holders = (number && byNumber.get(numberKey(number))) || [];
    const held = () =>
      `number ${number} is held by ${holders.map((each) => each.email).join(' and ')}`;
    if (member && holders.length > 0 && !holders.includes(member)) {
      return { problem: `${held()}, not ${email}. Correct the email or the number.` };
    }
    if (!member && holders.length > 1) return { problem: `${held()}. Give the member’s email.` };
    return { member: member ?? holders[0] };
  };
};

const matchRows = (rows, members) => {
  const find = memberFinder(members);
  const found = { scores: [], divisions: [], faults: [], strangers: [], underOtherEmail: [] };
  for (const row of rows) {
    const { line, cycleId, division } = row;
    const { member, problem } = find(row);
    if (problem) found.faults.push({ line, problem });
    else if (!member) found.strangers.push(row);
    else {
      const record = (fields) => ({ line, values: { userId: member.id, cycleId, ...fields } });
      found.scores.push(...row.scores.map(record));
      if (division) found.divisions.push(record({ division }));
      if (row.email && row.email !== member.email) found.underOtherEmail.push({ ...row, member });
    }
  }
  return found;
};

/** Splits records into those whose slot is free, and the lines that differ from what fills it. */
const againstStored = (records, stored, { fields }) => {
  const filled = new Map(stored.map((row) => [slotOf(row), row]));
  const differs = ({ values }) => {
    const row = filled.get(slotOf(values));
    return row && fields.some((field) => row[field] !== values[field]);
  };
  return {
    fresh: records.map(({ values }) => values).filter((values) => !filled.has(slotOf(values))),
    differing: records.filter(differs),
  };
};

/** Works out what a sheet of results would add at a facility, or refuses it. It writes nothing. */
export const planScoreImport = async (db, facility, text, now) => {
  const sheet = readScoreSheet(text, currentCycle(facility, now).id);
  const cycleIds = [...new Set(sheet.rows.map(({ cycleId }) => cycleId))];
  if (cycleIds.length === 0) refuseIfFaulty(sheet.faults);
  const stored = await recordsOfFacility(db, facility.id, cycleIds);

  const rows = sheet.rows.filter(({ scores, division }) => scores.length > 0 || division);
  const matched = matchRows(rows, stored.members);
  const scores = withoutRepeats(matched.scores, SAME_SCORE);
  const divisions = withoutRepeats(matched.divisions, SAME_DIVISION);
  const repeats = new Map([...scores.faults, ...divisions.faults].map((each) => [each.line, each]));
  refuseIfFaulty([...sheet.faults, ...matched.faults, ...repeats.values()]);

  return {
    facility,
    scoreCount: scores.records.length,
    scores: againstStored(scores.records, stored.scores, SAME_SCORE),
    divisions: againstStored(divisions.records, stored.divisions, SAME_DIVISION),
    strangers: matched.strangers,
    underOtherEmail: matched.underOtherEmail,
    hiddenCount: sheet.rows.reduce((sum, { hiddenCount }) => sum + hiddenCount, 0),
    ignoredHeadings: sheet.ignoredHeadings,
  };
};

/**
 * Saves all of a plan, or none. Gives how many `scores` and `divisions` were added, which leaves out
 * any whose slot was filled since the plan was made.
 */
export const saveScoreImport = (db, plan, now, onProgress) => {
  const at = instant(now);
  const imported = { hidden: false, recordedAt: at, version: 1, enteredBy: 'import' };
  const scores = plan.scores.fresh.map((score) => ({ ...score, ...imported, id: randomUUID() }));
  const divisions = plan.divisions.fresh.map((choice) => ({
    ...choice,
    id: randomUUID(),
    lockedAt: at,
  }));
  return atomically(db, async (trx) => ({
    divisions: await insertAll(trx, 'divisionChoices', divisions),
    scores: await insertAll(trx, 'scores', scores, onProgress),
  }));
};
