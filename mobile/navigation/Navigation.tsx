import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { PaywallScreen } from '@/features/billing/PaywallScreen';
import { CityScreen } from '@/features/city/CityScreen';
import { DownloadsScreen } from '@/features/downloads/DownloadsScreen';
import { DuelScreen } from '@/features/duels/DuelScreen';
import { DuelsScreen } from '@/features/duels/DuelsScreen';
import { MedalScreen } from '@/features/passport/MedalScreen';
import { ReaderScreen } from '@/features/reader/ReaderScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SERVER_URL } from '@/shared/api/address';
import { usePalette } from '@/shared/theme/usePalette';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

// Singular paths, since the API has the plural ones on the same server.
const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), SERVER_URL],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Explore: 'explore', Nearby: 'nearby', Passport: 'passport' }, path: '' },
      City: 'city/:cityId',
      Story: 'story/:chapterId',
      Medal: 'medal/:cityId',
      Duels: 'challenges',
      Duel: 'duel/:code',
      Paywall: 'pro',
      Settings: 'settings',
      Downloads: 'downloads',
      About: 'about',
    },
  },
};

export function Navigation() {
  const { page } = usePalette();
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="City" component={CityScreen} />
        <Stack.Screen name="Story" component={ReaderScreen} />
        <Stack.Screen name="Medal" component={MedalScreen} />
        <Stack.Screen name="Duels" component={DuelsScreen} />
        <Stack.Screen name="Duel" component={DuelScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
