import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimesheetLabels } from '@/components/timesheets/useTimesheetLabels';
import {
  Button,
  DatePicker,
  FieldError,
  FormTextField,
  FormTimeField,
  Header,
  Screen,
  SelectField,
  Statistics,
  useDiscardGuard,
  useToast,
} from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { spacing } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { useTextRules } from '@/hooks/useTextRules';
import { useWorkers } from '@/hooks/useWorkers';
import { useAddShiftMutation, useCorrectShiftMutation } from '@/store/timesheetsApi';
import type { ScreenProps } from '@/types/navigation';
import { addDaysToDate } from '@/utils/dates';
import { capitalizeFirstLetter } from '@/utils/format';
import { type LocalShiftTimes, resolveShiftTimes } from '@/utils/shiftTimes';

const DEFAULT_TIMES = { startTime: '08:00', endTime: '16:00' };

interface ShiftForm extends LocalShiftTimes {
  reason: string;
}

/** Adds a missing shift, corrects the times of `shift`, or ends it if it is still active. */
export function ShiftEditorScreen({ navigation, route }: ScreenProps<'ShiftEditor'>): ReactElement {
  const { t } = useTranslation('timesheets');
  const { membershipId, shift } = route.params;
  const { formatDate, formatDuration, formatTime, getDate, timeZone } = useFormatters();
  const { formatInterval } = useTimesheetLabels();
  const { serverClock } = useServices();
  const getErrorText = useErrorText();
  const buildTextRules = useTextRules();
  const showToast = useToast();
  const nowMs = useServerNow(60_000);
  const worker = useWorkers().find((candidate) => candidate.membershipId === membershipId);
  const [addShift] = useAddShiftMutation();
  const [correctShift] = useCorrectShiftMutation();
  const [isPickingDate, setIsPickingDate] = useState(false);

  const { control, formState, handleSubmit, setError, setValue } = useForm<ShiftForm>({
    defaultValues: {
      date: shift ? getDate(shift.startedAt) : addDaysToDate(getDate(nowMs), -1),
      ...(shift
        ? { startTime: formatTime(shift.startedAt), endTime: formatTime(shift.endedAt ?? nowMs) }
        : DEFAULT_TIMES),
      reason: '',
    },
  });
  const allowLeave = useDiscardGuard(formState.isDirty);
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  const times = resolveShiftTimes({ date, startTime, endTime }, timeZone, shift);
  const durationSeconds = (Date.parse(times.endedAt) - Date.parse(times.startedAt)) / 1000;
  const editTitle = t(shift?.state === 'active' ? 'shift.end' : 'shift.correct');

  const submitForm = handleSubmit(async ({ reason }) => {
    if (Date.parse(times.endedAt) > serverClock.getNowMs()) {
      setError('root', { message: t('editor.endInFuture') });
      return;
    }
    const input = { ...times, reason: reason.trim() };
    const { error } = await (shift
      ? correctShift({ shiftId: shift.id, ...input })
      : addShift({ membershipId, ...input }));
    if (error) {
      setError('root', { message: getErrorText(error) });
      return;
    }
    showToast({ message: t('editor.saved') });
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <Header
          overline={worker?.displayName}
          title={shift ? editTitle : t('editor.add')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={<Button label={t('editor.save')} loading={formState.isSubmitting} onPress={() => void submitForm()} />}
    >
      <SelectField
        icon="calendar-outline"
        label={t('editor.date')}
        value={capitalizeFirstLetter(formatDate(date, 'long'))}
        onPress={() => setIsPickingDate(true)}
      />
      <View style={styles.times}>
        <View style={styles.time}>
          <FormTimeField control={control} name="startTime" label={t('editor.start')} />
        </View>
        <View style={styles.time}>
          <FormTimeField
            control={control}
            name="endTime"
            label={t('editor.end')}
            hint={endTime < startTime ? t('editor.nextDay') : undefined}
          />
        </View>
      </View>
      <FieldError message={formState.errors.root?.message} />
      <Statistics
        items={[
          ...(shift ? [{ value: formatInterval(shift), label: t('editor.previous') }] : []),
          {
            value: formatDuration(durationSeconds),
            label: t(shift?.breaks.length ? 'editor.durationWithBreaks' : 'editor.duration'),
          },
        ]}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('editor.reason')}
        placeholder={t('editor.reasonPlaceholder')}
        hint={t('editor.reasonHint')}
        rules={buildTextRules(inputLimits.CorrectionReason, t('editor.reasonRequired'))}
      />
      <DatePicker
        visible={isPickingDate}
        value={date}
        maxDate={getDate(nowMs)}
        onDismiss={() => setIsPickingDate(false)}
        onConfirm={(pickedDate) => {
          setIsPickingDate(false);
          setValue('date', pickedDate, { shouldDirty: true });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.gap },
  time: { flex: 1 },
});
