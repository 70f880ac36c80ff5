import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, IconTile, Row } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Membership } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { isInviteExpired } from '@/utils/members';

interface MemberRowProps {
  member: Membership;
  isCurrentUser: boolean;
  nowMs: number;
  onPress: () => void;
}

export function MemberRow({ member, isCurrentUser, nowMs, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { formatDate, getDate } = useFormatters();
  const { displayName, email, inviteCode = '', inviteExpiresAt, role } = member;

  if (inviteExpiresAt === undefined) {
    return (
      <Row
        showChevron
        leading={<Avatar name={displayName} />}
        title={displayName}
        caption={email}
        captionLineCount={1}
        trailing={isCurrentUser && <Badge tone="neutral" label={t('you')} />}
        onPress={onPress}
      />
    );
  }

  const isExpired = isInviteExpired(member, nowMs);
  const caption = joinCaption(
    (role === 'admin' || isExpired) && t(`common:roles.${role}`),
    !isExpired && t('invite.expires', { date: formatDate(getDate(inviteExpiresAt), 'dayMonth') }),
  );
  return (
    <Row
      showChevron
      leading={<IconTile isRound icon="mail-outline" tone="warning" size={44} />}
      title={displayName}
      caption={caption}
      badge={
        isExpired ? <Badge tone="danger" label={t('invite.expired')} /> : <Badge tone="warning" label={inviteCode} />
      }
      onPress={onPress}
    />
  );
}
