import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { StopNumber } from '@/components/stops/StopNumber';
import { Button, OptionRow, RowGroup, SectionLabel, Sheet, useToast } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useTransferStopsMutation } from '@/store/itinerariesApi';
import type { Itinerary, StopTransfer } from '@/types/api.gen';
import { getFirstName } from '@/utils/names';
import { toggleValue } from '@/utils/selection';
import { isStopOpen, isStopUpcoming } from '@/utils/stops';

import { useWorkerName } from './useWorkerName';
import { WorkerField } from './WorkerField';

export function TransferSheet({ itinerary, onDismiss }: { itinerary: Itinerary; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('routes');
  const { membershipId, date, stops } = itinerary;
  const { formatTime } = useFormatters();
  const showToast = useToast();
  const [transferStops, { isLoading, error }] = useTransferStopsMutation();
  const openStops = stops.filter(isStopOpen);
  const openStopIds = openStops.map(({ id }) => id);

  const { control, handleSubmit } = useForm<StopTransfer>({
    defaultValues: { membershipId: '', stopIds: stops.filter(isStopUpcoming).map(({ id }) => id) },
  });
  const target = useController({ control, name: 'membershipId', rules: { required: t('reuse.workerRequired') } });
  const selection = useController({ control, name: 'stopIds' });
  const targetName = useWorkerName(target.field.value);
  // The worker can finish a selected stop while the sheet is open.
  const stopIds = openStopIds.filter((id) => selection.field.value.includes(id));
  const isAllSelected = stopIds.length === openStopIds.length;

  async function moveStops(values: StopTransfer): Promise<void> {
    const { data } = await transferStops({ membershipId, date, body: { ...values, stopIds } });
    if (data) {
      showToast({ message: t('transfer.moved', { count: stopIds.length, name: getFirstName(targetName) }) });
      onDismiss();
    }
  }

  return (
    <Sheet
      visible
      title={t('transfer.title')}
      subtitle={t('transfer.subtitle')}
      onDismiss={onDismiss}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            icon="swap-horizontal"
            label={t('transfer.submit', { count: stopIds.length })}
            loading={isLoading}
            disabled={stopIds.length === 0}
            onPress={() => void handleSubmit(moveStops)()}
          />
        </>
      }
    >
      <WorkerField
        label={t('transfer.target')}
        membershipId={target.field.value}
        excludedId={membershipId}
        error={target.fieldState.error?.message}
        onChange={target.field.onChange}
      />
      <SectionLabel
        action={{
          label: t(isAllSelected ? 'transfer.selectNone' : 'transfer.selectAll'),
          onPress: () => selection.field.onChange(isAllSelected ? [] : openStopIds),
        }}
      >
        {t('stopCount', { count: openStops.length })}
      </SectionLabel>
      <RowGroup>
        {openStops.map((stop) => (
          <OptionRow
            isMultiple
            key={stop.id}
            title={stop.place.name}
            caption={t('stopCaption.due', { time: formatTime(stop.dueAt) })}
            leading={<StopNumber number={stops.indexOf(stop) + 1} stop={stop} />}
            isSelected={stopIds.includes(stop.id)}
            onPress={() => selection.field.onChange(toggleValue(stopIds, stop.id))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
