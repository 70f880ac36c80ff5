import type { ReactNode } from 'react';

import { ErrorState, SkeletonRows } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';

interface QueryPlaceholderProps {
  query: { error?: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Replaces the content of a `query` that has no data yet: `skeleton`, or its error with a retry action. */
export function QueryPlaceholder({ query, skeleton = <SkeletonRows /> }: QueryPlaceholderProps): ReactNode {
  const getErrorText = useErrorText();
  if (!query.error) return skeleton;
  return <ErrorState message={getErrorText(query.error)} onRetry={() => void query.refetch()} />;
}
