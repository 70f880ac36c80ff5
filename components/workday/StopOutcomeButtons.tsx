import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui';
import type { Stop } from '@/types/api.gen';

import { FailureSheet } from './FailureSheet';
import { useStopActions } from './useStopActions';

export function StopOutcomeButtons({ stop, onLeave }: { stop: Stop; onLeave: () => void }): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'stop' });
  const { completeStop, reopenStop } = useStopActions(stop);
  const [isReportingFailure, setIsReportingFailure] = useState(false);

  if (stop.state === 'done' || stop.state === 'failed') {
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('reopen')} onPress={reopenStop} />
        <Button label={t('backToToday')} onPress={onLeave} />
      </ButtonRow>
    );
  }
  return (
    <>
      <ButtonRow>
        <Button variant="secondary" label={t('fail')} onPress={() => setIsReportingFailure(true)} />
        <Button icon="checkmark" label={t('markDone')} onPress={completeStop} />
      </ButtonRow>
      {isReportingFailure && <FailureSheet stop={stop} onDismiss={() => setIsReportingFailure(false)} />}
    </>
  );
}
