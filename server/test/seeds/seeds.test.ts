import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { parse, stringify } from 'yaml';
import { checkCatalogue } from '../../src/seeds/checkCatalogue';
import { describeMistake, readCity } from '../../src/seeds/read';
import { eventOf, clientOf } from '../support/client';
import { startInProcess } from '../support/inProcess';
import { FIRST_TWELVE, makeSite, runCommand } from '../support/server';

function copyOf(cities) {
  const site = makeSite({ cities });
  onTestFinished(site.remove);
  const dir = join(site.folder, 'content/cities');
  const read = (file) => readFileSync(join(dir, file), 'utf8');
  const rewrite = (file, change) => writeFileSync(join(dir, file), change(read(file)));
  const data = (file) => parse(read(file), { schema: 'failsafe' });
  const edit = (file, change) => {
    const content = data(file);
    change(content, data);
    rewrite(file, () => stringify(content, { lineWidth: 0, schema: 'failsafe' }));
  };
  return { ...site, dir, read, rewrite, edit };
}

// The mistake, its file, what the blamed line holds, the cause, and how to make it.
test.each([
  ['a missing chapter', 'fr', 'chapters:', /chapters\.food: is missing/, (text) => delete text.chapters.food],
  ['a missing question', 'it', 'quiz:', /needs 5 questions/, (text) => text.quiz.pop()],
  [
    'a missing landmark',
    'es',
    'landmarks:',
    /jeronimos: is missing/,
    (text) => delete text.landmarks.jeronimos,
  ],
  ['a short chapter', 'en', 'Too short', /has 2 words/, (text) => (text.chapters.food.body = 'Too short.')],
  [
    'a long chapter',
    'en',
    'body:',
    /needs 100 to 160/,
    (text) => (text.chapters.food.body += ' on'.repeat(70)),
  ],
  [
    'another year',
    'de',
    'body:',
    /has the years.*1766/,
    ({ chapters: { origins } }) => (origins.body = origins.body.replace('1755', '1766')),
  ],
  [
    'the wrong language',
    'es',
    'body:',
    /does not read as es/,
    (text, data) => (text.chapters.food = data('lisbon/it.yaml').chapters.food),
  ],
  [
    'English left in',
    'de',
    'body:',
    /body: is still in English/,
    (text, data) => (text.chapters.food = data('lisbon/en.yaml').chapters.food),
  ],
  [
    'a repeat',
    'en',
    'body:',
    /also stands in berlin/,
    (text, data) => (text.chapters.food = data('berlin/en.yaml').chapters.food),
  ],
  [
    'a far landmark',
    'city',
    'jeronimos:',
    /km from the city/,
    (facts) => (facts.landmarks.jeronimos.lon = '9.2'),
  ],
  ['bunched answers', 'city', 'answers:', /bunched/, (facts) => (facts.answers = ['A', 'A', 'A', 'A', 'B'])],
  ['an unknown country', 'city', 'country:', /not the code of a country/, (facts) => (facts.country = 'XX')],
  ['a decimal comma', 'city', '38,7', /decimal point/, (facts) => (facts.lat = '38,7')],
  ['a mistyped key', 'city', 'alias:', /Unrecognized key/, (facts) => (facts.alias = 'Lisboa')],
])('%s fails the check with file, line and cause', (_name, name, onLine, cause, change) => {
  const { dir, edit, read } = copyOf(['berlin', 'lisbon']);
  const file = `lisbon/${name}.yaml`;
  edit(file, change);
  const mistake = checkCatalogue(dir).mistakes.find((each) => cause.test(each.cause));
  expect(mistake?.file).toBe(join(dir, file));
  expect(read(file).split('\n')[mistake.line - 1]).toContain(onLine);
});

test.each([
  [(text) => text.replace('tagline: ', 'tagline: Look: '), /de\.yaml:2: .*must be quoted/],
  [
    (text) => text.replace('tagline: ', 'tagline: *').replace(/(\*\S+).*/, '$1'),
    /de\.yaml:2: .*must be quoted/,
  ],
  [(text) => Buffer.from(text, 'latin1'), /de\.yaml:1: .*not UTF-8/],
  [() => '', /de\.yaml:1: this file holds no/],
])('a file that cannot be read is named with its line', (change, message) => {
  const { dir, rewrite } = copyOf(['lisbon']);
  rewrite('lisbon/de.yaml', change);
  expect(readCity(dir, 'lisbon').mistakes.map(describeMistake)).toEqual([expect.stringMatching(message)]);
});

test('answers bunched across the catalogue fail, though each city passes', () => {
  const { dir, edit } = copyOf(FIRST_TWELVE);
  for (const id of FIRST_TWELVE)
    edit(`${id}/city.yaml`, (facts) => (facts.answers = ['B', 'B', 'A', 'C', 'D']));
  expect(checkCatalogue(dir).mistakes.map(({ cause }) => cause)).toEqual([
    expect.stringMatching(/40% .* bunched on B/),
  ]);
});

test('a BOM, CRLF, trailing blank lines and split accents load the same, and NO stays Norway', () => {
  const { dir, rewrite } = copyOf(['oslo']);
  const clean = readCity(dir, 'oslo').read.seed;
  expect(clean.facts.country).toBe('NO');
  for (const name of ['city', 'en', 'es', 'fr', 'de', 'it']) {
    rewrite(`oslo/${name}.yaml`, (text) => `\uFEFF${text}\n\n \n`.normalize('NFD').replaceAll('\n', '\r\n'));
  }
  rewrite('oslo/city.yaml', (text) => text.replaceAll('\r\n', '\r').replace('country: ', 'country:\u00A0'));
  expect(readCity(dir, 'oslo').read.seed).toEqual(clean);
});

test('the command passes good seeds, and fails on a missing language', async () => {
  const { dir, env } = copyOf(['lisbon', 'rome']);
  rmSync(join(dir, 'rome/it.yaml'));
  expect(await runCommand(['seeds', 'lisbon'], env)).toMatchObject({
    code: 0,
    output: expect.stringMatching(/^Cities: 1\./),
  });
  expect(await runCommand(['seeds'], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('rome/it.yaml:1: this file is missing'),
  });
});

test('a restart shows a changed seed and keeps progress; a broken seed keeps its last good text', async () => {
  const { env, edit, rewrite } = copyOf(['lisbon', 'rome']);
  const before = await startInProcess(env);
  const user = await before.signUp();
  await user.post('/progress', eventOf('lisbon_origins'));
  const [old] = (await user.get('/cities/lisbon?lang=en')).chapters;
  await before.close();

  edit('lisbon/en.yaml', (text) => (text.chapters.origins.title = 'A new title'));
  rewrite('rome/fr.yaml', (text) => `${text}\nname: twice`);
  const after = await startInProcess(env);
  try {
    const client = clientOf(after.url, user.token);
    const [changed] = (await client.get('/cities/lisbon?lang=en')).chapters;
    expect(changed).toMatchObject({ id: old.id, title: { en: 'A new title' } });
    expect(changed.revision).not.toBe(old.revision);
    expect((await client.get('/me')).user.xp).toBe(10);
    expect((await client.get('/cities/rome?lang=fr')).chapters).toHaveLength(5);
    expect(after.logged.join()).toMatch(
      /rome is served as it last was: \S+fr\.yaml:\d+: Map keys must be unique/,
    );
  } finally {
    await after.close();
  }
});
