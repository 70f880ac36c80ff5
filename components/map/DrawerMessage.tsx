import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, IconTile, Row, SkeletonRows } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';

import { drawerStyles } from './MapDrawer';

interface DrawerMessageProps extends ComponentProps<typeof EmptyState> {
  /** Puts the icon beside the text, which keeps the action visible in the low drawer of the Admin map. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** The empty state of a drawer. */
export function DrawerMessage({ isCompact = false, children, ...stateProps }: DrawerMessageProps): ReactElement {
  const { icon, tone, title, message, action } = stateProps;
  return (
    <BottomSheetScrollView contentContainerStyle={[drawerStyles.list, drawerStyles.stack]}>
      {isCompact ? (
        <View>
          <Row title={title} caption={message} leading={<IconTile isRound icon={icon} tone={tone} size={48} />} />
          {action && <Button {...action} />}
        </View>
      ) : (
        <EmptyState {...stateProps} />
      )}
      {children}
    </BottomSheetScrollView>
  );
}

interface DrawerPlaceholderProps extends Pick<DrawerMessageProps, 'isCompact'> {
  query: { error?: unknown; refetch: () => unknown };
}

/** The content of a drawer whose `query` has no data yet: a skeleton, or its error with a retry action. */
export function DrawerPlaceholder({ query, isCompact }: DrawerPlaceholderProps): ReactElement {
  const { t } = useTranslation('ui');
  const getErrorText = useErrorText();

  if (!query.error) {
    return (
      <View style={drawerStyles.list}>
        <SkeletonRows variant="plain" count={isCompact ? 4 : 6} />
      </View>
    );
  }
  return (
    <DrawerMessage
      isCompact={isCompact}
      icon="cloud-offline-outline"
      tone="danger"
      title={t('loadFailed')}
      message={getErrorText(query.error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}
