import * as Haptics from 'expo-haptics';
import { t } from 'i18next';
import type { ProgressEvent } from '@city-stories/contract';
import { showAlert } from '@/shared/ui/alerts';
import type { AppThunk } from '@/store';
import { selectIsDaily } from '../library/selectors';
import { eventRecorded, isLandmarkStory, newEvent } from './progressSlice';
import { selectStanding } from './standing';

/** Records an event and tells the user what it brought. */
const earn =
  (event: ProgressEvent, isDaily: boolean): AppThunk =>
  (dispatch, getState) => {
    const before = selectStanding(getState(), event.localDate);
    dispatch(eventRecorded({ event, isDaily }));
    const after = selectStanding(getState(), event.localDate);
    const news = [
      after.xp > before.xp && t('earned.xp', { count: after.xp - before.xp }),
      after.streakCount > before.streakCount && t('earned.streak', { count: after.streakCount }),
      after.stamps.length > before.stamps.length && t('earned.stamp'),
    ].filter(Boolean);
    if (!news.length) return;
    showAlert(news.join(' · '));
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  };

export const finishChapter =
  (chapterId: string): AppThunk =>
  (dispatch, getState) => {
    const event = newEvent(
      'finished',
      chapterId,
      isLandmarkStory(chapterId) ? {} : { at: new Date().toISOString() },
    );
    dispatch(earn(event, selectIsDaily(getState(), chapterId, event.localDate)));
  };

export const unlockLandmark =
  (storyChapterId: string): AppThunk =>
  (dispatch, getState) => {
    if (!getState().progress.ledger.unlocked[storyChapterId]) {
      dispatch(earn(newEvent('unlocked', storyChapterId), false));
    }
  };
