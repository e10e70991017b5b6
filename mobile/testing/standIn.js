import { spawn } from 'node:child_process';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const MAIN = join(__dirname, '../../server/stand-in/main.js');

const send = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    httpRequest(url, { method, headers, agent: false }, async (answer) =>
      resolve(new Response(await text(answer), { status: answer.statusCode })),
    )
      .on('error', reject)
      .end(body);
  });

/** Runs the stand-in in a process of its own, and routes the app's `fetch` to it. */
export const startStandIn = async () => {
  const server = spawn(process.execPath, [MAIN, '--port', '0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const origin = await new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => resolve(/http:\S+/.exec(output)?.[0]));
    server.on('exit', () => reject(new Error('The stand-in did not start.')));
  });

  // Expo's own fetch is a native module.
  globalThis.fetch = async (request) => {
    const { pathname, search } = new URL(request.url);
    const headers = Object.fromEntries(request.headers);
    return send(origin + pathname + search, {
      method: request.method,
      headers,
      body: await request.text(),
    });
  };

  return {
    set: (switches) =>
      send(`${origin}/stand-in`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(switches),
      }),
    stop: () => server.kill(),
  };
};
