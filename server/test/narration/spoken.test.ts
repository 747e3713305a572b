import { join } from 'node:path';
import { LANGUAGES, scriptOf } from '@city-stories/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PACKAGE_ROOT } from '../../src/core/paths';
import { loadPhonemizer } from '../../src/narration/text/phonemes';
import { spokenForm } from '../../src/narration/text/spoken';
import { listCityIds, readCity } from '../../src/seeds/read';
import { SPOKEN_FORMS } from './spokenForms';

describe.each(LANGUAGES)('spoken forms in %s', (lang) => {
  const rows = SPOKEN_FORMS[lang]
    .trim()
    .split('\n')
    .map((row) => row.trim().split(' => '));

  test.each(rows)('%s', (written, spoken) => expect(spokenForm(written, lang)).toBe(spoken));

  test('any text comes out as words and punctuation', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.nat().map(String),
      fc.constantFrom(
        ' ',
        ' ',
        '.',
        ',',
        '0',
        'XIV',
        'I',
        'Karl ',
        'km',
        'º',
        'th',
        'e',
        'er',
        '$',
        ':',
        '[[',
        '<a>',
      ),
    );
    const property = fc.property(fc.array(fragment, { maxLength: 14 }), (fragments) => {
      expect(spokenForm(fragments.join(''), lang)).toMatch(/^[\p{L}\p{M}' ,;:.!?…-]*$/u);
    });
    fc.assert(property, { seed: 7, numRuns: 2000 });
  });
});

test('French words that eSpeak would read as English are spoken in French', async () => {
  const phonemes = (await loadPhonemizer())(
    spokenForm('dos, vécut, rythme, Carthage, d’aujourd’hui.', 'fr'),
    'fr',
  );
  expect(phonemes.replace(/[_ˈˌː]/g, '')).toBe('do, veky, ʁitm, kaʁtaʒ, doʒuʁdyi.');
});

describe('respellings', () => {
  const say = {
    Oaxaca: 'Wahaka',
    'São Bento': 'Sow Bentoo',
    São: 'Sow',
    sake: 'sah-keh',
    'L’Aquila': 'Lakwila',
  };

  test.each([
    ['Oaxaca’s market', "Wahaka's market"],
    ['São Bento and São Roque', 'Sow Bentoo and Sow Roque'],
    ['São Bento'.normalize('NFD'), 'Sow Bentoo'],
    ['Sake is no keepsake', 'sah-keh is no keepsake'],
    ["in L'Aquila", 'in Lakwila'],
  ])('%s', (written, spoken) => expect(spokenForm(written, 'en', say)).toBe(spoken));

  test('are text, not patterns', () => {
    expect(spokenForm('a.b axb', 'en', { 'a.b': 'dot', '(': 'x' })).toBe('dot axb');
  });
});

test('no digit or Roman numeral of the catalogue reaches the engine', () => {
  const citiesDir = join(PACKAGE_ROOT, 'content/cities');
  // Of lone letters, those after a name or beside a word for century; others are pronouns, articles or just letters.
  const unexpanded =
    /\d|(?<![\p{L}-])(?:[IVX][IVXL]+(?:e|er|re)?|[MDCLXVI]{4,}|Ier|[VX]e(?= siècle)|(?<=\S \p{Lu}\p{L}+ |siglo )[IVX]|[IVX](?= secolo))(?![\p{L}'-])/u;
  const notNumerals = /Malcolm X/g;
  const left = [];
  let lines = 0;
  for (const cityId of listCityIds(citiesDir)) {
    const seed = readCity(citiesDir, cityId).read?.seed;
    for (const lang of seed ? LANGUAGES : []) {
      const { chapters, landmarks, say } = seed.text[lang];
      const stories = [
        ...Object.values(chapters),
        ...Object.values(landmarks).map(({ name, story }) => ({ title: name, body: story })),
      ];
      for (const { text } of stories.flatMap(({ title, body }) => scriptOf(title, body, lang))) {
        const spoken = spokenForm(text, lang, say);
        lines++;
        if (unexpanded.test(spoken.replace(notNumerals, ''))) left.push(`${cityId}/${lang}: ${spoken}`);
      }
    }
  }
  expect(left).toEqual([]);
  expect(lines).toBeGreaterThan(3000);
});
