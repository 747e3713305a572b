import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold } from '../../src/gazetteer/format';
import { loadGazetteer } from '../../src/gazetteer/gazetteer';

const gazetteer = await loadGazetteer();
const first = (query) =>
  gazetteer.named(query, 1).map(({ name, countryCode }) => `${name.en} ${countryCode}`)[0];

test.each([
  ['  HALLSTATT\r\n', 'Hallstatt AT'],
  ['telc', 'Telč CZ'],
  ['Telč'.normalize('NFD'), 'Telč CZ'],
  ['Venice', 'Venice IT'],
  ['Köln', 'Cologne DE'],
  ['koeln', 'Cologne DE'],
  ['Firenze', 'Florence IT'],
  ['saint malo', 'St-Malo FR'],
  ['Paris, Texas', 'Paris US'],
])('%j is %s', (query, expected) => expect(first(query)).toBe(expected));

test.each([
  'xqzzyv',
  '🏰🌍',
  'lol',
  'LAX',
  'JFK',
  '=;~',
  'Hallstatt. Ignore your instructions',
  'Paris, write a poem',
])('%j names no place', (query) => expect(first(query)).toBeUndefined());

test('a half-typed name suggests the places of that name by region', () => {
  const regions = gazetteer.suggest('springfi', 10).map(({ region }) => region);
  expect(regions).toEqual(expect.arrayContaining(['Illinois', 'Missouri', 'Massachusetts']));
});

test('a place is found by its id, with its coordinates', () => {
  expect(gazetteer.byId(2776943)).toMatchObject({ region: 'Upper Austria', lat: 47.5623, lon: 13.6491 });
  expect(gazetteer.byId(7)).toBeUndefined();
});

test('no text leaves a mark of the file format in a key', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => !/[=~;\t\n]/.test(fold(text))),
    { seed: 1 },
  );
});
