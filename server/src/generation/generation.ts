import { setTimeout as sleep } from 'node:timers/promises';
import { CORE_KINDS, type Language } from '@city-stories/contract';
import type { City, GenerateRequest } from '@city-stories/contract/schemas';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/database';
import { Refusal } from '../core/errors';
import { claim, enqueue, jobsOf, LEASE_MS, leaseFrom, updateHeld } from './jobs/queue';
import { charge, type Payer } from './jobs/quota';
import { runJob, type Workshop } from './jobs/runJob';
import type { Library } from './library';
import type { LanguageModel } from './model/languageModel';
import { localModel, type LocalModelSettings } from './model/localModel';
import { serverModel } from './model/serverModel';
import { cityFor, Places } from './places';
import type { KiwixSettings } from './sources/article';
import { Writer } from './writer';

export interface WriterSettings extends LocalModelSettings {
  /** An Ollama or llama.cpp server, in place of the local model. */
  url?: string;
  timeoutMs?: number;
  kiwix?: KiwixSettings;
}

export interface GenerationOptions {
  db: Db;
  library: Library;
  settings: WriterSettings;
  log: FastifyBaseLogger;
  now?: () => Date;
}

const NOT_BEGUN = { done: 0, total: CORE_KINDS.length };
const POLL_MS = 2000;
const ANSWER_TIMEOUT_MS = 180_000;
const NIGHT_STARTS_MS = 3 * 60 * 60_000;

/** Takes requests for cities, and works through the jobs of every server, one at a time. */
export class Generation {
  readonly places: Places;
  private readonly workshop: Workshop;
  private readonly model: LanguageModel;
  private readonly now: () => Date;
  private readonly stopping = new AbortController();
  private wake = new AbortController();
  private working: Promise<void> | undefined;
  private lastNight = '';

  constructor({ db, library, settings, log, now = () => new Date() }: GenerationOptions) {
    const model = settings.url ? serverModel(settings.url, settings.model) : localModel(settings);
    const writer = new Writer({
      model,
      curated: library.curated,
      kiwix: settings.kiwix,
      timeoutMs: settings.timeoutMs ?? ANSWER_TIMEOUT_MS,
      signal: this.stopping.signal,
      onArticleError: (err) => log.warn({ err }, 'no article from kiwix-serve'),
    });
    this.workshop = { db, library, writer, log };
    this.places = new Places(library.curated);
    this.model = model;
    this.now = now;
  }

  /** A city that is there, or being written, costs nothing. */
  async request(payer: Payer, { name, lang, placeId }: GenerateRequest): Promise<City> {
    const { library } = this.workshop;
    const found = await this.places.resolve(name, placeId);
    if (!found) throw new Refusal('place_not_found', "We couldn't find that place.");
    const { cityId, place } = found;
    if (place) {
      const now = this.now();
      await library.change(cityId, async (tx) => {
        if (
          !(await enqueue(tx, { cityId, kind: 'city', key: '', placeId: place.id, languages: [lang] }, now))
        )
          return;
        await charge(tx, payer, cityId, now);
        await library.saveCity(tx, cityFor(place, library.curated, now), place.id, payer.id);
        await library.setWriting(tx, cityId, lang, NOT_BEGUN);
      });
      this.wake.abort();
    }
    return (await library.findCity(cityId))!;
  }

  /** Has a finished generated city written in one more language, unless that was done or tried lately. */
  async wantLanguage(cityId: string, lang: Language): Promise<void> {
    const { db, library } = this.workshop;
    const jobs = await jobsOf(db, cityId);
    const first = jobs.find(({ kind, state }) => kind === 'city' && state === 'done');
    if (!first || jobs.some(({ languages, state }) => languages.includes(lang) && state !== 'failed')) return;
    await library.change(cityId, async (tx) => {
      const order = {
        cityId,
        kind: 'language' as const,
        key: lang,
        placeId: first.placeId,
        languages: [lang],
      };
      if (await enqueue(tx, order, this.now())) await library.setWriting(tx, cityId, lang, NOT_BEGUN);
    });
    this.wake.abort();
  }

  start(): void {
    this.working ??= this.work();
  }

  async close(): Promise<void> {
    this.stopping.abort();
    this.wake.abort();
    this.model.close();
    await this.working;
    this.model.close();
  }

  private async work(): Promise<void> {
    while (!this.stopping.signal.aborted) {
      this.wake = new AbortController();
      const wasBusy = await this.step().catch((err) =>
        this.workshop.log.error({ err }, 'generation step failed'),
      );
      if (!wasBusy) await sleep(POLL_MS, undefined, { signal: this.wake.signal }).catch(() => {});
    }
  }

  private async step(): Promise<boolean> {
    const { db, log } = this.workshop;
    await this.planNight();
    const job = await claim(db, this.now());
    if (!job) return false;
    const renew = () =>
      updateHeld(db, job, { leaseUntil: leaseFrom(this.now()) }).catch((err) =>
        log.warn({ err }, 'lease not renewed'),
      );
    const renewal = setInterval(renew, LEASE_MS / 4);
    await runJob(this.workshop, job, this.stopping.signal).finally(() => clearInterval(renewal));
    return true;
  }

  /** Queues the latest night that has begun. A server that was down at 03:00 does so when it starts. */
  private async planNight(): Promise<void> {
    const { db, library } = this.workshop;
    const night = new Date(this.now().getTime() - NIGHT_STARTS_MS).toISOString().slice(0, 10);
    if (night === this.lastNight) return;
    const wanted = new Map<string, Set<Language>>();
    for (const { cityId, lang } of await library.proFavourites()) {
      // English first: it is what a reader of any other language falls back to.
      wanted.set(cityId, (wanted.get(cityId) ?? new Set<Language>(['en'])).add(lang));
    }
    for (const [cityId, languages] of wanted) {
      const placeId =
        library.curated.find(({ id }) => id === cityId)?.facts.geonamesId ??
        (await jobsOf(db, cityId)).find(({ kind, state }) => kind === 'city' && state === 'done')?.placeId;
      if (placeId)
        await enqueue(
          db,
          { cityId, kind: 'daily', key: night, placeId, languages: [...languages] },
          this.now(),
        );
    }
    this.lastNight = night;
  }
}
