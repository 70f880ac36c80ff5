import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { Button, SectionLabel } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppThunk } from '@/store/rootReducer';
import { signInWithCode } from '@/store/sessionThunks';

/** The accounts that the dev server seeds. */
const TEST_LOGINS = [
  { label: 'Admin', email: 'admin@rutanorte.test' },
  { label: 'Worker', email: 'worker@rutanorte.test' },
  { label: 'Free admin', email: 'free@jornada.test' },
];

/** Signs in as a user would, but reads the code from the dev server's mailbox. */
function signInThroughMailbox(email: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { apiClient }) => {
    await apiClient.sendRequest({ url: '/auth/code', method: 'POST', data: { email } });
    const { messages } = await apiClient.sendRequest<{ messages: { body: string }[] }>({
      url: '/dev/mail',
      params: { to: email },
    });
    const code = messages[0]?.body.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`The newest message to ${email} has no sign-in code`);
    await dispatch(signInWithCode({ email, code }));
  };
}

export function TestLogins(): ReactElement {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [pendingEmail, setPendingEmail] = useState<string>();

  async function signIn(email: string): Promise<void> {
    setPendingEmail(email);
    try {
      await dispatch(signInThroughMailbox(email));
    } catch (error) {
      showErrorToast(error);
      setPendingEmail(undefined);
    }
  }

  return (
    <View style={styles.container}>
      <SectionLabel>Test logins</SectionLabel>
      <View style={styles.buttons}>
        {TEST_LOGINS.map(({ label, email }) => (
          <Button
            key={email}
            label={label}
            variant="secondary"
            size="small"
            loading={pendingEmail === email}
            disabled={pendingEmail !== undefined}
            onPress={() => void signIn(email)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: -spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
