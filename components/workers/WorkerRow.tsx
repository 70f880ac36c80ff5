import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useWorkerPosition } from '@/hooks/useLiveWorkers';
import type { MapWorker } from '@/types/api.gen';
import { applyPosition, getWorkerBadge, getWorkerStatus } from '@/utils/workerStatus';

import { describeWorker } from './describeWorker';
import { WorkerAvatar, WorkerStatusBadge } from './WorkerStatus';

interface WorkerRowProps {
  worker: MapWorker;
  nowMs: number;
  onPress: (membershipId: string) => void;
}

export const WorkerRow = memo(function WorkerRow({
  worker: storedWorker,
  nowMs,
  onPress,
}: WorkerRowProps): ReactElement {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  const worker = applyPosition(storedWorker, useWorkerPosition(storedWorker.membershipId));
  const badge = getWorkerBadge(worker, nowMs);
  const caption = describeWorker(worker, nowMs, t, formatters);

  return (
    <Row
      title={worker.displayName}
      caption={caption}
      aria-label={`${worker.displayName}, ${t(`status.${badge}`)}, ${caption}`}
      leading={<WorkerAvatar name={worker.displayName} status={getWorkerStatus(worker, nowMs)} />}
      badge={<WorkerStatusBadge badge={badge} />}
      onPress={() => onPress(worker.membershipId)}
    />
  );
});
