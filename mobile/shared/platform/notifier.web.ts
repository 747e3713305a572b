import type { Notifier } from './notifier';

/** A closed page cannot wake itself without a push service, so Settings says that reminders need the app. */
export const notifier: Notifier = { isAvailable: false, schedule: async () => false, cancel: async () => {} };
