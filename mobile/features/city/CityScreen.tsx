import { UNLOCK_RADIUS_M, type CityDetail } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '@/navigation/routes';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { Button } from '@/shared/ui/Button';
import { BackButton, OfflineNote, Page, Paper } from '@/shared/ui/Page';
import { RowGroup, Section } from '@/shared/ui/Rows';
import { Note, NotYet } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { CityDownload } from '../downloads/CityDownload';
import { QuizTeaser } from '../duels/QuizTeaser';
import { useCityDetail } from '../library/useCityDetail';
import { LandmarkRow } from '../nearby/LandmarkRow';
import { MiniPlayer } from '../player/MiniPlayer';
import { ChapterList } from './ChapterList';
import { CityFacts } from './CityFacts';
import { CityHero } from './CityHero';
import { WritingProgress } from './WritingProgress';

function CityContents({ detail }: { detail: CityDetail }) {
  const { t } = useTranslation();
  const go = useGo();
  const { player } = useServices();
  const hidden = useAppSelector((state) => state.account.hiddenChapterIds);
  const finished = useAppSelector((state) => state.progress.ledger.finished);
  const { city, landmarks, writing, quizTeaser } = detail;
  const chapters = detail.chapters.filter(({ id }) => !hidden.includes(id));
  const first = chapters.find(({ id }) => !finished[id]) ?? chapters[0];

  function listen(chapterId: string) {
    player.play(chapterId);
    go.story(chapterId);
  }

  return (
    <View className="gap-6 px-5 pb-8 pt-5">
      <OfflineNote />
      {first && (
        <View className="gap-2">
          <Button icon="solid-play" label={t('city.listen')} onPress={() => listen(first.id)} />
          {!writing && <CityDownload detail={detail} />}
        </View>
      )}
      {city.source === 'ai' && <Note icon="feather">{t('city.aiNotice')}</Note>}
      <Section label={t('city.chapters')}>
        <ChapterList chapters={chapters} />
        {writing && <WritingProgress writing={writing} />}
        {!writing && !first && <Type tone="quiet">{t('city.noChapters')}</Type>}
      </Section>
      {landmarks.length > 0 && (
        <Section label={t('city.landmarks')}>
          <Type tone="quiet">{t('nearby.howToUnlock', { metres: UNLOCK_RADIUS_M })}</Type>
          <RowGroup>
            {landmarks.map((landmark) => (
              <LandmarkRow key={landmark.id} landmark={landmark} />
            ))}
          </RowGroup>
        </Section>
      )}
      <CityFacts detail={detail} />
      {quizTeaser ? <QuizTeaser cityId={city.id} question={quizTeaser} /> : null}
    </View>
  );
}

export function CityScreen({ route }: ScreenProps<'City'>) {
  const { top, bottom } = useSafeAreaInsets();
  const { detail, query } = useCityDetail(route.params.cityId);
  if (!detail) {
    return (
      <Page back>
        <NotYet query={query} />
      </Page>
    );
  }
  return (
    <Paper>
      <ScrollView key={detail.city.id}>
        <CityHero city={detail.city} />
        <CityContents detail={detail} />
      </ScrollView>
      <View className="absolute left-5" style={{ top: top + 12 }}>
        <BackButton look="overPicture" />
      </View>
      <View style={{ paddingBottom: bottom }}>
        <MiniPlayer />
      </View>
    </Paper>
  );
}
