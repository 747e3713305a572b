import { isEntitled, NO_ENTITLEMENT, type Entitlement } from '@city-stories/contract';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { entitlementOf } from '../billing/entitlement';
import { Memo } from '../core/memo';
import { digest, randomSecret } from '../core/secrets';
import type { Database, Db } from '../db/database';
import { signedOut } from '../http/errorReplies';
import { listReportedChapterIds } from '../review/repository';
import { findUser, listTokenHashes } from './repository';

export interface Caller {
  userId: string;
  entitlement: Entitlement;
  reportedChapterIds: readonly string[];
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the hooks of `Callers`. */
    caller: Caller;
  }
}

interface KnownCaller extends Caller {
  tokenHashes: string[];
  /** Saves hashing the same token for every request. */
  verifiedHeader?: string;
}

const GUEST: Caller = { userId: '', entitlement: NO_ENTITLEMENT, reportedChapterIds: [] };
const CALLERS_KEPT = 100_000;
const BEARER = /^bearer +(([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]+)$/i;

export const isPro = ({ entitlement }: Pick<Caller, 'entitlement'>) => isEntitled(entitlement, Date.now());

/** The user's id comes first, so that one announcement drops all that is remembered of their tokens. */
export const newToken = (userId: string) => `${userId}.${randomSecret()}`;

async function loadCaller(db: Db, userId: string): Promise<KnownCaller | undefined> {
  const user = await findUser(db, userId);
  if (!user) return undefined;
  return {
    userId,
    entitlement: entitlementOf(user.bought),
    reportedChapterIds: await listReportedChapterIds(db, userId),
    tokenHashes: await listTokenHashes(db, userId),
  };
}

/** Turns bearer tokens into `request.caller`, from memory where it can. Both members are `onRequest` hooks. */
export class Callers {
  private readonly known: Memo<KnownCaller>;

  constructor(database: Database) {
    this.known = new Memo((userId) => loadCaller(database.db, userId), CALLERS_KEPT);
    database.watch('user', (userId) => this.known.forget(userId));
  }

  readonly required = (request: FastifyRequest, _reply: FastifyReply, done: HookHandlerDoneFunction) => {
    const header = request.headers.authorization ?? '';
    const [, token, userId] = BEARER.exec(header) ?? [];
    if (!token || !userId) return done(signedOut());
    const admit = (caller: Caller) => {
      request.caller = caller;
      done();
    };
    const remembered = this.known.peek(userId);
    if (remembered?.verifiedHeader === header) return admit(remembered);
    this.verify(userId, digest(token)).then(
      (caller) => admit(Object.assign(caller, { verifiedHeader: header })),
      done,
    );
  };

  /** No token reads as a free user; a bad one is refused. */
  readonly optional = (request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction) => {
    if (request.headers.authorization !== undefined) return this.required(request, reply, done);
    request.caller = GUEST;
    done();
  };

  private async verify(userId: string, tokenHash: string): Promise<KnownCaller> {
    // The token may have come from another server a moment before its announcement.
    if (this.known.peek(userId)?.tokenHashes.includes(tokenHash) === false) this.known.forget(userId);
    const caller = await this.known.get(userId);
    if (!caller?.tokenHashes.includes(tokenHash)) throw signedOut();
    return caller;
  }
}
