import { launch, LENGTH_SEC, listenFor, relaunch, wait, withFakeClock } from './support/playerRig';

withFakeClock();

const SAMPLE = { uri: 'sample', title: 'Sample', artist: '' };

test.each([0.75, 1, 2])('killed at %s×, it reopens paused within 5 s of the place', async (rate) => {
  const before = await listenFor(31.8, rate);
  const { engine, state } = await relaunch(before);
  expect(state()).toMatchObject({ chapterId: 'one', status: 'paused', durationSec: LENGTH_SEC });
  expect(Math.abs(before.engine.positionSec - state().positionSec)).toBeLessThan(5);
  expect(engine.loads).toEqual([]);
});

test("a loading player's 0 is never shown or saved", async () => {
  const { engine, player, world, state } = await relaunch(await listenFor(14));
  const { place } = world.recall('one');
  engine.loadMs = 40_000;
  player.play('one');
  await wait(30);
  expect(state()).toMatchObject({ status: 'loading', positionSec: place.positionSec });
  player.close();
  expect(world.recall('one').place).toEqual(place);
});

test.each([
  ['newer', 1000, 72],
  ['older', -1000, 25],
])('after reconnecting, the newer position wins (the other is %s)', async (_, laterMs, expectedSec) => {
  const { engine, player, world } = await listenFor(25);
  player.pause();
  await wait(5);
  const { place } = world.recall('one');
  world.receive({ one: { ...place, positionSec: 72, sentence: 7, at: place.at + laterMs } });
  player.play('one');
  await wait(1);
  expect(engine.positionSec).toBeCloseTo(expectedSec + 1);
});

describe("the engine's rate", () => {
  test('is the chosen one in the next chapter, a new voice and after a preview', async () => {
    const { engine, player, world, state } = await listenFor(51, 2);
    expect([state().chapterId, engine.rate]).toEqual(['two', 2]);
    world.voiceId = 'slow';
    player.reopen();
    await wait(0);
    expect([engine.loads.at(-1), engine.rate]).toEqual(['stream/two/en/slow', 2]);
    player.preview(SAMPLE);
    expect(engine.rate).toBe(1);
    player.play('two');
    await wait(0);
    expect(engine.rate).toBe(2);
  });

  test('is the one set before the first play after a relaunch', async () => {
    const { engine, player } = await relaunch(await listenFor(10));
    player.setRate(1.5);
    player.play('one');
    await wait(0);
    expect(engine).toMatchObject({ rate: 1.5, isPlaying: true });
  });

  test('changes while paused without starting the sound', async () => {
    const { engine, player, state } = await listenFor(5);
    player.pause();
    player.setRate(1.5);
    await wait(2);
    expect([state().status, engine.isPlaying, engine.rate]).toEqual(['paused', false, 1.5]);
  });
});

describe('during a slow load', () => {
  test('the last request wins, though an earlier one is answered later', async () => {
    const { engine, player, world } = launch();
    world.delayMs = 5000;
    player.play('one');
    player.play('one');
    world.delayMs = 1000;
    player.play('two');
    await wait(6);
    expect(engine.loads).toEqual(['stream/two/en/standard']);
  });

  test('a preview is the only sound, and the place is kept', async () => {
    const { engine, player, world } = await relaunch(await listenFor(30));
    const { place } = world.recall('one');
    world.delayMs = 3000;
    player.play('one');
    player.preview(SAMPLE);
    await wait(10);
    expect(engine.loads).toEqual(['sample']);
    player.play('one');
    await wait(3);
    expect(engine.loads).toEqual(['sample', 'stream/one/en/standard']);
    expect(engine.positionSec).toBeCloseTo(place.positionSec, 0);
  });
});

describe('a broken stream', () => {
  test('that fails earns nothing, and a retry keeps the place', async () => {
    const { engine, player, world, state } = await listenFor(43);
    engine.report('failed');
    await wait(2);
    expect(state()).toMatchObject({ chapterId: 'one', status: 'failed', failure: 'stream_failed' });
    expect(world.finished).toEqual([]);
    player.play('one');
    await wait(1);
    expect(state().status).toBe('playing');
    expect(engine.positionSec).toBeCloseTo(44);
  });

  test.each([
    [true, 43],
    [false, 40],
  ])('that ends early earns nothing, and a retry keeps the place (timings: %s)', async (hasTimings, sec) => {
    const { engine, player, world, state } = launch();
    world.hasTimings = hasTimings;
    engine.cutAtSec = 43;
    player.play('one');
    await wait(50);
    expect(state()).toMatchObject({ chapterId: 'one', status: 'failed' });
    expect(world.finished).toEqual([]);
    world.hasTimings = true;
    engine.cutAtSec = undefined;
    player.play('one');
    await wait(1);
    expect(engine.positionSec).toBeCloseTo(sec + 1);
  });
});

test('lost headphones pause it, and nothing starts it again by itself', async () => {
  const { engine, world, state } = await listenFor(13);
  engine.pause();
  await wait(120);
  expect([state().status, engine.isPlaying]).toEqual(['paused', false]);
  expect(world.recall('one').place.positionSec).toBeCloseTo(13);
});

test('when the system resumes at 1× after a call, the button follows and the rate is put back', async () => {
  const { engine, state } = await listenFor(5, 1.5);
  engine.pause();
  await wait(10);
  engine.setRate(1);
  engine.play();
  await wait(1);
  expect([state().status, engine.rate]).toEqual(['playing', 1.5]);
});

test.each([0.75, 1, 2])("the sleep timer stops at the chapter's end at %s×", async (rate) => {
  const { engine, player, world, state } = await listenFor(1, rate);
  player.setSleep('chapter');
  await wait(200);
  expect(state()).toMatchObject({ chapterId: 'one', status: 'paused', positionSec: 100, sleep: undefined });
  expect(engine.loads).toHaveLength(1);
  expect(world.finished).toEqual(['one']);
});

test('a download that becomes available is used from the next chapter, with no restart', async () => {
  const { engine, player, world } = await listenFor(20);
  world.source = 'file';
  player.pause();
  player.play('one');
  await wait(10);
  expect(engine.positionSec).toBeCloseTo(30);
  await wait(75);
  expect(engine.loads).toEqual(['stream/one/en/standard', 'file/two/en/standard']);
});
