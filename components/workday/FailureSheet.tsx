import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldError, FormTextField, OptionRow, RowGroup, Sheet, useDiscardConfirmation } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import type { Stop, StopFailureReason } from '@/types/api.gen';

import { useStopActions } from './useStopActions';

const REASONS: StopFailureReason[] = ['recipientAbsent', 'closed', 'wrongAddress', 'refused', 'noAccess', 'other'];

interface FailureForm {
  reason: StopFailureReason;
  note: string;
}

export function FailureSheet({ stop, onDismiss }: { stop: Stop; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('workday');
  const { failStop } = useStopActions(stop);
  const { control, formState, handleSubmit } = useForm<FailureForm>({
    defaultValues: { reason: undefined, note: stop.note },
  });
  const reasonField = useController({ control, name: 'reason', rules: { required: t('failure.reasonRequired') } });
  const confirmDiscard = useDiscardConfirmation(formState.dirtyFields.note === true);

  const submitForm = handleSubmit(({ reason, note }) => {
    failStop(reason, note.trim());
    onDismiss();
  });

  return (
    <Sheet
      visible
      title={t('failure.question')}
      subtitle={stop.place.name}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button variant="danger" label={t('failure.submit')} onPress={() => void submitForm()} />}
    >
      <RowGroup>
        {REASONS.map((reason) => (
          <OptionRow
            key={reason}
            title={t(`failureReasons.${reason}`)}
            isSelected={reasonField.field.value === reason}
            onPress={() => reasonField.field.onChange(reason)}
          />
        ))}
      </RowGroup>
      <FieldError message={reasonField.fieldState.error?.message} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('failure.note')}
        maxLength={inputLimits.Note.maxLength}
      />
    </Sheet>
  );
}
