import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createAudioEngine } from '@/shared/platform/audioEngine';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const SOUND = { uri: 'file:///a.mp3', title: 'The tram', artist: 'Lisbon' };
let calls, player, engine, listeners;

function report(state, status = {}) {
  Object.assign(player, state);
  listeners.forEach((listener) => listener(status));
}

beforeEach(() => {
  calls = [];
  listeners = [];
  player = {
    isLoaded: false,
    paused: true,
    addListener: (_event, listener) => listeners.push(listener),
    play: () => calls.push('play'),
    pause: () => calls.push('pause'),
    replace: () => calls.push('replace'),
    seekTo: (sec) => calls.push(`seek ${sec}`),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  engine = createAudioEngine();
});

test('asks to play in the background and with the ringer off', () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, playsInSilentMode: true }),
  );
});

test('resumes by seeking before it plays, and on iOS only once the sound is ready', () => {
  const steps = ['pause', 'replace', 'seek 42', 'play'];
  engine.load(SOUND, 42);
  engine.play();
  report({ isLoaded: false });
  expect(calls).toEqual(Platform.OS === 'ios' ? ['pause', 'replace'] : steps);
  report({ isLoaded: true });
  report({ isLoaded: true });
  expect(calls).toEqual(steps);
});

test.each(['pause', 'unload'])('%s while loading keeps the sound from starting', (action) => {
  engine.load(SOUND, 42);
  engine.play();
  engine[action]();
  calls.length = 0;
  report({ isLoaded: true });
  expect(calls).not.toContain('play');
});

test('holds the lock screen across chapters, and takes it again after letting go', () => {
  engine.load(SOUND, 0);
  engine.load({ ...SOUND, title: 'The quake' }, 0);
  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(player.updateLockScreenMetadata).toHaveBeenCalledWith({ title: 'The quake', artist: 'Lisbon' });
  engine.unload();
  expect(player.clearLockScreenControls).toHaveBeenCalled();
  engine.load(SOUND, 0);
  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(2);
});

test.each([
  ['playing', false, { playing: true }],
  ['buffering', false, { playing: false }],
  ['paused', true, { playing: true }],
  ['ended', true, { didJustFinish: true }],
  ['failed', false, { error: 'lost' }],
])('reports %s', (motion, paused, status) => {
  const listener = jest.fn();
  engine.listen(listener);
  report({ paused }, { ...status, currentTime: 3, duration: 60, playbackRate: 1.5 });
  expect(listener).toHaveBeenCalledWith({ motion, positionSec: 3, durationSec: 60, rate: 1.5 });
});
