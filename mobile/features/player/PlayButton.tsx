import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import { useServices } from '@/services/context';
import { usePalette } from '@/shared/theme/usePalette';
import { Icon } from '@/shared/ui/Icon';
import { useChapterStatus } from './usePlayer';

const FACES = {
  idle: ['solid-play', 'player.play'],
  paused: ['solid-play', 'player.play'],
  playing: ['solid-pause', 'player.pause'],
  loading: ['solid-pause', 'player.pause'],
  failed: ['refresh-cw', 'common.retry'],
} as const;

export function PlayButton({ chapterId, large }: { chapterId: string; large?: boolean }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const palette = usePalette();
  const status = useChapterStatus(chapterId);
  const [icon, label] = FACES[status];
  return (
    <Pressable
      role="button"
      aria-label={t(label)}
      aria-busy={status === 'loading'}
      onPress={() => player.toggle(chapterId)}
      className={`items-center justify-center rounded-full bg-on-live active:opacity-70 ${large ? 'h-14 w-14' : 'h-11 w-11'}`}
    >
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={palette.live} />
      ) : (
        <Icon name={icon} size={large ? 26 : 20} colour="live" />
      )}
    </Pressable>
  );
}
