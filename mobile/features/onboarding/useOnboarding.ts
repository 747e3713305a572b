import type { Interest } from '@city-stories/contract';
import { useState } from 'react';
import { useGo } from '@/navigation/useGo';
import { useAppDispatch } from '@/store/hooks';
import { libraryApi } from '../library/libraryApi';
import { settingsChanged } from '../settings/settingsSlice';
import { useLanguage } from '../settings/useLanguage';

export function useOnboarding() {
  const dispatch = useAppDispatch();
  const go = useGo();
  const lang = useLanguage();
  const [interests, setInterests] = useState<Interest[]>([]);
  const [findStory, { isLoading, error }] = libraryApi.useFirstStoryMutation();

  const toggle = (interest: Interest) =>
    setInterests((picked) =>
      picked.includes(interest) ? picked.filter((other) => other !== interest) : [...picked, interest],
    );

  async function begin() {
    const { data } = await findStory({ interests, lang });
    if (!data) return;
    go.story(data.chapter.id);
    dispatch(settingsChanged({ interests, isOnboarded: true }));
  }

  return { interests, toggle, begin, isLoading, error };
}
