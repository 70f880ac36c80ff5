import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { isRetryableError } from '@/services/api/apiError';
import { formatFixAge } from '@/utils/format';

// A screen reader announces each change of the banner, so the age is not updated every second.
const AGE_UPDATE_INTERVAL_MS = 15_000;

interface ConnectionBannerProps {
  /** The result of a query hook. */
  query: { error?: unknown; fulfilledTimeStamp?: number };
}

/** Says that the data on screen is cached, and how old it is, while its query is being retried. */
export function ConnectionBanner({ query }: ConnectionBannerProps): ReactElement | null {
  if (!isRetryableError(query.error) || query.fulfilledTimeStamp === undefined) return null;
  return <CachedDataBanner fetchedAtMs={query.fulfilledTimeStamp} />;
}

function CachedDataBanner({ fetchedAtMs }: { fetchedAtMs: number }): ReactElement {
  const { t } = useTranslation();
  // RTK Query stamps a response with the phone's clock, so the age does not use the server's.
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), AGE_UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('connection.retrying')}
      message={t('connection.dataAge', { age: formatFixAge(nowMs - fetchedAtMs) })}
    />
  );
}
