import type { Place, ScriptLine, Track } from '@city-stories/contract';
import type { Recording } from './types';

/** After a break this long, the sentence starts again. */
export const REWIND_AFTER_MS = 60_000;
/** This close to the end, a chapter has been played out. */
export const END_MARGIN_SEC = 1.5;
/** Engines land a few milliseconds short of where they were sent. */
const LANDING_SEC = 0.05;

export const sentenceAt = ({ starts }: Track, positionSec: number) =>
  Math.max(0, starts.filter((start) => start <= positionSec + LANDING_SEC).length - 1);

export const startOfSentence = ({ starts }: Track, sentence: number) =>
  sentence > 0 ? (starts[Math.min(sentence, starts.length - 1)] ?? 0) : 0;

export const isPlayedOut = ({ positionSec, durationSec }: Pick<Place, 'positionSec' | 'durationSec'>) =>
  durationSec > 0 && positionSec >= durationSec - END_MARGIN_SEC;

/** The same spot in another language. Translations keep their paragraphs but may cut sentences differently. */
export function matchingSentence(from: ScriptLine[], sentence: number, to: ScriptLine[]): number {
  const linesOf = (script: ScriptLine[]) =>
    script.flatMap(({ paragraph }, index) => (paragraph === from[sentence]?.paragraph ? [index] : []));
  const [before, after] = [linesOf(from), linesOf(to)];
  const share = before.indexOf(sentence) / before.length;
  return after[Math.floor(share * after.length + 1e-9)] ?? Math.min(sentence, to.length - 1);
}

/** The exact second if this is the same audio and the break was short; else the start of the sentence. */
export function resumePoint(place: Place, { lang, voiceId }: Recording, track: Track, now: number): number {
  const isSameVoice = place.lang === lang && place.voiceId === voiceId;
  const isSameAudio = isSameVoice && Math.abs(place.durationSec - track.durationSec) < 0.5;
  // A place that was saved before the timings arrived names no sentence.
  const sentence = place.sentence || (isSameVoice ? sentenceAt(track, place.positionSec) : 0);
  return isSameAudio && now - place.at < REWIND_AFTER_MS
    ? place.positionSec
    : startOfSentence(track, sentence);
}
