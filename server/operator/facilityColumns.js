import { textReader } from './cells.js';

const YES = ['yes', 'y', 'true', '1', 'active', 'open'];
const NO = ['no', 'n', 'false', '0', 'inactive', 'closed'];

export const readPlaceName = textReader(100);

// Intl also takes "EST" and "-05:00", which ignore daylight saving and would be an hour out.
const readTimeZone = (cell) => {
  const unknown = { problem: `is “${cell}”. Use a name like America/Chicago or America/Phoenix.` };
  if (!/\/|^utc$/i.test(cell)) return unknown;
  try {
    const timeZone = cell.replace(/ ?\/ ?/g, '/').replaceAll(' ', '_');
    return { value: new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone };
  } catch {
    return unknown;
  }
};

const readActive = (cell) => {
  const word = cell.toLowerCase();
  if (![...YES, ...NO].includes(word)) return { problem: `is “${cell}”. Use yes or no.` };
  return { value: YES.includes(word) };
};

export const FACILITY_COLUMNS = [
  {
    field: 'name',
    label: 'name',
    heading: /^(name|facility|facilityname|gym|gymname|locationname)$/,
    read: readPlaceName,
    isRequired: true,
  },
  { field: 'city', label: 'city', heading: /^(city|town)$/, read: readPlaceName, isRequired: true },
  {
    field: 'state',
    label: 'state',
    heading: /^(state|stateprovince)$/,
    read: readPlaceName,
    isRequired: true,
  },
  {
    field: 'timeZone',
    label: 'time zone',
    heading: /^(timezone|tz|ianatimezone|timezoneiana)$/,
    read: readTimeZone,
    isRequired: true,
  },
  {
    field: 'active',
    label: 'active',
    heading: /^(active|isactive|activeyn|activeyesno|status)$/,
    read: readActive,
  },
];
