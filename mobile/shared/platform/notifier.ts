import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { isRunningInExpoGo } from 'expo';
import { t } from 'i18next';

export interface Notifier {
  /** False where reminders cannot be shown at all. */
  isAvailable: boolean;
  /** Reminds every day at this local hour. False if the user has refused notifications. */
  schedule(hour: number): Promise<boolean>;
  cancel(): Promise<void>;
}

const ID = 'daily-story';

/** Notifee throws on a time already past, so such an hour means tomorrow. */
function nextOccurrence(hour: number): number {
  const at = (day: Date) => set(day, { hours: hour, minutes: 0, seconds: 0, milliseconds: 0 }).getTime();
  const now = new Date();
  return at(now) > now.getTime() + 1000 ? at(now) : at(addDays(now, 1));
}

// Loaded on use: Expo Go lacks the native module, and importing it there throws.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadNotifee = () => require('@notifee/react-native') as typeof import('@notifee/react-native');

export const notifier: Notifier = {
  isAvailable: !isRunningInExpoGo(),

  async schedule(hour) {
    const { default: notifee, AuthorizationStatus, RepeatFrequency, TriggerType } = loadNotifee();
    const { authorizationStatus } = await notifee.requestPermission();
    if (authorizationStatus === AuthorizationStatus.DENIED) return false;
    const channelId = await notifee.createChannel({ id: ID, name: t('reminder.title') });
    await notifee.createTriggerNotification(
      {
        id: ID,
        title: t('reminder.title'),
        body: t('reminder.body'),
        android: { channelId, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: nextOccurrence(hour),
        repeatFrequency: RepeatFrequency.DAILY,
      },
    );
    return true;
  },

  async cancel() {
    if (this.isAvailable) await loadNotifee().default.cancelNotification(ID);
  },
};
