import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTimeField, Sheet, useConfirm, useToast } from '@/components/ui';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useCorrectShiftMutation } from '@/store/timesheetsApi';
import type { Shift } from '@/types/api.gen';
import { toEpochMs } from '@/utils/dates';
import { joinCaption } from '@/utils/format';
import { resolveEndTime } from '@/utils/shiftTimes';

import { useTimesheetLabels } from './useTimesheetLabels';

/** Lets a worker who forgot to end `shift` move its end earlier, which deletes the points after it. */
export function EarlierEndSheet({ shift, onDismiss }: { shift: Shift; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'earlierEnd' });
  const { formatTime, getDate, timeZone } = useFormatters();
  const { formatInterval } = useTimesheetLabels();
  const { serverClock, tracker } = useServices();
  const getDayLabel = useDayLabel();
  const getErrorText = useErrorText();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const [correctShift] = useCorrectShiftMutation();
  const [currentEndMs] = useState(() => toEpochMs(shift.endedAt ?? serverClock.getNowMs()));
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { endTime: formatTime(currentEndMs) },
  });

  function validateEndTime(endTime: string): true | string {
    const endedAtMs = toEpochMs(resolveEndTime(shift.startedAt, endTime, timeZone));
    const isEarlier = endedAtMs < currentEndMs && endTime !== formatTime(currentEndMs);
    const range = { from: formatTime(shift.startedAt), to: formatTime(currentEndMs) };
    return (isEarlier && endedAtMs > toEpochMs(shift.startedAt)) || t('outOfRange', range);
  }

  const submitForm = handleSubmit(async ({ endTime: time }) => {
    const isConfirmed = await confirmAction({
      title: t('confirmTitle', { time }),
      message: t('confirmMessage', { time }),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (tracker.getSnapshot().shift?.id === shift.id) await tracker.endWorkdayAndFlush();

    const { error } = await correctShift({
      shiftId: shift.id,
      endedAt: resolveEndTime(shift.startedAt, time, timeZone),
    });
    if (error) {
      setError('endTime', { message: getErrorText(error) });
      return;
    }
    showToast({ message: t('saved', { time }) });
    onDismiss();
  });

  return (
    <Sheet
      visible
      title={t('title')}
      subtitle={joinCaption(getDayLabel(getDate(shift.startedAt)), formatInterval(shift))}
      onDismiss={onDismiss}
      footer={<Button label={t('submit')} loading={formState.isSubmitting} onPress={() => void submitForm()} />}
    >
      <FormTimeField
        control={control}
        name="endTime"
        label={t('time')}
        hint={t('hint')}
        rules={{ validate: validateEndTime }}
      />
    </Sheet>
  );
}
