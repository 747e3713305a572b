import type { City } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { Poster } from '@/shared/ui/Poster';
import { Type } from '@/shared/ui/Type';
import { useLocalize } from '../settings/useLanguage';

export function CityTile({ city }: { city: City }) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  return (
    <Pressable
      role="button"
      testID={`city-${city.id}`}
      onPress={() => go.city(city.id)}
      className="grow overflow-hidden rounded-card border border-rule bg-card active:opacity-70"
    >
      <Poster city={city} className="h-32" />
      <View className="p-3">
        <Type variant="row">{text(city.name)}</Type>
        <Type variant="small" tone="quiet">
          {text(city.countryName)}
          {city.source === 'ai' ? ` · ${t('city.aiWritten')}` : ''}
        </Type>
      </View>
    </Pressable>
  );
}
