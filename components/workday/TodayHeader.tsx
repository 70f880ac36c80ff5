import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui';
import { useCompany, useMembership } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { getFirstName } from '@/utils/names';

function getDayPeriod(localTime: string): 'morning' | 'afternoon' | 'evening' {
  if (localTime < '04:00' || localTime >= '19:00') return 'evening';
  return localTime < '12:00' ? 'morning' : 'afternoon';
}

export function TodayHeader(): ReactElement {
  const { t } = useTranslation('workday');
  const { formatDate, formatTime, getDate } = useFormatters();
  const company = useCompany();
  const name = getFirstName(useMembership().displayName);
  const nowMs = useServerNow(60_000);
  const isWorking = useTrackerSelector(({ shift, remoteShift }) => shift !== null || remoteShift !== null);

  return (
    <Header
      overline={`${company.name} · ${formatDate(getDate(nowMs))}`}
      title={isWorking ? t('title') : t(`greeting.${getDayPeriod(formatTime(nowMs))}`, { name })}
    />
  );
}
