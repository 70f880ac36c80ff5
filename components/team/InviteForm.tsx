import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/account/NameSheet';
import { WorkerLimitPrompt } from '@/components/plan/WorkerLimitPrompt';
import { useCompany } from '@/hooks/useAccount';
import { getErrorCode } from '@/services/api/apiError';
import { useCreateInviteMutation, useRemoveMemberMutation } from '@/store/membersApi';
import type { Membership, Role } from '@/types/api.gen';
import { isWorkerLimitReached } from '@/utils/plans';

interface InviteFormProps {
  role: Role;
  /** Supplies the initial name, and is revoked once the new invite exists. */
  expiredInvite?: Membership;
  onCreate: (invite: Membership) => void;
  onDismiss: () => void;
}

/** Asks for the new member's name, or shows the upgrade prompt when the plan has no room for a worker. */
export function InviteForm({ role, expiredInvite, onCreate, onDismiss }: InviteFormProps): ReactElement {
  const { t } = useTranslation('team');
  const company = useCompany();
  const [createInvite, { error }] = useCreateInviteMutation();
  const [removeMember] = useRemoveMemberMutation();
  // Read once: the form's own invite may take the last seat before its response arrives.
  const [wasLimitReached] = useState(role === 'worker' && isWorkerLimitReached(company));

  async function submitInvite(displayName: string): Promise<void> {
    const { membershipId, code, expiresAt } = await createInvite({ displayName, role }).unwrap();
    if (expiredInvite) await removeMember(expiredInvite.id);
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
    return <WorkerLimitPrompt onDismiss={onDismiss} />;
  }
  return (
    <NameSheet
      title={t(`invite.${role}`)}
      hint={t(`invite.${role}Hint`)}
      submitLabel={t('invite.create')}
      initialName={expiredInvite?.displayName}
      onSubmit={submitInvite}
      onDismiss={onDismiss}
    />
  );
}
