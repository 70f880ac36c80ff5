import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Button, FormTextField, Header, Screen, Text, useDiscardGuard, useToast } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useAccount } from '@/hooks/useAccount';
import { useTextRules } from '@/hooks/useTextRules';
import { useCreateSupportTicketMutation } from '@/store/billingApi';
import type { ScreenProps } from '@/types/navigation';

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation('plan', { keyPrefix: 'support' });
  const { company, user } = useAccount();
  const showToast = useToast();
  const buildTextRules = useTextRules();
  const [createSupportTicket, { error, isLoading }] = useCreateSupportTicketMutation();
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues: { subject: '', body: '' } });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async ({ subject, body }) => {
    const result = await createSupportTicket({ subject: subject.trim(), body: body.trim() });
    if (result.error) return;
    showToast({ message: t('sent') });
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      header={<Header overline={company?.name} title={t('title')} onBack={() => navigation.goBack()} />}
      banner={<ErrorBanner error={error} />}
      footer={<Button icon="send" label={t('send')} loading={isLoading} onPress={() => void submitForm()} />}
    >
      <Text color="textSecondary">{t('introduction', { email: user.email })}</Text>
      <FormTextField
        control={control}
        name="subject"
        rules={buildTextRules(inputLimits.SupportSubject, t('subjectRequired'))}
        label={t('subject')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        rules={buildTextRules(inputLimits.SupportBody, t('messageRequired'))}
        label={t('message')}
        multiline
        style={styles.message}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 180 },
});
