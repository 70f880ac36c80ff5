import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

/** Returns the name that the phone's system gives to the background location permission. */
export function useAlwaysOptionLabel(): string {
  const { t } = useTranslation('workday', { keyPrefix: 'alwaysOption' });
  const { config } = useServices();
  return t(config.platform === 'android' ? 'android' : 'ios');
}
