import { expect, test } from 'vitest';
import { skipDays, useServer } from './shared';

const server = useServer();

const rightAnswers = () =>
  server.services.catalogue.get('lisbon').quiz.map(({ correctIndex }) => correctIndex);
const entryOf = (score, timeMs = 9000) => ({
  answers: rightAnswers().map((right, index) => (index < score ? right : (right + 1) % 4)),
  timeMs,
});
const xpOf = async (player) => (await player.get('/me')).user.xp;

async function challenge(score, creator?) {
  creator ??= await server.signUp();
  const created = await creator.post('/duels', { cityId: 'lisbon' });
  const path = `/duels/${created.duel.code}`;
  if (score !== undefined) await creator.post(`${path}/entries`, entryOf(score));
  return { creator, created, path, entries: `${path}/entries` };
}

test("answers and the rival's score stay hidden until you submit; then both players see both", async () => {
  const { creator, created, path, entries } = await challenge(3);
  const [friend, latecomer] = [await server.signUp(), await server.signUp()];
  const early = [created, await friend.get(path.toLowerCase())];
  expect(await friend.post(entries, entryOf(4))).toMatchObject({
    duel: {
      status: 'completed',
      role: 'invitee',
      questions: rightAnswers().map((correctIndex) => ({ correctIndex })),
    },
    entries: [
      { mine: true, score: 4, won: true },
      { mine: false, score: 3, won: false },
    ],
  });
  for (const reply of [...early, await latecomer.get(path)]) {
    expect(reply.duel.questions).toHaveLength(5);
    expect(JSON.stringify(reply)).not.toMatch(/correctIndex|"score"|"answers"/);
  }
  expect((await creator.get('/duels')).duels).toMatchObject([
    { duel: { status: 'completed', role: 'creator' } },
  ]);
  expect((await latecomer.get('/duels')).duels).toEqual([]);
  expect([await xpOf(creator), await xpOf(friend)]).toEqual([15, 45]);
});

test('invitees who finish at once leave one completed duel, with XP paid once', async () => {
  const { entries } = await challenge(0);
  const friends = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const replies = await Promise.all(
    [...friends, ...friends].map((friend) => friend.post(entries, entryOf(5))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  expect((await Promise.all(friends.map(xpOf))).sort()).toEqual([0, 0, 50]);
});

test('the faster time breaks a tie, also when the creator answers last, and a question pays once', async () => {
  const { creator } = await challenge(2);
  const { entries } = await challenge(undefined, creator);
  await (await server.signUp()).post(entries, entryOf(3, 5000));
  expect((await creator.post(entries, entryOf(3, 4000))).entries[0]).toMatchObject({ mine: true, won: true });
  expect(await xpOf(creator)).toBe(15 + 25);
});

test('each kind of unusable code has its own error', async () => {
  const [used, forgotten] = [await challenge(1), await challenge(1)];
  const [friend, other] = [await server.signUp(), await server.signUp()];
  const errorOf = async (player, path) => (await player.post(path, entryOf(1))).error;
  expect(await errorOf(used.creator, used.entries)).toBe('own_duel');
  await friend.post(used.entries, entryOf(1));
  expect(await errorOf(friend, used.entries)).toBe('already_answered');
  expect(await errorOf(other, used.entries)).toBe('duel_taken');
  expect(await errorOf(other, '/duels/ABC/entries')).toBe('invalid_code');
  expect(await errorOf(other, '/duels/22222222/entries')).toBe('duel_not_found');
  skipDays(7.01);
  expect(await errorOf(other, forgotten.entries)).toBe('duel_expired');
  expect(await other.get(forgotten.path)).toMatchObject({ status: 200, duel: { status: 'expired' } });
});
