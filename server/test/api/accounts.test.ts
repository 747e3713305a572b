import { account } from '@city-stories/contract/schemas';
import { expect, test } from 'vitest';
import { clientOf, eventOf } from '../support/client';
import { skipDays, useServer } from './shared';

const server = useServer();

test('a device secret renews the same account, and neither it nor a token is stored', async () => {
  const user = await server.signUp({ language: 'de', interests: ['food'], timezone: 'Europe/Berlin' });
  await user.get('/me');
  const renewed = await server.guest.post('/auth/anonymous', { deviceSecret: user.deviceSecret });
  expect(renewed.user).toMatchObject({ id: user.id, language: 'de', interests: ['food'] });
  for (const token of [user.token, renewed.token]) {
    expect(account.parse(await clientOf(server.url, token).get('/me')).user.id).toBe(user.id);
  }
  const stored = await server.everythingStored();
  for (const secret of [user.deviceSecret, user.token.split('.')[1]]) expect(stored).not.toContain(secret);
  expect(await server.guest.post('/auth/anonymous', { deviceSecret: 'x' })).toMatchObject({
    status: 401,
    error: 'account_gone',
  });
});

test("one user's secret does not open another's account", async () => {
  const [a, b] = [await server.signUp(), await server.signUp()];
  await b.get('/me');
  for (const token of [a.token.replace(a.id, b.id), b.id, 'nonsense']) {
    for (const path of ['/me', '/cities']) {
      expect(await clientOf(server.url, token).get(path)).toMatchObject({
        status: 401,
        error: 'unauthorized',
      });
    }
  }
  await a.put('/me/favourites/rome');
  await a.patch('/me', { id: b.id, language: 'it', isPro: true, duelXp: 99 });
  expect(await b.get('/me')).toMatchObject({ user: { language: 'en' }, favourites: [] });
  expect((await a.get('/me')).user).toMatchObject({ id: a.id, language: 'it', isPro: false, xp: 0 });
});

test('preferences change one at a time, and favourites come newest first', async () => {
  const user = await server.signUp({ language: 'fr' });
  expect((await user.patch('/me', { notifyHour: 8 })).user).toMatchObject({ language: 'fr', notifyHour: 8 });
  expect(await user.patch('/me', {})).toMatchObject({ status: 200 });
  expect((await user.patch('/me', { timezone: 'Mars/Olympus' })).message).toMatch(
    /^timezone: must be a time zone/,
  );
  for (const city of ['rome', 'paris', 'kyoto', 'rome']) {
    skipDays(0.001);
    expect((await user.put(`/me/favourites/${city}`)).status).toBe(204);
  }
  await user.delete('/me/favourites/paris');
  expect((await user.get('/me')).favourites).toEqual(['kyoto', 'rome']);
  expect(await user.put('/me/favourites/atlantis')).toMatchObject({ error: 'city_not_found' });
});

test('delete data leaves no row of the user, ends their token, and spares their rival and restore code', async () => {
  const [user, rival] = [await server.signUp(), await server.signUp()];
  const entry = { answers: [1, 2, 3, 2, 0], timeMs: 5 };
  const { restoreCode } = await user.post('/purchases', { plan: 'lifetime' });
  await user.post('/progress', eventOf('rome_food'));
  await user.put('/me/favourites/rome');
  await user.post('/chapters/rome_legends/report', { reason: 'my own words' });
  const open = (await user.post('/duels', { cityId: 'rome' })).duel.code;
  const { code } = (await user.post('/duels', { cityId: 'lisbon' })).duel;
  for (const player of [user, rival]) await player.post(`/duels/${code}/entries`, entry);
  expect(await server.everythingStored()).toContain(user.id);

  expect((await user.delete('/me')).status).toBe(204);
  expect(await server.everythingStored()).not.toMatch(new RegExp(`${user.id}|my own words|${open}`));
  expect((await user.get('/cities')).status).toBe(401);
  expect((await server.guest.post('/auth/anonymous', { deviceSecret: user.deviceSecret })).error).toBe(
    'account_gone',
  );
  expect((await rival.get('/duels')).duels).toMatchObject([
    { duel: { status: 'completed' }, entries: [{ mine: true }] },
  ]);
  expect((await rival.post('/purchases/restore', { restoreCode })).entitlement.plan).toBe('lifetime');
});

test('an account gets one trial, which lapses after seven days', async () => {
  const user = await server.signUp();
  const trialDays = async () => (await user.get('/plans')).plans.map((offer) => offer.trialDays);
  expect(await trialDays()).toEqual([0, 7, 0]);
  const { entitlement } = await user.post('/purchases', { plan: 'annual' });
  expect(entitlement).toMatchObject({ plan: 'annual', inTrial: true });
  expect((await user.post('/purchases', { plan: 'annual' })).entitlement).toEqual(entitlement);
  skipDays(7.01);
  expect(await user.get('/me')).toMatchObject({ user: { isPro: false }, entitlement: { plan: 'none' } });
  expect(await trialDays()).toEqual([0, 0, 0]);
  expect((await user.post('/purchases', { plan: 'annual' })).entitlement.inTrial).toBe(false);
});

test('a restore code works as people type it, and nothing shortens a lifetime plan', async () => {
  const [buyer, newPhone] = [await server.signUp(), await server.signUp()];
  const monthly = await buyer.post('/purchases', { plan: 'monthly' });
  await buyer.post('/purchases', { plan: 'lifetime' });
  expect((await buyer.post('/purchases/restore', monthly)).entitlement.plan).toBe('lifetime');
  const { restoreCode } = await buyer.post('/purchases', { plan: 'monthly' });
  const typed = ` ${restoreCode.toLowerCase().replace('-', ' ').replace('-', '')}\n`;
  expect(await newPhone.post('/purchases/restore', { restoreCode: typed })).toMatchObject({
    restoreCode,
    entitlement: { plan: 'lifetime' },
  });
  expect((await newPhone.get('/me')).user.isPro).toBe(true);
  expect((await newPhone.post('/purchases/restore', { restoreCode: 'AAAA' })).error).toBe(
    'restore_not_found',
  );
});

test('one guest over a limit leaves the rest of the hotel alone, and is let back in', async () => {
  const guests = await Promise.all(Array.from({ length: 200 }, () => server.signUp()));
  const guess = (guest) => guest.post('/purchases/restore', { restoreCode: 'AAAA' });
  for (let tries = 0; tries < 30; tries++) expect((await guess(guests[0])).status).toBe(404);
  const refused = await guess(guests[0]);
  expect(refused).toMatchObject({ status: 429, error: 'rate_limited' });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  for (const guest of guests.slice(1)) expect((await guess(guest)).status).toBe(404);
  skipDays(1 / 23);
  expect((await guess(guests[0])).status).toBe(404);
});
