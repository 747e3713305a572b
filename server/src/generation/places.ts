import { LANGUAGES, type Language } from '@city-stories/contract';
import type { City, GazetteerPlace } from '@city-stories/contract/schemas';
import { nameKey, type Place } from '../gazetteer/format';
import { countryName, loadGazetteer } from '../gazetteer/gazetteer';
import type { CitySeed } from '../seeds/format';
import { sceneFor } from './scene';

const MAX_SUGGESTIONS = 10;

export const generatedCityId = (placeId: number) => `geo-${placeId}`;

const inEveryLanguage = (text: (lang: Language) => string) =>
  Object.fromEntries(LANGUAGES.map((lang) => [lang, text(lang)]));

export function cityFor(place: Place, curated: CitySeed[], now: Date): City {
  return {
    id: generatedCityId(place.id),
    name: place.name,
    tagline: inEveryLanguage((lang) => place.region || countryName(place.countryCode, lang)),
    countryCode: place.countryCode,
    countryName: inEveryLanguage((lang) => countryName(place.countryCode, lang)),
    lat: place.lat,
    lon: place.lon,
    source: 'ai',
    status: 'generating',
    scene: sceneFor(place, curated),
    createdAt: now.toISOString(),
  };
}

/** Tells curated cities from the gazetteer's other places. */
export class Places {
  private readonly byPlaceId: Map<number, CitySeed>;
  private readonly byName: Map<string, CitySeed>;

  constructor(curated: CitySeed[]) {
    this.byPlaceId = new Map(curated.map((seed) => [seed.facts.geonamesId, seed]));
    const keyed = (namesOf: (seed: CitySeed) => string[]) =>
      curated.flatMap((seed) => namesOf(seed).map((name) => [nameKey(name), seed] as const));
    // Names come last, and so win over another city's alias.
    this.byName = new Map([
      ...keyed(({ facts }) => facts.aliases),
      ...keyed(({ text }) => LANGUAGES.map((lang) => text[lang].name)),
    ]);
    this.byName.delete('');
  }

  async suggest(query: string, lang: Language): Promise<GazetteerPlace[]> {
    return (await loadGazetteer())
      .suggest(query, MAX_SUGGESTIONS * 2)
      .filter(({ id }) => !this.byPlaceId.has(id))
      .slice(0, MAX_SUGGESTIONS)
      .map(({ id, name, region, countryCode }) => ({
        id,
        name: name[lang],
        region,
        countryCode,
        countryName: countryName(countryCode, lang),
      }));
  }

  /** `place` is set where the city is not a curated one. */
  async resolve(name: string, placeId?: number): Promise<{ cityId: string; place?: Place } | undefined> {
    const named = placeId ? this.byPlaceId.get(placeId) : this.byName.get(nameKey(name));
    if (named) return { cityId: named.id };
    const gazetteer = await loadGazetteer();
    const place = placeId ? gazetteer.byId(placeId) : gazetteer.named(name, 1)[0];
    const seed = place && this.byPlaceId.get(place.id);
    return seed ? { cityId: seed.id } : place && { cityId: generatedCityId(place.id), place };
  }
}
