import assert from 'node:assert/strict';
import { COACH, MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { openForm, saveScore } from './support/steps.js';

const scoresThisCycle = async (gym) => {
  const { scores, cycle } = await (await gym.as(MEMBER))('GET', '/me');
  return scores.filter(({ cycleId }) => cycleId === cycle.id).map(({ value }) => value);
};

const postsOf = (phone) => phone.calls.filter((call) => call === 'POST /scores').length;

const logElsewhere = async (gym, movementId, value) =>
  (await gym.as(MEMBER))('POST', '/scores', { requestId: crypto.randomUUID(), movementId, value });

scene(
  'four scores typed offline outlive a relaunch, and one tap sends them',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.waitForCache('deadlift');
    await phone.loseSignal();
    await phone.tap('Log ski-erg');
    await saveScore(phone, 260, 'Meters');
    await phone.sees('Scores need a connection. Your number is kept on this phone.');
    for (const [name, reps] of [
      ['Floor press', 28],
      ['Deadlift', 41],
      ['Goblet squat', 30],
    ]) {
      await phone.tap(`Next: ${name}`);
      await phone.isOn(name);
      await saveScore(phone, reps);
    }
    await phone.sees('Done', 'button');

    await phone.relaunch();
    await phone.sees(/^Deadlift, 90% of target, 36 of 40/, 'img');
    await phone.tap('Deadlift: 41 reps, not saved');
    assert.equal(await phone.field('Reps').inputValue(), '41');
    await phone.tap('Back');

    await logElsewhere(gym, 'floor_press', 20);
    await logElsewhere(gym, 'deadlift', 21);
    phone.calls.length = 0;
    await phone.regainSignal();
    await phone.seesNo('Offline');
    await phone.context.clock.fastForward(10 * 60_000);
    assert.equal(postsOf(phone), 0, 'nothing is sent unasked');

    await phone.tap('Send 4 unsaved scores');
    await phone.sees('Replace your floor press score?');
    await phone.tap('Keep old');
    await phone.sees('Replace your deadlift score?');
    await phone.tap('Replace');
    await phone.sees('Goblet squat: 30 reps, done', 'button');
    await phone.seesNo('Not saved');
    await phone.sees(/New PR.*Deadlift/, 'alert');
    assert.deepEqual((await scoresThisCycle(gym)).sort(), [20, 260, 30, 41]);
  },
);

scene('a slow save holds nobody up, and lands behind the next form', async ({ gym, open }) => {
  const phone = await open(MEMBER);
  const held = [];
  await phone.context.route('**/scores', (route) => held.push(route));
  await phone.tap('Log ski-erg');
  await saveScore(phone, 260, 'Meters');
  await phone.sees('Still sending');
  await phone.tap('Next: Floor press');
  await phone.type('Reps', '28');

  await held[0].continue();
  await phone.waitForCache('"value":260');
  await phone.isOn('Floor press');
  await phone.tap('Back');
  await phone.sees('Ski-erg: 260 m, done', 'button');
  await phone.sees('Floor press: 28 reps, not saved', 'button');
  await phone.sees(/^New PR: Ski-erg/, 'alert');
  assert.deepEqual(await scoresThisCycle(gym), [260]);
});

scene('a lost reply is found out after the form is left, or the app closed', async ({ open }) => {
  const phone = await open(MEMBER);
  const saveUnheard = async (movement, reps) => {
    await openForm(phone, movement);
    await phone.loseSignal();
    await phone.loseReplies('**/scores');
    await saveScore(phone, reps);
    await phone.sees('Could not confirm');
    await phone.tap('Back');
    await phone.sees(`${movement}: ${reps} reps, not saved`, 'button');
    phone.calls.length = 0;
  };

  await saveUnheard('Goblet squat', 39);
  await phone.regainSignal();
  await phone.sees(/^New PR: Goblet squat, 39 reps. \+4 reps over 35/, 'alert');
  await phone.sees('Goblet squat: 39 reps, done', 'button');
  assert.equal(postsOf(phone), 0);
  await phone.tap(/^Dismiss/);

  await saveUnheard('Deadlift', 41);
  await phone.page.goto('about:blank');
  await phone.context.unrouteAll();
  phone.calls.length = 0;
  await phone.relaunch();
  await phone.sees(/^New PR: Deadlift, 41 reps. \+3 reps over 38/, 'alert');
  await phone.sees('Deadlift: 41 reps, done', 'button');
  assert.deepEqual(phone.calls, ['GET /me']);
});

scene('a load alone is kept, and so is what cannot be saved as typed', async ({ open }) => {
  const phone = await open(MEMBER);
  const reopen = async (chip) => {
    await phone.tap('Back');
    await phone.tap(chip);
  };
  await openForm(phone, 'Deadlift');
  await phone.type('Load', '137,5');
  await reopen('Deadlift: to do');
  assert.equal(await phone.field('Load').inputValue(), '137.5');

  await phone.type('Load', '1375');
  await phone.type('Reps', '30.5');
  await reopen('Deadlift: 30.5 reps, not saved');
  await phone.tap('Increase reps');
  assert.equal(await phone.field('Reps').inputValue(), '31');
  await phone.tap('Save score');
  await phone.sees('Load must be from 0 to 551 lb.');

  await phone.type('Reps', '');
  await phone.tap('Back');
  await phone.sees('Deadlift: to do', 'button');
  assert.equal(postsOf(phone), 0);
});

scene('a draft that misses the week stays, until late entry lets it in', async ({ gym, open }) => {
  const phone = await open(MEMBER);
  for (const [movement, reps] of [
    ['Deadlift', '41'],
    ['Goblet squat', '3'],
  ]) {
    await openForm(phone, movement);
    await phone.type('Reps', reps);
    await phone.tap('Back');
  }
  await gym.set({ now: '2027-01-20T18:00:00Z' });
  await phone.relaunch();
  await phone.sees('Missed the week');
  await phone.sees('41 reps at 100 lb');
  await phone.tap('Discard Goblet squat · Q1 2027');
  await phone.tap('Discard');

  const { user, cycle } = await (await gym.as(MEMBER))('GET', '/me');
  await (
    await gym.as(COACH)
  )('POST', '/staff/late-entries', { userId: user.id, cycleId: cycle.id });
  await phone.foreground();
  await phone.tap('Send 1 unsaved score');
  await phone.sees('Deadlift: 41 reps, done', 'button');
  await phone.seesNo('Missed the week');
  assert.deepEqual(await scoresThisCycle(gym), [41]);
});

scene('a phone that cannot store a draft says so, and asks before leaving', async ({ open }) => {
  const phone = await open(MEMBER);
  await openForm(phone, 'Deadlift');
  await phone.page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function whenFull(key, text) {
      if (key.endsWith('/drafts')) throw new Error('The disk is full.');
      setItem.call(this, key, text);
    };
  });
  await phone.loseSignal();
  await saveScore(phone, 41);
  await phone.sees('Write your number down.');
  await phone.tap('Back');
  await phone.sees('Leave without saving?');
});
