import { configureStore } from '@reduxjs/toolkit';
import { createDownloadQueue, STALL_MS } from '@/features/downloads/downloadQueue';
import { downloadQueued, downloadsReducer } from '@/features/downloads/downloadsSlice';
import { call } from '@/shared/api/session';
import { connectionReducer } from '@/store/connection';
import { disk, File, resetDisk, sha256Of } from './support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));
jest.mock('@/shared/api/session');
jest.mock('@/features/account/accountSlice', () => ({ selectIsPro: () => true }));
jest.mock('@/features/library/selectors', () => ({ storiesOf: ({ chapters }) => chapters }));

const AUDIO = 'the narration';
const idOf = (city) => `${city}.en.standard`;
let store, queue;

const stateOf = (city) => store.getState().downloads.all.find(({ id }) => id === idOf(city));
const hangNextTransfer = () =>
  File.downloadFileAsync.mockImplementationOnce(async (_url, part, { signal }) => {
    await part.write('the');
    await new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });

async function ask(...cities) {
  for (const id of cities)
    store.dispatch(downloadQueued({ city: { id }, lang: 'en', voiceId: 'standard', bytes: 1 }));
  queue.advance();
  await jest.advanceTimersByTimeAsync(0);
}

const serve = (audio) => {
  const chapter = {
    id: 'one',
    revision: audio,
    body: { en: 'Text.' },
    audio: { en: { standard: '/audio/one.mp3' } },
  };
  call.mockImplementation(async ({ url }) =>
    url.startsWith('/cities/') ? { chapters: [chapter] } : { sha256: sha256Of(audio), bytes: audio.length },
  );
  File.downloadFileAsync.mockImplementation((_url, part) => part.write(audio));
};

beforeEach(() => {
  jest.useFakeTimers();
  resetDisk();
  serve(AUDIO);
  store = configureStore({ reducer: { downloads: downloadsReducer, connection: connectionReducer } });
  queue = createDownloadQueue(store);
});
afterEach(() => jest.useRealTimers());

test('a stalled download times out and the queue goes on', async () => {
  hangNextTransfer();
  await ask('lisbon', 'porto');
  await jest.advanceTimersByTimeAsync(STALL_MS - 1);
  expect([stateOf('lisbon').state, stateOf('porto').state]).toEqual(['downloading', 'queued']);
  await jest.advanceTimersByTimeAsync(1);
  expect(stateOf('lisbon')).toMatchObject({ state: 'failed', failure: 'download_stalled' });
  expect(stateOf('porto')).toMatchObject({ state: 'done', bytes: AUDIO.length });
});

test('cancelling leaves no entry and no file, and the queue goes on', async () => {
  hangNextTransfer();
  await ask('lisbon', 'porto');
  await queue.cancel(idOf('lisbon'));
  await jest.advanceTimersByTimeAsync(0);
  expect(stateOf('lisbon')).toBeUndefined();
  expect([...disk.keys()].join()).not.toContain('lisbon');
  expect(stateOf('porto').state).toBe('done');
});

test('cancelling an update keeps the edition that is there', async () => {
  await ask('lisbon');
  const before = new Map(disk);
  serve('a newer narration');
  hangNextTransfer();
  await ask('lisbon');
  await queue.cancel(idOf('lisbon'));
  expect(stateOf('lisbon')).toMatchObject({ state: 'done', edition: AUDIO });
  expect(disk).toEqual(before);
});

test.each(['.mp3', 'manifest.json'])('a missing %s file clears done', async (ending) => {
  await ask('lisbon', 'porto');
  disk.delete([...disk.keys()].find((uri) => uri.includes('lisbon') && uri.endsWith(ending)));
  await queue.verify();
  expect(stateOf('lisbon')).toMatchObject({
    state: 'failed',
    failure: 'download_damaged',
    edition: undefined,
  });
  expect(stateOf('porto').state).toBe('done');
});
