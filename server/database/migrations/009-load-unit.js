// Null until one of the member's phones has given the account a unit.
export const up = (db) => db.schema.alterTable('users').addColumn('loadUnit', 'text').execute();
