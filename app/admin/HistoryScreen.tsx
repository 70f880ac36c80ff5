import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { EmptyHistory } from '@/components/history/EmptyHistory';
import { HistoryOverlays } from '@/components/history/HistoryOverlays';
import { HistoryTopBar } from '@/components/history/HistoryTopBar';
import { ReplayControls } from '@/components/history/ReplayControls';
import { Timeline } from '@/components/history/Timeline';
import { DrawerMessage, DrawerPlaceholder } from '@/components/map/DrawerMessage';
import { drawerStyles, type MapDrawerHandle } from '@/components/map/MapDrawer';
import { MapLayout } from '@/components/map/MapLayout';
import { useCompany, useMembership } from '@/hooks/useAccount';
import { useReplay } from '@/hooks/useReplay';
import { useToday } from '@/hooks/useToday';
import { getErrorCode } from '@/services/api/apiError';
import { useGetHistoryQuery } from '@/store/historyApi';
import { useGetMapQuery } from '@/store/mapApi';
import type { ScreenProps } from '@/types/navigation';
import { getFirstName } from '@/utils/names';
import { getReplayRange } from '@/utils/timeline';
import { getDayCoordinates } from '@/utils/track';

/** An admin reviews any worker's day here, and a worker their own. */
export function HistoryScreen({ navigation, route: { params } }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('history');
  const { limits } = useCompany();
  const membership = useMembership();
  const isAdmin = membership.role === 'admin';
  const today = useToday();
  const drawerRef = useRef<MapDrawerHandle>(null);

  const mapQuery = useGetMapQuery(isAdmin ? undefined : skipToken, { refetchOnMountOrArgChange: false });
  const workers = mapQuery.data?.workers;
  const defaultWorker = workers?.find(({ shiftId }) => shiftId) ?? workers?.at(0);
  const membershipId = isAdmin ? (params?.membershipId ?? defaultWorker?.membershipId) : membership.id;
  // Stores the default, which would otherwise change when a shift starts or ends.
  useEffect(() => navigation.setParams({ membershipId }), [navigation, membershipId]);

  const date = params?.date ?? today;
  const historyQuery = useGetHistoryQuery(membershipId ? { membershipId, date } : skipToken);
  const isOutsideWindow = getErrorCode(historyQuery.error) === 'historyWindowExceeded';
  const history = isOutsideWindow ? undefined : historyQuery.currentData;

  const trackKey = `${membershipId} ${date}`;
  const range = history && getReplayRange(history);
  const replay = useReplay(trackKey, range);
  const { seekTo } = replay;
  const showTime = useCallback(
    (timeMs: number) => {
      seekTo(timeMs);
      drawerRef.current?.moveDrawer('default');
    },
    [seekTo],
  );

  // `data` is the previous day's while the next loads, which keeps the camera still until then.
  const loadedHistory = historyQuery.data;
  const focus = useMemo(() => (loadedHistory ? getDayCoordinates(loadedHistory) : []), [loadedHistory]);

  const displayName = (history ?? workers?.find((worker) => worker.membershipId === membershipId))?.displayName ?? '';
  // Memoized, because a replay renders this screen on every frame.
  const otherFirstNames = useMemo(
    () =>
      new Set(
        workers
          ?.filter((worker) => worker.membershipId !== membershipId)
          .map((worker) => getFirstName(worker.displayName)),
      ),
    [workers, membershipId],
  );

  function renderDrawer(): ReactElement {
    if (!membershipId) {
      if (!workers) return <DrawerPlaceholder query={mapQuery} />;
      const onPress = (): void => navigation.popTo('AdminTabs', { screen: 'Team', params: { isInviting: true } });
      return (
        <DrawerMessage
          icon="people"
          title={t('noWorkers.title')}
          message={t('noWorkers.message')}
          action={{ label: t('noWorkers.action'), icon: 'person-add', onPress }}
        />
      );
    }
    if (isOutsideWindow) {
      return (
        <DrawerMessage
          icon="lock-closed"
          title={t('window.title')}
          message={t('window.message', { count: limits.historyDays })}
          action={isAdmin ? { label: t('window.action'), onPress: () => navigation.navigate('Plan') } : undefined}
        />
      );
    }
    if (!history) return <DrawerPlaceholder query={historyQuery} />;
    if (history.shifts.length === 0 && history.stops.length === 0) {
      return (
        <EmptyHistory
          membershipId={membershipId}
          onWorkerChange={otherFirstNames.size > 0 ? (id) => navigation.setParams({ membershipId: id }) : undefined}
          banner={<ConnectionBanner query={historyQuery} />}
        />
      );
    }
    return (
      <>
        <View style={drawerStyles.header}>
          {range && <ReplayControls replay={replay} range={range} />}
          <ConnectionBanner query={historyQuery} />
        </View>
        <Timeline
          key={trackKey}
          history={history}
          showsFullName={otherFirstNames.has(getFirstName(displayName))}
          onSelectTime={range && showTime}
        />
      </>
    );
  }

  return (
    <MapLayout
      drawerRef={drawerRef}
      mapLabel={t('mapLabel')}
      drawerPercent={62}
      focus={focus}
      focusKey={loadedHistory?.shifts.at(0)?.id ?? loadedHistory?.stops.at(0)?.id}
      fitLabel={t('showTrack')}
      topBar={
        <HistoryTopBar
          membershipId={membershipId}
          displayName={displayName}
          date={date}
          onChange={(changes) => navigation.setParams(changes)}
          onBack={() => navigation.goBack()}
        />
      }
      overlays={history && <HistoryOverlays history={history} timeMs={replay.timeMs} />}
    >
      {renderDrawer()}
    </MapLayout>
  );
}
