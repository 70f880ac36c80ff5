import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { useAppDispatch } from '@/hooks/useStore';
import { useGetAccountQuery } from '@/store/accountApi';
import { signOut } from '@/store/sessionThunks';

/** Shown while there is a session token but no cached account. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { error, refetch } = useGetAccountQuery();

  if (!error) {
    return (
      <Screen>
        <Skeleton height={120} radius={radii.card} />
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button variant="text" label={t('signOut')} onPress={() => void dispatch(signOut())} />}>
      <ErrorState message={getErrorText(error)} onRetry={() => void refetch()} />
    </Screen>
  );
}
