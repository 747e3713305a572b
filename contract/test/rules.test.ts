import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as rules from '../src';

fc.configureGlobal({ seed: 1755, numRuns: 200 });

const day = (offset) => new Date(Date.UTC(2027, 2, 20 + offset)).toISOString().slice(0, 10);
const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const event = fc
  .tuple(
    fc.constantFrom('lisbon', 'rome'),
    fc.constantFrom('origins', 'food', 'legends', 'landmark_gate'),
    fc.constantFrom('finished', 'unlocked', 'position'),
    fc.nat(12),
    fc.nat(1000),
  )
  .map(([city, kind, type, offset, at]) => ({
    eventId: 'e',
    chapterId: `${city}_${kind}`,
    type,
    localDate: day(offset),
    at: new Date(Date.parse(day(offset)) + at * 60_000).toISOString(),
    place: {
      lang: 'en',
      voiceId: 'standard',
      sentence: 1,
      positionSec: at % 60,
      durationSec: 60,
      listenedSec: offset,
      at,
    },
  }));
const ledgerOf = (events) =>
  events
    .map((each) => rules.ledgerOfEvent(each, each.chapterId.endsWith('food')))
    .reduce(rules.mergeLedgers, rules.EMPTY_LEDGER);
const standingOf = (events) => rules.standingOf(ledgerOf(events), day(12));
const finish = (chapterId, more = {}) => ({ chapterId, type: 'finished', localDate: day(0), ...more });

test('any order and any replay of events gives the same ledger, XP, stamps and streak', () => {
  const replayed = fc
    .array(event, { minLength: 1, maxLength: 25 })
    .chain((events) =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }),
      ),
    );
  fc.assert(
    fc.property(replayed, ([events, shuffled]) => {
      expect(ledgerOf(shuffled)).toEqual(ledgerOf(events));
      expect(standingOf(shuffled)).toEqual(standingOf(events));
    }),
  );
});

test('one more event takes nothing away', () => {
  fc.assert(
    fc.property(fc.array(event), event, (events, next) => {
      const [before, after] = [standingOf(events), standingOf([...events, next])];
      for (const figure of ['xp', 'cq', 'streakBest'])
        expect(after[figure]).toBeGreaterThanOrEqual(before[figure]);
      expect(after.stamps.length).toBeGreaterThanOrEqual(before.stamps.length);
    }),
  );
});

test('two chapters or one unlock stamp a city, and a landmark keeps no time of day', () => {
  expect(standingOf([finish('rome_food')])).toMatchObject({ xp: 10, cq: 10, stamps: [] });
  expect(standingOf([finish('rome_food'), finish('rome_legends')])).toMatchObject({
    xp: 20,
    cq: 25,
    stamps: [{ cityId: 'rome' }],
  });
  const visit = finish('rome_landmark_gate', { at: `${day(0)}T14:31:00Z` });
  const walk = [visit, { ...visit, type: 'unlocked' }];
  expect(standingOf(walk)).toMatchObject({ xp: 30, cq: 5, stamps: [{ cityId: 'rome' }] });
  expect(JSON.stringify(ledgerOf(walk))).not.toContain('14:31');
});

test("the streak equals the spec's day-by-day rule, in zones that change their clocks", () => {
  const zone = process.env.TZ;
  for (process.env.TZ of ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe']) {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(20), { minLength: 1, maxLength: 20 }), (offsets) => {
        const inOrder = offsets.toSorted((a, b) => a - b);
        const count = inOrder.reduce(
          (run, offset, index) => (inOrder[index - 1] === offset - 1 ? run + 1 : 1),
          0,
        );
        const on = (daysLater) =>
          rules.streakOf(offsets.map(day), day(inOrder.at(-1) + daysLater)).streakCount;
        expect([on(0), on(1), on(2)]).toEqual([count, count, 0]);
      }),
    );
  }
  if (zone) process.env.TZ = zone;
  else delete process.env.TZ;
});

test('flying from Tokyo to Los Angeles, into yesterday, keeps the streak', () => {
  expect(rules.streakOf([day(0), day(1), day(2), day(1)], day(1)).streakCount).toBe(3);
});

test('rounding a position never hides a landmark within 2 km', () => {
  const margin = rules.NEARBY_QUERY_RADIUS_M - rules.NEARBY_RADIUS_M;
  fc.assert(fc.property(point, (at) => rules.distanceM(at, rules.coarsen(at)) <= margin));
  expect(rules.distanceM({ lat: 0, lon: 179.995 }, { lat: 0, lon: -179.995 })).toBeCloseTo(1112, 0);
});

test('a duel code is read however it is typed, and a duel has at most one winner', () => {
  const code = fc.string({ unit: fc.constantFrom(...rules.DUEL_CODE_ALPHABET), minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(code, (text) =>
      [
        text.toLowerCase(),
        ` ${text.slice(0, 4)}-${text.slice(4)}\n`,
        `https://example.org/duel/${text}?a=b`,
      ].every((typed) => rules.parseDuelCode(typed) === text),
    ),
  );
  const result = fc.record({ score: fc.nat(5), timeMs: fc.nat(3) });
  fc.assert(fc.property(result, result, (a, b) => !(rules.beats(a, b) && rules.beats(b, a))));
  expect(rules.beats({ score: 3, timeMs: 1 }, { score: 3, timeMs: 2 })).toBe(true);
});
