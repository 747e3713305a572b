import { distanceM, LANGUAGES, type Language } from '@city-stories/contract';
import { francAll } from 'franc-min';
import { isCountryCode } from '../catalogue/countries';
import { passagesOf, wordsOf, type Passage } from './passages';
import type { Mistake, ReadSeed } from './read';

const WORD_RANGE = { chapter: [100, 160], landmark: [50, 90] } as const;
const MAX_LANDMARK_DISTANCE_M = 16_000;
const MAX_SAME_ANSWER = 3;
const BROCHURE_WORDS = /\b(nestled|vibrant|rich tapestry|breathtaking|must-see|bustling|world-class)\b/i;
const ISO_639_3: Record<Language, string> = { en: 'eng', es: 'spa', fr: 'fra', de: 'deu', it: 'ita' };

/** Years are the four-digit numbers written without a separator. */
const yearsOf = (text: string) =>
  [...new Set(text.match(/(?<![\d.,])\b(1\d{3}|20\d{2})(?![\d]|[.,]\d)/g))].sort().join(', ') || 'none';

const paragraphsOf = (text: string) => text.split('\n\n');

/** The likeliest language scores 1, and its neighbours up to 0.97. Local words sway a short paragraph more. */
const LEAST_SCORE = { passage: 0.98, paragraph: 0.85 };

function isInAnotherLanguage(text: string, lang: Language, threshold: number): boolean {
  const scores = francAll(text, { only: Object.values(ISO_639_3) });
  return (scores.find(([code]) => code === ISO_639_3[lang])?.[1] ?? 0) < threshold;
}

function* faultsOf({ text, form }: Passage, lang: Language, english: string): Generator<string> {
  const words = wordsOf(text).length;
  const brochureWord = BROCHURE_WORDS.exec(text)?.[0];
  if (brochureWord && lang === 'en') yield `"${brochureWord}" is a brochure word`;
  if (lang !== 'en' && words > 5 && text === english) yield 'is still in English';
  if (form === 'line') return;

  const [least, most] = WORD_RANGE[form];
  const paragraphs = paragraphsOf(text);
  if (words < least || words > most) yield `has ${words} words; it needs ${least} to ${most}`;
  if (form === 'chapter' && (paragraphs.length < 2 || paragraphs.length > 5)) yield 'needs 2 to 5 paragraphs';
  if (paragraphs.length !== paragraphsOf(english).length) yield 'has other paragraphs than the English text';
  if (/[()[\]]/.test(text)) yield 'has brackets, which cannot be heard';
  if (yearsOf(text) !== yearsOf(english)) {
    yield `has the years ${yearsOf(text)}, but the English text has ${yearsOf(english)}`;
  }
  const strays = (paragraph: string) =>
    wordsOf(paragraph).length >= 25 && isInAnotherLanguage(paragraph, lang, LEAST_SCORE.paragraph);
  if (isInAnotherLanguage(text, lang, LEAST_SCORE.passage) || paragraphs.some(strays))
    yield `does not read as ${lang}`;
}

/** Holds one well-formed city to the writing standard in docs/seeds.md. */
export function checkCity({ seed: { facts, text }, blame }: ReadSeed): Mistake[] {
  const mistakes: Mistake[] = [];
  const english = new Map(passagesOf(text.en).map((passage) => [passage.path.join(), passage.text]));

  for (const lang of LANGUAGES) {
    for (const passage of passagesOf(text[lang])) {
      for (const fault of faultsOf(passage, lang, english.get(passage.path.join()) ?? '')) {
        mistakes.push(blame(lang, passage.path, fault));
      }
    }
    text[lang].quiz.forEach(({ options }, index) => {
      if (new Set(options).size < options.length)
        mistakes.push(blame(lang, ['quiz', index], 'repeats an option'));
    });
  }
  if (!isCountryCode(facts.country))
    mistakes.push(blame('city', ['country'], 'is not the code of a country'));
  for (const [key, landmark] of Object.entries(facts.landmarks)) {
    const metres = distanceM(facts, landmark);
    if (metres > MAX_LANDMARK_DISTANCE_M) {
      mistakes.push(blame('city', ['landmarks', key], `is ${Math.round(metres / 1000)} km from the city`));
    }
  }
  if (
    facts.answers.some((letter) => facts.answers.filter((other) => other === letter).length > MAX_SAME_ANSWER)
  ) {
    mistakes.push(blame('city', ['answers'], 'the right answers are bunched on one option'));
  }
  return mistakes;
}
