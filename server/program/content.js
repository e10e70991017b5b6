import { entryFor } from '#rules';
import { upsert } from '../database/conflicts.js';
import { NETWORK_PROGRAM } from './networkProgram.js';

// Targets and guides are the network's, except where a facility has saved its own.

const KEY = ['facilityId', 'movementId', 'division'];

const NETWORK_ENTRIES = Object.entries(NETWORK_PROGRAM).flatMap(([movementId, { divisions }]) =>
  Object.entries(divisions).map(([division, entry]) => ({
    movementId,
    division,
    ...entry,
    updatedAt: null,
  })),
);

const withOverrides = async (db, table, facilityId) => {
  const own = await db.selectFrom(table).selectAll().where('facilityId', '=', facilityId).execute();
  return NETWORK_ENTRIES.map((entry) => entryFor(own, entry.movementId, entry.division) ?? entry);
};

export const facilityTargets = (db, facilityId) => withOverrides(db, 'targets', facilityId);

export const facilityGuides = (db, facilityId) => withOverrides(db, 'guides', facilityId);

export const overrideTarget = (db, target) => upsert(db, 'targets', KEY, target);

export const overrideGuide = (db, guide) => upsert(db, 'guides', KEY, guide);
