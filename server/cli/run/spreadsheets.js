import { readCsvText } from '../../operator/csvRows.js';
import { facilityLabel, saveFacilities } from '../../operator/facilities.js';
import { readFacilitySheet } from '../../operator/facilitySheet.js';
import { databaseLabel, withDatabase } from '../database.js';

const facilityLines = (what, facilities) =>
  facilities.map(
    (each) =>
      `${what}: ${facilityLabel(each)} (${each.timeZone}${each.active ? '' : ', inactive'})`,
  );

export const importFacilitiesCommand = async (file) => {
  const { facilities, ignoredHeadings } = readFacilitySheet(await readCsvText(file));
  const save = async (db, url) => {
    const { added, updated, unchanged, unlisted } = await saveFacilities(db, facilities);
    const counts = `${added.length} added, ${updated.length} updated, ${unchanged.length} unchanged`;
    return [
      ...facilityLines('Added', added),
      ...facilityLines('Updated', updated),
      ...facilityLines('Not in the file, so left as it was', unlisted),
      ...ignoredHeadings.map((heading) => `Column ignored: ${heading}`),
      `${counts} in ${databaseLabel(url)}.`,
    ].join('\n');
  };
  return withDatabase(save, { mayCreate: true });
};
