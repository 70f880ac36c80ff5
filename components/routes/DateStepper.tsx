import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker, Stepper } from '@/components/ui';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { addDaysToDate } from '@/utils/dates';
import { capitalizeFirstLetter } from '@/utils/format';

interface DateStepperProps {
  date: string;
  onChange: (date: string) => void;
}

export function DateStepper({ date, onChange }: DateStepperProps): ReactElement {
  const { t } = useTranslation('routes');
  const { formatDate } = useFormatters();
  const getDayLabel = useDayLabel();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dayLabel = getDayLabel(date);
  const dateLabel = formatDate(date);

  return (
    <>
      <Stepper
        label={dayLabel === capitalizeFirstLetter(dateLabel) ? dayLabel : `${dayLabel} · ${dateLabel}`}
        previousLabel={t('list.previousDay')}
        nextLabel={t('list.nextDay')}
        onPrevious={() => onChange(addDaysToDate(date, -1))}
        onNext={() => onChange(addDaysToDate(date, 1))}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        visible={isPickerVisible}
        value={date}
        onDismiss={() => setIsPickerVisible(false)}
        onConfirm={(pickedDate) => {
          setIsPickerVisible(false);
          onChange(pickedDate);
        }}
      />
    </>
  );
}
