import type { Landmark } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { formatDistance } from '@/shared/format';
import { Row } from '@/shared/ui/Rows';
import { useAppSelector } from '@/store/hooks';
import { useLocalize } from '../settings/useLanguage';

interface LandmarkRowProps {
  landmark: Landmark;
  /** Its number on the map, and its distance. */
  seen?: { number: number; metres: number };
}

export function LandmarkRow({ landmark: { name, teaser, storyChapterId }, seen }: LandmarkRowProps) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const isOpen = useAppSelector((state) => storyChapterId in state.progress.ledger.unlocked);
  const badge = [seen && formatDistance(seen.metres), isOpen && t('nearby.unlocked')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      title={seen ? `${seen.number}. ${name}` : name}
      detail={text(teaser)}
      badge={badge}
      mark={isOpen ? 'chevron-right' : 'lock'}
      onPress={isOpen ? () => go.story(storyChapterId) : undefined}
    />
  );
}
