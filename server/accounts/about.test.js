import assert from 'node:assert/strict';
import { test } from 'node:test';
import { privacyNotice } from '#rules';
import { accepted, openGym } from '../testing/gym.js';
import { newcomer } from '../testing/signIn.js';

test('with no settings, the page still has the whole notice and says where to ask', async (t) => {
  const { stranger } = await openGym(t);
  assert.deepEqual(accepted(await stranger.get('/about')), { gymName: null, supportContact: null });
  const { text, headers } = await stranger.get('/privacy');
  assert.match(headers['content-type'], /^text\/html/);
  for (const words of privacyNotice({}).flatMap(({ paragraphs }) => paragraphs)) {
    assert.ok(text.includes(words), words);
  }
  assert.match(text, /<section id="delete">.*Delete account.*front desk/s);
  assert.doesNotMatch(text, /undefined|null/);
});

test("the gym's name and contact reach the app, the page and the texts, as text", async (t) => {
  const about = { gymName: 'Iron <b> & Co', supportContact: 'help@example.com' };
  const { stranger, codeSender } = await openGym(t, { about });
  assert.deepEqual(accepted(await stranger.get('/about')), about);
  const { text } = await stranger.get('/privacy');
  assert.match(text, /Contact Iron &#60;b&#62; &#38; Co at help@example.com/);
  assert.doesNotMatch(text, /<b>/);

  const send = t.mock.method(codeSender, 'send').mock;
  accepted(await stranger.post('/auth/signup', newcomer()));
  assert.match(send.calls[0].arguments[1], /^\d{6} is your Iron <b> & Co code\./);
});
