import { randomBytes } from 'node:crypto';
import { LANGUAGES, type Language } from '@city-stories/contract';
import { Presets, SingleBar } from 'cli-progress';
import { spokenTextOf } from '../catalogue/catalogue';
import { entryOfSeed } from '../catalogue/entries';
import { loadSeeds } from '../catalogue/loadSeeds';
import { OperatorError } from '../core/errors';
import { createLog } from '../core/log';
import { readSettings } from '../core/settings';
import { createNarration, VOICE_IDS } from '../narration';
import { narrationSettings } from '../services';

function requireKnown(what: string, given: string[], known: readonly string[]): void {
  const unknown = given.find((name) => !known.includes(name));
  if (unknown === undefined) return;
  const hint = known.length <= VOICE_IDS.length ? ` Choose from: ${known.join(', ')}.` : '';
  throw new OperatorError(`There is no ${what} "${unknown}".${hint}`);
}

/** Needs no database, so it can run beside a server. */
export async function render(cityIds: string[], options: { lang: string[]; voice: string[] }): Promise<void> {
  const settings = readSettings();
  const log = createLog(settings.LOG_LEVEL);
  const seeds = loadSeeds(settings, log);
  requireKnown(
    'city',
    cityIds,
    seeds.map(({ id }) => id),
  );
  requireKnown('language', options.lang, LANGUAGES);
  requireKnown('voice', options.voice, VOICE_IDS);

  const chapters = new Map(
    seeds
      .filter(({ id }) => !cityIds.length || cityIds.includes(id))
      .flatMap((seed) => entryOfSeed(seed).seededChapters)
      .map((chapter) => [chapter.id, chapter]),
  );
  const narration = await createNarration({
    ...narrationSettings(settings),
    // It signs no URL.
    secret: randomBytes(32),
    findText: (chapterId, lang) => spokenTextOf(chapters.get(chapterId)!, lang),
    log,
  });
  const items = [...chapters.keys()].flatMap((chapterId) =>
    options.lang.map((lang) => ({ chapterId, lang: lang as Language })),
  );

  const format = 'Rendering {bar} {value}/{total}, {eta_formatted} left';
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 10_000 }, Presets.shades_classic);
  bar.start(items.length * options.voice.length, 0);
  try {
    await narration.renderAll(items, { voiceIds: options.voice, onProgress: (done) => bar.update(done) });
  } finally {
    bar.stop();
    await narration.close();
  }
  console.log(`The audio is in ${settings.AUDIO_DIR}`);
}
