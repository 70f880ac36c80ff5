import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Button, Chip, ChipWrap, Field, MultiDatePicker, Sheet, useToast } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useToday } from '@/hooks/useToday';
import { useCopyItineraryMutation } from '@/store/itinerariesApi';
import type { Itinerary, ItineraryCopyRequest } from '@/types/api.gen';
import { addDaysToDate } from '@/utils/dates';
import { getFirstName } from '@/utils/names';
import { toggleValue } from '@/utils/selection';

import { useWorkerName } from './useWorkerName';
import { WorkerField } from './WorkerField';

const SUGGESTED_DATE_COUNT = 7;
const DATE_LIMIT = inputLimits.CopyDateList.maxItems;

export function CopySheet({ itinerary, onDismiss }: { itinerary: Itinerary; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('routes');
  const { membershipId, date } = itinerary;
  const today = useToday();
  const getDayLabel = useDayLabel();
  const showToast = useToast();
  const [copyItinerary, { isLoading, error }] = useCopyItineraryMutation();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);

  const { control, handleSubmit } = useForm<ItineraryCopyRequest>({ defaultValues: { membershipId, dates: [] } });
  const worker = useController({ control, name: 'membershipId' });
  const dates = useController({
    control,
    name: 'dates',
    rules: {
      required: t('copy.datesRequired'),
      validate: (values) => values.length <= DATE_LIMIT || t('copy.tooManyDates', { limit: DATE_LIMIT }),
    },
  });
  const targetName = useWorkerName(worker.field.value);

  const selectedDates = dates.field.value;
  const suggestedDates = Array.from({ length: SUGGESTED_DATE_COUNT }, (_, offset) =>
    addDaysToDate(today, offset),
  ).filter((suggestedDate) => suggestedDate !== date || worker.field.value !== membershipId);
  const visibleDates = [...new Set([...suggestedDates, ...selectedDates])].sort();

  async function copyRoute(body: ItineraryCopyRequest): Promise<void> {
    const { data } = await copyItinerary({ membershipId, date, body });
    if (data) {
      const count = data.createdStopCount;
      showToast(
        count > 0 ? { message: t('copy.copied', { count }) } : { message: t('copy.nothingCopied'), tone: 'accent' },
      );
      onDismiss();
    }
  }

  return (
    <Sheet
      visible
      title={t('copy.title')}
      subtitle={t('copy.subtitle')}
      onDismiss={onDismiss}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('copy.submit', { name: getFirstName(targetName) })}
            loading={isLoading}
            onPress={() => void handleSubmit(copyRoute)()}
          />
        </>
      }
    >
      <WorkerField label={t('reuse.worker')} membershipId={worker.field.value} onChange={worker.field.onChange} />
      <Field label={t('copy.dates')} error={dates.fieldState.error?.message}>
        <ChipWrap>
          {visibleDates.map((visibleDate) => (
            <Chip
              key={visibleDate}
              role="checkbox"
              label={getDayLabel(visibleDate)}
              isSelected={selectedDates.includes(visibleDate)}
              onPress={() => dates.field.onChange(toggleValue(selectedDates, visibleDate))}
            />
          ))}
          <Chip icon="calendar-outline" label={t('copy.otherDates')} onPress={() => setIsCalendarVisible(true)} />
        </ChipWrap>
      </Field>
      <MultiDatePicker
        visible={isCalendarVisible}
        values={selectedDates}
        minDate={today}
        onDismiss={() => setIsCalendarVisible(false)}
        onConfirm={(pickedDates) => {
          setIsCalendarVisible(false);
          dates.field.onChange(pickedDates);
        }}
      />
    </Sheet>
  );
}
