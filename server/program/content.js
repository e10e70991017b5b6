import { NETWORK_PROGRAM } from './networkProgram.js';

// The program is the built-in one, with the network's changes over it and a facility's over those.
// A change is to one field, and holds from its cycle until a later change to the same field.

/** Stands where a facility's id would, for a change that is every facility's. */
export const NETWORK = 'network';

const KEY = ['setFor', 'movementId', 'division', 'field'];

const BUILT_IN = Object.entries(NETWORK_PROGRAM).flatMap(([movementId, { divisions }]) =>
  Object.entries(divisions).map(([division, entry]) => ({
    movementId,
    division,
    ...entry,
    isLoadTyped: false,
    updatedAt: null,
    ownFields: [],
  })),
);

const changesFor = (db, facilityIds) =>
  db
    .selectFrom('programChanges as change')
    .select([...KEY, 'fromCycleId', 'value', 'savedAt'])
    .where('setFor', 'in', [NETWORK, ...facilityIds]);

const changesInForce = (db, facilityId, cycleId) =>
  changesFor(db, [facilityId]).where('fromCycleId', '=', (eb) =>
    KEY.reduce(
      (query, column) => query.whereRef(`same.${column}`, '=', `change.${column}`),
      eb
        .selectFrom('programChanges as same')
        .select(({ fn }) => fn.max('same.fromCycleId').as('latest'))
        .where('same.fromCycleId', '<=', cycleId),
    ),
  );

/** A query for the rows that `targetsFrom` finishes. They pass through JSON unharmed. */
export const targetChanges = (db, facilityId, cycleId) =>
  changesInForce(db, facilityId, cycleId).where('field', '!=', 'body');

const applied = (entry, { field, value, savedAt, setFor }) => ({
  ...entry,
  [field]: JSON.parse(value),
  ...(field === 'recommendedLoadKg' && { isLoadTyped: JSON.parse(value) !== null }),
  ...(field === 'body' && { updatedAt: savedAt }),
  ...(setFor !== NETWORK && { ownFields: [...entry.ownFields, field] }),
});

/** The twelve targets, from the changes in force. `ownFields` are those that a facility set. */
export const targetsFrom = (changes) => {
  const values = changes.filter(({ value }) => value !== null);
  const networkFirst = [
    ...values.filter(({ setFor }) => setFor === NETWORK),
    ...values.filter(({ setFor }) => setFor !== NETWORK),
  ];
  return BUILT_IN.map((entry) =>
    networkFirst
      .filter((each) => each.movementId === entry.movementId && each.division === entry.division)
      .reduce(applied, entry),
  );
};

export const targetsInCycle = async (db, facilityId, cycleId) =>
  targetsFrom(await targetChanges(db, facilityId, cycleId).execute());

/** The targets, each with its guide's `body` and `updatedAt`. */
export const programInCycle = async (db, facilityId, cycleId) =>
  targetsFrom(await changesInForce(db, facilityId, cycleId).execute());

/** Reads once, and gives `(facilityId, cycleId) => targets` for any of these facilities' cycles. */
export const targetHistory = async (db, facilityIds) => {
  const history = await changesFor(db, facilityIds)
    .where('field', '!=', 'body')
    .orderBy('fromCycleId')
    .execute();
  return (facilityId, cycleId) => {
    const latest = history
      .filter((each) => [NETWORK, facilityId].includes(each.setFor) && each.fromCycleId <= cycleId)
      .map((change) => [KEY.map((column) => change[column]).join(), change]);
    return targetsFrom([...new Map(latest).values()]);
  };
};
