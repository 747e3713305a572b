import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

export const SKIP_SEC = 15;

export interface Sound {
  uri: string;
  title: string;
  artist: string;
}

export interface EngineStatus {
  motion: 'playing' | 'buffering' | 'paused' | 'ended' | 'failed';
  positionSec: number;
  durationSec: number;
  rate: number;
}

export interface AudioEngine {
  /** Replaces the sound, and leaves it paused at `startSec`. */
  load(sound: Sound, startSec: number): void;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  setRate(rate: number): void;
  /** Lets go of the sound and the lock screen. */
  unload(): void;
  listen(listener: (status: EngineStatus) => void): void;
}

const LOCK_SCREEN = {
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: SKIP_SEC,
  seekForwardIntervalSeconds: SKIP_SEC,
};

/** One long-lived expo-audio player, with the differences between its three platforms smoothed over. */
export function createAudioEngine(): AudioEngine {
  const player = createAudioPlayer(null, { updateInterval: 200, keepAudioSessionActive: true });
  let isOnLockScreen = false;
  /** AVPlayer cannot seek an item that is not ready, so a start away from 0 waits for it. */
  let deferred: { startSec: number; play: boolean } | undefined;

  const seek = (positionSec: number) => {
    if (deferred) deferred.startSec = positionSec;
    else void player.seekTo(positionSec, 0, 0);
  };

  // A status can be stale by the time that it arrives, and `playing` is false on the web while a seek buffers.
  function motionOf(status: AudioStatus): EngineStatus['motion'] {
    if (status.error) return 'failed';
    if (status.didJustFinish) return 'ended';
    if (player.paused) return status.isBuffering && status.playing ? 'buffering' : 'paused';
    return status.playing ? 'playing' : 'buffering';
  }

  player.addListener('playbackStatusUpdate', () => {
    const waiting = deferred;
    if (!waiting || !player.isLoaded) return;
    deferred = undefined;
    void player.seekTo(waiting.startSec, 0, 0);
    if (waiting.play) player.play();
  });

  void setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });

  return {
    load({ uri, title, artist }, startSec) {
      // Paused first, or `replace` would start the new sound by itself, at 0 and at the wrong rate.
      player.pause();
      player.replace({ uri });
      deferred = startSec > 0 && Platform.OS === 'ios' ? { startSec, play: false } : undefined;
      if (startSec > 0) seek(startSec);
      // Android ends background play after three minutes unless these controls are active.
      if (isOnLockScreen) player.updateLockScreenMetadata({ title, artist });
      else player.setActiveForLockScreen(true, { title, artist }, LOCK_SCREEN);
      isOnLockScreen = true;
    },
    play() {
      if (deferred) deferred.play = true;
      else player.play();
    },
    pause() {
      if (deferred) deferred.play = false;
      player.pause();
    },
    seek,
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    unload() {
      deferred = undefined;
      player.pause();
      player.clearLockScreenControls();
      isOnLockScreen = false;
    },
    listen(listener) {
      player.addListener('playbackStatusUpdate', (status) =>
        listener({
          motion: motionOf(status),
          positionSec: status.currentTime,
          durationSec: status.duration,
          rate: status.playbackRate,
        }),
      );
    },
  };
}
