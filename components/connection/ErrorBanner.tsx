import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';

/** The user text of a failed request. Renders nothing without `error`. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorText = useErrorText();
  return error ? <Banner tone="danger" message={getErrorText(error)} /> : null;
}
