import type { Chapter } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { formatClock } from '@/shared/format';
import { Icon } from '@/shared/ui/Icon';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { useLocalize } from '../settings/useLanguage';

export function ChapterList({ chapters }: { chapters: Chapter[] }) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const finished = useAppSelector((state) => state.progress.ledger.finished);
  return (
    <View>
      {chapters.map(({ id, kind, title, durationSec }) => (
        <Pressable
          key={id}
          role="button"
          testID={`chapter-${id}`}
          onPress={() => go.story(id)}
          className="flex-row items-center gap-4 border-t border-rule py-3 active:opacity-70"
        >
          <Icon name={finished[id] ? 'check-circle' : 'circle'} colour={finished[id] ? 'accent' : 'quiet'} />
          <View className="flex-1 gap-0.5">
            <Type variant="label" tone="quiet">
              {t(`kinds.${kind}`)}
              {finished[id] ? ` · ${t('reader.finished')}` : ''}
            </Type>
            <Type variant="row">{text(title)}</Type>
          </View>
          <Type variant="figure" tone="quiet">
            {formatClock(durationSec)}
          </Type>
        </Pressable>
      ))}
    </View>
  );
}
