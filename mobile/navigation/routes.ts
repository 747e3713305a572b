import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';

export type TabParams = { Home: undefined; Explore: undefined; Nearby: undefined; Passport: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  City: { cityId: string };
  Story: { chapterId: string };
  Medal: { cityId: string };
  Duels: undefined;
  Duel: { code: string };
  Paywall: undefined;
  Settings: undefined;
  Downloads: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StaticScreenProps<StackParams[Name]>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
