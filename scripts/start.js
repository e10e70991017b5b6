import { join } from 'node:path';
import { ensureInstalled, ROOT } from './tools.js';
import { ensureWebBuild } from './webBuild.js';

const PARENT_CHECK_MS = 500;

// npm hands a SIGTERM to the shell that it ran this with, and some shells end without passing it on.
const parent = process.ppid;
setInterval(() => {
  if (process.ppid !== parent) process.kill(process.pid, 'SIGTERM');
}, PARENT_CHECK_MS).unref();

ensureInstalled();
ensureWebBuild();

process.argv.splice(2, 0, 'demo', '--file', join(ROOT, '.data', 'demo.sqlite'));
await import('../server/cli/main.js');
