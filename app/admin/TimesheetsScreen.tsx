import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { LockedFeature } from '@/components/plan/LockedFeature';
import { ExportSheet } from '@/components/timesheets/ExportSheet';
import { PeriodPicker } from '@/components/timesheets/PeriodPicker';
import { TeamTotals } from '@/components/timesheets/TeamTotals';
import { WorkerTotalsRow } from '@/components/timesheets/WorkerTotalsRow';
import { EmptyState, GroupedList, Header, type HeaderAction, Screen } from '@/components/ui';
import { useCompany, useFeature } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { useListTimesheetsQuery } from '@/store/timesheetsApi';
import type { ScreenProps } from '@/types/navigation';
import { getWeekPeriod } from '@/utils/periods';

export function TimesheetsScreen({ navigation }: ScreenProps<'Timesheets'>): ReactElement {
  const { t } = useTranslation('timesheets');
  const company = useCompany();
  const today = useToday();
  const isUnlocked = useFeature('timesheets');
  const [period, setPeriod] = useState(() => getWeekPeriod(today));
  const [isExporting, setIsExporting] = useState(false);
  const query = useListTimesheetsQuery(period, { skip: !isUnlocked });
  const refreshProps = usePullToRefresh(query.refetch);
  const rows = query.currentData?.rows ?? [];

  const exportAction: HeaderAction = {
    icon: 'share-outline',
    label: t('export.title'),
    onPress: () => setIsExporting(true),
  };
  const header = (
    <Header
      overline={company.name}
      title={t('title')}
      onBack={() => navigation.goBack()}
      actions={rows.length > 0 ? [exportAction] : []}
    />
  );

  function renderWithoutRows(): ReactElement {
    if (!query.currentData) return <QueryPlaceholder query={query} />;
    const inviteWorker = (): void => navigation.popTo('AdminTabs', { screen: 'Team', params: { isInviting: true } });
    return (
      <EmptyState
        icon="people-outline"
        title={t('noWorkersTitle')}
        message={t('noWorkersMessage')}
        action={{ label: t('invite'), icon: 'person-add', onPress: inviteWorker }}
      />
    );
  }

  if (!isUnlocked) {
    return (
      <Screen header={header}>
        <LockedFeature feature="timesheets" />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <GroupedList
        {...refreshProps}
        sections={[{ key: 'workers', title: t('workers'), data: rows }]}
        getKey={({ membershipId }) => membershipId}
        renderRow={(row) => (
          <WorkerTotalsRow
            row={row}
            onPress={() => navigation.navigate('MemberTimesheet', { membershipId: row.membershipId, ...period })}
          />
        )}
        header={
          <>
            <PeriodPicker period={period} onChange={setPeriod} />
            <ConnectionBanner query={query} />
            {rows.length > 0 && <TeamTotals rows={rows} />}
          </>
        }
        empty={renderWithoutRows()}
      />
      {isExporting && <ExportSheet period={period} onDismiss={() => setIsExporting(false)} />}
    </Screen>
  );
}
