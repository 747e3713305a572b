import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { formatDay } from '@/shared/format';
import { RoundButton } from '@/shared/ui/Button';
import { OfflineNote, Page, PageTitle } from '@/shared/ui/Page';
import { Row, RowGroup, Section } from '@/shared/ui/Rows';
import { Type } from '@/shared/ui/Type';
import { useToday } from '@/shared/useToday';
import { useAppSelector } from '@/store/hooks';
import { CityShelf } from './CityShelf';
import { ContinueListening } from './ContinueListening';
import { DailyCard } from './DailyCard';
import { Scores } from './Scores';

export function HomeScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const favourites = useAppSelector((state) => state.account.favourites);
  const downloads = useAppSelector((state) => state.downloads.all);
  const downloaded = [...new Set(downloads.filter(({ edition }) => edition).map(({ city }) => city.id))];
  return (
    <Page>
      <PageTitle
        label={formatDay(today, 'UTC')}
        title={t('home.title')}
        aside={<RoundButton icon="settings" label={t('settings.title')} onPress={() => go.to('Settings')} />}
      />
      <OfflineNote />
      <DailyCard />
      <Scores />
      <ContinueListening />
      {downloaded.length > 0 && (
        <Section label={t('downloads.title')}>
          <CityShelf cityIds={downloaded} />
        </Section>
      )}
      <Section label={t('home.favourites')}>
        {favourites.length ? (
          <CityShelf cityIds={favourites} />
        ) : (
          <Type tone="quiet">{t('home.noFavourites')}</Type>
        )}
      </Section>
      <RowGroup>
        <Row icon="zap" title={t('duels.title')} detail={t('duels.pitch')} onPress={() => go.to('Duels')} />
      </RowGroup>
    </Page>
  );
}
