import { render, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { App } from '@/App';
import { http } from '@/shared/api/http';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({}));
// Jest has no UI thread to bind gestures to.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-linking', () => ({ createURL: (path) => `citystories:/${path}` }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({
    addListener() {},
    pause() {},
    setPlaybackRate() {},
    clearLockScreenControls() {},
  }),
  setAudioModeAsync() {},
}));

// Loading the whole app is slow on a cold cache, so the wait runs on a fake clock and the limit is generous.
jest.useFakeTimers();
jest.setTimeout(300_000);

test('a first start with no network reaches the welcome screen', async () => {
  http.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  render(<App />);
  expect(await screen.findByText('Every city has a story to tell you.')).toBeOnTheScreen();
});
