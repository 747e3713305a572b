import { languageOf, localize, scriptOf, type CityDetail, type Story } from '@city-stories/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { OfflineNote } from '@/shared/ui/Page';
import { Poster } from '@/shared/ui/Poster';
import { Note } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useAppDispatch } from '@/store/hooks';
import { usePlayer } from '../player/usePlayer';
import { finishChapter } from '../progress/earn';
import { LANGUAGE_NAMES } from '../settings/LanguageChips';
import { useLanguage } from '../settings/useLanguage';
import { ChapterEnd } from './ChapterEnd';
import { Paragraph } from './Paragraph';
import { useReadingScroll } from './useReadingScroll';

export function StoryText({ city, chapter, detail }: Story & { detail?: CityDetail }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wanted = useLanguage();
  const lang = languageOf(chapter.body, wanted);
  const [title, body] = [localize(chapter.title, lang), localize(chapter.body, lang)];
  const written = useMemo(() => scriptOf(title, body, lang), [title, body, lang]);
  // A download may be of an older edition, and the page has to show what is being said.
  const script = usePlayer(({ recording }) =>
    recording?.chapterId === chapter.id && recording.lang === lang ? recording.script : written,
  );
  const finish = () => dispatch(finishChapter(chapter.id));
  const { scrollView, scrollProps, onTextLayout, onParagraphLayout } = useReadingScroll(
    chapter.id,
    script,
    finish,
  );
  const paragraphs = [...new Set(script.slice(1).map((line) => line.paragraph))];

  return (
    <ScrollView ref={scrollView} testID="story-scroll" {...scrollProps}>
      <View className="gap-3 px-5 pb-5">
        <Poster city={city} className="mb-2 h-52 rounded-card" />
        <Type variant="label" tone="link" testID="story-kind">
          {t(`kinds.${chapter.kind}`)}
          {chapter.source === 'ai' ? ` · ${t('city.aiWritten')}` : ''}
        </Type>
        <Type variant="screen" role="heading" testID="story-title">
          {title}
        </Type>
        <Type variant="aside" tone="quiet">
          {localize(city.name, wanted)}, {localize(city.countryName, wanted)}
        </Type>
        {lang !== wanted && <Note>{t('reader.otherLanguage', { language: LANGUAGE_NAMES[lang] })}</Note>}
        <OfflineNote />
      </View>
      <View className="gap-5 px-5" onLayout={onTextLayout}>
        {paragraphs.map((paragraph) => (
          <Paragraph
            key={paragraph}
            chapterId={chapter.id}
            script={script}
            paragraph={paragraph}
            onLayout={({ nativeEvent }) => onParagraphLayout(paragraph, nativeEvent.layout)}
          />
        ))}
      </View>
      <ChapterEnd chapter={chapter} detail={detail} onFinish={finish} />
    </ScrollView>
  );
}
