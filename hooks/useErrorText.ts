import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiFailure, getErrorCode } from '@/services/api/apiError';

/** Returns a function that maps any error to user text. An error without a known API code gets a general sentence. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => t([getErrorCode(error) ?? 'unknown', 'unknown'], { limit: (error as ApiFailure | undefined)?.limit }),
    [t],
  );
}
