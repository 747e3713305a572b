import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { scriptOf, type Language } from '@city-stories/contract';
import { bytesOfSeconds, secondsOfBytes } from '../audio/mp3';
import type { PhraseOrder } from '../engine/protocol';
import { loadPhonemizer } from '../text/phonemes';
import { spokenForm } from '../text/spoken';
import type { SpokenText } from '../types';
import type { Casting } from '../voices/castings';
import { PAUSE_SEC, speechSeconds } from './pacing';

/** Part of every URL. Raise it with any change to how a text is planned, pronounced or encoded. */
const RECIPE_VERSION = 2;

/** Chromium hands a download to its decoder only in whole blocks of this size. */
export const BLOCK_BYTES = 32 * 1024;

/** Sound in the first block, which must last until the second is rendered. A tag fills the rest. */
const OPENING_SEC = { piper: 1.5, kokoro: 4 };
const MIN_TAG_BYTES = 64;

/** Kokoro takes 510 symbols, and hurries well before that. */
const MAX_PHRASE_SYMBOLS = 300;

/** The espeak voice that a model was trained on, where it is not the language's plain one. */
const DIALECTS: Record<Casting['engine'], Partial<Record<Language, string>>> = {
  piper: {},
  kokoro: { en: 'en-us' },
};

export interface Recipe {
  text: SpokenText;
  lang: Language;
  casting: Casting;
}

export interface Phrase extends PhraseOrder {
  offset: number;
}

/** The layout of a file, fixed before any of it is rendered. */
export interface Plan {
  tagBytes: number;
  bytes: number;
  phrases: Phrase[];
  /** When each line of the script starts, in seconds. */
  starts: number[];
}

/** Names the audio of a recipe: the same key means the same bytes. */
export const keyOf = ({ text: { title, body, say }, lang, casting }: Recipe) =>
  createHash('sha256')
    .update(JSON.stringify([RECIPE_VERSION, lang, casting, title, body, Object.entries(say).sort()]))
    .digest('hex')
    .slice(0, 32);

/** Halves an overlong sentence at the clause, or else the word, nearest its middle. */
function phrasesOf(phonemes: string): string[] {
  if (phonemes.replaceAll('_', '').length <= MAX_PHRASE_SYMBOLS) return [phonemes];
  const middle = phonemes.length / 2;
  const nearest = (pattern: RegExp) =>
    [...phonemes.matchAll(pattern)]
      .map(({ index }) => index)
      .filter((index) => Math.abs(index - middle) < middle * 0.6)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))[0];
  const cut = nearest(/(?<=[,;:.!?…]) /g) ?? nearest(/ /g) ?? Math.floor(middle);
  return [
    phonemes.slice(0, cut).replace(/[,;:.!?…]?$/, (mark) => mark || ','),
    phonemes.slice(cut).trim(),
  ].flatMap(phrasesOf);
}

export async function planOf({ text, lang, casting }: Recipe): Promise<Plan> {
  const phonemize = await loadPhonemizer();
  const script = scriptOf(text.title, text.body, lang);
  const slots: Pick<Phrase, 'phonemes' | 'speechSec' | 'bytes' | 'offset'>[] = [];
  const starts: number[] = [];
  let audioBytes = 0;
  for (const [index, line] of script.entries()) {
    starts.push(secondsOfBytes(audioBytes));
    const sentence = phonemize(spokenForm(line.text, lang, text.say), DIALECTS[casting.engine][lang] ?? lang);
    if (!/\p{L}/u.test(sentence)) continue;
    const next = script[index + 1];
    const ending =
      index === 0 ? 'title' : !next || next.paragraph === line.paragraph ? 'sentence' : 'paragraph';
    phrasesOf(sentence.replace(/[,;:]?(?<![.!?…])$/, '.')).forEach((phonemes, part, parts) => {
      const speechSec = speechSeconds(phonemes, lang) * casting.pace;
      const bytes = bytesOfSeconds(speechSec + PAUSE_SEC[part < parts.length - 1 ? 'clause' : ending]);
      slots.push({ phonemes, speechSec, bytes, offset: audioBytes });
      audioBytes += bytes;
    });
    // This runs in the server's process, where other requests must not wait for a whole chapter.
    await setImmediate();
  }

  const openingBytes = Math.max(slots[0]?.bytes ?? 0, bytesOfSeconds(OPENING_SEC[casting.engine]));
  const tagBytes = Math.max(MIN_TAG_BYTES, BLOCK_BYTES - openingBytes);
  const phrases = slots.map((slot): Phrase => {
    const offset = tagBytes + slot.offset;
    const milestones = [];
    for (let end = BLOCK_BYTES - (offset % BLOCK_BYTES); end < slot.bytes; end += BLOCK_BYTES)
      milestones.push(end);
    return { ...slot, offset, milestones, casting, lang };
  });
  return { tagBytes, bytes: tagBytes + audioBytes, phrases, starts };
}
