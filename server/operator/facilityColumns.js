const TEXT_LENGTH = 100;
const YES = ['yes', 'y', 'true', '1', 'active', 'open'];
const NO = ['no', 'n', 'false', '0', 'inactive', 'closed'];

// Each reader gives `{ value }` or `{ problem }`, which ends a sentence that names the column.

const readText = (cell) => {
  if (cell.length > TEXT_LENGTH) return { problem: `is over ${TEXT_LENGTH} characters.` };
  if (/[\p{Cc}\ufffd]/u.test(cell)) return { problem: 'has an unreadable character. Retype it.' };
  return { value: cell };
};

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

/** `headings` are in lower case, with only their letters. */
export const COLUMNS = [
  {
    field: 'name',
    label: 'name',
    headings: ['name', 'facility', 'facilityname', 'gym', 'gymname', 'locationname'],
    read: readText,
  },
  { field: 'city', label: 'city', headings: ['city', 'town'], read: readText },
  { field: 'state', label: 'state', headings: ['state', 'stateprovince'], read: readText },
  {
    field: 'timeZone',
    label: 'time zone',
    headings: ['timezone', 'tz', 'ianatimezone', 'timezoneiana'],
    read: readTimeZone,
  },
  {
    field: 'active',
    label: 'active',
    headings: ['active', 'isactive', 'activeyn', 'activeyesno', 'status'],
    read: readActive,
    isOptional: true,
  },
];

export const columnHeaded = (cell) => {
  const letters = cell.toLowerCase().replace(/\P{L}/gu, '');
  return COLUMNS.find(({ headings }) => headings.includes(letters));
};
