import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/account/NameSheet';
import { UpgradePrompt } from '@/components/plan/UpgradePrompt';
import { useCompany } from '@/hooks/useAccount';
import { getErrorCode } from '@/services/api/apiError';
import { useCreateInviteMutation } from '@/store/membersApi';
import type { Membership, Role } from '@/types/api.gen';
import { isWorkerLimitReached } from '@/utils/plans';

interface InviteFormProps {
  role: Role;
  onCreate: (invite: Membership) => void;
  onDismiss: () => void;
}

/** Asks for the new member's name, or shows the upgrade prompt when the plan has no room for a worker. */
export function InviteForm({ role, onCreate, onDismiss }: InviteFormProps): ReactElement {
  const { t } = useTranslation('team');
  const company = useCompany();
  const [createInvite, { error }] = useCreateInviteMutation();
  // Read once: the form's own invite may take the last seat before its response arrives.
  const [wasLimitReached] = useState(role === 'worker' && isWorkerLimitReached(company));

  async function submitInvite(displayName: string): Promise<void> {
    const { membershipId, code, expiresAt } = await createInvite({ displayName, role }).unwrap();
    onCreate({
      id: membershipId,
      companyId: company.id,
      role,
      status: 'invited',
      displayName,
      inviteCode: code,
      inviteExpiresAt: expiresAt,
    });
  }

  if (wasLimitReached || getErrorCode(error) === 'workerLimitReached') {
    return <UpgradePrompt visible reason="workerLimit" onDismiss={onDismiss} />;
  }
  return (
    <NameSheet
      title={t(`invite.${role}`)}
      hint={t(`invite.${role}Hint`)}
      submitLabel={t('invite.create')}
      onSubmit={submitInvite}
      onDismiss={onDismiss}
    />
  );
}
