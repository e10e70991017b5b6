// Whose targets judge that quarter. It stays null, which means the member's present facility,
// until the member moves.
export const up = (db) =>
  db.schema.alterTable('divisionChoices').addColumn('facilityId', 'text').execute();
