import { GENERAL_KNOWLEDGE, type Chapter, type CityDetail } from '@city-stories/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { Type } from '@/shared/ui/Type';
import { useToday } from '@/shared/useToday';
import { useAppSelector } from '@/store/hooks';
import { QuizTeaser } from '../duels/QuizTeaser';
import { chapterAfter, selectIsDaily } from '../library/selectors';
import { useLocalize } from '../settings/useLanguage';
import { ReportSheet } from './ReportSheet';

interface ChapterEndProps {
  chapter: Chapter;
  detail?: CityDetail;
  onFinish: () => void;
}

export function ChapterEnd({ chapter, detail, onFinish }: ChapterEndProps) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const today = useToday();
  const [isReporting, setReporting] = useState(false);
  const hidden = useAppSelector((state) => state.account.hiddenChapterIds);
  // Today's story has to be finished today, even by someone who read it before.
  const isFinished = useAppSelector((state) =>
    selectIsDaily(state, chapter.id, today)
      ? state.progress.ledger.dailyDates.includes(today)
      : chapter.id in state.progress.ledger.finished,
  );
  const next = detail && chapterAfter(detail, chapter.id, hidden);
  const sources = chapter.sources.map((source) =>
    source === GENERAL_KNOWLEDGE ? t('reader.generalKnowledge') : source,
  );

  return (
    <View className="gap-5 px-5 py-6">
      <Type variant="small" tone="quiet">
        {t('reader.sources', { sources: sources.join(' · ') })}
      </Type>
      {isFinished ? (
        <View className="min-h-12 flex-row items-center gap-2">
          <Icon name="check-circle" colour="success" />
          <Type variant="strong" tone="success">
            {t('reader.finished')}
          </Type>
        </View>
      ) : (
        <Button look="outline" icon="check" label={t('reader.markRead')} onPress={onFinish} />
      )}
      <RowGroup>
        {next && <Row title={text(next.title)} detail={t('reader.next')} onPress={() => go.story(next.id)} />}
        <Row title={t('reader.wholeCity')} onPress={() => go.city(chapter.cityId)} />
      </RowGroup>
      {detail?.quizTeaser ? <QuizTeaser cityId={chapter.cityId} question={detail.quizTeaser} /> : null}
      <Button look="plain" icon="flag" label={t('report.open')} onPress={() => setReporting(true)} />
      {isReporting && <ReportSheet chapterId={chapter.id} onClose={() => setReporting(false)} />}
    </View>
  );
}
