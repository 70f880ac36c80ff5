import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconTile, Row, SkeletonRows, type EmptyState } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';

import { drawerStyles } from './MapDrawer';

type DrawerMessageProps = ComponentProps<typeof EmptyState> & { children?: ReactNode };

/** An empty state that is short enough to keep its action visible in a drawer on a small phone. */
export function DrawerMessage({ icon, tone, title, message, action, children }: DrawerMessageProps): ReactElement {
  return (
    <BottomSheetScrollView contentContainerStyle={[drawerStyles.list, drawerStyles.stack]}>
      <Row title={title} caption={message} leading={<IconTile isRound icon={icon} tone={tone} size={60} />} />
      {action && <Button {...action} />}
      {children}
    </BottomSheetScrollView>
  );
}

/** The content of a drawer whose `query` has no data yet: a skeleton, or its error with a retry action. */
export function DrawerPlaceholder({ query }: { query: { error?: unknown; refetch: () => unknown } }): ReactElement {
  const { t } = useTranslation('ui');
  const getErrorText = useErrorText();

  if (!query.error) {
    return (
      <View style={drawerStyles.list}>
        <SkeletonRows variant="plain" count={3} />
      </View>
    );
  }
  return (
    <DrawerMessage
      icon="cloud-offline-outline"
      tone="danger"
      title={t('loadFailed')}
      message={getErrorText(query.error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}
