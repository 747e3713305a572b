import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@city-stories/contract';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { PACKAGE_ROOT } from '../../src/core/paths';
import { loadGazetteer } from '../../src/gazetteer/gazetteer';
import { groundingIn } from '../../src/generation/checks/grounding';
import { localModel } from '../../src/generation/model/localModel';
import { serverModel } from '../../src/generation/model/serverModel';
import { notesFor } from '../../src/generation/sources/dossier';
import { Writer } from '../../src/generation/writer';
import { readCity } from '../../src/seeds/read';
import { startStandInModel } from '../support/standInModel';

const curated = ['lisbon', 'munich'].map(
  (id) => readCity(join(PACKAGE_ROOT, 'content/cities'), id).read!.seed,
);
const gazetteer = await loadGazetteer();
const placeNamed = (name) => gazetteer.named(name, 1)[0]!;
const standIn = await startStandInModel();
const writerWith = (options = {}) =>
  new Writer({ model: serverModel(standIn.url), curated, timeoutMs: 30_000, ...options });

async function writeOrigins(writer) {
  const dossier = await writer.research(placeNamed('Hallstatt'));
  return writer.chapter(dossier, 'origins', notesFor(dossier, 'origins', 'en'), 'en', []);
}

beforeEach(() => void (standIn.behaviour = (_prompt, sound) => sound));
afterAll(standIn.close);

test.each(LANGUAGES)('writes five chapters and a quiz in %s', async (lang) => {
  const writer = writerWith();
  const dossier = await writer.research(placeNamed('Óbidos, PT'));
  const chapters = {};
  for await (const { kind, chapter } of writer.chapters(dossier, lang)) chapters[kind] = chapter;
  expect(Object.values(chapters).filter(Boolean)).toHaveLength(5);
  expect(chapters.food.sources).toContain(`City Stories: ${curated[0].text[lang].name}`);
  expect(chapters.food.body).toMatch(/^.*r[eé]gi[oó]n/i);
  expect(
    await writer.quiz(
      dossier,
      Object.values(chapters).map(({ body }) => body),
      lang,
    ),
  ).toHaveLength(5);
});

test.each([
  ['malformed', () => 'Once upon a time {'],
  ['malformed', () => '{"title": 3}'],
  [
    'unsupported',
    () =>
      JSON.stringify({ title: 'Salt', story: 'Hallstatt was founded in 1311. Hallstatt burned in 1750.' }),
  ],
  ['unsafe', (sound) => sound.replace('feels', 'fucking feels')],
  ['unsafe', (sound) => sound.replace('feels', '<script> feels')],
  ['too short', () => JSON.stringify({ title: 'Salt', story: 'Hallstatt is small.' })],
])('gives up on an answer that stays %s', async (fault, spoil) => {
  standIn.behaviour = (_prompt, sound) => spoil(sound);
  const faults = [];
  expect(await writeOrigins(writerWith({ onRejected: (found) => faults.push(found) }))).toBeUndefined();
  expect(faults).toEqual([fault, fault, fault]);
});

test.each([
  'Hallstatt was founded in 1311.',
  'Hallstatt has seven churches.',
  'Hallstatt dates from the twelfth century.',
  'Hallstatt welcomed Napoleon.',
  'Mozart slept in Hallstatt.',
])('cuts %j and keeps what the sources hold', async (invention) => {
  standIn.behaviour = (_prompt, sound) =>
    JSON.stringify({
      title: invention,
      story: `${invention} ${JSON.parse(sound).story} The village has 779 inhabitants.`,
    });
  const { title, body } = await writeOrigins(writerWith());
  expect(title + body).not.toContain(invention);
  expect(body).toContain('The village has 779 inhabitants.');
});

test('German nouns pass and German names do not', () => {
  const unsupportedIn = groundingIn('Hallstatt', 'de', new Set(['in']));
  expect(unsupportedIn('In Hallstatt sah Mozart die Kirche.')).toEqual(['Mozart']);
});

test('a figure passes exactly when the sources hold it, however it is grouped', () => {
  const figure = fc.integer({ min: 1, max: 9_999_999 });
  const holds = (given, told) =>
    (groundingIn(`Telč has ${given} people.`, 'en', new Set())(`Telč has ${told.toLocaleString('en')}.`)
      .length ===
      0) ===
    (given === told);
  fc.assert(
    fc.property(figure, figure, (a, b) => holds(a, a) && holds(a, b)),
    { seed: 1 },
  );
});

test('a model that never answers times out', async () => {
  standIn.behaviour = () => new Promise(() => {});
  await expect(writeOrigins(writerWith({ timeoutMs: 100 }))).rejects.toThrow(/timeout/);
});

test("kiwix-serve gives a town its own article, and never a namesake's", { timeout: 60_000 }, async () => {
  const folder = mkdtempSync(join(tmpdir(), 'kiwix-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const pages = {
    Springfield:
      'Springfield may refer to several places, among them towns in Illinois, Missouri and Oregon.',
    'Springfield, Illinois':
      'Springfield is a city in Illinois, United States. It was <a href="x">founded</a> in 1821.<sup>[4]</sup>',
  };
  mkdirSync(join(folder, 'site'));
  for (const [title, text] of Object.entries(pages)) {
    writeFileSync(
      join(folder, 'site', `${title.replace(' ', '_')}.html`),
      `<html><head><title>${title}</title></head><body><p>${text}</p></body></html>`,
    );
  }
  writeFileSync(join(folder, 'site/icon.png'), '');
  const flags =
    '-w Springfield.html -I icon.png -l eng -n test -t test -d test -c test -p test site wikipedia_en.zim';
  execFileSync('zimwriterfs', flags.split(' '), { cwd: folder });
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const kiwix = spawn('kiwix-serve', ['-i', '127.0.0.1', '-p', String(port), 'wikipedia_en.zim'], {
    cwd: folder,
  });
  onTestFinished(() => void kiwix.kill('SIGKILL'));
  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(url).then((response) => response.text()), { timeout: 20_000 });

  const writer = writerWith({ kiwix: { url, book: 'wikipedia_en' } });
  const notes = notesFor(await writer.research(placeNamed('Springfield, Illinois')), 'origins', 'en');
  expect(notes).toMatchObject({
    isRegional: false,
    text: expect.stringMatching(/It was founded in 1821\.$/),
  });
  expect(notes.sources).toContain('Wikipedia: Springfield, Illinois');
  expect((await writer.research(placeNamed('Springfield, Missouri'))).article).toBeUndefined();
});

describe('the real model', { timeout: 600_000 }, () => {
  test('answers from its notes in the form asked for, also after it was stopped', async () => {
    const modelDir = process.env.MODEL_DIR ?? join(homedir(), '.cache/city-stories/models');
    const model = localModel({ modelDir, model: 'SmolLM2-360M', threads: 1 });
    onTestFinished(model.close);
    const answers = [];
    const ask = async (question, signal) => (answers[answers.length] = await model.ask(question, signal));
    const writer = writerWith({ model: { ...model, ask }, timeoutMs: 180_000 });
    expect(await writer.languageFor('de')).toBe('en');
    await expect(writeOrigins(writerWith({ model, timeoutMs: 1 }))).rejects.toThrow();

    const chapter = await writeOrigins(writer);
    // Sampling decides whether a chapter passes; the benchmark measures how often.
    expect(answers.map((answer) => JSON.parse(answer).story).join(' ')).toMatch(/Hallstatt|Austria/);
    expect(chapter?.body ?? '').not.toMatch(/\b(1\d|20)\d\d\b/);
  });
});
