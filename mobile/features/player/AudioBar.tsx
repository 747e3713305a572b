import type { Chapter } from '@city-stories/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useServices } from '@/services/context';
import { failureText } from '@/shared/api/failureText';
import { formatRate } from '@/shared/format';
import { SKIP_SEC } from '@/shared/platform/audioEngine';
import { Icon } from '@/shared/ui/Icon';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';
import { SleepSheet } from './SleepSheet';
import { SpeedSheet } from './SpeedSheet';
import { usePlayer } from './usePlayer';
import { VoiceSheet } from './VoiceSheet';

interface ControlProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  children: ReactNode;
}

function Control({ label, onPress, disabled, children }: ControlProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-12 min-w-11 items-center justify-center rounded-button active:bg-live-rule ${disabled ? 'opacity-50' : ''}`}
    >
      {children}
    </Pressable>
  );
}

function Skip({ seconds, disabled }: { seconds: number; disabled: boolean }) {
  const { t } = useTranslation();
  const { player } = useServices();
  return (
    <Control
      label={t(seconds < 0 ? 'player.back' : 'player.forward', { seconds: SKIP_SEC })}
      disabled={disabled}
      onPress={() => player.skip(seconds)}
    >
      <Icon name={seconds < 0 ? 'rotate-ccw' : 'rotate-cw'} size={22} colour="on-live" />
      <Type variant="small" tone="on-live" allowFontScaling={false}>
        {SKIP_SEC}
      </Type>
    </Control>
  );
}

const SHEETS = { speed: SpeedSheet, voice: VoiceSheet, sleep: SleepSheet };

export function AudioBar({ chapter }: { chapter: Chapter }) {
  const { t } = useTranslation();
  const rate = useAppSelector((state) => state.settings.rate);
  const isLive = usePlayer((state) => state.chapterId === chapter.id);
  const hasSleepTimer = usePlayer((state) => Boolean(state.sleep));
  const playbackFailure = usePlayer((state) => (isLive ? state.failure : undefined));
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const hasNoVoice = Object.values(chapter.audio).every((urls) => !Object.keys(urls).length);
  const failure = playbackFailure ?? (hasNoVoice ? 'voice_unavailable' : undefined);

  return (
    <View testID="audio-bar" className="mx-2 mb-2 rounded-sheet bg-live px-3 pb-3 pt-1">
      {failure && (
        <Type role="alert" tone="live-accent" className="px-2 pt-3">
          {failureText({ code: failure })}
        </Type>
      )}
      <View className="px-2">
        <Scrubber chapter={chapter} />
      </View>
      <View className="flex-row items-center">
        <View className="flex-1 flex-row">
          <Control label={`${t('player.speed')} ${formatRate(rate)}`} onPress={() => setSheet('speed')}>
            <Type variant="strong" tone="on-live" maxFontSizeMultiplier={1.2}>
              {formatRate(rate)}
            </Type>
          </Control>
        </View>
        <View className="flex-row items-center gap-1">
          <Skip seconds={-SKIP_SEC} disabled={!isLive} />
          <PlayButton large chapterId={chapter.id} />
          <Skip seconds={SKIP_SEC} disabled={!isLive} />
        </View>
        <View className="min-w-[88px] flex-1 flex-row justify-end">
          <Control label={t('player.voice')} onPress={() => setSheet('voice')}>
            <Icon name="mic" colour="on-live" />
          </Control>
          <Control
            label={t(hasSleepTimer ? 'player.sleepOn' : 'player.sleep')}
            onPress={() => setSheet('sleep')}
          >
            <Icon name="moon" colour={hasSleepTimer ? 'gold' : 'on-live'} />
            {hasSleepTimer && <View className="absolute bottom-1 h-1 w-1 rounded-full bg-gold" />}
          </Control>
        </View>
      </View>
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </View>
  );
}
