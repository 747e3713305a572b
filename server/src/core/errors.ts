import type { ErrorCode } from '@city-stories/contract';

/** A request that cannot be met. Its message goes to the caller; its code decides the HTTP status. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

/** Something that the operator must put right. The command prints the message, with no stack. */
export class OperatorError extends Error {}
