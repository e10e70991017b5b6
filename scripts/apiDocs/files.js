import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { REASONS } from '#rules';
import { statusOf } from '../../server/http/errors.js';
import { registeredRoutes } from '../../server/testing/routes.js';
import { openApiOf, WHO_MAY_CALL } from './openApi.js';

const OPEN_API = new URL('../../docs/openapi.json', import.meta.url);
const MANUAL = new URL('../../docs/api.md', import.meta.url);

// The app raises these itself, when no answer comes.
const APP_CODES = ['no_network', 'timeout'];

const table = (headings, rows) =>
  [headings, headings.map(() => '-'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n');

const routeTable = (routes) =>
  table(
    ['Route', 'Who', 'What'],
    routes.map(({ name, access, schema }) => [`\`${name}\``, WHO_MAY_CALL[access], schema.summary]),
  );

const failureTable = () =>
  table(
    ['Status', 'Code', 'Default reason'],
    Object.entries(REASONS)
      .filter(([code]) => !APP_CODES.includes(code))
      .map(([code, reason]) => [statusOf(code), `\`${code}\``, reason])
      .sort(([a], [b]) => a - b),
  );

const withSection = (page, name, content) => {
  const [start, end] = [`<!-- ${name}: written by npm run docs:api -->`, `<!-- end of ${name} -->`];
  if (!page.includes(start) || !page.includes(end))
    throw new Error(`docs/api.md has lost its markers for ${name}.`);
  return [page.split(start)[0] + start, content, end + page.split(end)[1]].join('\n\n');
};

const formatted = async (url, text) => {
  const filepath = fileURLToPath(url);
  return { url, text: await format(text, { ...(await resolveConfig(filepath)), filepath }) };
};

/** Each generated file's address, and the text that it should hold. */
export const currentApiDocs = async () => {
  const routes = await registeredRoutes();
  const withRoutes = withSection(await readFile(MANUAL, 'utf8'), 'routes', routeTable(routes));
  return [
    await formatted(OPEN_API, JSON.stringify(await openApiOf(routes))),
    await formatted(MANUAL, withSection(withRoutes, 'failures', failureTable())),
  ];
};
