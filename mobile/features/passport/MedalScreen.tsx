import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { useGo } from '@/navigation/useGo';
import { Medal } from '@/shared/art/Medal';
import { formatDay } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { Page, PageTitle } from '@/shared/ui/Page';
import { NotYet } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { selectCitiesById } from '../library/selectors';
import { useCityDetail } from '../library/useCityDetail';
import { useStanding } from '../progress/standing';
import { useLocalize } from '../settings/useLanguage';
import { ShareCardButton } from '../share/ShareCardButton';

export function MedalScreen({ route: { params } }: ScreenProps<'Medal'>) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const { detail, query } = useCityDetail(params.cityId);
  const city = useAppSelector((state) => selectCitiesById(state).get(params.cityId)) ?? detail?.city;
  const earnedAt = useStanding().stamps.find(({ cityId }) => cityId === params.cityId)?.earnedAt;
  if (!city) {
    return (
      <Page back>
        <NotYet query={query} />
      </Page>
    );
  }

  // An unlock is kept as its date alone, written as midnight UTC.
  const date = earnedAt && formatDay(earnedAt, earnedAt.endsWith('T00:00:00.000Z') ? 'UTC' : undefined);
  return (
    <Page back>
      <PageTitle label={text(city.countryName)} title={text(city.name)} />
      <View className="items-center rounded-card bg-live py-10">
        <Medal cityId={city.id} scene={city.scene} name={text(city.name)} size={220} locked={!date} />
      </View>
      <Type tone="quiet">{date ? t('passport.earned', { date }) : t('passport.howTo')}</Type>
      <View className="gap-2">
        {date ? <ShareCardButton city={city} title={t('passport.cardTitle')} /> : null}
        <Button
          look={date ? 'outline' : 'solid'}
          label={t('reader.wholeCity')}
          onPress={() => go.city(city.id)}
        />
      </View>
    </Page>
  );
}
