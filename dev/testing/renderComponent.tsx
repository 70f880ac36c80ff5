import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { UiProvider } from '@/components/ui';
import { createI18n } from '@/locales/i18n';

/** Renders a component that needs the UI kit's providers but no store, services or navigation. */
export async function renderComponent(element: ReactElement): Promise<void> {
  await render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={createI18n('en')}>
          <UiProvider>{element}</UiProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}
