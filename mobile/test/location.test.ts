import * as Location from 'expo-location';
import { watchLocation } from '@/shared/platform/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watcher = { onFix: jest.fn(), onTrouble: jest.fn() };
const subscription = { remove: jest.fn() };
const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  jest.resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

test('passes fixes on until it is stopped', async () => {
  const stop = watchLocation(watcher, true);
  await settle();
  const coords = { latitude: 38.7, longitude: -9.1, accuracy: null };
  Location.watchPositionAsync.mock.calls[0][1]({ coords, timestamp: 5 });
  expect(watcher.onFix).toHaveBeenCalledWith({ lat: 38.7, lon: -9.1, accuracyM: Infinity, at: 5 });
  stop();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('stopping during the permission prompt starts no watcher', async () => {
  watchLocation(watcher, true)();
  await settle();
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('stopping before the first fix stops the watcher', async () => {
  let started;
  Location.watchPositionAsync.mockReturnValue(new Promise((resolve) => (started = resolve)));
  const stop = watchLocation(watcher, true);
  await settle();
  stop();
  started(subscription);
  await settle();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('reports a missing permission without a prompt when it may not ask', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  watchLocation(watcher, false);
  await settle();
  expect(watcher.onTrouble).toHaveBeenCalledWith('denied');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
