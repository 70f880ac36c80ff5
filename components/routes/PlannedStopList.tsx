import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { Card, Icon, playHaptic, Row, TimePicker } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { toTimestamp } from '@/utils/dates';
import { moveStop, type PlannedStop } from '@/utils/plannedStops';

import { PlannedStopRow } from './PlannedStopRow';
import { StopEditorSheet } from './StopEditorSheet';
import type { RouteDraft } from './useRouteDraft';
import type { StopError } from './useSaveRoute';

interface PlannedStopListProps {
  draft: RouteDraft;
  stopError?: StopError;
  /** The scroll view that moves when a stop is dragged to its edge. */
  scrollableRef: SortableGridProps<PlannedStop>['scrollableRef'];
  onAddStop: () => void;
}

const STOP_LIMIT = inputLimits.StopInputList.maxItems;

export function PlannedStopList({ draft, stopError, scrollableRef, onAddStop }: PlannedStopListProps): ReactElement {
  const { t } = useTranslation('routes');
  const { timeZone, formatTime } = useFormatters();
  const nowMs = useServerNow(60_000);
  const { itinerary, stops, setStops, updateStop } = draft;
  const [editedKey, setEditedKey] = useState<string>();
  const [rescheduledStop, setRescheduledStop] = useState<PlannedStop>();
  const editedStop = stops.find(({ key }) => key === editedKey);
  const isFull = stops.length >= STOP_LIMIT;

  /** Only an unsaved due time counts; a saved stop shows its status instead. */
  function isOverdue(stop: PlannedStop): boolean {
    return draft.isUpcoming(stop) && stop.dueAt !== draft.findSavedStop(stop)?.dueAt && Date.parse(stop.dueAt) < nowMs;
  }

  return (
    <Card padded={false}>
      <Sortable.Grid
        customHandle
        data={stops}
        keyExtractor={({ key }) => key}
        scrollableRef={scrollableRef}
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        overDrag="vertical"
        onDragStart={() => playHaptic('selection')}
        onDragEnd={({ fromIndex, toIndex }) => setStops(moveStop(stops, fromIndex, toIndex))}
        renderItem={({ item: stop, index }) => (
          <PlannedStopRow
            stop={stop}
            savedStop={draft.findSavedStop(stop)}
            number={index + 1}
            isDueOutOfOrder={draft.isOutOfOrder(stop)}
            isOverdue={isOverdue(stop)}
            error={stopError?.key === stop.key ? stopError.message : undefined}
            onPress={() => setEditedKey(stop.key)}
            onDueTimePress={() => setRescheduledStop(stop)}
          />
        )}
      />
      <View style={styles.addRow}>
        <Row
          title={t('planner.addStop')}
          titleColor="accent"
          caption={isFull ? t('planner.stopLimit', { limit: STOP_LIMIT }) : undefined}
          leading={<Icon name="add-circle-outline" size={30} color="accent" />}
          showChevron={false}
          disabled={isFull}
          onPress={onAddStop}
        />
      </View>
      {editedStop && (
        <StopEditorSheet
          draft={draft}
          stop={editedStop}
          onDueTimePress={() => setRescheduledStop(editedStop)}
          onDismiss={() => setEditedKey(undefined)}
        />
      )}
      {rescheduledStop && (
        <TimePicker
          label={t('stopEditor.dueTime')}
          value={formatTime(rescheduledStop.dueAt)}
          onDismiss={() => setRescheduledStop(undefined)}
          onConfirm={(time) => {
            setRescheduledStop(undefined);
            updateStop(rescheduledStop.key, {
              dueAt: toTimestamp(itinerary.date, time, timeZone),
              isDueTimeSuggested: false,
            });
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addRow: { paddingHorizontal: spacing.rowInset },
});
