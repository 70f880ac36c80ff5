import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, Statistics } from '@/components/ui';
import { useFeature } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { getWorkedMs, type LocalShift } from '@/services/tracking/workdayState';
import type { Stop } from '@/types/api.gen';

import { InterruptionBanner } from './InterruptionBanner';
import { StatusHeading } from './StatusHeading';
import { useEndWorkday } from './useEndWorkday';
import { useShiftStatus } from './useShiftStatus';

export function ActiveShiftCard({ shift, stops }: { shift: LocalShift; stops: Stop[] }): ReactElement {
  const { t } = useTranslation('workday');
  const { formatDistance, formatDuration } = useFormatters();
  const { tracker } = useServices();
  const endWorkday = useEndWorkday(stops);
  const canTakeBreak = useFeature('breaks');
  const nowMs = useServerNow(1000);
  const status = useShiftStatus(shift, nowMs);
  const isOnBreak = shift.breakStartedAtMs !== null;
  const doneCount = stops.filter(({ state }) => state === 'done').length;

  return (
    <Card tone={status.tone}>
      <StatusHeading {...status} />
      {!isOnBreak && <InterruptionBanner nowMs={nowMs} />}
      <Statistics
        variant="inset"
        items={[
          { value: formatDuration(getWorkedMs(shift, nowMs) / 1000), label: t('statistics.worked') },
          { value: formatDistance(shift.distanceM), label: t('statistics.distance') },
          ...(stops.length > 0 ? [{ value: `${doneCount} / ${stops.length}`, label: t('statistics.stops') }] : []),
        ]}
      />
      <ButtonRow>
        {isOnBreak && (
          <Button icon="play" label={t('resume')} onPress={() => void tracker.getWorkday().resumeShift()} />
        )}
        {!isOnBreak && canTakeBreak && (
          <Button
            variant="secondary"
            icon="pause"
            label={t('takeBreak')}
            onPress={() => void tracker.getWorkday().pauseShift()}
          />
        )}
        <Button
          variant="danger"
          icon="stop-circle"
          label={t(isOnBreak || canTakeBreak ? 'endCompact' : 'end')}
          aria-label={t('end')}
          onPress={endWorkday}
        />
      </ButtonRow>
    </Card>
  );
}
