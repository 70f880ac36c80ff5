import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { type Action, GroupedList, Skeleton, SkeletonRows } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { MemberTimesheet, Shift, ShiftCorrection } from '@/types/api.gen';
import type { Period } from '@/utils/periods';

import { PeriodPicker } from './PeriodPicker';
import { ShiftRow } from './ShiftRow';
import { ShiftSheet } from './ShiftSheet';
import { TotalsCard } from './TotalsCard';

interface ShiftListProps {
  /** The result of `useGetMemberTimesheetQuery` for `period`. */
  query: { currentData?: MemberTimesheet; error?: unknown; refetch: () => Promise<unknown> };
  period: Period;
  onPeriodChange: (period: Period) => void;
  getEditAction: (shift: Shift) => Action;
  empty: ReactElement;
  footer?: ReactNode;
}

/** One worker's totals and shifts in `period`. My hours and the admin's timesheet share it, so both show the same. */
export function ShiftList({
  query,
  period,
  onPeriodChange,
  getEditAction,
  empty,
  footer,
}: ShiftListProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const refreshProps = usePullToRefresh(query.refetch);
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const timesheet = query.currentData;
  const shifts = [...(timesheet?.shifts ?? [])].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const selectedShift = shifts.find(({ id }) => id === selectedShiftId);
  const closeSheet = (): void => setSelectedShiftId(undefined);

  function getCorrections({ id }: Shift): ShiftCorrection[] {
    return timesheet?.corrections.filter(({ shiftId }) => shiftId === id) ?? [];
  }

  function renderSheet(shift: Shift): ReactElement {
    const { label, onPress } = getEditAction(shift);
    const editShift = (): void => {
      closeSheet();
      onPress();
    };
    return (
      <ShiftSheet
        shift={shift}
        corrections={getCorrections(shift)}
        editAction={{ label, onPress: editShift }}
        onDismiss={closeSheet}
      />
    );
  }

  function renderWithoutShifts(): ReactElement {
    if (timesheet) return empty;
    const skeleton = (
      <View style={styles.skeletons}>
        <Skeleton height={240} radius={radii.card} />
        <SkeletonRows count={3} />
      </View>
    );
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }

  return (
    <>
      <GroupedList
        {...refreshProps}
        sections={[{ key: 'shifts', title: t('shifts'), data: shifts }]}
        getKey={({ id }) => id}
        renderRow={(shift) => (
          <ShiftRow shift={shift} corrections={getCorrections(shift)} onPress={() => setSelectedShiftId(shift.id)} />
        )}
        header={
          <>
            <PeriodPicker period={period} onChange={onPeriodChange} />
            <ConnectionBanner query={query} />
            {timesheet && shifts.length > 0 && <TotalsCard timesheet={timesheet} period={period} />}
          </>
        }
        empty={renderWithoutShifts()}
        footer={footer}
      />
      {selectedShift && renderSheet(selectedShift)}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.gap },
});
