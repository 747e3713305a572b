import { errorReply } from '@city-stories/contract/schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateIn } from '../support/client';
import { EDITOR_SECRET } from '../support/server';
import { useServer } from './shared';

const server = useServer({ RATE_LIMIT_FACTOR: '1000' });
const RUNS_A_ROUTE = 80;

const AWKWARD = [
  '',
  '\0',
  'a\0b',
  '\ud800',
  "'; drop table users; --",
  '__proto__',
  'constructor',
  '🙂',
  'x'.repeat(3000),
];
const anyText = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' }));

/** Values that pass validation and so reach the services. */
function plausible(code) {
  const chapters = ['lisbon_food', 'rome_origins', 'lisbon_landmark_belem-tower'];
  const dates = [dateIn(), dateIn(-3), '0000-01-01', '9999-12-31'];
  // prettier-ignore
  return {
    id: ['lisbon', ...chapters], cityId: ['lisbon', 'rome'], chapterId: chapters, code: [code], voiceId: ['standard'],
    date: dates, localDate: dates, timezone: ['Asia/Tokyo', 'utc'], interests: ['food,art'], name: ['Lisboa'],
    at: [new Date().toISOString(), '0000-01-01T00:00:00+14:00'],
  };
}

/** Mostly what the schema allows, with its edges; now and then anything at all. */
function valuesOf(schema, name, known) {
  const fitting = () => {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map((each) => valuesOf(each, name, known)));
    const { minimum: min = -1e9, maximum: max = 1e9 } = schema;
    switch ([schema.type].flat()[0]) {
      case 'object': {
        const fields = Object.entries(schema.properties).map(([key, each]) => [
          key,
          valuesOf(each, key, known),
        ]);
        return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
      }
      case 'array':
        return fc.array(valuesOf(schema.items, name, known), {
          minLength: schema.minItems,
          maxLength: Math.min(schema.maxItems ?? 5, 5),
        });
      case 'integer':
        return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max: Math.min(max, min + 50) }));
      case 'number':
        return fc.double({ min, max, noNaN: true });
      default:
        return known[name]
          ? fc.oneof({ arbitrary: fc.constantFrom(...known[name]), weight: 5 }, anyText)
          : anyText;
    }
  };
  return fc.oneof({ arbitrary: fitting(), weight: 20 }, fc.jsonValue({ maxDepth: 2 }));
}

function requestsOf(template, { parameters = [], requestBody }, known) {
  const values = Object.fromEntries(
    parameters.map(({ name, schema }) => [name, valuesOf(schema, name, known)]),
  );
  const requiredKeys = parameters.filter(({ required }) => required).map(({ name }) => name);
  const body = requestBody
    ? valuesOf(requestBody.content['application/json'].schema, '', known)
    : fc.constant(undefined);
  const encode = (value) =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
  return fc.tuple(fc.record(values, { requiredKeys }), body).map(([given, body]) => {
    const query = parameters.filter((each) => each.in === 'query' && each.name in given);
    const path = template.replace(/\{(\w+)\}/g, (_, name) => encode(given[name]));
    return {
      path: `${path}?${query.map(({ name }) => `${name}=${encode(given[name])}`).join('&')}`,
      body: JSON.stringify(body),
    };
  });
}

test('requests made from the OpenAPI schema get an answer or a named refusal, never a fault', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  const { duel } = await (await server.signUp()).post('/duels', { cityId: 'rome' });
  const neverMet = [];
  for (const [template, operations] of Object.entries(paths)) {
    for (const [verb, operation] of Object.entries(operations)) {
      const token = template.startsWith('/editor') ? EDITOR_SECRET : (await server.signUp()).token;
      const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
      const numRuns = operation.parameters?.length || operation.requestBody ? RUNS_A_ROUTE : 2;
      let met = 0;
      for (const { path, body } of fc.sample(requestsOf(template, operation, plausible(duel.code)), {
        seed: 79,
        numRuns,
      })) {
        const response = await fetch(server.url + path, { method: verb.toUpperCase(), headers, body });
        const text = await response.text();
        if (response.ok) met++;
        else {
          // This server has no models, which it may say.
          const { error } = errorReply.parse(JSON.parse(text));
          if (error !== 'writer_unavailable')
            expect(response.status, `${verb} ${path} ${body}`).toBeLessThan(500);
          expect(text).not.toMatch(/node_modules|Failed query|\.ts:\d/);
        }
      }
      if (!met) neverMet.push(template);
    }
  }
  // Only these need a secret that no generator can find.
  expect(neverMet.sort()).toEqual(['/audio/{key}.json', '/audio/{key}.mp3', '/purchases/restore']);
});

test.each([
  [413, 'application/json', JSON.stringify({ deviceSecret: 'x'.repeat(300_000) })],
  [415, 'text/plain', '{}'],
  [400, 'application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  [400, 'application/json', '{"__proto__":{"a":1}}'],
  [400, 'application/json', ''],
  [200, 'application/json; charset=utf-8', '\uFEFF{"language":"de"}\r\n'],
])('an odd body gets %i', async (status, type, body) => {
  const response = await fetch(`${server.url}/auth/anonymous`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(response.status).toBe(status);
});
