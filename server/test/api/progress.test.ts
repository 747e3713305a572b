import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateIn, eventOf } from '../support/client';
import { skipDays, useServer } from './shared';

const server = useServer();
const TOWER = 'lisbon_landmark_belem-tower';

async function dailyFinish(days) {
  const { chapter, date } = await server.guest.get(`/daily?date=${dateIn(days)}`);
  return eventOf(chapter.id, { localDate: date });
}

test('any order, replay and batching of events gives the same account', async () => {
  const place = (at) => ({
    lang: 'en',
    voiceId: 'standard',
    sentence: at,
    positionSec: at,
    durationSec: 60,
    listenedSec: 9 - at,
    at,
  });
  const pool = [
    ...(await Promise.all([-4, -2, -1, 0].map(dailyFinish))),
    ...['rome_food', 'rome_legends', TOWER].flatMap((id) => [
      eventOf(id),
      eventOf(id, { localDate: dateIn(-3) }),
    ]),
    ...[0, -1].map((days) => eventOf(TOWER, { type: 'unlocked', localDate: dateIn(days) })),
    ...[1, 2, 3].map((at) => eventOf('rome_food', { type: 'position', place: place(at) })),
  ];
  const accountOf = async (client) => {
    const { user, stamps, ledger } = await client.get('/me');
    return { ...user, id: undefined, stamps, ledger };
  };
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(pool, { minLength: 1 }), async (events) => {
      const [once, twice] = [await server.signUp(), await server.signUp()];
      expect((await once.post('/progress/batch', { events })).skipped).toEqual([]);
      await Promise.all([...events, ...events].reverse().map((event) => twice.post('/progress', event)));
      expect(await accountOf(twice)).toEqual(await accountOf(once));
    }),
    { seed: 1147, numRuns: 15 },
  );
});

test('a streak of four becomes five, shows 0 after a missed day, and starts again at 1', async () => {
  const user = await server.signUp();
  await user.post('/progress/batch', { events: await Promise.all([-1, -4, -2, -3].map(dailyFinish)) });
  expect((await user.get('/me')).user.streakCount).toBe(4);
  expect((await user.post('/progress', await dailyFinish(0))).user.streakCount).toBe(5);
  skipDays(2);
  expect((await user.get('/me')).user.streakCount).toBe(0);
  expect((await user.post('/progress', await dailyFinish(0))).user).toMatchObject({
    streakCount: 1,
    streakBest: 5,
  });
});

test('an unlock pays 20 XP once, stamps the city and keeps no time of day', async () => {
  const user = await server.signUp();
  const unlock = () =>
    user.post('/progress', eventOf(TOWER, { type: 'unlocked', at: `${dateIn()}T13:37:00Z` }));
  await unlock();
  expect(await unlock()).toMatchObject({
    user: { xp: 20 },
    stamps: [{ cityId: 'lisbon', medalDesign: 'tram' }],
  });
  expect(JSON.stringify(await server.query('select * from progress'))).not.toContain('13:37');
});

test('a bad event is refused alone, and skipped in a batch', async () => {
  const user = await server.signUp();
  const old = eventOf('rome_food', { localDate: dateIn(-31) });
  const bad = [eventOf('atlantis_food'), eventOf('rome_food', { type: 'unlocked' })];
  const statuses = await Promise.all(
    [old, ...bad].map(async (event) => (await user.post('/progress', event)).status),
  );
  expect(statuses).toEqual([400, 404, 400]);
  const wildClock = ['rome_origins', 'rome_legends'].map((id) =>
    eventOf(id, { at: '9999-12-31T23:59:59-12:00' }),
  );
  const { skipped } = await user.post('/progress/batch', { events: [old, ...bad, ...wildClock] });
  expect(skipped).toEqual(bad.map(({ eventId }) => eventId));
  expect((await user.get('/me')).user).toMatchObject({ xp: 30, streakCount: 0 });
});
