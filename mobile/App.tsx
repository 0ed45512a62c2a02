import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryProvider } from './src/api/QueryProvider';
import { BannerLayout } from './src/components/Banner';
import { ConfirmDialog, dismissConfirmDialog } from './src/components/ConfirmDialog';
import { ConnectionStatusBar } from './src/components/ConnectionStatusBar';
import { DialogLayerHost } from './src/components/DialogLayer';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { resetPagePath, setPageLanguage } from './src/device/webPage';
import { AuthAccessoryContext } from './src/hooks/useAuthAccessory';
import { useLanguage } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services';
import { startLanguageSync } from './src/store/languageSync';
import { onSessionEnd } from './src/store/sessionStore';
import { startServices } from './src/store/startServices';
import { fontAssets } from './src/theme';
import { combineSubscriptions, type Unsubscribe } from './src/utils/emitter';

export interface EntryServices extends AppServices {
  /** Receives errors thrown while rendering. */
  reportError?: (error: Error) => void;
  /** Rendered above every screen. */
  banners?: ReactNode;
  /** Rendered on the sign-in and code screens. */
  authAccessory?: ReactNode;
}

/**
 * Starts the app's services and returns its root component. Call it at module scope, so that the
 * location task is defined when the system starts the app without a screen.
 */
export function createApp(services: EntryServices): { App: ComponentType; stop: Unsubscribe } {
  void SplashScreen.preventAutoHideAsync();
  const stop = combineSubscriptions(
    startServices(services),
    startLanguageSync(),
    onSessionEnd(dismissConfirmDialog),
    onSessionEnd(resetPagePath),
  );

  function App(): ReactElement | null {
    const language = useLanguage();
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    // After a font error, the system fonts keep the app usable.
    const isReady = areFontsLoaded || fontError !== null;

    useEffect(() => setPageLanguage(language), [language]);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <SafeAreaProvider>
          <QueryProvider>
            <ErrorBoundary onError={services.reportError}>
              <BannerLayout
                banners={
                  <>
                    <ConnectionStatusBar />
                    {services.banners}
                  </>
                }
              >
                <AuthAccessoryContext value={services.authAccessory}>
                  <RootNavigator />
                </AuthAccessoryContext>
              </BannerLayout>
              <ConfirmDialog />
              <DialogLayerHost />
            </ErrorBoundary>
          </QueryProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, stop };
}
