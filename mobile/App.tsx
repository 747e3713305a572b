import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Navigation } from './navigation/Navigation';
import { ServicesContext } from './services/context';
import { createServices, type Services } from './services/createServices';
import { followSettings } from './services/followSettings';
import { keepInSync } from './services/keepInSync';
import './shared/i18n/setup';
import { shell } from './shared/platform/shell';
import { FONT_FILES } from './shared/theme/fontFiles';
import { AlertHost } from './shared/ui/alerts';

function useRunningServices(): Services | undefined {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    const stopping = createServices().then((created) => {
      const stops = [...followSettings(created), ...keepInSync(created), () => created.player.close()];
      setServices(created);
      shell.keepForOffline();
      return stops;
    });
    return () => void stopping.then((stops) => stops.forEach((stop) => stop()));
  }, []);
  return services;
}

export function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const services = useRunningServices();
  if (!services || !(hasFonts || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <AlertHost>
              <Navigation />
            </AlertHost>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
