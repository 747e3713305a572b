import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { formatClock } from '@/shared/format';
import { Icon } from '@/shared/ui/Icon';
import { Meter } from '@/shared/ui/Meter';
import { Poster } from '@/shared/ui/Poster';
import { Section } from '@/shared/ui/Rows';
import { Type } from '@/shared/ui/Type';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { useStory } from '../library/useStory';
import { isPlayedOut } from '../player/position';
import { useLocalize } from '../settings/useLanguage';

const MOST_SHOWN = 3;

const selectUnfinished = ({ progress, account }: RootState) =>
  Object.entries(progress.ledger.places)
    .filter(([id, place]) => !isPlayedOut(place) && !account.hiddenChapterIds.includes(id))
    .sort(([, a], [, b]) => b.at - a.at)
    .slice(0, MOST_SHOWN)
    .map(([id]) => id);

function TimeLeft({ chapterId }: { chapterId: string }) {
  const { t } = useTranslation();
  const place = useAppSelector((state) => state.progress.ledger.places[chapterId]);
  const rate = useAppSelector((state) => state.settings.rate);
  if (!place) return null;
  return (
    <>
      <Meter fraction={place.positionSec / place.durationSec} />
      <Type variant="small" tone="quiet">
        {t('home.timeLeft', { time: formatClock((place.durationSec - place.positionSec) / rate) })}
      </Type>
    </>
  );
}

function UnfinishedStory({ chapterId }: { chapterId: string }) {
  const go = useGo();
  const text = useLocalize();
  const { player } = useServices();
  const { city, chapter } = useStory(chapterId);
  if (!city || !chapter) return null;

  function resume() {
    player.play(chapterId);
    go.story(chapterId);
  }

  return (
    <Pressable
      role="button"
      testID="continue-listening"
      onPress={resume}
      className="flex-row items-center gap-3 rounded-card border border-rule bg-card p-3 active:opacity-70"
    >
      <Poster city={city} className="h-20 w-20 rounded-button" />
      <View className="flex-1 gap-1">
        <Type variant="label" tone="quiet">
          {text(city.name)}
        </Type>
        <Type variant="row">{text(chapter.title)}</Type>
        <TimeLeft chapterId={chapterId} />
      </View>
      <Icon name="solid-play" colour="accent" />
    </Pressable>
  );
}

export function ContinueListening() {
  const { t } = useTranslation();
  const chapterIds = useAppSelector(selectUnfinished, shallowEqual);
  if (!chapterIds.length) return null;
  return (
    <Section label={t('home.continue')}>
      {chapterIds.map((chapterId) => (
        <UnfinishedStory key={chapterId} chapterId={chapterId} />
      ))}
    </Section>
  );
}
