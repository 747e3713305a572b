import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { Button } from '@/shared/ui/Button';
import { Poster } from '@/shared/ui/Poster';
import { NotYet } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useLocalize } from '../settings/useLanguage';
import { useDailyStory } from './useDailyStory';

export function DailyCard() {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const { player } = useServices();
  const { story, isFinished, query } = useDailyStory();
  if (!story) return <NotYet query={query} />;

  const { city, chapter } = story;
  const open = () => go.story(chapter.id);
  function listen() {
    player.play(chapter.id);
    open();
  }

  return (
    <View className="overflow-hidden rounded-card border border-rule bg-card">
      <Pressable role="button" testID="daily-story" onPress={open} className="active:opacity-80">
        <Poster city={city} className="min-h-72">
          <Type variant="label" tone="on-live">
            {text(city.name)} · {t(`kinds.${chapter.kind}`)}
          </Type>
          <Type variant="hero" tone="on-live">
            {text(chapter.title)}
          </Type>
        </Poster>
      </Pressable>
      <View className="gap-3 p-4">
        <Type tone={isFinished ? 'success' : 'quiet'}>
          {t(isFinished ? 'home.dailyDone' : 'home.dailyOpen')}
        </Type>
        <View className="flex-row gap-2">
          <Button icon="solid-play" label={t('player.listen')} onPress={listen} className="flex-1" />
          <Button look="outline" label={t('home.read')} onPress={open} />
        </View>
      </View>
    </View>
  );
}
