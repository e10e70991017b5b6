import assert from 'node:assert/strict';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { openForm, saveScore } from './support/steps.js';

const accountOf = async (gym) => {
  const call = await gym.as(MEMBER);
  return {
    me: () => call('GET', '/me'),
    unit: async () => (await call('GET', '/me')).settings.loadUnit,
    setUnit: (loadUnit) => call('PATCH', '/settings', { loadUnit }),
  };
};

const unitIsSent = (phone) => phone.page.waitForResponse('**/settings');

scene("an account's unit starts from its first phone's region", async ({ gym, open }) => {
  const account = await accountOf(gym);
  await account.setUnit(null);
  const british = await open(MEMBER, { locale: 'en-GB' });
  await british.waitForCache('"loadUnit":"kg"');
  assert.equal(await account.unit(), 'kg');

  const american = await open(MEMBER);
  await openForm(american, 'Deadlift');
  await american.sees('Target, 40 reps, 45 kg', 'group');
  assert.deepEqual(american.calls, ['GET /me']);
});

scene('the unit that the first release stored on a phone is kept', async ({ gym, open }) => {
  const account = await accountOf(gym);
  const phone = await open(MEMBER);
  const key = `member/${(await account.me()).user.id}/preferences`;
  const upgrade = async (stored, onAccount) => {
    await phone.isOn('Dashboard');
    await account.setUnit(onAccount);
    await phone.page.evaluate(
      ([name, loadUnit]) => localStorage.setItem(name, JSON.stringify({ loadUnit, health: 'off' })),
      [key, stored],
    );
    await Promise.all([unitIsSent(phone), phone.relaunch()]);
    return account.unit();
  };
  assert.equal(await upgrade('kg', null), 'kg', 'although the region uses pounds');
  assert.equal(await upgrade('lb', 'kg'), 'lb', 'pounds were always a choice');

  await phone.waitForCache('"unsentUnit":null');
  phone.calls.length = 0;
  await phone.relaunch();
  await phone.sees(/^Deadlift, .*100\slb/, 'img');
  assert.deepEqual(phone.calls, ['GET /me']);
});

scene(
  'loads come from the rack, typed ones stay exact, and units switch offline',
  async ({ gym, open }) => {
    const account = await accountOf(gym);
    const phone = await open(MEMBER);
    const loadAfter = async (...taps) => {
      for (const tap of taps) await phone.tap(...tap);
      return phone.field('Load').inputValue();
    };
    await openForm(phone, 'Deadlift');
    await phone.sees('Target, 40 reps, 100 lb', 'group');
    assert.equal(await loadAfter(['Increase load']), '105');

    await phone.loseSignal();
    assert.equal(await loadAfter(['kg', 'radio']), '47.6');
    assert.equal(await loadAfter(['Increase load']), '50');
    await phone.sees('Target, 40 reps, 45 kg', 'group');
    await phone.type('Load', '46,25');
    await phone.waitForCache('46.25');
    await phone.relaunch();
    await openForm(phone, 'Deadlift');
    assert.equal(await loadAfter(), '46.25');

    await Promise.all([unitIsSent(phone), phone.regainSignal()]);
    await saveScore(phone, 30);
    await phone.isOn('Score saved');
    const { settings, scores } = await account.me();
    assert.equal(settings.loadUnit, 'kg');
    assert.equal(scores.filter(({ loadKg }) => loadKg === 46.25).length, 1);
  },
);
