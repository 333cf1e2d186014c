import type {PropsWithChildren, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Services} from '@/services/services';

import {LanguageProvider} from './LanguageProvider';
import {OverlayProvider} from './OverlayProvider';
import {QueryProvider} from './QueryProvider';
import {ServicesContext} from './ServicesContext';
import {SettingsProvider} from './SettingsProvider';
import {ThemeProvider} from './ThemeProvider';
import {TodayProvider} from './TodayProvider';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
}

/** The providers that work before the settings and the database have loaded. */
export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <OverlayProvider>
            <SettingsProvider>
              <LanguageProvider>
                <TodayProvider>
                  <QueryProvider>
                    <ThemeProvider>{children}</ThemeProvider>
                  </QueryProvider>
                </TodayProvider>
              </LanguageProvider>
            </SettingsProvider>
          </OverlayProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
