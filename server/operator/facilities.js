import { randomUUID } from 'node:crypto';
import { folded, searchFor } from '#rules';
import { atomically } from '../database/conflicts.js';
import { readPlaceName } from './facilityColumns.js';

const SUGGESTIONS = 10;

export const facilityLabel = ({ name, city, state }) => `${name}, ${city}, ${state}`;

/** What makes two rows the same facility, whatever their case and accents. */
export const facilityKey = ({ name, city, state }) => [name, city, state].map(folded).join('\n');

const comparable = (text) => folded(text).replace(/[\s,]+/g, ' ');

/** The one facility, open or not, called `typed`, which is a name, with its city and state if need be. */
export const findFacility = async (db, typed) => {
  const facilities = await db.selectFrom('facilities').selectAll().orderBy('name').execute();
  if (facilities.length === 0) throw new Error('There is no facility yet. Run import-facilities.');
  const named = facilities.filter(({ name, city, state }) =>
    [name, `${name} ${city}`, `${name} ${city} ${state}`]
      .map(comparable)
      .includes(comparable(typed)),
  );
  if (named.length === 1) return named[0];

  const lines = (some) => some.slice(0, SUGGESTIONS).map((each) => `\n  ${facilityLabel(each)}`);
  if (named.length > 1) {
    throw new Error(`Several facilities are called “${typed}”. Give one:${lines(named).join('')}`);
  }
  const matches = searchFor(typed);
  const near = facilities.filter((each) => matches(facilityLabel(each)));
  const advice = near.length > 0 ? `Did you mean:${lines(near).join('')}` : 'Check the spelling.';
  throw new Error(`No facility is called “${typed}”. ${advice}`);
};

/**
 * Adds or updates every row, or none. Members point at facilities, so one that the rows leave out
 * is never removed, and a row with no `active` does not reopen a closed one.
 */
export const saveFacilities = (db, rows) =>
  atomically(db, async (trx) => {
    const stored = await trx.selectFrom('facilities').selectAll().execute();
    const leftOut = new Map(stored.map((facility) => [facilityKey(facility), facility]));
    const outcome = { added: [], updated: [], unchanged: [] };

    for (const row of rows) {
      const known = leftOut.get(facilityKey(row));
      leftOut.delete(facilityKey(row));
      const active = row.active ?? known?.active ?? true;
      const facility = { id: randomUUID(), ...known, ...row, active };
      if (!known) {
        await trx.insertInto('facilities').values(facility).execute();
        outcome.added.push(facility);
      } else if (Object.keys(facility).some((field) => facility[field] !== known[field])) {
        await trx.updateTable('facilities').set(facility).where('id', '=', known.id).execute();
        outcome.updated.push(facility);
      } else {
        outcome.unchanged.push(facility);
      }
    }
    // The store reviewer's facility is in no operator's file.
    return { ...outcome, leftOut: [...leftOut.values()].filter(({ listed }) => listed) };
  });

/** Its id stays, so its members, weeks and targets do. `typed` has a new name, city or state. */
export const renameFacility = (db, currentName, typed) =>
  atomically(db, async (trx) => {
    const before = await findFacility(trx, currentName);
    const changes = Object.entries(typed).map(([field, text]) => {
      const tidied = text.replace(/\s+/g, ' ').trim().normalize();
      const { value, problem } = tidied ? readPlaceName(tidied) : { problem: 'is empty.' };
      if (problem) throw new Error(`The new ${field} ${problem}`);
      return [field, value];
    });
    if (changes.length === 0) throw new Error('Give a new --name, --city or --state.');

    const after = { ...before, ...Object.fromEntries(changes) };
    const others = await trx
      .selectFrom('facilities')
      .selectAll()
      .where('id', '!=', before.id)
      .execute();
    const holder = others.find((other) => facilityKey(other) === facilityKey(after));
    if (holder)
      throw new Error(`${facilityLabel(holder)} is another facility. Rename that one first.`);
    await trx
      .updateTable('facilities')
      .set(Object.fromEntries(changes))
      .where('id', '=', before.id)
      .execute();
    return { before, after };
  });
