import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet, useDiscardConfirmation } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useErrorText } from '@/hooks/useErrorText';
import { useTextRules } from '@/hooks/useTextRules';

interface NameSheetProps {
  title: string;
  hint?: string;
  submitLabel: string;
  initialName?: string;
  /** A rejection is shown beside the field, and the sheet keeps what was typed. */
  onSubmit: (name: string) => Promise<void>;
  onDismiss: () => void;
}

/** A form for the name of a person or a company. */
export function NameSheet(props: NameSheetProps): ReactElement {
  const { title, hint, submitLabel, initialName = '', onSubmit, onDismiss } = props;
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const buildTextRules = useTextRules();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { name: initialName } });
  const { isDirty, isSubmitting } = formState;
  const confirmDiscard = useDiscardConfirmation(isDirty);

  async function submitName({ name }: { name: string }): Promise<void> {
    try {
      await onSubmit(name.trim());
    } catch (error) {
      setError('name', { message: getErrorText(error) });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(submitName)();
  }

  return (
    <Sheet
      visible
      title={title}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        rules={buildTextRules(inputLimits.Name, t('validation.nameRequired'))}
        label={t('name')}
        hint={hint}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
