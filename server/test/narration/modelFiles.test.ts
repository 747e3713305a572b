import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { dirname } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { fetchModelFile, modelPath, readModelFile } from '../../src/core/modelFiles';
import { newFolder } from './harness';
import { sha256 } from './support';

const WEIGHTS = Buffer.from('the weights');
const FILE = {
  repo: 'maker/model',
  path: 'onnx/model.onnx',
  bytes: WEIGHTS.length,
  digest: `sha256:${sha256(WEIGHTS)}`,
};

let modelDir;
let answer;
beforeEach(async () => {
  modelDir = newFolder();
  answer = vi.fn((_request, response) => response.end(WEIGHTS));
  const hub = createServer(answer).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${hub.address().port}`);
  return () => {
    hub.close();
    rmSync(modelDir, { recursive: true });
  };
});

test('a file is fetched once, and again when it is damaged', async () => {
  await fetchModelFile(modelDir, FILE);
  await fetchModelFile(modelDir, FILE);
  expect(answer.mock.calls.map(([request]) => request.url)).toEqual([
    '/maker/model/resolve/main/onnx/model.onnx',
  ]);
  writeFileSync(modelPath(modelDir, FILE), 'the wheats!');
  await expect(readModelFile(modelDir, FILE)).rejects.toThrow('is damaged');
  await fetchModelFile(modelDir, FILE);
  expect(await readModelFile(modelDir, FILE)).toEqual(WEIGHTS);
});

test.each([
  ['a login page', (response) => response.end('<html>')],
  [
    'a cut download',
    (response) => response.writeHead(200, { 'content-length': 11 }).write('the', () => response.destroy()),
  ],
])('%s leaves nothing behind', async (_, respond) => {
  answer.mockImplementation((_request, response) => respond(response));
  await expect(fetchModelFile(modelDir, FILE)).rejects.toThrow('Could not fetch');
  expect(readdirSync(dirname(modelPath(modelDir, FILE)))).toEqual([]);
});
