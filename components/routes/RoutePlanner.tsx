import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Banner, Button, EmptyState, Screen, useDiscardGuard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Itinerary } from '@/types/api.gen';
import { getFirstName } from '@/utils/names';
import type { PlannedStop } from '@/utils/plannedStops';

import { AddStopsSheet } from './AddStopsSheet';
import { ConflictDialog } from './ConflictDialog';
import { PlannedStopList } from './PlannedStopList';
import { PlannerHeader } from './PlannerHeader';
import { PlannerTools } from './PlannerTools';
import { ReuseSheet } from './ReuseSheet';
import { RouteSummaryCard } from './RouteSummaryCard';
import { UndoBar } from './UndoBar';
import { useBestOrder } from './useBestOrder';
import { type OpenDate, useDateChange } from './useDateChange';
import { useRouteDraft } from './useRouteDraft';
import { useSaveRoute } from './useSaveRoute';
import { useWorkerName } from './useWorkerName';

interface RoutePlannerProps {
  itinerary: Itinerary;
  movedStops: PlannedStop[];
  banner: ReactNode;
  openDate: OpenDate;
  reloadItinerary: () => Promise<unknown>;
}

export function RoutePlanner(props: RoutePlannerProps): ReactElement {
  const { itinerary, movedStops, banner, openDate, reloadItinerary } = props;
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const workerName = useWorkerName(itinerary.membershipId);
  const scrollRef = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const draft = useRouteDraft(itinerary, movedStops);
  const changeDate = useDateChange(draft, openDate);
  const bestOrder = useBestOrder(draft);
  const { isSaving, failure, clearFailure, saveRoute } = useSaveRoute(draft, reloadItinerary);
  const allowLeave = useDiscardGuard(draft.isDirty);
  const [openSheet, setOpenSheet] = useState<'addStops' | 'reuse'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const hasStops = draft.stops.length > 0;
  // A response replaces the stops that its request sent, so an edit made meanwhile would be lost.
  const isLocked = isSaving || bestOrder.isOptimizing;

  async function saveAndLeave(): Promise<void> {
    if (await saveRoute()) {
      allowLeave();
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {failure && !failure.isConflict && <Banner tone="danger" message={failure.message} />}
      {draft.notice && !isLocked && <UndoBar notice={draft.notice} onUndo={draft.undoChange} />}
      <Button
        icon="paper-plane"
        label={t('planner.save', { name: getFirstName(workerName) })}
        loading={isSaving}
        disabled={!draft.isDirty || bestOrder.isOptimizing}
        onPress={() => void saveAndLeave()}
      />
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <PlannerHeader
          itinerary={itinerary}
          onDateChange={changeDate}
          onReuse={hasStops ? () => setOpenSheet('reuse') : undefined}
        />
      }
      banner={!failure && banner}
      footer={(hasStops || draft.isDirty) && footer}
    >
      {hasStops ? (
        // If the view were flattened, a change of pointerEvents would reattach and reload the Android map.
        <View collapsable={false} style={[styles.content, isLocked && styles.locked]}>
          <RouteSummaryCard draft={draft} bestOrder={bestOrder} />
          <PlannedStopList
            draft={draft}
            stopError={failure?.stopError}
            scrollableRef={scrollRef}
            onAddStop={() => setOpenSheet('addStops')}
          />
          <PlannerTools draft={draft} bestOrder={bestOrder} onReuse={() => setOpenSheet('reuse')} />
        </View>
      ) : (
        <EmptyState
          icon="git-branch"
          title={t('planner.emptyTitle')}
          message={t('planner.emptyMessage')}
          action={{ label: t('planner.addStops'), icon: 'add', onPress: () => setOpenSheet('addStops') }}
        />
      )}
      {openSheet === 'addStops' && <AddStopsSheet draft={draft} onDismiss={closeSheet} />}
      {openSheet === 'reuse' && (
        <ReuseSheet
          itinerary={itinerary}
          onSaveChanges={draft.isDirty ? () => void saveRoute().then((isSaved) => isSaved || closeSheet()) : undefined}
          isSaving={isSaving}
          onDismiss={closeSheet}
        />
      )}
      {failure?.isConflict && <ConflictDialog draft={draft} onDismiss={clearFailure} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  locked: { pointerEvents: 'none' },
});
