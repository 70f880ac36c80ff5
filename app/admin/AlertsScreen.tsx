import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertRow } from '@/components/alerts/AlertRow';
import { NotificationPermissionCard } from '@/components/alerts/NotificationPermissionCard';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { useErrorToast } from '@/components/connection/useErrorToast';
import { PromotionBanner } from '@/components/plan/PromotionBanner';
import { ChipGroup, EmptyState, GroupedList, Header, Screen, SkeletonRows, type ListSection } from '@/components/ui';
import { useFeature } from '@/hooks/useAccount';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useWorkers } from '@/hooks/useWorkers';
import { useCountUnreadAlertsQuery, useListAlertsInfiniteQuery, useMarkAlertsReadMutation } from '@/store/alertsApi';
import type { Alert, AlertCategory, AlertPage } from '@/types/api.gen';
import type { ScreenProps } from '@/types/navigation';
import { formatUnreadCount } from '@/utils/format';
import { createNameShortener } from '@/utils/names';

type AlertFilter = AlertCategory | 'all';

const FILTERS: AlertFilter[] = ['all', 'problems', 'arrivals', 'shifts'];

function useDateSections(pages: AlertPage[] | undefined): ListSection<Alert>[] {
  const { getDate } = useFormatters();
  const getDayLabel = useDayLabel();

  return useMemo(() => {
    const alertsByDate: Record<string, Alert[]> = {};
    for (const alert of pages?.flatMap((page) => page.alerts) ?? []) {
      (alertsByDate[getDate(alert.createdAt)] ??= []).push(alert);
    }
    return Object.entries(alertsByDate).map(([date, data]) => ({ key: date, title: getDayLabel(date), data }));
  }, [pages, getDate, getDayLabel]);
}

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const showError = useErrorToast();
  const hasNotifications = useFeature('notifications');
  const [filter, setFilter] = useState<AlertFilter>('all');
  const alertsQuery = useListAlertsInfiniteQuery(filter === 'all' ? {} : { category: filter });
  const { data: counts } = useCountUnreadAlertsQuery();
  const [markAlertsRead, { isLoading: isMarking }] = useMarkAlertsReadMutation();
  const sections = useDateSections(alertsQuery.currentData?.pages);
  const refresh = usePullToRefresh(alertsQuery.refetch);
  const workers = useWorkers();
  const shortenName = useMemo(() => createNameShortener(workers.map(({ displayName }) => displayName)), [workers]);
  const { unreadCount = 0, unreadProblemCount = 0 } = counts ?? {};

  const openAlert = useCallback(
    ({ id, readAt, membershipId }: Alert) => {
      if (!readAt) void markAlertsRead({ alertIds: [id] });
      navigation.navigate('WorkerDetail', { membershipId });
    },
    [markAlertsRead, navigation],
  );

  async function markAllRead(): Promise<void> {
    const { error } = await markAlertsRead({});
    if (error) showError(error);
  }

  // The first name of a removed worker may be that of a current one.
  function getWorkerName({ membershipId, displayName }: Alert): string {
    return workers.some((worker) => worker.membershipId === membershipId) ? shortenName(displayName) : displayName;
  }

  function getFilterLabel(value: AlertFilter): string {
    const label = t(`filter.${value}`);
    return value === 'problems' && unreadProblemCount > 0 ? `${label} ${formatUnreadCount(unreadProblemCount)}` : label;
  }

  function renderEmptyList(): ReactElement {
    if (!alertsQuery.currentData) return <QueryPlaceholder query={alertsQuery} skeleton={<SkeletonRows count={6} />} />;
    if (!hasNotifications && (filter === 'problems' || filter === 'arrivals')) {
      const action = { label: t('locked.action'), onPress: () => navigation.navigate('Plan') };
      return <EmptyState icon="lock-closed" title={t('locked.title')} message={t('locked.message')} action={action} />;
    }
    return (
      <EmptyState icon="notifications" title={t(`empty.${filter}.title`)} message={t(`empty.${filter}.message`)} />
    );
  }

  return (
    <Screen
      scroll={false}
      banner={<ConnectionBanner query={alertsQuery} />}
      header={
        <Header
          title={t('title')}
          overline={
            counts && (unreadCount > 0 ? t('unreadCount', { value: formatUnreadCount(unreadCount) }) : t('allRead'))
          }
          actions={[
            {
              icon: 'checkmark-done',
              label: t('markAllRead'),
              disabled: unreadCount === 0 || isMarking,
              onPress: () => void markAllRead(),
            },
          ]}
        />
      }
    >
      <GroupedList
        {...refresh}
        sections={sections}
        getKey={({ id }) => id}
        renderRow={(alert) => <AlertRow alert={alert} workerName={getWorkerName(alert)} onPress={openAlert} />}
        header={
          <>
            {hasNotifications && <NotificationPermissionCard />}
            <ChipGroup
              label={t('filter.label')}
              options={FILTERS.map((value) => ({ value, label: getFilterLabel(value) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        footer={
          alertsQuery.isFetchingNextPage ? <SkeletonRows count={2} /> : sections.length > 0 && <PromotionBanner />
        }
        empty={renderEmptyList()}
        onEndReached={() => alertsQuery.hasNextPage && void alertsQuery.fetchNextPage()}
      />
    </Screen>
  );
}
