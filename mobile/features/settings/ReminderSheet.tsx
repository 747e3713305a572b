import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { formatHour } from '@/shared/format';
import { notifier } from '@/shared/platform/notifier';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Sheet } from '@/shared/ui/Sheet';
import { Note } from '@/shared/ui/States';
import { useTask } from '@/shared/useTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from './settingsSlice';

const HOURS = [null, ...Array.from({ length: 24 }, (_, hour) => hour)];

export function ReminderSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.settings.notifyHour);
  const choice = useTask(async (notifyHour: number | null) => {
    if (notifyHour === null) await notifier.cancel();
    else if (!(await notifier.schedule(notifyHour))) throw new Error('Notifications are switched off.');
    dispatch(settingsChanged({ notifyHour }));
    onClose();
  });

  if (!notifier.isAvailable) {
    return (
      <Sheet title={t('settings.reminder')} onClose={onClose}>
        <Note>{t('reminder.unavailable')}</Note>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('settings.reminder')} intro={t('reminder.intro')} onClose={onClose}>
      {choice.error ? (
        <>
          <Note icon="alert-circle">{t('reminder.denied')}</Note>
          <Button label={t('nearby.openSettings')} onPress={() => Linking.openSettings()} />
        </>
      ) : null}
      <View role="radiogroup" aria-label={t('settings.reminder')} className="flex-row flex-wrap gap-2">
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            label={hour === null ? t('common.off') : formatHour(hour)}
            chosen={hour === chosen}
            onPress={() => choice.run(hour)}
          />
        ))}
      </View>
    </Sheet>
  );
}
