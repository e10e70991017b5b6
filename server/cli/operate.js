import { counted } from '#rules';
import { isPostgresUrl } from '../database/open.js';
import { addStaff, removeStaff, setPhone } from '../operator/accounts.js';
import { backUp } from '../operator/backup.js';
import { readCsvText } from '../operator/csvRows.js';
import { facilityLabel, saveFacilities } from '../operator/facilities.js';
import { readFacilitySheet } from '../operator/facilitySheet.js';
import { connect, databaseLabel, refuseIfAbsent } from './database.js';
import { readSetting } from './settings.js';

const withDatabase = async (work, { mayCreate = false } = {}) => {
  const url = readSetting('DATABASE_URL');
  if (!mayCreate) refuseIfAbsent(url);
  const db = await connect(url);
  try {
    return await work(db, url);
  } finally {
    await db.destroy();
  }
};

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

export const addStaffCommand = async (typedEmail, options) => {
  const { email, facility } = await withDatabase((db) =>
    addStaff(db, typedEmail, options.facility),
  );
  return `${email} is now staff at ${facilityLabel(facility)}.`;
};

export const removeStaffCommand = async (typedEmail) => {
  const { email, wasStaff } = await withDatabase((db) => removeStaff(db, typedEmail));
  return wasStaff ? `${email} is now an ordinary member.` : `${email} was not staff.`;
};

export const setPhoneCommand = async (typedEmail, typedPhone) => {
  const callingCodes = readSetting('TEXT_CALLING_CODES');
  const { email, phone } = await withDatabase((db) =>
    setPhone(db, typedEmail, typedPhone, callingCodes),
  );
  return `${email} now gets codes at ${phone}, and is signed out everywhere.`;
};

export const backupCommand = (file) => {
  const url = readSetting('DATABASE_URL');
  if (isPostgresUrl(url)) {
    throw new Error(
      'backup copies SQLite only. For PostgreSQL, run:\n' +
        '  pg_dump --format=custom --file=FILE "$DATABASE_URL"',
    );
  }
  refuseIfAbsent(url);
  const { accounts } = backUp(url, file);
  return `Copied ${url} to ${file} (${counted(accounts, 'account')}).`;
};
