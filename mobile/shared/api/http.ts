import { ERROR_STATUS, type ErrorReply } from '@city-stories/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { SERVER_URL } from './address';
import { Failure } from './failure';

export const http = axios.create({ baseURL: SERVER_URL, timeout: 15_000, validateStatus: () => true });

let reportReach: (isReached: boolean) => void = () => {};

/** Hears after every call whether our server answered it. */
export function onReach(listener: typeof reportReach): void {
  reportReach = listener;
}

const isErrorReply = (data: unknown): data is ErrorReply => Object.hasOwn(ERROR_STATUS, Object(data).error);

/** One call, with no account. An answer that is not our server's, such as a hotel's login page, means offline. */
export async function send<T>(config: AxiosRequestConfig): Promise<T> {
  const reply = await http.request<unknown>(config).catch((error: unknown) => {
    if (axios.isCancel(error)) throw error;
  });
  const isSuccess = reply && reply.status < 300 && (reply.status === 204 || typeof reply.data === 'object');
  const refusal = isErrorReply(reply?.data) ? reply.data.error : undefined;
  reportReach(Boolean(isSuccess || refusal));
  if (!isSuccess) throw new Failure(refusal ?? 'offline');
  return reply.data as T;
}
