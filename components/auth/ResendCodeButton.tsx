import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { Button, Text, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCountdown } from '@/hooks/useCountdown';
import { selectLanguage } from '@/locales/i18n';
import { useSendSignInCodeMutation } from '@/store/authApi';

// A new code replaces the previous one, which may still be on its way.
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResend }: { email: string; onResend: () => void }): ReactElement {
  const { t, i18n } = useTranslation('auth');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [sendSignInCode, { isLoading }] = useSendSignInCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode(): Promise<void> {
    const { error } = await sendSignInCode({ email, language: selectLanguage([i18n.language]) });
    if (error) {
      showErrorToast(error);
      return;
    }
    restartCountdown();
    showToast({ message: t('code.resent') });
    onResend();
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="textSecondary" align="center" style={styles.countdown}>
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return <Button variant="text" label={t('code.resend')} loading={isLoading} onPress={() => void resendCode()} />;
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.lg },
});
