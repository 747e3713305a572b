export const DUEL_DAYS = 7;
export const DUEL_CODE_LENGTH = 8;
/** No 0, O, 1, I or L, which people mix up. */
export const DUEL_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Reads a code as people type or paste it: any case, with spaces or a hyphen, or inside its link. */
export function parseDuelCode(typed: string): string | undefined {
  const code = (/\/duel\/([^/?#\s]+)/.exec(typed)?.[1] ?? typed).replace(/[\s-]/g, '').toUpperCase();
  return code.length === DUEL_CODE_LENGTH && [...code].every((sign) => DUEL_CODE_ALPHABET.includes(sign))
    ? code
    : undefined;
}

export interface DuelResult {
  score: number;
  timeMs: number;
}

/** The higher score wins and the faster time breaks a tie. */
export const beats = (a: DuelResult, b: DuelResult) => (a.score - b.score || b.timeMs - a.timeMs) > 0;
