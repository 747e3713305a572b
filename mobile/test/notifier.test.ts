import notifee from '@notifee/react-native';
import { notifier } from '@/shared/platform/notifier';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test.each([
  ['still ahead fires today', 20, new Date(2027, 0, 31, 20)],
  ['already past fires tomorrow', 8, new Date(2027, 1, 1, 8)],
  ['striking just now fires tomorrow', 12, new Date(2027, 1, 1, 12)],
])('an hour %s', async (_name, hour, expected) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 12) });
  expect(await notifier.schedule(hour)).toBe(true);
  expect(notifee.createTriggerNotification.mock.calls[0][1].timestamp).toBe(expected.getTime());
});

test('a refusal schedules nothing', async () => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  expect(await notifier.schedule(8)).toBe(false);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('cancelling removes the reminder that was scheduled', async () => {
  await notifier.schedule(8);
  await notifier.cancel();
  expect(notifee.cancelNotification).toHaveBeenCalledWith(
    notifee.createTriggerNotification.mock.calls[0][0].id,
  );
});
