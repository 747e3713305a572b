import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { StackParams } from '@/navigation/routes';
import { useServices } from '@/services/context';
import { useAppSelector } from '@/store/hooks';
import { selectVoiceId } from '../account/accountSlice';
import { useStory } from '../library/useStory';
import { renderAhead } from '../player/playerWorld';
import { isLandmarkStory } from '../progress/progressSlice';

/** Why a story that exists is not shown. */
export type Barrier = 'hidden' | 'locked';

export function useReader(chapterId: string) {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams, 'Story'>>();
  const { player, world } = useServices();
  const story = useStory(chapterId);
  const voiceId = useAppSelector(selectVoiceId);
  const barrier = useAppSelector(({ account, progress }): Barrier | undefined => {
    if (account.hiddenChapterIds.includes(chapterId)) return 'hidden';
    return isLandmarkStory(chapterId) && !progress.ledger.unlocked[chapterId] ? 'locked' : undefined;
  });

  const revision = barrier ? undefined : story.chapter?.revision;
  useEffect(() => {
    if (revision) void renderAhead(world, chapterId);
  }, [world, chapterId, revision, voiceId]);

  // The page turns when the player goes on from this chapter to the next.
  useEffect(() => {
    let before = player.getState().chapterId;
    return player.subscribe(() => {
      const now = player.getState().chapterId;
      if (before === chapterId && now && now !== chapterId) navigation.setParams({ chapterId: now });
      before = now;
    });
  }, [player, navigation, chapterId]);

  return { ...story, barrier } as const;
}
