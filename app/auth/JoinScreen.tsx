import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, CODE_LENGTH, CodeInput, Header, Introduction, Screen } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useJoinCompanyMutation } from '@/store/companyApi';
import type { ScreenProps } from '@/types/navigation';
import { parseInviteLink } from '@/utils/inviteLink';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const linkCode = route.params?.code;

  return (
    <Screen
      header={<Header overline={t('common:appName')} title={t('join.title')} onBack={() => navigation.goBack()} />}
    >
      {linkCode ? (
        <Introduction heading={t('join.linkHeading')} message={t('join.linkMessage')} />
      ) : (
        <Introduction heading={t('join.heading')} message={t('join.message')} />
      )}
      <JoinForm key={linkCode} initialCode={linkCode ?? ''} />
      <Banner tone="success" icon="shield-checkmark-outline" message={t('join.privacy')} />
    </Screen>
  );
}

/** Messaging apps copy an invite only as a whole message. */
function findInviteCode(message: string): string | undefined {
  return message.split(/\s+/).map(parseInviteLink).find(Boolean);
}

/** `initialCode` is not submitted without a tap, because anyone can send a link. */
function JoinForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorText = useErrorText();
  const [joinCompany, { error, isLoading, originalArgs }] = useJoinCompanyMutation();
  const [code, setCode] = useState(initialCode);

  return (
    <>
      <CodeInput
        kind="alphanumeric"
        label={t('join.label')}
        value={code}
        extractCode={findInviteCode}
        error={error && originalArgs?.code === code ? getErrorText(error) : undefined}
        disabled={isLoading}
        onChange={setCode}
        onComplete={(completeCode) => void joinCompany({ code: completeCode })}
      />
      <Button
        label={t('join.submit')}
        loading={isLoading}
        disabled={code.length < CODE_LENGTH}
        onPress={() => void joinCompany({ code })}
      />
    </>
  );
}
