import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card } from '@/components/ui';
import { useFeature } from '@/hooks/useAccount';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import type { LocalShift } from '@/services/tracking/workdayState';
import type { Stop } from '@/types/api.gen';

import { InterruptionBanner } from './InterruptionBanner';
import { StatusHeading } from './StatusHeading';
import { useEndWorkday } from './useEndWorkday';
import { useShiftStatus } from './useShiftStatus';

interface ActiveShiftCardProps {
  shift: LocalShift;
  stops: Stop[];
  isBreakToggleDisabled: boolean;
  /** Rendered above the buttons. */
  children?: ReactNode;
}

export function ActiveShiftCard({ shift, stops, isBreakToggleDisabled, children }: ActiveShiftCardProps): ReactElement {
  const { t } = useTranslation('workday');
  const { tracker } = useServices();
  const endWorkday = useEndWorkday(stops);
  const canTakeBreak = useFeature('breaks');
  const nowMs = useServerNow(1000);
  const status = useShiftStatus(shift, nowMs);
  const isOnBreak = shift.breakStartedAtMs !== null;

  return (
    <Card tone={status.tone}>
      <StatusHeading {...status} />
      {!isOnBreak && <InterruptionBanner nowMs={nowMs} />}
      {children}
      <ButtonRow>
        {isOnBreak && (
          <Button
            icon="play"
            label={t('resume')}
            disabled={isBreakToggleDisabled}
            onPress={() => void tracker.getWorkday().resumeShift()}
          />
        )}
        {!isOnBreak && canTakeBreak && (
          <Button
            variant="secondary"
            icon="pause"
            label={t('takeBreak')}
            disabled={isBreakToggleDisabled}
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
