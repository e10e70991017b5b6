import { join } from 'node:path';
import { ensureInstalled, ROOT } from './tools.js';
import { ensureWebBuild } from './webBuild.js';

ensureInstalled();
ensureWebBuild();

process.argv.splice(2, 0, 'demo', '--file', join(ROOT, '.data', 'demo.sqlite'));
await import('../server/cli/main.js');
