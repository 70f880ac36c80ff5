import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Button, Chip, FieldError, Sheet, useToast } from '@/components/ui';
import { useSetItineraryRecurrenceMutation } from '@/store/itinerariesApi';
import type { Itinerary, Recurrence } from '@/types/api.gen';
import { getIsoWeekday } from '@/utils/dates';
import { toggleValue } from '@/utils/selection';

import { useWeekdayText } from './useWeekdayText';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function RepeatSheet({ itinerary, onDismiss }: { itinerary: Itinerary; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('routes');
  const { membershipId, date, repeatWeekdays } = itinerary;
  const { formatWeekday, describeRecurrence } = useWeekdayText();
  const showToast = useToast();
  const [setItineraryRecurrence, { isLoading, error }] = useSetItineraryRecurrenceMutation();
  const isRepeating = repeatWeekdays.length > 0;

  const { control, handleSubmit } = useForm<Recurrence>({
    defaultValues: { weekdays: isRepeating ? repeatWeekdays : [getIsoWeekday(date)] },
  });
  const weekdays = useController({ control, name: 'weekdays', rules: { required: t('repeat.weekdaysRequired') } });

  async function saveRecurrence(body: Recurrence): Promise<void> {
    const { data } = await setItineraryRecurrence({ membershipId, date, body });
    if (data) {
      showToast({ message: describeRecurrence(body.weekdays) ?? t('repeat.stopped') });
      onDismiss();
    }
  }

  return (
    <Sheet
      visible
      title={t('repeat.title')}
      subtitle={t('repeat.subtitle')}
      onDismiss={onDismiss}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            icon="repeat"
            label={t('repeat.submit')}
            loading={isLoading}
            onPress={() => void handleSubmit(saveRecurrence)()}
          />
          {isRepeating && (
            <Button
              variant="dangerText"
              label={t('repeat.stop')}
              disabled={isLoading}
              onPress={() => void saveRecurrence({ weekdays: [] })}
            />
          )}
        </>
      }
    >
      <View style={styles.weekdays}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            style={styles.weekday}
            label={formatWeekday(weekday)}
            isSelected={weekdays.field.value.includes(weekday)}
            onPress={() => weekdays.field.onChange(toggleValue(weekdays.field.value, weekday))}
          />
        ))}
      </View>
      <FieldError message={weekdays.fieldState.error?.message} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  weekday: { flexGrow: 1, paddingHorizontal: 2 },
});
