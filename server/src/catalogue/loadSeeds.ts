import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { LANGUAGES } from '@city-stories/contract';
import { version } from '../../../package.json';
import { OperatorError } from '../core/errors';
import type { Log } from '../core/log';
import type { Settings } from '../core/settings';
import type { CitySeed } from '../seeds/format';
import { describeMistake, listCityIds, readCity } from '../seeds/read';

/** Raise the number when `CitySeed` changes. */
const CACHE_FORMAT = `${version}/1`;

type Compiled = { fingerprint: string; seed: CitySeed };

export function citiesDirOf({ CONTENT_DIR }: Pick<Settings, 'CONTENT_DIR'>): string {
  const citiesDir = join(CONTENT_DIR, 'cities');
  if (!existsSync(citiesDir)) throw new OperatorError(`Setting CONTENT_DIR: ${citiesDir} does not exist`);
  return citiesDir;
}

/** The change time moves with any edit, even one that keeps the size and puts the modified time back. */
function fingerprintOf(cityDir: string): string {
  return ['city', ...LANGUAGES]
    .map((name) => statSync(join(cityDir, `${name}.yaml`), { throwIfNoEntry: false }))
    .map((stats) => `${stats?.ino}:${stats?.size}:${stats?.ctimeMs}`)
    .join();
}

function readCache(file: string): Map<string, Compiled> {
  try {
    const { format, cities } = JSON.parse(readFileSync(file, 'utf8')) as {
      format: string;
      cities: Compiled[];
    };
    return new Map(format === CACHE_FORMAT ? cities.map((city) => [city.seed.id, city]) : []);
  } catch {
    // A missing or damaged cache is only a slower start.
    return new Map();
  }
}

function writeCache(file: string, cities: Compiled[], log: Log): void {
  const draft = `${file}.${process.pid}`;
  try {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    writeFileSync(draft, JSON.stringify({ format: CACHE_FORMAT, cities }));
    renameSync(draft, file);
  } catch (err) {
    log.warn({ err }, 'Could not save the compiled catalogue');
  }
}

/** Parses only the cities whose files changed. One that cannot be read keeps its last good version. */
export function loadSeeds(settings: Pick<Settings, 'CONTENT_DIR' | 'DATA_DIR'>, log: Log): CitySeed[] {
  const citiesDir = citiesDirOf(settings);
  const cacheFile = join(settings.DATA_DIR, 'catalogue-cache.json');
  const cached = readCache(cacheFile);

  const cities = listCityIds(citiesDir).flatMap((id) => {
    const fingerprint = fingerprintOf(join(citiesDir, id));
    const known = cached.get(id);
    if (known?.fingerprint === fingerprint) return known;
    const { read, mistakes } = readCity(citiesDir, id);
    if (read) return { fingerprint, seed: read.seed };
    const outcome = known ? 'is served as it last was' : 'is left out';
    log.error(`${id} ${outcome}: ${mistakes.map(describeMistake).join('; ')}`);
    return known ?? [];
  });

  if (!cities.length)
    throw new OperatorError(`No city in ${citiesDir} can be read. "city-stories seeds" says why.`);
  if (cities.length !== cached.size || cities.some((city) => city !== cached.get(city.seed.id))) {
    writeCache(cacheFile, cities, log);
  }
  return cities.map(({ seed }) => seed);
}
