import { buildServer } from '../app.js';
import { accessOf } from '../http/access.js';

/** Every route that the API registers, as `{ name, method, url, schema, access }`. */
export const registeredRoutes = async () => {
  const app = buildServer({});
  const routes = [];
  app.addHook('onRoute', (route) => routes.push(route));
  // Fastify rewrites a schema as it compiles it, so the copies are taken first.
  await app.after();
  const described = routes
    .filter(({ method, url }) => method !== 'HEAD' && !url.endsWith('*'))
    .map(({ method, url, schema, config }) => ({
      name: `${method} ${url}`,
      method,
      url,
      schema: structuredClone(schema),
      access: accessOf(config),
    }));
  await app.close();
  return described;
};
