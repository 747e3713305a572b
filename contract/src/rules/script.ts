import type { Language } from '../vocabulary';

export interface ScriptLine {
  text: string;
  /** -1 for the title. */
  paragraph: number;
}

const setOf = (words: string) => new Set(words.split(' '));

/** Abbreviations that lead into a name or a number, and so end no sentence. */
const LEAD_INS: Record<Language, Set<string>> = {
  en: setOf('Mr Mrs Ms Dr Prof St Sts Mt Ft Gen Col Capt Lt Rev Fr Sgt c ca vs e.g i.e approx'),
  es: setOf('Sr Sra Srta Sres Dr Dra Dña Sto Sta Av Avda Gral núm aprox ej s h a d'),
  fr: setOf('MM Dr St Ste av apr ap env cf ex bd'),
  de: setOf('St Dr Prof Hl hl Nr Hr Fr ca bzw sog vgl geb Mio Mrd v n z u d'),
  it: setOf('Sig Dott Prof SS Mons sig dott prof ca es sec a d'),
};

/** Abbreviations that can close a sentence, as can a lone capital: "Baker St.", "Charles V.", "19 a. C.". */
const MAY_CLOSE = /^(St|Jr|Sr|Ave|Rd|Co|Chr|Jh|Str|etc|usw|UU|J\.-C|[ad]\.C|[ap]\.m|(\p{Lu}\.)*\p{Lu})$/u;

/** Words that are capitalised only at the start of a sentence. */
const OPENERS: Record<Language, Set<string>> = {
  en: setOf(
    'A After An And As At Before But By Each Even Every For From He Her Here His I If In It Its Later Look Many ' +
      'Most No Now On One Only She So Some That The Their Then There These They This Those Today Under We What ' +
      'When While With Yet You',
  ),
  es: setOf(
    'A Al Allí Aquí Así Cada Como Con Cuando De Desde Después El En Era Es Esa Ese Esta Este Fue Hoy La Las Lo Los ' +
      'Luego Más No Para Pero Por Se Según Si Sin Su Sus Un Una Y Él',
  ),
  fr: setOf(
    'Alors Après Au Aujourd Aux Avec C Ce Cela Ces Cette D Dans Depuis Des Elle Elles En Et Ici Il Ils L La Le Les ' +
      'Leur Mais On Plus Pour Puis Quand Sa Selon Ses Si Son Sur Un Une Vous À',
  ),
  de: setOf(
    'Aber Als Am An Auch Auf Aus Bei Bis Da Damals Danach Dann Das Dem Den Der Die Diese Dieser Dieses Doch Dort ' +
      'Du Ein Eine Einen Er Erst Es Für Heute Hier Ihr Ihre Im In Man Mit Nach Noch Nur Schon Sein Seine Seit Sie ' +
      'So Später Um Und Unter Vom Von Vor Was Weil Wenn Wer Wie Zu Zum Zur',
  ),
  it: setOf(
    'A Al Alla Anche Con Così Da Dal Dopo E Era Fu Gli I Il In L La Le Lo Lì Ma Nel Nella Non Oggi Ogni Per Poi ' +
      'Quando Questa Questo Qui Se Secondo Si Un Una È',
  ),
};

/** After these, a German number with a dot is an ordinal: "im 14. Jahrhundert", but "bis 1975. Männer kamen". */
const BEFORE_ORDINAL =
  /(^|\P{L})(am|im|vom|zum|zur|beim|ins|ans|d(er|ie|as|em|en|es)|(sein|ihr|ein|jed|dies)(e[mnrs]?)?|(früh|spät)e[nrs]?) $/iu;
const AFTER_ORDINAL =
  /^(Jahrhundert|Jahrtausend|Jh|Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember)/;

/** Closing marks, with French spacing, up to the space before what could open a sentence. */
const CANDIDATE_END =
  /([.!?…]+)((?:[”’“‘"')\]»«]|\s»(?=\s))*)\s+(?=(?:[«»“„‘"'¿¡([—–]\s?)*([\p{Lu}\d][\p{L}\d]*))/gu;

/** Whether a full stop between `before` and the word `next` closes a sentence. */
function closesSentence(before: string, next: string, after: string, lang: Language): boolean {
  const word = /[\p{L}\p{M}\d.-]*$/u.exec(before.slice(-40))![0];
  const earlier = before.slice(-40, -word.length);
  const opensSentence = OPENERS[lang].has(next) && after[next.length] !== '.';
  if (lang === 'de' && /^\d{1,3}$/.test(word)) {
    return opensSentence || !(BEFORE_ORDINAL.test(earlier) || AFTER_ORDINAL.test(next));
  }
  if (lang === 'de' && /^[IVX]{2,}$/.test(word)) return opensSentence;
  // Only German capitalises the noun that may follow a monarch or an era.
  if (lang !== 'de' && /^[IVX]$/.test(word) && /(\p{Lu}\p{Ll}+|siglos?|secolo)\s$/u.test(earlier))
    return true;
  if (lang !== 'de' && /(^|\s)([ad]\.\s?|J\.-)C$/.test(earlier + word)) return true;
  if (MAY_CLOSE.test(word)) return opensSentence;
  return !LEAD_INS[lang].has(word);
}

/** Splits at the spaces between sentences. Hermes has no Intl.Segmenter, which also breaks after "St." and "14.". */
export function splitSentences(paragraph: string, lang: Language): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: gap, 1: marks, 2: closers, 3: next = '', index } of paragraph.matchAll(CANDIDATE_END)) {
    const end = index + gap.length;
    const isBareStop = marks === '.' && !closers;
    if (isBareStop && !closesSentence(paragraph.slice(start, index), next, paragraph.slice(end), lang))
      continue;
    sentences.push(paragraph.slice(start, end));
    start = end;
  }
  return [...sentences, paragraph.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}

/** What the Reader highlights and the voice speaks, line for line: the title, then each sentence. */
export function scriptOf(title: string, body: string, lang: Language): ScriptLine[] {
  const sentences = body
    .split(/\n\s*\n/)
    .filter((text) => text.trim())
    .flatMap((text, paragraph) => splitSentences(text, lang).map((text) => ({ text, paragraph })));
  return [{ text: title, paragraph: -1 }, ...sentences];
}
