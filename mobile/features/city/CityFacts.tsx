import type { CityDetail } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityMap } from '@/shared/map/Maps';
import { RowGroup, Section } from '@/shared/ui/Rows';
import { Type } from '@/shared/ui/Type';
import { useLocalize } from '../settings/useLanguage';

export function CityFacts({ detail: { city, country } }: { detail: CityDetail }) {
  const { t } = useTranslation();
  const text = useLocalize();
  const facts = [
    [t('city.capital'), country.capital],
    [t('city.currency'), country.currencies.join(', ')],
    [t('city.languages'), country.languages.join(', ')],
  ].filter(([, value]) => value);
  return (
    <Section label={text(city.countryName)}>
      <RowGroup>
        <View role="img" aria-label={t('city.map', { city: text(city.name) })} className="h-40">
          <CityMap point={city} />
        </View>
        {facts.map(([name, value]) => (
          <View key={name} className="flex-row gap-4 px-4 py-3">
            <Type tone="quiet">{name}</Type>
            <Type variant="strong" className="flex-1 text-right">
              {value}
            </Type>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
