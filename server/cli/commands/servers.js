import { from } from '../lazily.js';
import { SETTINGS } from '../settings.js';

export default [
  {
    name: 'demo',
    summary: 'Try the app with a demo gym',
    details: 'Only this machine can reach it. It sends no texts and never opens DATABASE_URL.',
    options: {
      port: { value: 'N', about: 'The port, in place of PORT' },
      file: { value: 'PATH', about: 'A file that keeps your changes (default: none are kept)' },
    },
    settings: ['PORT'],
    run: from('./demo.js', 'demo'),
  },
  {
    name: 'serve',
    summary: 'Run the real server and the web app',
    details: 'It creates or upgrades the database, and finishes open requests on SIGTERM.',
    settings: Object.keys(SETTINGS),
    run: from('./serve.js', 'serve'),
  },
];
