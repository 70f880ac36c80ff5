import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { ProviderButtons } from '@/components/auth/ProviderButtons';
import { SessionNoticeBanner } from '@/components/auth/SessionNoticeBanner';
import { Button, FormTextField, Header, Introduction, Screen } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useErrorText } from '@/hooks/useErrorText';
import { useTextRules } from '@/hooks/useTextRules';
import { selectLanguage } from '@/locales/i18n';
import { getErrorCode } from '@/services/api/apiError';
import { useSendSignInCodeMutation } from '@/store/authApi';
import type { ScreenProps } from '@/types/navigation';

// Catches typing mistakes. The server decides what a valid address is.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t, i18n } = useTranslation(['auth', 'common']);
  const getErrorText = useErrorText();
  const buildTextRules = useTextRules();
  const [sendSignInCode, { isLoading }] = useSendSignInCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });

  const submitForm = handleSubmit(async (values) => {
    if (isLoading) return;
    const email = values.email.trim();
    const { error } = await sendSignInCode({ email, language: selectLanguage([i18n.language]) });
    if (error) {
      const isEmailInvalid = getErrorCode(error) === 'invalidRequest';
      setError('email', { message: isEmailInvalid ? t('signIn.emailInvalid') : getErrorText(error) });
    } else {
      navigation.navigate('Code', { email });
    }
  });

  return (
    <Screen
      header={
        <Header overline={t('common:appName')} title={t('signIn.title')} onBack={() => navigation.popTo('Welcome')} />
      }
    >
      <SessionNoticeBanner />
      <Introduction heading={t('signIn.heading')} message={t('signIn.message')} />
      <FormTextField
        control={control}
        name="email"
        rules={{
          ...buildTextRules(inputLimits.EmailAddress, t('signIn.emailRequired')),
          pattern: { value: EMAIL_PATTERN, message: t('signIn.emailInvalid') },
        }}
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('signIn.sendCode')} icon="mail" loading={isLoading} onPress={() => void submitForm()} />
      <ProviderButtons />
      <View style={styles.legal}>
        <LegalLinks notice={t('signIn.agreement')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legal: { marginTop: 'auto' },
});
