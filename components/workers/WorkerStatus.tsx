import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge } from '@/components/ui';
import type { WorkerStatus } from '@/types/api.gen';
import { WORKER_TONES, type WorkerBadge } from '@/utils/workerStatus';

export function WorkerAvatar({ name, status }: { name: string; status: WorkerStatus }): ReactElement {
  return (
    <Avatar
      name={name}
      statusTone={status === 'offShift' ? undefined : WORKER_TONES[status]}
      isMuted={status === 'stale' || status === 'offShift'}
    />
  );
}

export function WorkerStatusBadge({ badge }: { badge: WorkerBadge }): ReactElement {
  const { t } = useTranslation('map');
  return <Badge label={t(`status.${badge}`)} tone={WORKER_TONES[badge]} />;
}
