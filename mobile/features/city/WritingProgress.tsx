import type { CityDetail } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from '@/shared/theme/usePalette';
import { Type } from '@/shared/ui/Type';

export function WritingProgress({ writing }: { writing?: CityDetail['writing'] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="status" className="gap-3">
      <Bar
        indeterminate={!writing?.done}
        progress={writing ? writing.done / writing.total : 0}
        width={null}
        borderWidth={0}
        color={palette.accent}
        unfilledColor={palette.outline}
      />
      <Type tone="quiet">{writing ? t('explore.writing', writing) : t('explore.finding')}</Type>
    </View>
  );
}
