import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { failureText } from '@/shared/api/failureText';
import { RoundButton } from '@/shared/ui/Button';
import { Meter } from '@/shared/ui/Meter';
import { Poster } from '@/shared/ui/Poster';
import { Type } from '@/shared/ui/Type';
import { useAppDispatch } from '@/store/hooks';
import { playerClosed } from '../progress/progressSlice';
import { PlayButton } from './PlayButton';
import { usePlayer } from './usePlayer';

function ProgressLine() {
  const percent = usePlayer(({ positionSec, durationSec }) =>
    Math.round((100 * positionSec) / (durationSec || 1)),
  );
  return <Meter onLive fraction={percent / 100} />;
}

export function MiniPlayer() {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const { player } = useServices();
  const recording = usePlayer((state) => state.recording);
  const failure = usePlayer((state) => state.failure);
  if (!recording) return null;

  function close() {
    player.close();
    dispatch(playerClosed());
  }

  return (
    <View testID="mini-player" className="mx-2 mb-2 gap-2 rounded-card bg-live px-3 pb-2 pt-3">
      <View className="flex-row items-center gap-1">
        <Pressable
          role="button"
          onPress={() => go.story(recording.chapterId)}
          className="flex-1 flex-row items-center gap-3 pr-1 active:opacity-70"
        >
          <Poster city={recording.city} className="h-11 w-11 rounded-button" />
          <View className="flex-1">
            <Type variant="strong" tone="on-live" numberOfLines={1}>
              {recording.title}
            </Type>
            <Type variant="small" tone="live-accent" numberOfLines={2}>
              {failure ? failureText({ code: failure }) : recording.artist}
            </Type>
          </View>
        </Pressable>
        <PlayButton chapterId={recording.chapterId} />
        <RoundButton look="bareOnLive" icon="x" label={t('player.close')} onPress={close} />
      </View>
      <ProgressLine />
    </View>
  );
}
