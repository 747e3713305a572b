import type { ErrorReply } from '@city-stories/contract';
import { OperatorError } from '../core/errors';
import { originOf, readSettings } from '../core/settings';

/** Calls an operator's route on the running server, which alone may open an embedded database. */
export async function askServer(method: string, path: string, serverUrl?: string): Promise<Response> {
  const settings = readSettings();
  if (!settings.EDITOR_SECRET) throw new OperatorError('Set EDITOR_SECRET, here and for the server.');
  const origin = (serverUrl ?? originOf(settings)).replace(/\/$/, '');
  const headers = { authorization: `Bearer ${settings.EDITOR_SECRET}` };
  const response = await fetch(origin + path, { method, headers, redirect: 'error' }).catch(() => {
    throw new OperatorError(`No server answers at ${origin}. Start it, or give its address with --server.`);
  });
  if (response.ok) return response;
  const refusal = (await response.json().catch(() => undefined)) as ErrorReply | undefined;
  throw new OperatorError(refusal?.message ?? `${origin} answered ${response.status}.`);
}
