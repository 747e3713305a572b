/** A stretch of a chapter, as fractions of its length, so that it holds for any voice. */
export type Span = [from: number, to: number];

export const FINISHED_AT = 0.9;

/** Adds a span, keeping the list sorted and free of overlaps. */
export function withSpan(spans: Span[], [from, to]: Span): Span[] {
  const touching = spans.filter(([start, end]) => start <= to && end >= from);
  return [
    ...spans.filter(([, end]) => end < from),
    [Math.min(from, ...touching.map(([start]) => start)), Math.max(to, ...touching.map(([, end]) => end))],
    ...spans.filter(([start]) => start > to),
  ];
}

export const shareHeard = (spans: Span[]) => spans.reduce((sum, [from, to]) => sum + to - from, 0);

/** Status reports are this much out of step with the clock at most. */
const JITTER_SEC = 0.75;

/** Whether playing alone can explain a move. A jump, as from the lock screen, is a seek and earns nothing. */
export const isPlayedThrough = (movedSec: number, elapsedMs: number, rate: number) =>
  movedSec > 0 && movedSec <= (elapsedMs / 1000) * rate + JITTER_SEC;
