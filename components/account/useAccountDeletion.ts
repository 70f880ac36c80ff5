import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { useConfirm } from '@/components/ui';
import { motion } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { getErrorCode } from '@/services/api/apiError';
import { useDeleteAccountMutation } from '@/store/accountApi';
import { endSession } from '@/store/sessionThunks';

/** Deletes the account after a confirmation. The last admin confirms again, because the company is deleted too. */
export function useAccountDeletion(): { isDeleting: boolean; confirmDeletion: () => Promise<void> } {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { company } = useAccount();
  const { tracker } = useServices();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const showErrorToast = useErrorToast();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmCompanyDeletion(): Promise<boolean> {
    // The buttons of both dialogs overlap, so a double tap could otherwise confirm both.
    await new Promise((resolve) => setTimeout(resolve, motion.doubleTapIntervalMs));
    return confirmAction({
      title: t('companyTitle', { company: company?.name }),
      message: t('companyMessage'),
      confirmLabel: t('companyConfirm'),
      isDestructive: true,
    });
  }

  async function requestDeletion(): Promise<void> {
    let result = await deleteAccount({ deleteCompany: false });
    if (getErrorCode(result.error) === 'lastAdmin') {
      if (!(await confirmCompanyDeletion())) return;
      result = await deleteAccount({ deleteCompany: true });
    }
    if (result.error) showErrorToast(result.error);
    else await dispatch(endSession({ type: 'accountDeleted' }));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    await tracker.endWorkdayAndFlush();
    await requestDeletion();
    setIsDeleting(false);
  }

  return { isDeleting, confirmDeletion };
}
