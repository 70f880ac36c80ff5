import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PromotionBanner } from '@/components/plan/PromotionBanner';
import { EarlierEndSheet } from '@/components/timesheets/EarlierEndSheet';
import { ShiftList } from '@/components/timesheets/ShiftList';
import { EmptyState, Header, Screen, Text } from '@/components/ui';
import { useCompany, useMembership } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { useGetMemberTimesheetQuery } from '@/store/timesheetsApi';
import type { Shift } from '@/types/api.gen';
import type { ScreenProps } from '@/types/navigation';
import { getWeekPeriod, type Period } from '@/utils/periods';

const REFRESH_INTERVAL_MS = 60_000;

export function MyHoursScreen({ navigation }: ScreenProps<'MyHours'>): ReactElement {
  const { t } = useTranslation('timesheets');
  const company = useCompany();
  const membershipId = useMembership().id;
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();
  const [editedShift, setEditedShift] = useState<Shift>();
  const period = selectedPeriod ?? getWeekPeriod(today);

  // The tab stays mounted, and the totals of an active shift grow without any event.
  const query = useGetMemberTimesheetQuery(
    { membershipId, ...period },
    { pollingInterval: useIsFocused() ? REFRESH_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
  );
  const hasShifts = Boolean(query.currentData?.shifts.length);
  const { refetch } = query;
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);

  return (
    <Screen header={<Header overline={company.name} title={t('myHours')} />} scroll={false}>
      <ShiftList
        query={query}
        period={period}
        onPeriodChange={setSelectedPeriod}
        getEditAction={(shift) => ({ label: t('shift.endEarlier'), onPress: () => setEditedShift(shift) })}
        empty={<EmptyState icon="time-outline" title={t('noShiftsTitle')} message={t('noShiftsWorker')} />}
        footer={
          <>
            {hasShifts && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('sameAsCompany', { company: company.name })}
              </Text>
            )}
            <PromotionBanner />
          </>
        }
      />
      {editedShift && <EarlierEndSheet shift={editedShift} onDismiss={() => setEditedShift(undefined)} />}
    </Screen>
  );
}
