import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Shift, Stop } from '@/types/api.gen';

import { StatusHeading } from './StatusHeading';
import { useEndWorkday } from './useEndWorkday';
import { useStartWorkday } from './useStartWorkday';

/** Shows a workday that another phone records. Continuing here starts a new shift, which ends that one. */
export function RemoteShiftCard({ shift, stops }: { shift: Shift; stops: Stop[] }): ReactElement {
  const { t } = useTranslation('workday');
  const { formatTime } = useFormatters();
  const endWorkday = useEndWorkday(stops);
  const startWorkday = useStartWorkday();

  return (
    <Card tone="accent">
      <StatusHeading
        icon="phone-portrait-outline"
        tone="accent"
        title={t('remote.title')}
        caption={t('remote.caption', { time: formatTime(shift.startedAt) })}
      />
      <Button label={t('remote.continue')} onPress={startWorkday} />
      <Button variant="secondary" label={t('end')} onPress={endWorkday} />
    </Card>
  );
}
