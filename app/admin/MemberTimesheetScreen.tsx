import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeature } from '@/components/plan/LockedFeature';
import { ShiftList } from '@/components/timesheets/ShiftList';
import { EmptyState, Header, type HeaderAction, Screen } from '@/components/ui';
import { useFeature } from '@/hooks/useAccount';
import { useGetMemberTimesheetQuery } from '@/store/timesheetsApi';
import type { ScreenProps } from '@/types/navigation';

export function MemberTimesheetScreen({ navigation, route }: ScreenProps<'MemberTimesheet'>): ReactElement {
  const { t } = useTranslation('timesheets');
  const { membershipId, from, to } = route.params;
  const isUnlocked = useFeature('timesheets');
  const query = useGetMemberTimesheetQuery({ membershipId, from, to }, { skip: !isUnlocked });

  const addAction: HeaderAction = {
    icon: 'add',
    label: t('editor.add'),
    onPress: () => navigation.navigate('ShiftEditor', { membershipId }),
  };
  const header = (
    <Header
      overline={query.data && t('memberOverline')}
      title={query.data?.totals.displayName ?? t('memberOverline')}
      onBack={() => navigation.goBack()}
      actions={isUnlocked ? [addAction] : []}
    />
  );

  if (!isUnlocked) {
    return (
      <Screen header={header}>
        <LockedFeature feature="timesheets" />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <ShiftList
        query={query}
        period={{ from, to }}
        onPeriodChange={(period) => navigation.setParams(period)}
        getEditAction={(shift) => ({
          label: t(shift.state === 'active' ? 'shift.end' : 'shift.correct'),
          onPress: () => navigation.navigate('ShiftEditor', { membershipId, shift }),
        })}
        empty={
          <EmptyState icon="time-outline" title={t('noShiftsTitle')} message={t('noShiftsAdmin')} action={addAction} />
        }
      />
    </Screen>
  );
}
