import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { entryFor } from '#rules';
import { callRoute } from '../testing/callRoute.js';
import { accepted, openGym, refused, TODAY } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCall } from '../testing/sampleCalls.js';

const ODD_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  5e-324,
  2 ** 31,
  1e308,
  [],
  [1],
  {},
  { toString: 1 },
  '',
  ' ',
  '30',
  'true',
  '\0',
  '\ud800',
  "'; --",
  '%',
  '💪',
  '__proto__',
  'x'.repeat(5000),
  '0000-00-00',
  '2000-01-01',
  '2027-02-30',
  '2999-12-31',
  '0000-01-01T00:00:00+23:59',
  '2026-12-31T23:59:60Z',
  '9999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
  '29990004-0000-8000-8000-000000000000',
];

const BROKEN_BODIES = [
  '',
  '{',
  'null',
  '{"__proto__":{"role":"staff"}}',
  '{"value":1e999}',
  '['.repeat(9000) + ']'.repeat(9000),
  Buffer.from([0xff, 0xfe, 0]),
];
const CONTENT_TYPES = ['application/json', 'text/plain', 'application/xml', ';'];

const typeOf = (value) => (Array.isArray(value) ? 'array' : typeof value);

/** Copies of `sample`, each with one place that the schema names set to one odd value. */
const spoiled = (schema, sample) =>
  Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
    [
      ...ODD_VALUES.map((value) => ({
        value,
        isWrongType:
          value !== undefined && (value === null ? !field.nullable : typeOf(value) !== field.type),
      })),
      ...(sample[name] ? spoiled(field, sample[name]) : []),
    ].map(({ value, isWrongType }) => ({ value: { ...sample, [name]: value }, isWrongType })),
  );

const spoiledCalls = ({ schema }, call) =>
  Object.entries({ body: schema.body, params: schema.params, query: schema.querystring })
    .filter(([, partSchema]) => partSchema)
    .flatMap(([part, partSchema]) =>
      part === 'body'
        ? spoiled({ properties: { body: partSchema } }, call)
        : // A URL carries only text, so there is no wrong type to refuse.
          spoiled(partSchema, call[part])
            .filter(({ value }) => Object.values(value).every((each) => typeOf(each) !== 'object'))
            .map(({ value }) => ({ value: { ...call, [part]: value } })),
    );

const assertNoFault = ({ status, body }, what) => {
  assert.ok(status < 500, `${status} for ${what}`);
  if (status !== 200) assert.ok(body.code && body.reason, `no code and reason for ${what}`);
};

test('no malformed body, param or query on any route gives a 5xx, and no type is coerced', async (t) => {
  const gym = await openGym(t, { requestsPerMinute: 1e6 });
  const takesInput = ({ schema }) => schema.body ?? schema.params ?? schema.querystring;
  for (const route of (await registeredRoutes()).filter(takesInput)) {
    await t.test(route.name, async () => {
      const owner = await gym.addMember();
      const caller = route.access === 'staff' ? await gym.addCoach() : owner;
      const call = await sampleCall(gym, owner, route.name);
      accepted(await callRoute(caller, route, call));

      for (const { value, isWrongType } of spoiledCalls(route, call)) {
        const answer = await callRoute(caller, route, value);
        const what = JSON.stringify(value).slice(0, 300);
        assertNoFault(answer, what);
        if (isWrongType) assert.equal(answer.body.code, 'invalid_input', what);
      }

      for (const body of route.method === 'GET' ? [] : BROKEN_BODIES) {
        for (const type of CONTENT_TYPES) {
          const raw = {
            send: (method, url) => caller.sendRaw(method, url, body, { 'content-type': type }),
          };
          assertNoFault(await callRoute(raw, route, call), `${type} ${body.slice(0, 40)}`);
        }
      }
    });
  }
});

test('a broken address, an unknown route and a large body each get a plain refusal', async (t) => {
  const coach = await (await openGym(t)).addCoach();
  const saveGuide = (length) =>
    coach.put('/staff/guides/deadlift/pro', { body: '💪'.repeat(length) });
  refused(await coach.get('/scores/%E0%A4%A/revisions'), 400, 'invalid_input');
  refused(await coach.get('/facilities?q=a&q=b'), 400, 'invalid_input');
  refused(await coach.get('/nothing-here'), 404, 'not_found');
  accepted(await saveGuide(4000));
  refused(await saveGuide(4001), 400, 'invalid_input', /4000 characters/);
  refused(await saveGuide(9000), 413, 'too_large', /32 KB/);
});

test('markup, wildcards, quotes and emoji stay text', async (t) => {
  const gym = await openGym(t);
  const coach = await gym.addCoach();
  for (const text of ['<b>bold</b>', '%', '_', "' or '1'='1", '💪🏽', '\\', '$1 ?']) {
    const member = await gym.addMember();
    const query = new URLSearchParams({ q: text });
    const session = { id: randomUUID(), date: TODAY, minutes: 1, type: text };
    accepted(await member.post('/challenge-sessions', session));
    assert.equal((await member.me()).cycleSessions[0].type, text);

    accepted(await coach.put('/staff/guides/skierg/pro', { body: text }));
    const guides = await member.get('/guides');
    assert.equal(entryFor(guides.body.guides, 'skierg', 'pro').body, text);
    assert.match(guides.headers['content-type'], /^application\/json/);

    accepted(
      await member.post('/membership-requests', {
        facilityId: gym.home.id,
        membershipNumber: text,
      }),
    );
    const { members } = accepted(await coach.get(`/staff/members?${query}`));
    assert.deepEqual(
      members.map(({ membershipNumber }) => membershipNumber),
      [text],
    );
    assert.deepEqual(accepted(await member.get(`/facilities?${query}`)).facilities, []);
  }
});
