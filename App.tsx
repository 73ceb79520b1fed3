import { useFonts } from "expo-font";
import { type ReactElement, useCallback, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { FormatterProvider } from "./src/formatting/FormatterProvider";
import { useAsyncValue } from "./src/hooks/useAsyncValue";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { AppLockGate } from "./src/screens/AppLock/AppLockGate";
import { DatabaseErrorScreen } from "./src/screens/Startup/DatabaseErrorScreen";
import { RenderErrorBoundary } from "./src/screens/Startup/RenderErrorBoundary";
import type { Services } from "./src/services/services";
import { ServicesContext, useServices } from "./src/services/ServicesContext";
import { openStore } from "./src/store/openStore";
import { getDisplayCurrency } from "./src/store/selectors";
import { StoreContext, useStoreState } from "./src/store/StoreContext";
import { useForegroundRefresh } from "./src/store/useForegroundRefresh";
import { FONT_ASSETS } from "./src/theme/fonts";
import { ThemeProvider } from "./src/theme/ThemeProvider";

/** The providers that depend on stored settings, around the navigator. */
function LoadedApp(): ReactElement {
  const appearance = useStoreState((state) => state.preferences.appearance);
  const areAmountsHidden = useStoreState((state) => state.preferences.areAmountsHidden);
  const locale = useStoreState((state) => state.locale);
  const currency = useStoreState(getDisplayCurrency);
  const { files, setNativeColorScheme } = useServices();
  useForegroundRefresh();

  useEffect(() => {
    setNativeColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance, setNativeColorScheme]);

  // A shared file must outlive its share sheet, because the receiving app may read it later.
  useEffect(() => {
    void files.clearCache();
  }, [files]);

  return (
    <ThemeProvider appearance={appearance}>
      <AppLockGate>
        <RenderErrorBoundary>
          <FormatterProvider {...locale} currency={currency} areAmountsHidden={areAmountsHidden}>
            <RootNavigator />
          </FormatterProvider>
        </RenderErrorBoundary>
      </AppLockGate>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const store = useAsyncValue(useCallback(() => openStore(services), [services]));
  const isLoading = store.status === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) services.hideSplashScreen();
  }, [isLoading, services]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {store.status === "loaded" ? (
            <StoreContext value={store.value}>
              <LoadedApp />
            </StoreContext>
          ) : (
            <ThemeProvider appearance="dark">
              <DatabaseErrorScreen error={store.error} onRetry={store.retry} />
            </ThemeProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
