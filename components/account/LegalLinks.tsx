import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useOpenPublicPage } from '@/hooks/useOpenPublicPage';

/** Shows `notice` above links to the server's terms and privacy pages. */
export function LegalLinks({ notice }: { notice?: string }): ReactElement {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();
  return (
    <View>
      {notice ? (
        <Text variant="caption" color="textSecondary" align="center">
          {notice}
        </Text>
      ) : null}
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((page) => (
          <Touchable key={page} role="link" onPress={() => openPublicPage(page)} style={styles.link}>
            <Text variant="label" color="accent">
              {t(page)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.gap },
});
