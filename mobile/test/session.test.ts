import { http } from '@/shared/api/http';
import { call, forgetSession, ownSession } from '@/shared/api/session';
import { secrets } from '@/shared/platform/secrets';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const OLD = { token: 'expired', deviceSecret: 'mine' };
const onReplaced = jest.fn();
const signIn = jest.fn();
const stored = async () => JSON.parse(await secrets.read('session.v1'));
const session = (deviceSecret) => ({ status: 200, data: { token: 'fresh', deviceSecret } });

http.defaults.adapter = async ({ url, data, headers }) => {
  if (url === '/auth/anonymous') return signIn(JSON.parse(data));
  return headers.Authorization === 'Bearer fresh'
    ? { status: 200, data: { ok: true } }
    : { status: 401, data: { error: 'unauthorized' } };
};

beforeEach(async () => {
  jest.resetAllMocks();
  await forgetSession();
  await secrets.write('session.v1', JSON.stringify(OLD));
  ownSession({ profile: () => ({}), onReplaced });
  signIn.mockResolvedValue(session('mine'));
});

test('many 401s renew the same account once', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => call({ url: '/me' })));
  expect(replies).toEqual(Array(20).fill({ ok: true }));
  expect(signIn.mock.calls).toEqual([[{ deviceSecret: 'mine' }]]);
});

test.each([
  ['a network error', () => Promise.reject(new Error('Network Error'))],
  ["a portal's login page", () => ({ status: 200, data: '<html>Sign in</html>' })],
  ["a portal's 401", () => ({ status: 401, data: '<html>Sign in</html>' })],
  ["a portal's JSON", () => ({ status: 200, data: { captive: true } })],
  ["a portal's empty answer", () => ({ status: 204, data: '' })],
])('%s during renewal keeps the account', async (_name, answer) => {
  signIn.mockImplementationOnce(answer);
  await expect(call({ url: '/me' })).rejects.toMatchObject({ code: 'offline' });
  expect(await stored()).toEqual(OLD);
  expect(await call({ url: '/me' })).toEqual({ ok: true });
  expect(signIn).toHaveBeenLastCalledWith({ deviceSecret: 'mine' });
  expect(onReplaced).not.toHaveBeenCalled();
});

test("a new account is made only on the server's word that the old one is gone", async () => {
  signIn.mockResolvedValueOnce({ status: 410, data: { error: 'account_gone' } });
  signIn.mockResolvedValueOnce(session('new'));
  await call({ url: '/me' });
  expect((await stored()).deviceSecret).toBe('new');
  expect(onReplaced).toHaveBeenCalledTimes(1);
});

test('an unreadable keychain makes no second account', async () => {
  const read = jest.spyOn(secrets, 'read').mockRejectedValue(new Error('locked'));
  await expect(call({ url: '/me' })).rejects.toMatchObject({ code: 'keychain' });
  read.mockRestore();
  expect(signIn).not.toHaveBeenCalled();
});
