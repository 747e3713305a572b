import type { Session, SessionRequest } from '@city-stories/contract';
import type { AxiosRequestConfig } from 'axios';
import { secrets } from '../platform/secrets';
import { Failure, failureCodeOf } from './failure';
import { send } from './http';

type Credentials = Pick<Session, 'token' | 'deviceSecret'>;

interface SessionOwner {
  /** What a new account starts with. */
  profile(): SessionRequest;
  /** The server no longer had the account, and a new one stands in its place. */
  onReplaced(): void;
}

const KEY = 'session.v1';

let owner: SessionOwner = { profile: () => ({}), onReplaced: () => {} };
let held: Credentials | undefined;
let signingIn: Promise<Credentials> | undefined;

export function ownSession(newOwner: SessionOwner): void {
  owner = newOwner;
}

/** An unreadable keychain is a failure, never "no account", which would make a second one. */
async function credentials(): Promise<Credentials | undefined> {
  if (held) return held;
  const stored = await secrets.read(KEY).catch(() => Promise.reject(new Failure('keychain')));
  return (held ??= stored ? (JSON.parse(stored) as Credentials) : undefined);
}

async function openSession(data: SessionRequest): Promise<Credentials> {
  const { token, deviceSecret } = await send<Session>({ method: 'POST', url: '/auth/anonymous', data });
  // A portal's empty or JSON answer must not overwrite the only key to the account.
  if (!token || !deviceSecret) throw new Failure('offline');
  await secrets
    .write(KEY, JSON.stringify({ token, deviceSecret }))
    .catch(() => Promise.reject(new Failure('keychain')));
  return (held = { token, deviceSecret });
}

async function renew({ deviceSecret }: Credentials): Promise<Credentials> {
  try {
    return await openSession({ deviceSecret });
  } catch (error) {
    if (failureCodeOf(error) !== 'account_gone') throw error;
    const fresh = await openSession(owner.profile());
    owner.onReplaced();
    return fresh;
  }
}

/** However many calls need it together, there is one sign-in. */
function signIn(refused?: Credentials): Promise<Credentials> {
  if (held && held !== refused) return Promise.resolve(held);
  signingIn ??= (refused ? renew(refused) : openSession(owner.profile())).finally(
    () => (signingIn = undefined),
  );
  return signingIn;
}

export interface Call extends AxiosRequestConfig {
  /** `optional` sends the token if there is one, and `never` keeps the call apart from the account. */
  account?: 'required' | 'optional' | 'never';
}

/** The app's one way to call the server. A 401 renews the same account, once. */
export async function call<T>({ account = 'required', ...config }: Call): Promise<T> {
  if (account === 'never') return send(config);
  const used =
    account === 'optional'
      ? await credentials().catch(() => undefined)
      : ((await credentials()) ?? (await signIn()));
  if (!used) return send(config);

  const sendAs = ({ token }: Credentials) =>
    send<T>({ ...config, headers: { Authorization: `Bearer ${token}` } });
  try {
    return await sendAs(used);
  } catch (error) {
    // With nothing held, the user has deleted their data meanwhile.
    if (failureCodeOf(error) !== 'unauthorized' || !held) throw error;
    return sendAs(await signIn(used));
  }
}

export const hasSession = async () => Boolean(await credentials());

export async function forgetSession(): Promise<void> {
  await secrets.remove(KEY);
  held = undefined;
}
