import { createHash, randomBytes, randomInt } from 'node:crypto';
import { DUEL_CODE_ALPHABET } from '@city-stories/contract';

export const randomSecret = () => randomBytes(32).toString('base64url');

/** Letters and digits that people do not mix up. */
export const randomCode = (length: number) =>
  Array.from({ length }, () => DUEL_CODE_ALPHABET[randomInt(DUEL_CODE_ALPHABET.length)]).join('');

/** Our secrets are long and random, so a fast hash is enough to store them by. */
export const digest = (text: string) => createHash('sha256').update(text).digest('hex');
