import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { IconTile, Row, useConfirm } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/sessionThunks';

import { useConfirmWorkdayEnd } from './useConfirmWorkdayEnd';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { tracker } = useServices();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const confirmWorkdayEnd = useConfirmWorkdayEnd('signOut');
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'log-out',
      title: t('signOut.title'),
      message: tracker.getSnapshot().shift ? t('signOut.workdayMessage') : t('signOut.message'),
      confirmLabel: t('common:signOut'),
    });
    if (!isConfirmed) return;

    setIsSubmitting(true);
    if (await confirmWorkdayEnd()) await dispatch(signOut());
    setIsSubmitting(false);
  }

  return (
    <Row
      leading={<IconTile icon="log-out" tone="neutral" />}
      title={t('common:signOut')}
      trailing={isSubmitting && <ActivityIndicator aria-hidden size={20} />}
      disabled={isSubmitting}
      onPress={() => void confirmSignOut()}
    />
  );
}
