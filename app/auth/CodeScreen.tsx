import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button, CODE_LENGTH, CodeInput, Header, Introduction, Screen } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useAppDispatch } from '@/hooks/useStore';
import { isRetryableError } from '@/services/api/apiError';
import { signInWithCode } from '@/store/sessionThunks';
import type { ScreenProps } from '@/types/navigation';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeCode(value: string): void {
    setCode(value);
    setErrorText(undefined);
  }

  async function submitCode(completeCode: string): Promise<void> {
    setIsSubmitting(true);
    try {
      await dispatch(signInWithCode({ email, code: completeCode }));
    } catch (error) {
      if (!isRetryableError(error)) setCode('');
      setErrorText(getErrorText(error));
      setIsSubmitting(false);
    }
  }

  return (
    <Screen
      header={<Header overline={t('common:appName')} title={t('code.title')} onBack={() => navigation.goBack()} />}
    >
      <Introduction heading={t('code.heading')} message={t('code.message', { email })} />
      <CodeInput
        kind="numeric"
        label={t('code.label')}
        value={code}
        error={errorText}
        disabled={isSubmitting}
        onChange={changeCode}
        onComplete={(completeCode) => void submitCode(completeCode)}
      />
      <Button
        label={t('code.submit')}
        loading={isSubmitting}
        disabled={code.length < CODE_LENGTH}
        onPress={() => void submitCode(code)}
      />
      <ResendCodeButton email={email} onResend={() => changeCode('')} />
    </Screen>
  );
}
