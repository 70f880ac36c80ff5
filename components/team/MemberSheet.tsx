import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, Sheet, Text } from '@/components/ui';
import type { Membership } from '@/types/api.gen';

import { RemoveMemberButton } from './RemoveMemberButton';

export function MemberSheet({ member, onDismiss }: { member: Membership; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();

  function openScreen(name: 'WorkerDetail' | 'History'): void {
    onDismiss();
    navigation.navigate(name, { membershipId: member.id });
  }

  return (
    <Sheet
      visible
      title={member.displayName}
      subtitle={[t(`common:roles.${member.role}`), member.email].filter(Boolean).join(' · ')}
      onDismiss={onDismiss}
    >
      {member.role === 'worker' ? (
        <RowGroup>
          <Row
            leading={<IconTile icon="navigate" />}
            title={t('viewOnMap')}
            onPress={() => openScreen('WorkerDetail')}
          />
          <Row leading={<IconTile icon="time" />} title={t('viewHistory')} onPress={() => openScreen('History')} />
        </RowGroup>
      ) : (
        <Text color="textSecondary">{t('invite.adminHint')}</Text>
      )}
      <RemoveMemberButton member={member} onRemove={onDismiss} />
    </Sheet>
  );
}
