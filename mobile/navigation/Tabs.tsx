import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ExploreScreen } from '@/features/explore/ExploreScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { NearbyScreen } from '@/features/nearby/NearbyScreen';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';
import { PassportScreen } from '@/features/passport/PassportScreen';
import { MiniPlayer } from '@/features/player/MiniPlayer';
import { Icon } from '@/shared/ui/Icon';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();
const ICONS = { Home: 'book-open', Explore: 'compass', Nearby: 'map-pin', Passport: 'award' } as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View className="bg-page">
      <MiniPlayer />
      <View
        role="tablist"
        className="flex-row border-t border-rule bg-bar"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const tone = index === state.index ? 'link' : 'quiet';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 flex-1 items-center justify-center gap-1 active:opacity-70"
            >
              <Icon name={ICONS[name]} colour={tone} />
              <Type variant="small" tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </Type>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

/** Onboarding stands in for the tabs only, so a shared link opens at once for a newcomer too. */
export function Tabs() {
  const isOnboarded = useAppSelector((state) => state.settings.isOnboarded);
  if (!isOnboarded) return <WelcomeScreen />;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Passport" component={PassportScreen} />
    </Tab.Navigator>
  );
}
