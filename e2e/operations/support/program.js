import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../../server/cli/main.js', import.meta.url));
const WAIT_MS = 30_000;
const LONGEST_LIFE_MS = 120_000;

export const onLinux = { skip: process.platform !== 'linux' && 'It uses tools of Linux.' };

/** Starts the bin. It sees only `env`, so the settings of whoever runs the tests cannot reach it. */
export const launch = (args, env, { bin = BIN, cwd = env.HOME } = {}) => {
  const child = spawn(bin, args, {
    cwd,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: LONGEST_LIFE_MS,
    killSignal: 'SIGKILL',
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  const ended = once(child, 'close').then(([status]) => ({ status, output }));

  const waitFor = (pattern) =>
    new Promise((resolve, reject) => {
      const fail = () => reject(new Error(`Never printed ${pattern}:\n${output}`));
      const check = () => pattern.test(output) && resolve(pattern.exec(output));
      setTimeout(fail, WAIT_MS).unref();
      ended.then(fail, reject);
      for (const stream of [child.stdout, child.stderr]) stream.on('data', check);
      check();
    });

  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { pid: child.pid, ended, waitFor, stop };
};

export const run = (args, env, options) => launch(args, env, options).ended;

const callerOf =
  (url) =>
  async (route, { token, body, headers } = {}) => {
    const [method, path] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(WAIT_MS),
    });
    return { status: response.status, body: await response.json() };
  };

/** Starts `serve` or `demo` on a free loopback port, for as long as the test lasts. */
export const startListening = async (t, args, env, options) => {
  const program = launch(args, { PORT: '0', ...env }, options);
  t.after(() => program.stop('SIGKILL'));
  const [url] = await program.waitFor(/http:\/\/127\.0\.0\.1:\d+(?=\D)/);
  return { ...program, url, call: callerOf(url) };
};
