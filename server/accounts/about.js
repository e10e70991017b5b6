import { privacyNotice, PRODUCT_NAME } from '#rules';
import { answers, orNull, string } from '../http/schemas.js';

const STYLE = `
  :root { color-scheme: light dark; }
  body { font: 1rem/1.5 system-ui, sans-serif; max-width: 40rem; margin: auto; padding: 1rem; }
  p { overflow-wrap: anywhere; }`;

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

const escaped = (words) => words.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const element = (tag, words) => `<${tag}>${escaped(words)}</${tag}>`;

// Each section has an address of its own, since a store asks for a link to the one on deletion.
const sectionHtml = ({ id, title, paragraphs }) => `<section id="${id}">
${element('h2', title)}
${paragraphs.map((words) => element('p', words)).join('\n')}
</section>`;

const privacyPage = (about) => {
  const title = `Privacy at ${about.gymName ?? PRODUCT_NAME}`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', title)}
<style>${STYLE}</style>
<main>
${element('h1', title)}
${privacyNotice(about).map(sectionHtml).join('\n')}
</main>
</html>
`;
};

export const aboutRoutes = (app) => {
  const config = { access: 'public' };

  app.get(
    '/about',
    {
      config,
      schema: {
        summary: "The gym's name and support contact, where the operator has set them",
        response: answers({ gymName: orNull(string), supportContact: orNull(string) }),
      },
    },
    async () => {
      const { gymName = null, supportContact = null } = app.about;
      return { gymName, supportContact };
    },
  );

  app.get(
    '/privacy',
    {
      config,
      schema: {
        summary: 'The privacy notice and how to delete an account, as a web page',
        response: { 200: { content: { 'text/html': { schema: string } } } },
      },
    },
    async (_, reply) => {
      reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY);
      return privacyPage(app.about);
    },
  );
};
