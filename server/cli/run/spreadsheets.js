import { readCsvText } from '../../operator/csvRows.js';
import { facilityLabel, renameFacility, saveFacilities } from '../../operator/facilities.js';
import { readFacilitySheet } from '../../operator/facilitySheet.js';
import { databaseLabel, withDatabase } from '../database.js';

const RENAME_ADVICE =
  'A changed name here adds a facility with no members. To keep them, use rename-facility.';

export const ignoredLines = (headings) => headings.map((heading) => `Column ignored: ${heading}`);

const facilityLines = (what, facilities) =>
  facilities.map(
    (each) =>
      `${what}: ${facilityLabel(each)} (${each.timeZone}${each.active ? '' : ', inactive'})`,
  );

export const importFacilitiesCommand = async (file) => {
  const { facilities, ignoredHeadings } = readFacilitySheet(await readCsvText(file));
  const save = async (db, url) => {
    const { added, updated, unchanged, leftOut } = await saveFacilities(db, facilities);
    const counts = `${added.length} added, ${updated.length} updated, ${unchanged.length} unchanged`;
    return [
      ...facilityLines('Added', added),
      ...facilityLines('Updated', updated),
      ...facilityLines('Not in the file, so left as it was', leftOut),
      ...(added.length > 0 && leftOut.length > 0 ? [RENAME_ADVICE] : []),
      ...ignoredLines(ignoredHeadings),
      `${counts} in ${databaseLabel(url)}.`,
    ].join('\n');
  };
  return withDatabase(save, { mayCreate: true });
};

export const renameFacilityCommand = (currentName, changes) =>
  withDatabase(async (db) => {
    const { before, after } = await renameFacility(db, currentName, changes);
    return `${facilityLabel(before)} is now ${facilityLabel(after)}. Its members stay with it.`;
  });
