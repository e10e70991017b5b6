import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

export const WEB_BUILD_FOLDER = fileURLToPath(new URL('../../web-build', import.meta.url));

// The policy lets the page reach no host but this one.
const directives = {
  defaultSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

// Everything that Expo puts in these folders has a content hash in its name.
const isHashed = (path) => /[\\/](_expo|assets)[\\/]/.test(path.slice(WEB_BUILD_FOLDER.length));

export const webApp = async (app) => {
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives } });
  await app.register(staticFiles, {
    root: WEB_BUILD_FOLDER,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        isHashed(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
};
