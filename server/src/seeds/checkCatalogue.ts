import { LANGUAGES, type Language } from '@city-stories/contract';
import { checkCity } from './checkCity';
import { ANSWER_LETTERS } from './format';
import { passagesOf, wordsOf } from './passages';
import { listCityIds, readCity, type Mistake, type ReadSeed } from './read';

const LONG_PHRASE_WORDS = 10;
/** Shorter sentences, such as "Look up.", are everyone's. */
const SHORTEST_OWN_SENTENCE = 6;
const MAX_ANSWER_SHARE = 0.35;
const FEWEST_ANSWERS_TO_JUDGE = 50;

const plainWords = (text: string) => wordsOf(text.toLowerCase().replace(/[^\p{L}\p{N}\s'’-]/gu, ''));

function* phrasesOf(text: string): Generator<string> {
  for (const sentence of text.split(/(?<=[.!?])\s+/)) {
    const words = plainWords(sentence);
    if (words.length >= SHORTEST_OWN_SENTENCE) yield words.join(' ');
  }
  const words = plainWords(text);
  for (let start = 0; start + LONG_PHRASE_WORDS <= words.length; start++) {
    yield words.slice(start, start + LONG_PHRASE_WORDS).join(' ');
  }
}

function* repeatsAcrossCities(cities: ReadSeed[], lang: Language): Generator<Mistake> {
  const firstUse = new Map<string, string>();
  for (const { seed, blame } of cities) {
    for (const { path, text } of passagesOf(seed.text[lang])) {
      const phrases = [...phrasesOf(text)];
      const repeat = phrases.find((phrase) => (firstUse.get(phrase) ?? seed.id) !== seed.id);
      if (repeat) yield blame(lang, path, `"${repeat}" also stands in ${firstUse.get(repeat)}`);
      for (const phrase of phrases) if (!firstUse.has(phrase)) firstUse.set(phrase, seed.id);
    }
  }
}

function* twinCities(cities: ReadSeed[]): Generator<Mistake> {
  const owners = new Map<number, string>();
  for (const { seed, blame } of cities) {
    const owner = owners.get(seed.facts.geonamesId);
    if (owner) yield blame('city', ['geonamesId'], `${owner} has the same id`);
    owners.set(seed.facts.geonamesId, seed.id);
  }
}

function* bunchedAnswers(cities: ReadSeed[]): Generator<Mistake> {
  const answers = cities.flatMap(({ seed }) => seed.facts.answers);
  if (answers.length < FEWEST_ANSWERS_TO_JUDGE) return;
  for (const letter of ANSWER_LETTERS) {
    const share = answers.filter((answer) => answer === letter).length / answers.length;
    const city = cities.findLast(({ seed }) => seed.facts.answers.includes(letter));
    if (city && share > MAX_ANSWER_SHARE) {
      yield city.blame(
        'city',
        ['answers'],
        `${Math.round(share * 100)}% of all right answers are bunched on ${letter}`,
      );
    }
  }
}

/** Checks the named cities, each by itself and against one another. */
export function checkCatalogue(citiesDir: string, ids = listCityIds(citiesDir)) {
  const results = ids.map((id) => readCity(citiesDir, id));
  const cities = results.flatMap(({ read }) => read ?? []);
  const mistakes = [
    ...results.flatMap((result) => result.mistakes),
    ...cities.flatMap(checkCity),
    ...LANGUAGES.flatMap((lang) => [...repeatsAcrossCities(cities, lang)]),
    ...twinCities(cities),
    ...bunchedAnswers(cities),
  ];
  return { seeds: cities.map(({ seed }) => seed), mistakes };
}
