import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

const JSON_TYPE = 'application/json; charset=utf-8';

/** Sends JSON that is already written out, past the route's serialiser. */
export function sendJson(reply: FastifyReply, json: string | Buffer): void {
  reply.header('content-type', JSON_TYPE).send(json);
}

/** A reply that many callers get, written out and compressed once. */
export class KeptReply {
  readonly plain: Buffer;
  private gzipped?: Buffer;

  constructor(json: string) {
    this.plain = Buffer.from(json);
  }

  send(reply: FastifyReply): void {
    reply.header('vary', 'accept-encoding, authorization');
    if (!reply.request.headers['accept-encoding']?.includes('gzip')) return sendJson(reply, this.plain);
    sendJson(reply.header('content-encoding', 'gzip'), (this.gzipped ??= gzipSync(this.plain)));
  }
}

export function sendKept(reply: FastifyReply, kept: KeptReply | Promise<KeptReply>): void {
  if (kept instanceof KeptReply) return kept.send(reply);
  kept.then((ready) => ready.send(reply)).catch((error: unknown) => reply.send(error));
}
