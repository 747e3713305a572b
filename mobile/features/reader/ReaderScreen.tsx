import { parseChapterId } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '@/navigation/routes';
import { useGo } from '@/navigation/useGo';
import { Button } from '@/shared/ui/Button';
import { BackButton, Page, Paper } from '@/shared/ui/Page';
import { Blank, NotYet } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { AudioBar } from '../player/AudioBar';
import { useLocalize } from '../settings/useLanguage';
import { ShareCardButton } from '../share/ShareCardButton';
import { StoryText } from './StoryText';
import { useReader, type Barrier } from './useReader';

export function ReaderScreen({ route: { params } }: ScreenProps<'Story'>) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const { bottom } = useSafeAreaInsets();
  const { city, chapter, detail, query, barrier } = useReader(params.chapterId);

  if (barrier || !city || !chapter) {
    const reason: Barrier | 'gone' | undefined = barrier ?? (query.currentData ? 'gone' : undefined);
    return (
      <Page back>
        {reason ? (
          <Blank title={t(`reader.${reason}Title`)} body={t(`reader.${reason}Body`)}>
            <Button
              label={t('reader.wholeCity')}
              onPress={() => go.city(parseChapterId(params.chapterId).cityId)}
            />
          </Blank>
        ) : (
          <NotYet query={query} />
        )}
      </Page>
    );
  }

  return (
    <Paper>
      <View className="flex-row items-center gap-3 px-5 py-3">
        <BackButton />
        <Type variant="label" tone="quiet" numberOfLines={1} className="flex-1 text-center">
          {text(city.name)}
        </Type>
        <ShareCardButton round city={city} title={text(chapter.title)} />
      </View>
      <StoryText key={chapter.id} city={city} chapter={chapter} detail={detail} />
      <View style={{ paddingBottom: bottom }}>
        <AudioBar chapter={chapter} />
      </View>
    </Paper>
  );
}
