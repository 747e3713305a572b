import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRate } from '@/shared/format';
import { RoundButton } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Sheet } from '@/shared/ui/Sheet';
import { Type } from '@/shared/ui/Type';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '../settings/settingsSlice';
import { RATE_PRESETS, steppedRate } from './rates';

export function SpeedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => state.settings.rate);
  const choose = (rate: number) => dispatch(settingsChanged({ rate }));
  return (
    <Sheet title={t('player.speed')} onClose={onClose}>
      <View className="flex-row items-center justify-center gap-6 py-2">
        <RoundButton
          icon="minus"
          label={t('player.slower')}
          onPress={() => choose(steppedRate(current, -1))}
        />
        <Type variant="title" aria-live="polite" className="min-w-20 text-center">
          {formatRate(current)}
        </Type>
        <RoundButton icon="plus" label={t('player.faster')} onPress={() => choose(steppedRate(current, 1))} />
      </View>
      <View
        role="radiogroup"
        aria-label={t('player.speed')}
        className="flex-row flex-wrap justify-center gap-2"
      >
        {RATE_PRESETS.map((rate) => (
          <Chip key={rate} label={formatRate(rate)} chosen={rate === current} onPress={() => choose(rate)} />
        ))}
      </View>
    </Sheet>
  );
}
