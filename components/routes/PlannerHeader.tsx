import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker, Header, type HeaderAction } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import type { ItineraryKey } from '@/store/itinerariesApi';
import { joinCaption } from '@/utils/format';
import { getFirstName } from '@/utils/names';

import { useWorkerName } from './useWorkerName';

interface PlannerHeaderProps {
  itinerary: ItineraryKey;
  onDateChange: (date: string) => void;
  /** Without it, the header has no reuse action. */
  onReuse?: () => void;
}

export function PlannerHeader({ itinerary, onDateChange, onReuse }: PlannerHeaderProps): ReactElement {
  const { membershipId, date } = itinerary;
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const workerName = useWorkerName(membershipId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const actions: HeaderAction[] = [
    { icon: 'calendar-outline', label: t('planner.changeDate'), onPress: () => setIsPickerVisible(true) },
  ];
  if (onReuse) actions.push({ icon: 'copy-outline', label: t('reuse.title'), onPress: onReuse });

  function openDate(pickedDate: string): void {
    setIsPickerVisible(false);
    if (pickedDate !== date) onDateChange(pickedDate);
  }

  return (
    <>
      <Header
        // The date comes first because a long name is truncated.
        overline={joinCaption(formatDate(date), isNarrow ? getFirstName(workerName) : workerName)}
        title={t(date < today ? 'planner.pastTitle' : 'planner.title')}
        onBack={() => navigation.goBack()}
        actions={actions}
      />
      <DatePicker
        visible={isPickerVisible}
        value={date}
        onConfirm={openDate}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
