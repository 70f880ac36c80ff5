import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import type { Membership } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { getWeekPeriod } from '@/utils/periods';

import { RemoveMemberButton } from './RemoveMemberButton';

export function MemberSheet({ member, onDismiss }: { member: Membership; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const today = useToday();

  function openScreen(name: 'WorkerDetail' | 'History'): void {
    onDismiss();
    navigation.navigate(name, { membershipId: member.id });
  }

  function openTimesheet(): void {
    onDismiss();
    navigation.navigate('MemberTimesheet', { membershipId: member.id, ...getWeekPeriod(today) });
  }

  return (
    <Sheet
      visible
      title={member.displayName}
      subtitle={joinCaption(t(`common:roles.${member.role}`), member.email)}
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
          <Row leading={<IconTile icon="document-text" />} title={t('viewTimesheet')} onPress={openTimesheet} />
        </RowGroup>
      ) : (
        <Text color="textSecondary">{t('invite.adminHint')}</Text>
      )}
      <RemoveMemberButton member={member} onRemove={onDismiss} />
    </Sheet>
  );
}
