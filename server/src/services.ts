import { Callers } from './accounts/callers';
import { Accounts } from './accounts/service';
import { Billing } from './billing/service';
import { Catalogue } from './catalogue/catalogue';
import { loadSeeds } from './catalogue/loadSeeds';
import { Reading } from './catalogue/service';
import { Chores } from './core/chores';
import type { Log } from './core/log';
import { RateLimits } from './core/rateLimits';
import type { Settings } from './core/settings';
import { DailyStories } from './daily/service';
import { Database } from './db/database';
import { Duels } from './duels/service';
import { Generation } from './generation/generation';
import { readUsage } from './generation/jobs/quota';
import { storedLibrary } from './generation/storedLibrary';
import { createNarration } from './narration';
import { Progress } from './progress/service';
import { Review } from './review/service';

export type Services = Awaited<ReturnType<typeof openServices>>;

/** Takes something to close at shutdown. The last one given is closed first. */
export type OnClose = (close: () => Promise<unknown>) => void;

export const narrationSettings = (settings: Settings) => ({
  audioDir: settings.AUDIO_DIR,
  modelDir: settings.MODEL_DIR,
  maxAudioBytes: settings.AUDIO_CAP_MB * 1_000_000,
  threads: settings.VOICE_THREADS,
});

const writerSettings = (settings: Settings) => ({
  url: settings.WRITER_URL,
  model: settings.WRITER_MODEL,
  threads: settings.WRITER_THREADS,
  modelDir: settings.MODEL_DIR,
  mayFetch: settings.FETCH_MODELS,
  kiwix: settings.KIWIX_URL ? { url: settings.KIWIX_URL, book: settings.KIWIX_BOOK } : undefined,
});

export async function openServices(settings: Settings, log: Log, onClose: OnClose) {
  const database = await Database.open(settings, log);
  onClose(() => database.engine.close());

  const seeds = loadSeeds(settings, log);
  const catalogue = await Catalogue.open(seeds, database);
  const narration = await createNarration({
    ...narrationSettings(settings),
    secret: await database.secret('audio URLs'),
    findText: (chapterId, lang) => catalogue.findSpokenText(chapterId, lang),
    log,
  });
  onClose(() => narration.close());

  const chores = new Chores(log);
  onClose(() => chores.close());

  const generation = new Generation({
    db: database.db,
    library: storedLibrary(database, catalogue, seeds),
    settings: writerSettings(settings),
    log,
  });
  onClose(() => generation.close());

  const daily = new DailyStories(database, catalogue);
  return {
    settings,
    log,
    database,
    catalogue,
    narration,
    chores,
    daily,
    generation,
    callers: new Callers(database),
    limits: new RateLimits(database.db, await database.secret('rate limits'), settings.RATE_LIMIT_FACTOR),
    reading: new Reading(catalogue, narration),
    accounts: new Accounts(database, catalogue, readUsage),
    billing: new Billing(database, settings.NO_CHARGE_BILLING),
    progress: new Progress(database, catalogue, daily),
    duels: new Duels(database, catalogue),
    review: new Review(database, catalogue),
  };
}
