import { changeLanguage } from 'i18next';
import { AppState } from 'react-native';
import { renderAhead } from '@/features/player/playerWorld';
import { notifier } from '@/shared/platform/notifier';
import { shell } from '@/shared/platform/shell';
import { watch } from '@/store/watch';
import type { Services } from './createServices';

/** Makes the interface, the player and the reminder follow the settings. Returns the ways to stop. */
export function followSettings({ store, player, world }: Services): (() => void)[] {
  const settings = () => store.getState().settings;

  // Scheduled again on every return, since a daily repeat drifts with daylight saving and time zones.
  function rescheduleReminder() {
    const { notifyHour } = settings();
    if (notifyHour !== null && notifier.isAvailable) notifier.schedule(notifyHour).catch(() => {});
  }

  function applyLanguage() {
    void changeLanguage(settings().language);
    shell.declareLanguage(settings().language);
    rescheduleReminder();
  }

  applyLanguage();
  player.setRate(settings().rate);
  const { lastChapterId } = store.getState().progress;
  if (lastChapterId) player.cue(lastChapterId);

  let preparedFrom: unknown;
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && rescheduleReminder(),
  );
  return [
    () => foreground.remove(),
    watch(
      store,
      (state) => state.settings.rate,
      (rate) => player.setRate(rate),
    ),
    watch(
      store,
      (state) => state.settings.voiceId,
      () => player.reopen(),
    ),
    watch(
      store,
      (state) => state.settings.language,
      () => {
        applyLanguage();
        player.reopen();
      },
    ),
    // While one chapter plays, the server renders the next.
    player.subscribe(() => {
      const { status, recording } = player.getState();
      if (status !== 'playing' || !recording || recording === preparedFrom) return;
      preparedFrom = recording;
      void world.chapterAfter(recording.chapterId).then((next) => renderAhead(world, next));
    }),
  ];
}
