import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DatePicker, IconTile, Row, RowGroup, SelectField, Sheet, SwitchRow, TimeField } from '@/components/ui';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useToday } from '@/hooks/useToday';

import type { StopSchedule } from './useStopSchedule';

interface StopScheduleRowProps {
  schedule: StopSchedule;
  onChange: (changes: Partial<StopSchedule>) => void;
}

/** Summarizes when and how the imported stops are planned, and opens a sheet to change it. */
export function StopScheduleRow({ schedule, onChange }: StopScheduleRowProps): ReactElement {
  const { t } = useTranslation('imports');
  const today = useToday();
  const getDayLabel = useDayLabel();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isDatePickerVisible, setIsDatePickerVisible] = useState(false);
  const dayLabel = getDayLabel(schedule.date);

  return (
    <>
      <Row
        leading={<IconTile icon="calendar" />}
        title={t('options.summary', { day: dayLabel, time: schedule.startTime })}
        caption={t(schedule.optimizeOrder ? 'options.inBestOrder' : 'options.inFileOrder')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('options.title')}
        onDismiss={() => setIsSheetVisible(false)}
        footer={<Button label={t('row.done')} onPress={() => setIsSheetVisible(false)} />}
      >
        <SelectField
          icon="calendar-outline"
          label={t('options.date')}
          value={dayLabel}
          onPress={() => setIsDatePickerVisible(true)}
        />
        <TimeField
          label={t('options.startTime')}
          hint={t('options.startTimeHint')}
          value={schedule.startTime}
          onChange={(startTime) => onChange({ startTime })}
        />
        <RowGroup>
          <SwitchRow
            leading={<IconTile icon="flash" />}
            title={t('options.optimize')}
            caption={t('options.optimizeCaption')}
            value={schedule.optimizeOrder}
            onValueChange={(optimizeOrder) => onChange({ optimizeOrder })}
          />
        </RowGroup>
      </Sheet>
      <DatePicker
        visible={isDatePickerVisible}
        value={schedule.date}
        minDate={today}
        onDismiss={() => setIsDatePickerVisible(false)}
        onConfirm={(date) => {
          setIsDatePickerVisible(false);
          onChange({ date });
        }}
      />
    </>
  );
}
