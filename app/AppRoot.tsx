import { type InitialState, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type Ref, useEffect, useMemo } from 'react';

import { ErrorBoundary } from '@/components/session/ErrorBoundary';
import { SessionLifecycle } from '@/components/session/SessionLifecycle';
import { UiProvider } from '@/components/ui';
import { createNavigationTheme } from '@/constants/themeAdapters';
import { fontAssets } from '@/constants/themeFonts';
import { useInviteLinks } from '@/hooks/useInviteLinks';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { startQueryListeners } from '@/store/queryListeners';
import { getOwnerKey } from '@/store/sessionSlice';
import type { RootStackParams } from '@/types/navigation';

import { RootNavigator } from './navigation/RootNavigator';

export interface AppRootProps {
  initialNavigationState?: InitialState;
  navigationRef?: Ref<NavigationContainerRef<RootStackParams>>;
}

/** Keeps the splash screen until the fonts and the stored session are loaded, then shows the app. */
export function AppRoot({ initialNavigationState, navigationRef }: AppRootProps): ReactElement | null {
  const { connectivity, crashReporter } = useServices();
  const store = useAppStore();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useAppSelector((state) => state.session.status !== 'restoring');
  const ownerKey = useAppSelector((state) => getOwnerKey(state.session.account));
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useInviteLinks();

  useEffect(() => startQueryListeners(store, connectivity), [store, connectivity]);

  // The native root view is white in both themes, and shows behind the keyboard's corners and between two screens.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    // The key unmounts every screen, sheet and dialog of the previous membership in one commit.
    <ErrorBoundary key={ownerKey} crashReporter={crashReporter}>
      <UiProvider>
        <NavigationContainer ref={navigationRef} initialState={initialNavigationState} theme={navigationTheme}>
          <RootNavigator />
          <SessionLifecycle />
        </NavigationContainer>
      </UiProvider>
    </ErrorBoundary>
  );
}
