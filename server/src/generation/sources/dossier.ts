import { distanceM, type CoreKind, type Language } from '@city-stories/contract';
import { countries, languages, type TCountryCode } from 'countries-list';
import type { Place } from '../../gazetteer/format';
import { countryName, type Gazetteer } from '../../gazetteer/gazetteer';
import type { CitySeed } from '../../seeds/format';
import type { Article } from './article';

export type WrittenKind = CoreKind | 'daily';

/** All that is known of a place. */
export interface Dossier {
  place: Place;
  facts: string;
  article: Article | undefined;
  /** Curated cities of the same country, nearest first. */
  nearby: CitySeed[];
}

/** What the model is given for one chapter. */
export interface Notes {
  text: string;
  sources: string[];
  /** The notes say nothing of the place itself on this subject. */
  isRegional: boolean;
}

const NEARBY_KM = 400;
/** What a region shares. Given a neighbour's legend or sight, a small model moves it to the wrong town. */
const REGIONAL_KINDS: CoreKind[] = ['food', 'language'];
const MAX_EXCERPT_LENGTH = 900;
const SUBJECTS: Record<CoreKind, RegExp> = {
  origins: /\b(founded|history|century|settle|ancient|medieval|roman)/gi,
  food: /\b(food|cuisine|dish|wine|cheese|bread|beer|specialit|specialt|cook|market)/gi,
  hiddenGems: /\b(museum|church|castle|chapel|garden|bridge|tower|cave|park|temple)/gi,
  legends: /\b(legend|myth|folklore|tradition|festival|ghost|said to)/gi,
  language: /\b(dialect|language|spoken|etymolog|name (comes|derives|means)|named (after|for))/gi,
};

function factsOf(place: Place, gazetteer: Gazetteer): string {
  const name = place.name.en;
  const land = countryName(place.countryCode, 'en');
  const country = countries[place.countryCode as TCountryCode];
  const city = gazetteer.around(place, 150).find((other) => other.place.population > place.population);
  return [
    `${name} is in ${place.region ? `${place.region}, ` : ''}${land}.`,
    place.population > 0 && `${name} has about ${place.population} inhabitants.`,
    place.elevationM && place.elevationM > 0 && `${name} lies ${place.elevationM} metres above sea level.`,
    city && `The larger town of ${city.place.name.en} is ${city.km} km away.`,
    country?.capital && `The capital of ${land} is ${country.capital}.`,
    country?.languages[0] &&
      `The languages of ${land}: ${country.languages.map((code) => languages[code].name).join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function compileDossier(
  place: Place,
  gazetteer: Gazetteer,
  curated: CitySeed[],
  article?: Article,
): Dossier {
  const km = ({ facts }: CitySeed) => distanceM(place, facts) / 1000;
  const nearby = curated
    .filter(
      (seed) =>
        seed.facts.country === place.countryCode &&
        seed.facts.geonamesId !== place.id &&
        km(seed) <= NEARBY_KM,
    )
    .sort((a, b) => km(a) - km(b));
  return { place, facts: factsOf(place, gazetteer), article, nearby };
}

function notesFrom({ facts }: Dossier, isRegional: boolean, extra?: { text: string; credit: string }): Notes {
  const sources = ['GeoNames', 'countries-list', ...(extra ? [extra.credit] : [])];
  return { text: extra ? `${facts}\n${extra.text}` : facts, sources, isRegional };
}

const excerpt = ({ credit }: Article, paragraphs: string[]) => ({
  credit,
  text: paragraphs
    .join(' ')
    .slice(0, MAX_EXCERPT_LENGTH)
    .replace(/([.!?])[^.!?]*$/, '$1'),
});

const neighbourStory = ({ text }: CitySeed, kind: CoreKind, lang: Language) => ({
  credit: `City Stories: ${text[lang].name}`,
  text: `From ${text[lang].name}, another city in the region: ${text[lang].chapters[kind].body.replaceAll('\n\n', ' ')}`,
});

export function notesFor(dossier: Dossier, kind: CoreKind, lang: Language): Notes {
  const { article, nearby } = dossier;
  const mentions = (paragraph: string) => paragraph.match(SUBJECTS[kind])?.length ?? 0;
  const relevant = (article?.paragraphs ?? []).filter(mentions).sort((a, b) => mentions(b) - mentions(a));
  const chosen = new Set(
    kind === 'origins' ? [...(article?.paragraphs.slice(0, 1) ?? []), ...relevant] : relevant,
  );
  if (article && chosen.size) return notesFrom(dossier, false, excerpt(article, [...chosen]));
  return notesFrom(
    dossier,
    true,
    REGIONAL_KINDS.includes(kind) && nearby[0] ? neighbourStory(nearby[0], kind, lang) : undefined,
  );
}

/** Each turn takes the next passage: the article's paragraphs, then the stories of nearby cities. */
export function notesForDaily(dossier: Dossier, turn: number, lang: Language): Notes {
  const { article, nearby } = dossier;
  const pool = [
    ...(article?.paragraphs
      .slice(1)
      .map((paragraph) => notesFrom(dossier, false, excerpt(article, [paragraph]))) ?? []),
    ...nearby.flatMap((seed) =>
      REGIONAL_KINDS.map((kind) => notesFrom(dossier, true, neighbourStory(seed, kind, lang))),
    ),
  ];
  return pool[turn % pool.length] ?? notesFrom(dossier, true);
}
