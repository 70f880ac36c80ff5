import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { Button, type IconName, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useListAuthProvidersQuery } from '@/store/authApi';
import { signInWithProvider } from '@/store/sessionThunks';
import type { AuthProvider } from '@/types/api.gen';

const PROVIDER_ICONS: Partial<Record<string, IconName>> = {
  apple: 'logo-apple',
  google: 'logo-google',
  microsoft: 'logo-microsoft',
};

/** One button for each sign-in provider that the server has configured for this platform. */
export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { config } = useServices();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const { data } = useListAuthProvidersQuery(config.platform);
  const [pendingProviderId, setPendingProviderId] = useState<string>();

  async function signIn(provider: AuthProvider): Promise<void> {
    setPendingProviderId(provider.id);
    try {
      await dispatch(signInWithProvider(provider));
    } catch (error) {
      showErrorToast(error);
    }
    setPendingProviderId(undefined);
  }

  if (!data?.providers.length) return null;
  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Text variant="caption" color="textSecondary">
          {t('signIn.or')}
        </Text>
        <Divider style={styles.line} />
      </View>
      {data.providers.map((provider) => (
        <Button
          key={provider.id}
          variant="secondary"
          icon={PROVIDER_ICONS[provider.id] ?? 'key-outline'}
          label={t('signIn.withProvider', { provider: provider.name })}
          loading={pendingProviderId === provider.id}
          disabled={pendingProviderId !== undefined}
          onPress={() => void signIn(provider)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  line: { flex: 1 },
});
