import assert from 'node:assert/strict';
import { NEWCOMER } from './support/gym.js';
import { addPastScores } from './support/history.js';
import { scene } from './support/scene.js';
import { openForm, openMovement, saveScore } from './support/steps.js';

const GREEN = 'rgb(48, 209, 88)';
const ORANGE = 'rgb(255, 159, 10)';

/** A Pro Athlete who weighs in kilograms and has these past scores. */
const openWith = async ({ gym, open }, ...scores) => {
  await (
    await gym.as(NEWCOMER)
  )('POST', '/division-choice', { division: 'pro' });
  await addPastScores(gym, NEWCOMER, scores);
  return open(NEWCOMER, { locale: 'en-GB' });
};

const log = async (phone, movement, reps, load, unit = 'kg') => {
  await openForm(phone, movement);
  await phone.tap(unit, 'radio');
  await phone.type('Load', load);
  await saveScore(phone, reps);
  await phone.isOn('Score saved');
};

const wordsIn = (phone, colour) =>
  phone.page.evaluate(
    (wanted) =>
      [...document.querySelectorAll('[dir=auto]:not([aria-hidden])')]
        .filter((node) => node.checkVisibility() && getComputedStyle(node).color === wanted)
        .map((node) => node.textContent.replace(/\s/g, ' ')),
    colour,
  );

scene('33 at 60 kg after 36 at 45 kg shows no loss, there or on the movement', async (stage) => {
  const phone = await openWith(stage, { movementId: 'deadlift', value: 36, loadKg: 45 });
  await log(phone, 'Deadlift', 33, '60');
  await phone.sees('Heaviest yet');
  assert.deepEqual(await wordsIn(phone, GREEN), ['15 kg heavier', '22% more moved']);
  assert.deepEqual(await wordsIn(phone, ORANGE), []);
  await phone.seesNo('short of your PR');

  await phone.tap('Done');
  await openMovement(phone, 'Deadlift');
  await phone.sees('15 kg heavier than in Q4 2026, with 22% more moved.');
  await phone.sees('Best: 33 reps at 60 kg, Q1 2027', 'group');
  await phone.sees('Best: 36 reps at 45 kg, Q4 2026', 'group');
  assert.deepEqual(await wordsIn(phone, ORANGE), []);
  await phone.tap('Total moved', 'radio');
  await phone.sees(/^1,980 kg$/);
  await phone.sees('Target 1,800 kg');
  await phone.tap('Q4 2026: 36 reps at 45 kg', 'radio');
  await phone.sees(/^1,620 kg$/);
  await phone.tap('Load', 'radio');
  await phone.sees('Target 45 kg');
});

scene('38 at 135 lb against a PR of 38 at 45 kg is matched, and heavier', async (stage) => {
  const phone = await openWith(stage, { movementId: 'deadlift', value: 38, loadKg: 45 });
  await log(phone, 'Deadlift', 38, '135', 'lb');
  await phone.sees('Matched your PR, and heavier');
  await phone.seesNo(/^New PR/, 'alert');
});

scene('60 at 5 lb gets the banner and a full ring, marked lighter and not green', async (stage) => {
  const phone = await openWith(
    stage,
    { movementId: 'floor_press', value: 27, loadKg: 15 },
    { movementId: 'goblet_squat', value: 30, loadKg: 16 },
  );
  await log(phone, 'Floor press', 60, '5', 'lb');
  await phone.sees(/^New PR: Floor press, 60 reps. \+33 .* Lighter than target$/, 'alert');
  await phone.sees(/^Floor press, 100% of target, .*Lighter than target$/, 'img');
  await phone.sees('66% less moved');
  assert.deepEqual(await wordsIn(phone, GREEN), []);

  await phone.tap('Done');
  await phone.sees(/^Floor press, 100% of target, .*Lighter than target$/, 'img');
  await log(phone, 'Goblet squat', 29, '35', 'lb');
  await phone.sees('Goblet squat, 82% of target, 29 of 35 reps, 35 lb', 'img');
  assert.deepEqual(await wordsIn(phone, ORANGE), ['−1 rep']);
});

scene('with no load on one side or both, reps alone are compared', async (stage) => {
  const phone = await openWith(
    stage,
    { movementId: 'deadlift', value: 36 },
    { movementId: 'floor_press', value: 20 },
  );
  await log(phone, 'Deadlift', 33, '60');
  await phone.sees('3 reps short of your PR');
  assert.deepEqual(await wordsIn(phone, ORANGE), ['−3 reps']);
  await phone.seesNo('Heaviest yet');
  await phone.tap('Done');
  await log(phone, 'Floor press', 22, '');
  assert.deepEqual(await wordsIn(phone, GREEN), ['+2 reps']);

  await phone.tap('Done');
  await openMovement(phone, 'Floor press');
  await phone.sees('Up 2 reps since Q4 2026.');
  await phone.seesNo('Total moved', 'radio');
});
