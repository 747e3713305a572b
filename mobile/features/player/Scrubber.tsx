import type { Chapter } from '@city-stories/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useServices } from '@/services/context';
import { formatClock } from '@/shared/format';
import { SKIP_SEC } from '@/shared/platform/audioEngine';
import { Meter } from '@/shared/ui/Meter';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { isPlayedOut } from './position';
import { usePlayer } from './usePlayer';

/** The player's clock for this chapter, or its saved place while another is in the player. */
function useClock(chapter: Chapter) {
  const isLive = usePlayer((state) => state.chapterId === chapter.id && state.durationSec > 0);
  const positionSec = usePlayer((state) => (isLive ? Math.floor(state.positionSec) : 0));
  const durationSec = usePlayer((state) => (isLive ? state.durationSec : 0));
  const place = useAppSelector((state) => (isLive ? undefined : state.progress.ledger.places[chapter.id]));
  if (isLive) return { isLive, positionSec, durationSec };
  return place && !isPlayedOut(place)
    ? { isLive, positionSec: place.positionSec, durationSec: place.durationSec }
    : { isLive, positionSec: 0, durationSec: chapter.durationSec };
}

export function Scrubber({ chapter }: { chapter: Chapter }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const rate = useAppSelector((state) => state.settings.rate);
  const { isLive, positionSec, durationSec } = useClock(chapter);
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number>();
  const shownSec = draggedSec ?? positionSec;
  const fraction = Math.min(1, shownSec / (durationSec || 1));

  const secondsAt = ({ x }: { x: number }) => Math.max(0, Math.min(1, x / width)) * durationSec;
  const drag = usePanGesture({
    enabled: isLive,
    runOnJS: true,
    minDistance: 0,
    onBegin: (touch) => setDraggedSec(secondsAt(touch)),
    onUpdate: (touch: { x: number }) => setDraggedSec(secondsAt(touch)),
    onFinalize: (touch) => {
      player.seek(secondsAt(touch));
      setDraggedSec(undefined);
    },
  });

  return (
    <View className="flex-row items-center gap-3">
      <Type variant="figure" tone="live-quiet" testID="elapsed">
        {formatClock(shownSec)}
      </Type>
      <GestureDetector gesture={drag}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t('player.position')}
          aria-disabled={!isLive}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.round(shownSec)}
          aria-valuetext={formatClock(shownSec)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            isLive && player.skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
          className="h-11 flex-1 justify-center"
        >
          <Meter onLive fraction={fraction} />
          {isLive && (
            <View
              className="absolute -ml-2 h-4 w-4 rounded-full bg-on-live"
              style={{ left: fraction * width }}
            />
          )}
        </View>
      </GestureDetector>
      <Type variant="figure" tone="live-quiet" testID="time-left">
        −{formatClock((durationSec - shownSec) / rate)}
      </Type>
    </View>
  );
}
