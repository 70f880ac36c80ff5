import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { PaperProvider, Portal, type ProviderProps } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { createPaperTheme } from '@/constants/themeAdapters';
import { useTheme } from '@/hooks/useTheme';

import { ConfirmProvider } from './ConfirmProvider';
import type { IconName } from './Icon';
import { BaseLayer, OverlayStackProvider } from './OverlayStack';
import { ToastProvider } from './ToastProvider';

/** The Ionicons equivalent of each Material icon that the calendar requests. */
const ioniconsByMaterialName: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={ioniconsByMaterialName[String(name)]} color={color} size={size} />
  ),
};

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(() => createPaperTheme(theme, isMotionReduced), [theme, isMotionReduced]);

  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <OverlayStackProvider>
        <ConfirmProvider>
          <ToastProvider>
            {/* Sheets render in this inner host, so they can use toasts and confirmations, and stay below both. */}
            <Portal.Host>
              <BaseLayer>{children}</BaseLayer>
            </Portal.Host>
          </ToastProvider>
        </ConfirmProvider>
      </OverlayStackProvider>
    </PaperProvider>
  );
}
