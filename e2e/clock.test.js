import assert from 'node:assert/strict';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { openForm } from './support/steps.js';

/** Stops the phone's time, and notes each sound that the page goes on to play. */
const takeOver = async ({ page, context }) => {
  await context.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.evaluate(() => {
    window.heard = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function noted() {
      window.heard.push(/(\w+)\.\w+\.wav/.exec(this.src)[1]);
      window.lastPlayer = this;
      return play.call(this);
    };
  });
  return {
    run: (seconds) => context.clock.runFor(seconds * 1000),
    sleep: (seconds) => context.clock.fastForward(seconds * 1000),
    shows: (words) => page.getByRole('timer').filter({ hasText: words }).waitFor(),
    heard: () => page.evaluate(() => window.heard.splice(0)),
  };
};

// Runs in the page.
const noteChangesOutsideTheClock = () => {
  const face = document.querySelector('[role=timer]');
  window.changesOutside = 0;
  new MutationObserver((changes) => {
    window.changesOutside += changes.filter(({ target }) => !face.contains(target)).length;
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
};

scene(
  'the clock leads in, paces a minute with sounds, and ends in the score field',
  async ({ open }) => {
    const phone = await open(MEMBER);
    await openForm(phone, 'Deadlift');
    await phone.type('Load', '115');
    const clock = await takeOver(phone);
    await phone.tap('Start clock');
    await clock.shows(/^Get ready10Aim for39\srepsPace for a new PR/);

    await clock.run(10);
    await clock.shows(/^Go60By now0\sreps/);
    assert.deepEqual(await clock.heard(), ['count', 'count', 'count', 'start']);
    await phone.page.evaluate(noteChangesOutsideTheClock);
    await clock.run(30);
    await clock.shows(/^Go30By now19\sreps/);
    await clock.run(30);
    await clock.shows(/^Time0By now39\sreps/);
    assert.deepEqual(await clock.heard(), ['mark', 'mark', 'count', 'count', 'count', 'end']);
    assert.equal(await phone.page.evaluate(() => window.changesOutside), 0);

    await phone.context.clock.resume();
    await phone.field('Reps').and(phone.page.locator(':focus')).waitFor();
    assert.equal(await phone.field('Load').inputValue(), '115');
    await phone.page.waitForFunction(() => window.lastPlayer.duration > 0.5);
    await phone.page.keyboard.type('40');
    await phone.tap('Save score');
    await phone.sees(/^New PR: Deadlift, 40 reps/, 'alert');
  },
);

scene('the clock is right after a sleep, restarts, and can be cancelled', async ({ gym, open }) => {
  await (
    await gym.as(MEMBER)
  )('PUT', '/goals/skierg', { targetValue: 300 });
  const phone = await open(MEMBER);
  await phone.tap('Log ski-erg');
  await phone.sees('Goal 300 m');
  const clock = await takeOver(phone);
  await phone.tap('Start clock');
  await clock.shows(/^Get ready10/);
  await clock.run(10);
  await clock.heard();

  await clock.sleep(45);
  await clock.shows(/^Go15By now225\smPace for your goal/);
  assert.deepEqual(await clock.heard(), [], 'a cue that was missed is not made up for');

  await phone.tap('Restart');
  await clock.shows(/^Get ready10/);
  await clock.sleep(120);
  await phone.field('Meters').waitFor();

  await phone.tap('Start clock');
  await phone.tap('Cancel');
  await phone.field('Meters').waitFor();
  await clock.run(15);
  assert.deepEqual(await clock.heard(), []);
});

scene(
  'outside the week the clock is there for practice, and stores nothing',
  async ({ gym, open }) => {
    await gym.set({ now: '2027-01-20T18:00:00Z' });
    const phone = await open(MEMBER);
    await phone.tap('Practice with the clock');
    const clock = await takeOver(phone);
    await phone.tap(/^Start goblet squat/);
    await clock.shows(/Pace for a new PR: 36\sreps/);
    await clock.sleep(75);
    await phone.isOn('Practice');
    assert.ok(phone.calls.every((call) => call.startsWith('GET')));
    assert.ok(!Object.keys(await phone.stored()).some((key) => key.endsWith('/drafts')));
  },
);
