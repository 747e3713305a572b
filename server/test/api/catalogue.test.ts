import { cityDetail, cityList, dailyStory, nearbyReply, story } from '@city-stories/contract/schemas';
import { expect, test, vi } from 'vitest';
import { chooseDaily } from '../../src/daily/choose';
import { generatedChapters, generatedCities } from '../../src/db/schema';
import { dateIn } from '../support/client';
import { FIRST_TWELVE, makeSite, runCommand, EDITOR_SECRET } from '../support/server';
import { useServer } from './shared';

const server = useServer({}, makeSite({ cities: [...FIRST_TWELVE, 'munich'] }));
const search = async (q) =>
  (await server.guest.get(`/cities?q=${encodeURIComponent(q)}`)).cities.map(({ id }) => id);
const chapterIds = async (client, city) =>
  (await client.get(`/cities/${city}?lang=en`)).chapters.map(({ id }) => id);

test.each([
  ['lisbon', ['lisboa', 'Lissabon', ' LISBONNE ', 'lisbn', 'lisbno', 'Olisipo', 'portugal', 'lis']],
  ['munich', ['Munchen', 'Muenchen', 'Mu\u0308nchen', 'Múnich', 'monaco di baviera']],
  ['kyoto', ['Japon', 'Giappone', 'kioto']],
  ['new-york', ['york', 'newyork', 'Nueva York', 'new york, usa', 'new yrok']],
  ['istanbul', ['İSTANBUL', 'Estambul', 'Türkei']],
  ['paris', ['paris france', 'Parigi']],
])('search finds %s first', async (id, queries) => {
  for (const query of queries) expect([query, (await search(query))[0]]).toEqual([query, id]);
});

test('search finds nothing for nonsense, and the list comes in pages', async () => {
  for (const query of ['xqzzyv', '%', '🙂', '\0']) expect(await search(query)).toEqual([]);
  const all = cityList.parse(await server.guest.get('/cities?limit=100'));
  expect(all.total).toBe(13);
  expect((await server.guest.get('/cities?limit=5&offset=10')).cities).toEqual(all.cities.slice(10));
  expect(await server.guest.get('/cities?limit=101')).toMatchObject({
    status: 400,
    message: expect.stringMatching(/^limit/),
  });
});

test('a city comes in the language asked for, and can be read with no voice model', async () => {
  const { chapters, landmarks, landmarkStories, country } = cityDetail.parse(
    await server.guest.get('/cities/lisbon?lang=de'),
  );
  expect(chapters.map(({ kind }) => kind)).toEqual(['origins', 'food', 'hiddenGems', 'legends', 'language']);
  expect(chapters[0].body).toEqual({ de: expect.stringContaining('Lissabon') });
  expect(chapters[0].audio).toEqual({ de: {} });
  expect(landmarkStories.map(({ id }) => id)).toEqual(landmarks.map(({ storyChapterId }) => storyChapterId));
  expect(country).toEqual({ capital: 'Lissabon', currencies: ['Euro'], languages: ['Portugiesisch'] });
});

test("the first story matches an interest, and a chapter's kind beats a tag", async () => {
  const first = async (interests) =>
    story.parse(await server.guest.get(`/stories/first?interests=${interests}`)).chapter;
  expect(['food', 'legends']).toContain((await first('food,legends')).kind);
  expect((await first('art,nature,architecture,history')).kind).toBe('origins');
  for (const topic of ['architecture', 'nature', 'nightlife', 'art'])
    expect((await first(topic)).topics).toContain(topic);
});

test('a date has one story for everyone, within a window', async () => {
  const replies = await Promise.all(
    ['en', 'de', 'fr', 'it'].map((lang) => server.guest.get(`/daily?date=${dateIn(7)}&lang=${lang}`)),
  );
  expect(new Set(replies.map((reply) => dailyStory.parse(reply).chapter.id)).size).toBe(1);
  for (const days of [9, -32])
    expect((await server.guest.get(`/daily?date=${dateIn(days)}`)).status).toBe(400);
});

test('no daily story repeats within a year, though dates are asked for out of order', () => {
  const ids = Array.from({ length: 400 }, (_, index) => `city${index % 80}_kind${index}`);
  const served = [];
  for (let step = 0; step < 800; step++) {
    const date = dateIn(step % 2 ? step - 1 : step + 1);
    const chapterId = chooseDaily(date, ids, served);
    const repeats = served.filter((other) => other.chapterId === chapterId);
    for (const other of repeats)
      expect(Math.abs(Date.parse(other.date) - Date.parse(date))).toBeGreaterThan(366 * 86_400_000);
    served.push({ date, chapterId });
  }
});

test('Nearby answers from a rounded point, and no coordinate reaches a log or the database', async () => {
  const here = { lat: 38.712345, lon: -9.137654, lang: 'fr' };
  const ask = (body) => server.guest.post('/landmarks/nearby', body);
  server.logged.length = 0;
  const { landmarks } = nearbyReply.parse(await ask(here));
  expect(landmarks.map(({ id }) => id)).toContain('lisbon_carmo-convent');
  expect(landmarks.map(({ id }) => id)).not.toContain('lisbon_belem-tower');
  expect((await ask({ lat: 38.71, lon: -9.14, lang: 'fr' })).landmarks).toEqual(landmarks);
  expect((await ask({ ...here, lang: 'xx' })).status).toBe(400);
  const headers = { 'content-type': 'application/json' };
  const cut = await fetch(`${server.url}/landmarks/nearby`, {
    method: 'POST',
    headers,
    body: '{"lat":38.712345,',
  });
  expect(await cut.json()).toEqual({ error: 'invalid_request', message: 'The body is not valid JSON.' });
  vi.spyOn(server.services.reading, 'nearby').mockImplementationOnce(() => {
    throw new Error(`failed at ${here.lat}`);
  });
  expect(await ask(here)).toMatchObject({ status: 500, message: 'Something went wrong on the server.' });
  await server.guest.get('/landmarks/nearby?lat=38.712345');
  expect(server.logged).toEqual([]);
  expect(await server.everythingStored()).not.toMatch(/38\.71|-9\.1[34]/);
});

test('a reported curated chapter is hidden from the reporter alone, until an editor decides', async () => {
  const user = await server.signUp();
  const editor = (...args) => runCommand(['editor', '--server', server.url, ...args], { EDITOR_SECRET });
  await chapterIds(user, 'rome');
  expect((await user.post('/chapters/rome_food/report', { reason: 'wrong\0\u001b[2J year' })).status).toBe(
    204,
  );
  expect(await chapterIds(user, 'rome')).not.toContain('rome_food');
  expect(await chapterIds(server.guest, 'rome')).toContain('rome_food');
  expect((await user.get('/editor/flags')).status).toBe(403);
  expect((await editor('list')).output).toMatch(/flagged +reports: 1 +rome_food/);
  expect((await editor('show', 'rome_food')).output).toContain('Reported: wrong [2J year');
  await editor('remove', 'rome_food');
  expect(await chapterIds(server.guest, 'rome')).not.toContain('rome_food');
  await editor('restore', 'rome_food');
  expect(await chapterIds(user, 'rome')).toContain('rome_food');
});

test('stored cities are searched after curated ones, fall back in language, and one report hides a chapter', async () => {
  const { scene } = server.services.catalogue.get('rome').city;
  const text = { title: { en: 'Title' }, body: { en: 'Body.' }, sources: [] };
  await server.services.database.transaction(async (tx, announce) => {
    const place = { geonamesId: 1, countryCode: 'DE', lat: 1, lon: 1, scene };
    await tx.insert(generatedCities).values({ id: 'lis-1', name: { en: 'Lis' }, status: 'ready', ...place });
    await tx.insert(generatedChapters).values([
      { id: 'lis-1_food', cityId: 'lis-1', kind: 'food', ...text },
      { id: 'rome_daily_2027-01-06', cityId: 'rome', kind: 'daily', ...text },
    ]);
    for (const id of ['lis-1', 'rome']) await announce('city', id);
  });
  const user = await server.signUp();
  expect(await search('lis')).toEqual(['lisbon', 'lis-1']);
  expect((await user.get('/cities/lis-1?lang=de')).chapters[0].body).toEqual({ en: 'Body.' });
  expect((await user.post('/duels', { cityId: 'lis-1' })).error).toBe('no_quiz');
  expect(await chapterIds(user, 'rome')).toHaveLength(5);
  await user.post('/purchases', { plan: 'monthly' });
  expect((await chapterIds(user, 'rome')).at(-1)).toBe('rome_daily_2027-01-06');
  await user.post('/chapters/lis-1_food/report', { reason: 'other' });
  expect(await chapterIds(server.guest, 'lis-1')).toEqual([]);
  expect(await server.services.catalogue.findSpokenText('lis-1_food', 'en')).toBeUndefined();
});
