import { fileShelf } from '@/shared/platform/fileShelf';
import { disk, File, Paths, resetDisk, sha256Of } from './support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));

const AUDIO = 'the narration';
const serve = (body) => File.downloadFileAsync.mockImplementation((_url, part) => part.write(body));
const download = () =>
  fileShelf.download('lisbon', 'a.mp3', {
    url: 'http://localhost/a.mp3',
    bytes: AUDIO.length,
    sha256: sha256Of(AUDIO),
    signal: new AbortController().signal,
    onProgress: () => {},
  });

beforeEach(resetDisk);

test('a file gets its name only once it is whole', async () => {
  let uriMeanwhile = 'not asked';
  File.downloadFileAsync.mockImplementation(async (_url, part) => {
    await part.write(AUDIO);
    uriMeanwhile = await fileShelf.uriOf('lisbon', 'a.mp3');
  });
  await download();
  expect(uriMeanwhile).toBeUndefined();
  expect([...disk]).toEqual([['file:///first/downloads/lisbon/a.mp3', AUDIO]]);
});

test.each([
  ['a short file', AUDIO.slice(0, 5)],
  ['other bytes of the right size', AUDIO.toUpperCase()],
  ['a login page sent with status 200', '<html>Sign in to the hotel network</html>'],
])('%s never replaces a good file', async (_name, body) => {
  await fileShelf.writeText('lisbon', 'a.mp3', AUDIO);
  serve(body);
  await expect(download()).rejects.toMatchObject({ code: 'download_damaged' });
  expect([...disk.values()]).toEqual([AUDIO]);
});

test('a broken transfer leaves nothing behind', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, part) => {
    await part.write('the');
    throw new Error('reset');
  });
  await expect(download()).rejects.toMatchObject({ code: 'download_damaged' });
  expect(disk.size).toBe(0);
});

test('a full phone is refused before the transfer', async () => {
  Paths.availableDiskSpace = 3;
  await expect(download()).rejects.toMatchObject({ code: 'phone_full' });
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});

test("files are found after an update moves the app's folder", async () => {
  serve(AUDIO);
  await download();
  disk.clear();
  disk.set('file:///second/downloads/lisbon/a.mp3', AUDIO);
  Paths.document = 'file:///second';
  expect(await fileShelf.uriOf('lisbon', 'a.mp3')).toBe('file:///second/downloads/lisbon/a.mp3');
});
