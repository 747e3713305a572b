import { basename } from 'node:path';
import { citiesDirOf } from '../catalogue/loadSeeds';
import { readSettings } from '../core/settings';
import { checkCatalogue } from '../seeds/checkCatalogue';
import { describeMistake } from '../seeds/read';

/** A city may be named by its id or, as the shell completes it, by its folder's path. */
export function checkSeeds(names: string[]): void {
  const ids = [...new Set(names.map((name) => basename(name)))];
  const { seeds, mistakes } = checkCatalogue(citiesDirOf(readSettings()), ids.length ? ids : undefined);
  for (const mistake of mistakes) console.log(describeMistake(mistake));
  const countries = new Set(seeds.map(({ facts }) => facts.country)).size;
  const landmarks = seeds.flatMap(({ facts }) => Object.keys(facts.landmarks)).length;
  console.log(
    `Cities: ${seeds.length}. Countries: ${countries}. Landmarks: ${landmarks}. Mistakes: ${mistakes.length}.`,
  );
  if (mistakes.length) process.exitCode = 1;
}
