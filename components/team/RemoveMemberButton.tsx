import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { Button, useConfirm, useToast } from '@/components/ui';
import { useRemoveMemberMutation } from '@/store/membersApi';
import type { Membership } from '@/types/api.gen';
import { getMemberGroup } from '@/utils/members';

/** Removes a member or revokes an invite, after a confirmation. */
export function RemoveMemberButton({ member, onRemove }: { member: Membership; onRemove: () => void }): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: `removal.${getMemberGroup(member)}` });
  const confirmAction = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [removeMember, { isLoading }] = useRemoveMemberMutation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('title', { name: member.displayName }),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await removeMember(member.id);
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast({ message: t('done', { name: member.displayName }) });
    onRemove();
  }

  return <Button variant="dangerText" label={t('action')} loading={isLoading} onPress={() => void confirmRemoval()} />;
}
