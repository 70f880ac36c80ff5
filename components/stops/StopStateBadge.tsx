import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { getStopStatus, getStopTone, type StopStatusFields } from '@/utils/stops';

export function StopStateBadge({ stop }: { stop: StopStatusFields }): ReactElement {
  const { t } = useTranslation('routes');
  return <Badge label={t(`stopStatus.${getStopStatus(stop)}`)} tone={getStopTone(stop)} />;
}
