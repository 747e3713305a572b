import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';
import { distanceM, LANGUAGES, type Language } from '@city-stories/contract';
import {
  ALTERNATE_KEY,
  fold,
  GAZETTEER_FILE,
  KEY_END,
  MAIN_KEY,
  nameKey,
  parseLine,
  type Place,
} from './format';

const NEWLINE = 10;
const MIN_QUERY_LENGTH = 2;
/** Bounds the work for a short prefix with a region that matches nothing. */
const MAX_LINES_READ = 1000;

const regionNames = Object.fromEntries(
  LANGUAGES.map((lang) => [lang, new Intl.DisplayNames(lang, { type: 'region' })]),
) as Record<Language, Intl.DisplayNames>;

export const countryName = (countryCode: string, lang: Language) =>
  regionNames[lang].of(countryCode) ?? countryCode;

const foldedCountries = new Map<string, string[]>();

function countryKeys(code: string): string[] {
  if (!foldedCountries.has(code))
    foldedCountries.set(code, [code, ...LANGUAGES.map((lang) => countryName(code, lang))].map(fold));
  return foldedCountries.get(code)!;
}

/** Splits "Springfield, Illinois" into a name and a test of the region or country. */
function parseQuery(query: string) {
  const [name = '', ...rest] = query.split(',');
  const areas = rest.map(fold).filter(Boolean);
  const areasOf = ({ region, countryCode }: Place) => [fold(region), ...countryKeys(countryCode)];
  const isInArea = (place: Place) =>
    areas.every((area) => areasOf(place).some((name) => name.startsWith(area)));
  return { key: nameKey(name), isInArea };
}

/** Searches the file's bytes where they lie: an index of objects would take ten times the memory. */
export class Gazetteer {
  constructor(private readonly bytes: Buffer) {}

  /** Places with this very name, largest first; those that merely have it as an alternate come last. */
  named(query: string, limit: number): Place[] {
    return this.find(query, limit, (key) => [MAIN_KEY + key + KEY_END, ALTERNATE_KEY + key + KEY_END]);
  }

  /** For a name that may be half typed. */
  suggest(query: string, limit: number): Place[] {
    return this.find(query, limit, (key) => [
      MAIN_KEY + key + KEY_END,
      MAIN_KEY + key,
      ALTERNATE_KEY + key + KEY_END,
    ]);
  }

  byId(id: number): Place | undefined {
    return this.scan(`\n${id}\t`).next().value;
  }

  /** The country's larger places within the distance, largest first. */
  around(centre: Place, maxKm: number): { place: Place; km: number }[] {
    return [...this.scan(`\t${centre.countryCode}\t`)]
      .map((place) => ({ place, km: Math.round(distanceM(centre, place) / 1000) }))
      .filter(({ place, km }) => km <= maxKm && place.id !== centre.id);
  }

  private find(query: string, limit: number, needlesFor: (key: string) => string[]): Place[] {
    const { key, isInArea } = parseQuery(query);
    const found = new Map<number, Place>();
    for (const needle of key.length < MIN_QUERY_LENGTH ? [] : needlesFor(key)) {
      for (const place of this.scan(needle)) {
        if (isInArea(place)) found.set(place.id, place);
        if (found.size === limit) return [...found.values()];
      }
    }
    return [...found.values()];
  }

  private *scan(needle: string): Generator<Place, undefined> {
    for (let read = 0, end = 0; read < MAX_LINES_READ; read++) {
      const hit = this.bytes.indexOf(needle, end);
      if (hit < 0) return;
      end = this.bytes.indexOf(NEWLINE, hit + 1);
      yield parseLine(this.bytes.toString('utf8', this.bytes.lastIndexOf(NEWLINE, hit) + 1, end));
    }
  }
}

let loading: Promise<Gazetteer> | undefined;

/** Read on first use, off the event loop. */
export const loadGazetteer = () =>
  (loading ??= readFile(GAZETTEER_FILE)
    .then((file) => promisify(brotliDecompress)(file))
    .then((bytes) => new Gazetteer(bytes)));
