import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const START_TIMEOUT_MS = 60_000;

const debianFolders = () =>
  (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .sort((a, b) => b - a)
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin'));

/** The folder of PostgreSQL's server programs, or null. POSTGRES_BIN names one to try first. */
export const findPostgres = () => {
  const { POSTGRES_BIN, PATH = '' } = process.env;
  const folder = [POSTGRES_BIN, ...PATH.split(delimiter), ...debianFolders()].find(
    (each) => each && ['initdb', 'postgres'].every((name) => existsSync(join(each, name))),
  );
  return folder ? dirname(realpathSync(join(folder, 'initdb'))) : null;
};

const idsOf = (user) => {
  const id = (flag) => Number(execFileSync('id', [flag, user], { stdio: 'pipe' }));
  return { uid: id('-u'), gid: id('-g') };
};

// PostgreSQL refuses to run as root.
const clusterOwner = () => {
  if (process.getuid?.() !== 0) return null;
  try {
    return idsOf('postgres');
  } catch {
    return idsOf('nobody');
  }
};

const childrenOf = ({ pid }) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g).map(Number);

const untilReady = (server) =>
  new Promise((resolve, reject) => {
    let log = '';
    const fail = () => reject(new Error(`PostgreSQL did not start:\n${log}`));
    const timer = setTimeout(fail, START_TIMEOUT_MS).unref();
    const readLog = (chunk) => {
      log += chunk;
      if (!log.includes('ready to accept connections')) return;
      clearTimeout(timer);
      server.stderr.off('data', readLog);
      resolve();
    };
    server.stderr.on('data', readLog);
    server.on('error', reject).on('close', fail);
  });

/**
 * A throw-away cluster on loopback, as durable as a real one. `restart(whileDown)` keeps the data
 * and the port, and awaits the optional callback while nothing is listening. On Linux,
 * `whilePaused(work)` freezes it with its connections open.
 */
export const startCluster = async () => {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed. Set POSTGRES_BIN to its bin folder.');
  const folder = mkdtempSync(join(tmpdir(), 'benchmark-postgres-'));
  const [data, passwordFile] = [join(folder, 'data'), join(folder, 'password')];
  const password = randomUUID();
  const port = await freePort();
  const owner = clusterOwner();
  const options = { ...owner, cwd: folder, stdio: ['ignore', 'ignore', 'pipe'] };
  const settings = [
    'listen_addresses=127.0.0.1',
    `port=${port}`,
    'unix_socket_directories=',
    'max_connections=200',
  ].flatMap((setting) => ['-c', setting]);
  let server;

  const start = () => {
    server = spawn(join(bin, 'postgres'), ['-D', data, ...settings], options);
    return untilReady(server);
  };
  const shutDown = async (signal) => {
    if (server?.kill(signal)) await once(server, 'exit');
  };
  const removeFolder = () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  const abandon = () => {
    server?.kill('SIGQUIT');
    removeFolder();
  };
  const stop = async () => {
    process.off('exit', abandon);
    await shutDown('SIGQUIT');
    removeFolder();
  };
  const restart = async (whileDown) => {
    await shutDown('SIGINT');
    await whileDown?.();
    await start();
  };

  const signalAll = (signal) => {
    server.kill(signal);
    for (const pid of childrenOf(server)) process.kill(pid, signal);
  };
  const whilePaused = async (work) => {
    signalAll('SIGSTOP');
    await work().finally(() => signalAll('SIGCONT'));
  };

  process.on('exit', abandon);
  try {
    writeFileSync(passwordFile, password);
    if (owner) for (const path of [folder, passwordFile]) chownSync(path, owner.uid, owner.gid);
    const login = ['--username=postgres', '--auth=scram-sha-256', `--pwfile=${passwordFile}`];
    // --no-sync applies to initdb's own writes only, not to the server's.
    const layout = ['-D', data, '--encoding=UTF8', '--locale=C', '--no-sync'];
    await promisify(execFile)(join(bin, 'initdb'), [...layout, ...login], options);
    await start();
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    restart,
    whilePaused,
    stop,
  };
};
