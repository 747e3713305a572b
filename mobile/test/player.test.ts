import fc from 'fast-check';
import { shareHeard, withSpan } from '../features/player/heard';
import { listenFor, relaunch, wait, withFakeClock } from './support/playerRig';

withFakeClock();

test('a chapter is finished once, when 90% has been heard', async () => {
  const { world } = await listenFor(89);
  expect(world.finished).toEqual([]);
  await wait(2);
  expect(world.finished).toEqual(['one']);
  await wait(20);
  expect(world.finished).toEqual(['one']);
});

test.each(['player', 'engine'])('a seek through the %s earns nothing', async (seeker) => {
  const app = await listenFor(5);
  app[seeker].seek(95);
  await wait(10);
  expect(app.state().chapterId).toBe('two');
  expect(app.world.finished).toEqual([]);
});

test('it goes on to the next chapter, and rests after the last', async () => {
  const { engine, world, state } = await listenFor(105);
  expect(state()).toMatchObject({ chapterId: 'two', status: 'playing', sentence: 0 });
  await wait(100);
  expect([state().status, engine.isPlaying]).toEqual(['paused', false]);
  expect(world.finished).toEqual(['one', 'two']);
});

test.each([
  [59, 37],
  [60, 30],
])('after a break of %s s at 37 s, it resumes at %s s', async (breakSec, expectedSec) => {
  const { engine, player } = await listenFor(37);
  player.pause();
  await wait(breakSec);
  player.play('one');
  expect(engine.positionSec).toBeCloseTo(expectedSec);
});

test.each([
  [0, 74],
  [120, 70],
])('a seek in a cued chapter holds when play follows %s s later', async (breakSec, expectedSec) => {
  const { engine, player } = await relaunch(await listenFor(25));
  player.seek(74);
  if (breakSec) await wait(breakSec);
  player.play('one');
  await wait(0);
  expect(engine.positionSec).toBe(expectedSec);
});

test.each([
  [{ voiceId: 'slow' }, 4, 48],
  [{ lang: 'de' }, 2, 40],
])('a change to %j carries on at the same sentence', async (change, sentence, positionSec) => {
  const { engine, player, world, state } = await listenFor(45);
  Object.assign(world, change);
  player.reopen();
  await wait(0);
  expect(state()).toMatchObject({ sentence, recording: change });
  expect(engine).toMatchObject({ positionSec, isPlaying: true });
});

test('a sleep timer in minutes runs across chapters, then pauses', async () => {
  const { engine, player, state } = await listenFor(1);
  player.setSleep(2);
  await wait(119);
  expect(state()).toMatchObject({ chapterId: 'two', status: 'playing' });
  await wait(2);
  expect(state()).toMatchObject({ status: 'paused', sleep: undefined });
  expect(engine.isPlaying).toBe(false);
});

test("it follows the lock screen's pause, skip and play", async () => {
  const { engine, world, state } = await listenFor(10);
  engine.pause();
  await wait(1);
  expect(state().status).toBe('paused');
  engine.seek(25);
  await wait(1);
  expect(world.recall('one').place.positionSec).toBe(25);
  engine.play();
  await wait(2);
  expect(state().status).toBe('playing');
  expect(state().positionSec).toBeCloseTo(27);
  expect(engine.loads).toHaveLength(1);
});

test('heard spans stay sorted and apart, and count each moment once', () => {
  const STEPS = 64;
  const step = fc.integer({ min: 0, max: STEPS });
  const stretch = fc.tuple(step, step).map((ends) => ends.sort((a, b) => a - b));
  fc.assert(
    fc.property(fc.array(stretch), (stretches) => {
      const spans = stretches.reduce((all, [from, to]) => withSpan(all, [from / STEPS, to / STEPS]), []);
      const moments = stretches.flatMap(([from, to]) =>
        Array.from({ length: to - from }, (_, i) => from + i),
      );
      expect(shareHeard(spans)).toBe(new Set(moments).size / STEPS);
      spans.slice(1).forEach(([from], index) => expect(from).toBeGreaterThan(spans[index][1]));
    }),
    { seed: 1755 },
  );
});
