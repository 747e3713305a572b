import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Type } from '@/shared/ui/Type';

export function DuelCode({ code }: { code: string }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 rounded-card border border-rule bg-card p-4">
      <Type variant="label" tone="quiet">
        {t('duels.code')}
      </Type>
      <Type selectable variant="title" testID="duel-code" className="tracking-label">
        {code}
      </Type>
    </View>
  );
}
