import type { GazetteerPlace, GenerateRequest } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '@/shared/ui/Rows';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { useLanguage } from '../settings/useLanguage';

export function QuotaLine() {
  const { t } = useTranslation();
  const quota = useAppSelector((state) => state.account.quota);
  if (!quota) return null;
  return (
    <Type variant="small" tone="quiet" testID="quota">
      {quota.period === 'month' ? t('explore.quota', quota) : t('explore.quotaPro', quota)}
    </Type>
  );
}

interface GenerateOfferProps {
  term: string;
  places: GazetteerPlace[];
  onChoose: (request: GenerateRequest) => void;
}

export function GenerateOffer({ term, places, onChoose }: GenerateOfferProps) {
  const { t } = useTranslation();
  const lang = useLanguage();
  return (
    <Section label={t('explore.generate')}>
      <RowGroup>
        {places.map(({ id, name, region, countryName }) => (
          <Row
            key={id}
            icon="feather"
            title={name}
            detail={[region, countryName].filter(Boolean).join(', ')}
            onPress={() => onChoose({ name, lang, placeId: id })}
          />
        ))}
        {!places.length && (
          <Row
            icon="feather"
            title={t('explore.generateName', { name: term })}
            onPress={() => onChoose({ name: term, lang })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
