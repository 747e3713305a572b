import type { Landmark } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { Button } from '@/shared/ui/Button';
import { Type } from '@/shared/ui/Type';
import { useStory } from '../library/useStory';
import { PlayButton } from '../player/PlayButton';
import { useLocalize } from '../settings/useLanguage';

/** The landmark that the walker stands at, with its whole story. */
export function HereCard({ landmark }: { landmark: Landmark }) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const { chapter } = useStory(landmark.storyChapterId);
  return (
    <View testID="here" className="gap-3 rounded-card bg-live p-5">
      <Type variant="label" tone="live-accent">
        {t('nearby.here')}
      </Type>
      <Type variant="hero" tone="on-live" role="heading">
        {landmark.name}
      </Type>
      <Type tone="on-live">{text(chapter?.body ?? landmark.teaser)}</Type>
      <View className="flex-row items-center gap-3">
        <PlayButton large chapterId={landmark.storyChapterId} />
        <Button
          look="live"
          className="flex-1"
          label={t('nearby.open')}
          onPress={() => go.story(landmark.storyChapterId)}
        />
      </View>
    </View>
  );
}
