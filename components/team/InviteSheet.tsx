import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { Banner, Button, Card, Sheet, Text, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCompany } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { Membership } from '@/types/api.gen';
import { buildInviteLink } from '@/utils/inviteLink';
import { isInviteExpired } from '@/utils/members';
import { getFirstName } from '@/utils/names';

import { RemoveMemberButton } from './RemoveMemberButton';

interface InviteSheetProps {
  invite: Membership;
  nowMs: number;
  onRenew: () => void;
  onDismiss: () => void;
}

export function InviteSheet({ invite, nowMs, onRenew, onDismiss }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const { displayName, inviteCode, inviteExpiresAt } = invite;
  return (
    <Sheet visible title={t('invite.title', { name: displayName })} onDismiss={onDismiss}>
      {inviteCode && inviteExpiresAt && !isInviteExpired(invite, nowMs) ? (
        <InviteCode displayName={displayName} code={inviteCode} expiresAt={inviteExpiresAt} />
      ) : (
        <>
          <Banner message={t('invite.expiredMessage')} />
          <Button icon="refresh" label={t('invite.renew')} onPress={onRenew} />
        </>
      )}
      <RemoveMemberButton member={invite} onRemove={onDismiss} />
    </Sheet>
  );
}

interface InviteCodeProps {
  displayName: string;
  code: string;
  expiresAt: string;
}

function InviteCode({ displayName, code, expiresAt }: InviteCodeProps): ReactElement {
  const { t } = useTranslation('team');
  const { sharing } = useServices();
  const company = useCompany();
  const { formatDate, getDate } = useFormatters();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const date = formatDate(getDate(expiresAt), 'long');

  function shareInvite(): void {
    const values = { name: getFirstName(displayName), company: company.name, code, link: buildInviteLink(code), date };
    sharing.shareText(t('invite.message', values)).catch(showErrorToast);
  }

  function copyCode(): void {
    sharing.copyText(code).then(() => showToast({ message: t('invite.copied') }), showErrorToast);
  }

  return (
    <>
      <Text color="textSecondary">{t('invite.instructions')}</Text>
      <Card tone="accent" style={styles.card}>
        <Text variant="overline" color="textSecondary">
          {t('invite.code')}
        </Text>
        <Text selectable variant="display" color="accent" maxFontSizeMultiplier={1.3} style={styles.code}>
          {code}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('invite.expires', { date })}
        </Text>
      </Card>
      <Button icon="share-social" label={t('invite.share')} onPress={shareInvite} />
      <Button variant="secondary" icon="copy-outline" label={t('invite.copy')} onPress={copyCode} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  code: { letterSpacing: 8, paddingLeft: 8 },
});
