import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Language } from '@city-stories/contract';
import { Refusal } from '../../core/errors';

/** A premium URL lasts to the end of the epoch after its own: between 12 and 24 hours. */
const EPOCH_SEC = 12 * 3600;

export const urlEpoch = () => Math.floor(Date.now() / 1000 / EPOCH_SEC);
export const premiumExpiry = () => (urlEpoch() + 2) * EPOCH_SEC;

/** What a URL lets its holder hear. */
export interface Grant {
  key: string;
  /** Empty for the voice's preview. */
  chapter: string;
  lang: Language;
  voice: string;
  /** Unix time, or 0 for never. */
  expires: number;
}

const FIELDS = ['chapter', 'lang', 'voice', 'expires'] as const;

export type GrantQuery = Partial<Record<(typeof FIELDS)[number] | 'sig', string>>;

export function createSigner(secret: Buffer) {
  const signatureOf = (key: string, query: GrantQuery) =>
    createHmac('sha256', secret)
      .update(JSON.stringify(['audio', key, ...FIELDS.map((field) => query[field])]))
      .digest('base64url')
      .slice(0, 22);

  return {
    urlOf({ key, chapter, lang, voice, expires }: Grant): string {
      const query = { chapter, lang, voice, expires: String(expires) };
      return `/audio/${key}.mp3?${new URLSearchParams({ ...query, sig: signatureOf(key, query) })}`;
    },

    /** Nothing of a request is used, least of all in a path, unless we signed it. */
    verify(key: string, query: GrantQuery): Grant {
      const [given, expected] = [Buffer.from(query.sig ?? ''), Buffer.from(signatureOf(key, query))];
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
        throw new Refusal('forbidden', 'This audio link is not valid.');
      }
      const expires = Number(query.expires);
      if (expires && expires * 1000 < Date.now()) {
        throw new Refusal('forbidden', 'This audio link has expired. Load the chapter again.');
      }
      return { key, chapter: query.chapter!, lang: query.lang as Language, voice: query.voice!, expires };
    },
  };
}
