import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { isAbsolute, join, resolve } from 'node:path';
import { countriesOf } from '../accounts/phone.js';
import { isPostgresUrl } from '../database/open.js';

// A reader throws the rest of a sentence that starts with the setting's name. The two addresses
// hold passwords, so their readers never repeat the value.
const must = (isValid, fix) => {
  if (!isValid) throw new Error(fix);
};

const listed = (text) => text.split(/[\s,]+/).filter(Boolean);

const wholeNumber = (min, max) => (text) => {
  const isValid = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  must(isValid, `must be a whole number from ${min} to ${max}, not “${text}”.`);
  return Number(text);
};

const dataFolder = ({ XDG_DATA_HOME = '', LOCALAPPDATA = '' }) =>
  [XDG_DATA_HOME, LOCALAPPDATA].find(isAbsolute) ??
  join(homedir(), process.platform === 'darwin' ? 'Library/Application Support' : '.local/share');

const readDatabaseUrl = (text) => {
  if (isPostgresUrl(text)) return text;
  must(text !== ':memory:', "must be a file's path, since :memory: loses everything at a restart.");
  must(!text.startsWith('~'), 'starts with ~, which only a shell expands. Give the full path.');
  must(
    !/^[a-z][\w+]+:|^\w+=/i.test(text),
    "must be a SQLite file's plain path, or postgres://USER:PASSWORD@HOST/DATABASE.",
  );
  return resolve(text);
};

const GATEWAY_FORM = 'http://127.0.0.1:13013/cgi-bin/sendsms?username=NAME&password=PASSWORD';

const readGatewayUrl = (text) => {
  const url = URL.canParse(text) ? new URL(text) : null;
  must(
    /^https?:$/.test(url?.protocol) && !url.username && !url.password,
    `must be set to the sendsms address of your Kannel gateway, which texts the sign-in codes:\n` +
      `  ${GATEWAY_FORM}\nTo try the app without a gateway, run the demo command.`,
  );
  must(!text.includes('#'), 'has a #, which cuts the address short. Write it as %23.');
  return url.href;
};

const readCallingCodes = (text) => {
  const places = listed(text).map((place) => place.replace(/^\+/, '').toUpperCase());
  const isValid = places.length > 0 && places.every((place) => countriesOf(place).length > 0);
  must(isValid, `must list calling codes or countries, like 1 or 1,44 or US,PR, not “${text}”.`);
  return places;
};

const oneLine = (longest) => (text) => {
  must(text.length <= longest, `must be at most ${longest} characters, not ${text.length}.`);
  must(!/\p{Cc}/u.test(text), 'must be one line of text.');
  return text || undefined;
};

const isAddressOrRange = (text) => {
  const [, address, prefix = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return Number(prefix) >= 1 && Number(prefix) <= { 4: 32, 6: 128 }[isIP(address)];
};

// There is no "trust everyone": a caller could then name any address and escape its limits.
const readProxies = (text) => {
  const proxies = listed(text);
  must(
    proxies.every((proxy) => proxy === 'loopback' || isAddressOrRange(proxy)),
    `must list your proxies, like loopback, 10.0.0.5 or 10.0.0.0/24, not “${text}”.`,
  );
  return proxies.length > 0 && proxies;
};

export const SETTINGS = {
  DATABASE_URL: {
    about: "A SQLite file's path, or postgres://… (default: a file in your data folder)",
    read: (text, env) =>
      readDatabaseUrl(text || join(dataFolder(env), 'fitness-benchmark-tracker', 'gym.sqlite')),
  },
  HOST: {
    about: 'The address to listen on (default: 127.0.0.1)',
    read: (text) => text || '127.0.0.1',
  },
  PORT: {
    about: 'The port, or 0 for any free one (default: 3000)',
    read: (text) => wholeNumber(0, 65_535)(text || '3000'),
  },
  TEXT_GATEWAY_URL: {
    about: "Kannel's sendsms address, with its username and password (serve needs it)",
    read: readGatewayUrl,
  },
  TEXT_CALLING_CODES: {
    about: 'Where texts may go, like 1,44 or US,PR (default: 1, the US and Canada)',
    read: (text) => readCallingCodes(text || '1'),
  },
  GYM_NAME: {
    about: "The gym's name, for the privacy notice and the texts (default: none)",
    read: oneLine(60),
  },
  SUPPORT_CONTACT: {
    about: 'An email, phone number or web address where members get help (default: none)',
    read: oneLine(200),
  },
  TRUST_PROXY: {
    about: 'The proxies whose X-Forwarded-For is believed, like loopback (default: none)',
    read: readProxies,
  },
  REQUESTS_PER_MINUTE: {
    about: 'The limit for one member, or one signed-out address (default: 1200)',
    read: (text) => (text ? wholeNumber(1, 1_000_000_000)(text) : undefined),
  },
};

/** Blank counts as not set. `label` is what a fault is blamed on, when a flag gave the value. */
export const readSetting = (name, env = process.env, label = name) => {
  try {
    return SETTINGS[name].read(env[name]?.trim() ?? '', env);
  } catch (error) {
    throw new Error(`${label} ${error.message}`);
  }
};
