import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { TabParams } from './routes';

/** The moves that many screens make. */
export function useGo() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      back: () => navigation.goBack(),
      start: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
      tab: (screen: keyof TabParams) => navigation.navigate('Tabs', { screen }, { pop: true }),
      city: (cityId: string) => navigation.navigate('City', { cityId }, { pop: true }),
      story: (chapterId: string) => navigation.navigate('Story', { chapterId }, { pop: true }),
      medal: (cityId: string) => navigation.navigate('Medal', { cityId }),
      duel: (code: string) => navigation.navigate('Duel', { code }),
      to: (screen: 'Duels' | 'Paywall' | 'Settings' | 'Downloads' | 'About') => navigation.navigate(screen),
    }),
    [navigation],
  );
}
