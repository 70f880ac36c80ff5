import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DatePicker, IconTile, RowGroup, SelectField, SwitchRow, Text, TimeField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useToday } from '@/hooks/useToday';

import type { StopSchedule } from './useStopSchedule';

interface StopScheduleFieldsProps {
  schedule: StopSchedule;
  onChange: (changes: Partial<StopSchedule>) => void;
}

export function StopScheduleFields({ schedule, onChange }: StopScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('imports');
  const today = useToday();
  const getDayLabel = useDayLabel();
  const [isDatePickerVisible, setIsDatePickerVisible] = useState(false);

  return (
    <>
      <View style={styles.fields}>
        <View style={styles.dateField}>
          <SelectField
            icon="calendar-outline"
            label={t('options.date')}
            value={getDayLabel(schedule.date)}
            onPress={() => setIsDatePickerVisible(true)}
          />
        </View>
        <View style={styles.timeField}>
          <TimeField
            label={t('options.startTime')}
            value={schedule.startTime}
            onChange={(startTime) => onChange({ startTime })}
          />
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('options.startTimeHint')}
      </Text>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="flash" />}
          title={t('options.optimize')}
          caption={t('options.optimizeCaption')}
          value={schedule.optimizeOrder}
          onValueChange={(optimizeOrder) => onChange({ optimizeOrder })}
        />
      </RowGroup>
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

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  dateField: { flex: 5 },
  timeField: { flex: 4 },
});
