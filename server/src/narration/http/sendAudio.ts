import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { Refusal } from '../../core/errors';
import { secondsOfBytes } from '../audio/mp3';
import { BLOCK_BYTES } from '../render/plan';
import type { Render } from '../render/render';
import type { WholeAudio } from '../render/shelf';

const FASTEST_PLAYBACK = 2;

/** The bytes to send, both ends included. Several ranges, or one of another render, get the whole file. */
function spanOf({ headers }: FastifyRequest, reply: FastifyReply, size: number, etag: string) {
  const ranges = headers.range && (headers['if-range'] ?? etag) === etag && parseRange(size, headers.range);
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal('range_not_satisfiable', `The file has ${size} bytes.`);
  }
  const range = typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 && ranges[0];
  const { start, end } = range || { start: 0, end: size - 1 };
  const describe = (cacheControl: string) => {
    if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
    return reply.headers({
      'content-type': 'audio/mpeg',
      'content-length': end - start + 1,
      'accept-ranges': 'bytes',
      'cache-control': cacheControl,
      etag,
    });
  };
  return { start, end, describe };
}

export function sendWhole(
  request: FastifyRequest,
  reply: FastifyReply,
  audio: WholeAudio,
  cacheControl: string,
) {
  const { start, end, describe } = spanOf(request, reply, audio.track.bytes, `"${audio.renderId}"`);
  const body = request.method === 'HEAD' ? Readable.from([]) : createReadStream(audio.path, { start, end });
  return describe(cacheControl).send(body);
}

/** Sends a file of known size as it is rendered. If the render fails, the connection is cut short of that size. */
export async function sendGrowing(request: FastifyRequest, reply: FastifyReply, render: Render) {
  const { start, end, describe } = spanOf(request, reply, render.plan.bytes, `"${render.renderId}"`);
  if (request.method === 'HEAD') return describe('no-store').send(Readable.from([]));

  const hangUp = new AbortController();
  reply.raw.once('close', () => hangUp.abort());
  if (reply.raw.destroyed) hangUp.abort();
  const askedAt = performance.now();
  const firstSound = Math.max(start, render.plan.tagBytes);
  // A player that has sought reads on into the next block before it starts.
  const playsFrom = start === 0 ? firstSound : start + BLOCK_BYTES;
  const read = async (offset: number) => {
    // It has use only for whole blocks, and runs out when it has played those that it holds.
    const heldSec = secondsOfBytes(Math.max(0, offset - (offset % BLOCK_BYTES) - playsFrom));
    const bytes = await render.read(offset, askedAt + (1000 * heldSec) / FASTEST_PLAYBACK, hangUp.signal);
    return bytes.subarray(0, end + 1 - offset);
  };

  try {
    // Once the headers are out, a failure can no longer be explained.
    if (firstSound <= end) await read(firstSound);
  } catch (error) {
    if (hangUp.signal.aborted) return reply.hijack();
    throw error;
  }
  async function* chunks() {
    for (let offset = start; offset <= end;) {
      const bytes = await read(offset);
      offset += bytes.length;
      yield bytes;
    }
  }
  return describe('no-store').send(Readable.from(chunks()));
}
