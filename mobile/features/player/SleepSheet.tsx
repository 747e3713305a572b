import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { Sheet } from '@/shared/ui/Sheet';
import { usePlayer } from './usePlayer';

const MINUTES = [5, 10, 15, 30, 60];

export function SleepSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const sleep = usePlayer((state) => state.sleep);
  const clock = sleep?.kind === 'clock' && sleep.endsAt > Date.now() ? sleep : undefined;
  const choose = (after?: number | 'chapter') => () => {
    player.setSleep(after);
    onClose();
  };
  return (
    <Sheet
      title={t('player.sleep')}
      intro={clock && t('player.sleepLeft', { minutes: Math.ceil((clock.endsAt - Date.now()) / 60_000) })}
      onClose={onClose}
    >
      <RowGroup>
        <Row title={t('common.off')} chosen={!clock && sleep?.kind !== 'chapter'} onPress={choose()} />
        <Row title={t('player.sleepAtEnd')} chosen={sleep?.kind === 'chapter'} onPress={choose('chapter')} />
        {MINUTES.map((minutes) => (
          <Row
            key={minutes}
            title={t('common.minutes', { minutes })}
            chosen={clock?.minutes === minutes}
            onPress={choose(minutes)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
