import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import type { CrashReporter } from '@/services/crashReporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Reports a render error and offers to reload the screens. Tracking runs outside React, so it continues. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error, 'render');
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RenderErrorFallback onReload={() => this.setState({ hasFailed: false })} />;
  }
}

function RenderErrorFallback({ onReload }: { onReload: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t('renderError.title')}
        message={t('renderError.message')}
        action={{ label: t('renderError.reload'), icon: 'refresh', onPress: onReload }}
      />
    </Screen>
  );
}
