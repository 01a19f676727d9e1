import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from '@/components/AppErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { CatalogProvider } from '@/context/CatalogContext';
import { LanguageProvider } from '@/context/LanguageContext';
import { MixerProvider } from '@/context/MixerContext';
import { PackProvider } from '@/context/PackContext';
import { ServicesContext } from '@/context/ServicesContext';
import { StorageContext } from '@/context/StorageContext';
import { ThemeContext } from '@/context/ThemeContext';
import { useAppData } from '@/hooks/useAppData';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useSystemColors } from '@/hooks/useSystemColors';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppServices } from '@/services/AppServices';

export function App({ services }: { services: AppServices }) {
  const colors = useSystemColors();
  const appData = useAppData(services);
  const areFontsReady = useAppFonts(appData?.storage.logError);
  if (!appData || !areFontsReady) return null;

  return (
    <GestureHandlerRootView onLayout={hideSplashScreen}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StorageContext value={appData.storage}>
            <ThemeContext value={colors}>
              <LanguageProvider>
                <StatusBar style="auto" />
                <AppErrorBoundary>
                  <PackProvider packManager={appData.packManager}>
                    <CatalogProvider>
                      <MixerProvider>
                        <AppNavigator />
                      </MixerProvider>
                    </CatalogProvider>
                  </PackProvider>
                </AppErrorBoundary>
                <ToastHost />
              </LanguageProvider>
            </ThemeContext>
          </StorageContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
