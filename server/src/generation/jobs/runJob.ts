import { chapterIdOf, CORE_KINDS, type CoreKind, type Language } from '@city-stories/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../../db/database';
import { loadGazetteer } from '../../gazetteer/gazetteer';
import type { Library } from '../library';
import { notesForDaily, type Dossier } from '../sources/dossier';
import { MIN_CHAPTERS, type Writer } from '../writer';
import { updateHeld } from './queue';
import { refund } from './quota';
import type { Job } from './tables';

export interface Workshop {
  db: Db;
  library: Library;
  writer: Writer;
  log: FastifyBaseLogger;
}

/** A job that keeps killing its server is given up. */
const MAX_STARTS = 3;

/** Saves only while this server still holds the job. */
async function commit(
  { library }: Workshop,
  job: Job,
  change: Partial<Job>,
  save?: (tx: Db) => Promise<unknown>,
) {
  await library.change(job.cityId, async (tx) => {
    if (!(await updateHeld(tx, job, { starts: job.starts, ...change })))
      throw new Error('Another server took the job over.');
    await save?.(tx);
    const progress = change.state ? null : { done: change.chaptersDone ?? 0, total: CORE_KINDS.length };
    if (job.kind !== 'daily') await library.setWriting(tx, job.cityId, job.languages[0]!, progress);
  });
}

/** Goes on from what is stored, so a job that was cut short loses one chapter's work at most. */
async function writeCore(workshop: Workshop, job: Job, dossier: Dossier) {
  const { library, writer, log } = workshop;
  const { cityId } = job;
  const lang = await writer.languageFor(job.languages[0]!);
  const written: Partial<Record<CoreKind, string>> = {};
  for (const { kind, body } of await library.chaptersOf(cityId)) {
    if (body[lang] && CORE_KINDS.includes(kind as CoreKind)) written[kind as CoreKind] = body[lang];
  }
  const bodies = Object.values(written);
  let chaptersDone = bodies.length;
  for await (const { kind, chapter } of writer.chapters(dossier, lang, written)) {
    const save =
      chapter &&
      ((tx: Db) =>
        library.saveChapter(tx, { ...chapter, id: chapterIdOf(cityId, kind), cityId, kind, lang }));
    await commit(workshop, job, { chaptersDone: ++chaptersDone }, save);
    if (chapter) bodies.push(chapter.body);
  }
  if (bodies.length < MIN_CHAPTERS) throw new Error('Too few chapters passed the checks.');
  if (job.kind === 'language') return commit(workshop, job, { state: 'done' });

  const quiz = await writer.quiz(dossier, bodies, lang).catch((err) => log.warn({ err, cityId }, 'no quiz'));
  await commit(workshop, job, { state: 'done' }, async (tx) => {
    if (quiz) await library.saveQuiz(tx, cityId, lang, quiz);
    await library.setStatus(tx, cityId, 'ready');
  });
}

async function writeDaily(workshop: Workshop, job: Job, dossier: Dossier) {
  const { library, writer } = workshop;
  const { cityId, key: publishedOn } = job;
  const id = chapterIdOf(cityId, 'daily', publishedOn);
  const stored = (await library.chaptersOf(cityId)).filter((chapter) => chapter.id !== id);
  const seed = library.curated.find((curated) => curated.id === cityId);
  // By date, so that a passage that yields nothing is not tried again every night.
  const turn = Date.parse(publishedOn) / 86_400_000;
  const languages = new Set<Language>();
  for (const wanted of job.languages) languages.add(await writer.languageFor(wanted));
  for (const lang of languages) {
    const earlier = [
      ...Object.values(seed?.text[lang].chapters ?? {}).map(({ body }) => body),
      ...stored.flatMap(({ body }) => body[lang] ?? []),
    ];
    const chapter = await writer.chapter(dossier, 'daily', notesForDaily(dossier, turn, lang), lang, earlier);
    if (!chapter) throw new Error('The chapter did not pass the checks.');
    await commit(workshop, job, {}, (tx) =>
      library.saveChapter(tx, { ...chapter, id, cityId, kind: 'daily', lang, publishedOn }),
    );
  }
  await commit(workshop, job, { state: 'done' });
}

export async function runJob(workshop: Workshop, job: Job, stopping: AbortSignal): Promise<void> {
  try {
    if (job.starts > MAX_STARTS) throw new Error('The job was cut short too often.');
    const place = (await loadGazetteer()).byId(job.placeId);
    if (!place) throw new Error('The place is not in the gazetteer.');
    await (job.kind === 'daily' ? writeDaily : writeCore)(
      workshop,
      job,
      await workshop.writer.research(place),
    );
  } catch (err) {
    if (stopping.aborted)
      return void (await updateHeld(workshop.db, job, { leaseUntil: new Date(0), starts: job.starts - 1 }));
    workshop.log.warn({ err, cityId: job.cityId, kind: job.kind }, 'writing failed');
    await commit(workshop, job, { state: 'failed' }, async (tx) => {
      if (job.kind !== 'city') return;
      await workshop.library.setStatus(tx, job.cityId, 'failed');
      await refund(tx, job.cityId);
    });
  }
}
