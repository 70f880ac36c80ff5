import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { IconTile, Row, useConfirm } from '@/components/ui';
import { useCompany, useMembership } from '@/hooks/useAccount';
import { useLeaveCompanyMutation } from '@/store/accountApi';

import { useConfirmWorkdayEnd } from './useConfirmWorkdayEnd';

export function LeaveCompanyRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'leave' });
  const company = useCompany();
  const { role } = useMembership();
  const confirmAction = useConfirm();
  const confirmWorkdayEnd = useConfirmWorkdayEnd('leave');
  const showErrorToast = useErrorToast();
  const [leaveCompany] = useLeaveCompanyMutation();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('title', { company: company.name }),
      message: t(`${role}Message`),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsSubmitting(true);
    if (await confirmWorkdayEnd()) await leaveCompany().unwrap().catch(showErrorToast);
    setIsSubmitting(false);
  }

  return (
    <Row
      leading={<IconTile icon="person-remove" tone="danger" />}
      title={t('action')}
      titleColor="danger"
      trailing={isSubmitting && <ActivityIndicator aria-hidden size={20} />}
      disabled={isSubmitting}
      onPress={() => void confirmLeave()}
    />
  );
}
