import { join } from 'node:path';
import { LANGUAGES, type Language } from '@city-stories/contract';
import { PACKAGE_ROOT } from '../core/paths';

/** Brotli-compressed lines, largest place first. A line holds tab-separated fields, then its search keys. */
export const GAZETTEER_FILE = join(PACKAGE_ROOT, 'content/gazetteer/places.tsv.br');

/** A key is a mark, a folded name and KEY_END, so that a search is a scan for a few bytes. */
export const MAIN_KEY = '=';
export const ALTERNATE_KEY = '~';
export const KEY_END = ';';

export interface Place {
  id: number;
  name: Record<Language, string>;
  region: string;
  countryCode: string;
  lat: number;
  lon: number;
  /** 0 when unknown. */
  population: number;
  elevationM: number | undefined;
}

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

/** Lower-case letters and digits with single spaces: what is left of a name however it was typed. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþıħ]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const nameKey = (name: string) => fold(name).replace(/\b(saint|sankt)\b/g, 'st');

export function formatLine(place: Place, main: string[], alternates: string[]): string {
  const mainKeys = new Set([...Object.values(place.name), ...main].map(nameKey));
  const alternateKeys = new Set(alternates.map(nameKey).filter((key) => key && !mainKeys.has(key)));
  const keys = (mark: string, set: Set<string>) => [...set].map((key) => mark + key + KEY_END).join('');
  const names = LANGUAGES.map((lang) =>
    lang === 'en' || place.name[lang] !== place.name.en ? place.name[lang] : '',
  );
  const { id, countryCode, lat, lon, region, population, elevationM } = place;
  const fields = [id, countryCode, lat, lon, region, population, elevationM, ...names];
  return `\n${fields.join('\t')}\t${keys(MAIN_KEY, mainKeys)}${keys(ALTERNATE_KEY, alternateKeys)}`;
}

export function parseLine(line: string): Place {
  const [id, countryCode = '', lat, lon, region = '', population, elevation, en = '', es, fr, de, it] =
    line.split('\t');
  return {
    id: Number(id),
    name: { en, es: es || en, fr: fr || en, de: de || en, it: it || en },
    region,
    countryCode,
    lat: Number(lat),
    lon: Number(lon),
    population: Number(population),
    elevationM: elevation ? Number(elevation) : undefined,
  };
}
