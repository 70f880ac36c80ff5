import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet, useDiscardConfirmation } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import type { Stop, StopNoteUpdate } from '@/types/api.gen';

import { useStopActions } from './useStopActions';

export function NoteSheet({ stop, onDismiss }: { stop: Stop; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'proof' });
  const { saveNote } = useStopActions(stop);
  const { control, formState, handleSubmit } = useForm<StopNoteUpdate>({ defaultValues: { note: stop.note } });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit(({ note }) => {
    if (note.trim() !== stop.note) saveNote(note.trim());
    onDismiss();
  });

  return (
    <Sheet
      visible
      title={stop.place.name}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('saveNote')} onPress={() => void submitForm()} />}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('addNoteCaption')}
        maxLength={inputLimits.Note.maxLength}
      />
    </Sheet>
  );
}
