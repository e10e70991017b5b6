import assert from 'node:assert/strict';
import { COACH } from './support/gym.js';
import { scene } from './support/scene.js';
import { openStaffTool } from './support/steps.js';

scene(
  'the target editor keeps another coach’s change, and a saved load converts',
  async ({ gym, open }) => {
    const other = await gym.as(COACH);
    const coach = await open(COACH);
    await openStaffTool(coach, 'Targets and guides');
    await coach.tap(/^Deadlift, Pro Athlete/);
    await coach.tap('lb', 'radio');
    await coach.type('Load', '135');
    await other('PUT', '/staff/guides/deadlift/pro', { body: 'Brace first.' });
    await coach.tap('Save');
    await coach.sees('Saved for your facility.');
    assert.equal(await coach.field('Guide').inputValue(), 'Brace first.');
    await coach.tap('kg', 'radio');
    assert.equal(await coach.field('Load').inputValue(), '61.2');
    await coach.tap('Back');
    await coach.sees('Deadlift, Pro Athlete, 40 reps at 61.2 kg', 'button');
  },
);
