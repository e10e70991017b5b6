import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ensureInstalled, ROOT, spawnExpo } from './tools.js';

const USAGE = `Starts the stand-in server and Expo for a phone on the same network.

Usage: npm run phone -- [--host ADDRESS] [--port PORT] [--expo-port PORT] [--online]

  --host       This machine's IPv4 address, as the phone reaches it (default: found for you)
  --port       The stand-in's port (default: 3000)
  --expo-port  Expo's port (default: 8081)
  --online     Let Expo reach its maker's servers. An iPhone needs this, after "npx expo login"`;

const OPTIONS = {
  host: { type: 'string' },
  port: { type: 'string', default: '3000' },
  'expo-port': { type: 'string', default: '8081' },
  online: { type: 'boolean' },
  help: { type: 'boolean' },
};

const IPHONE_NOTE =
  'Expo Go on an iPhone needs Expo signed in: run "npx expo login", then add --online.';

// Likeliest first: containers and VPNs favour the last two ranges. A public address is never
// chosen, since the demo accounts have a known password.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

const chooseHost = (requested) => {
  const own = Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  const host =
    requested ?? PRIVATE_RANGES.flatMap((range) => own.filter((ip) => range.test(ip))).at(0);
  if (own.includes(host)) return host;
  const problem = requested
    ? `${requested} is not this machine's address`
    : 'No local network found';
  throw new Error(`${problem}. Pass --host with one of: ${own.join(', ')}.`);
};

const readPort = (options, name) => {
  const port = Number(options[name]);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new Error(`--${name} must be a whole number from 1 to 65535.`);
};

const main = async () => {
  const options = parseArgs({ options: OPTIONS }).values;
  if (options.help) return console.log(USAGE);
  const host = chooseHost(options.host);
  const port = readPort(options, 'port');
  const expoPort = readPort(options, 'expo-port');

  ensureInstalled();
  // Imported late, since its packages may only just have been installed.
  const { startStandIn } = await import('../server/stand-in/start.js');
  const dataFolder = join(ROOT, '.data');
  mkdirSync(dataFolder, { recursive: true });
  const standIn = await startStandIn({ host, port, databaseFile: join(dataFolder, 'demo.sqlite') });

  try {
    if (!options.online) console.log(IPHONE_NOTE);
    const reach = host === '127.0.0.1' ? '--localhost' : '--lan';
    const expo = spawnExpo(['start', reach, '--port', String(expoPort)], {
      API_URL: standIn.url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      ...(options.online && { EXPO_OFFLINE: '0' }),
    });
    // At a terminal Expo reads Ctrl-C as a key, so every way of stopping goes through its exit.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
    const [status] = await once(expo, 'exit');
    process.exitCode = status ?? 0;
  } finally {
    await standIn.close();
  }
};

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
