import type { ErrorCode } from '@city-stories/contract';

/** The server's reasons, and those that only the phone can know. */
export type FailureCode =
  | ErrorCode
  | 'offline'
  | 'keychain'
  | 'stream_failed'
  | 'download_damaged'
  | 'download_stalled'
  | 'phone_full'
  | 'generation_failed'
  | 'generation_slow';

export class Failure extends Error {
  constructor(readonly code: FailureCode) {
    super(code);
  }
}

/** Reads a thrown Failure and its serialised form in the store alike. */
export const failureCodeOf = (error: unknown): FailureCode =>
  (error as { code?: FailureCode } | undefined)?.code ?? 'internal';
