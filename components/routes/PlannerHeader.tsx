import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker, Header, type HeaderAction, useDiscardConfirmation } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import type { ItineraryKey } from '@/store/itinerariesApi';
import type { ScreenProps } from '@/types/navigation';
import { joinCaption } from '@/utils/format';
import { getFirstName } from '@/utils/names';

import { useWorkerName } from './useWorkerName';

interface PlannerHeaderProps {
  itinerary: ItineraryKey;
  /** Makes a change of date ask before it discards the draft. */
  isDirty?: boolean;
  /** Without it, the header has no reuse action. */
  onReuse?: () => void;
}

export function PlannerHeader({ itinerary, isDirty = false, onReuse }: PlannerHeaderProps): ReactElement {
  const { membershipId, date } = itinerary;
  const { t } = useTranslation('routes');
  const navigation = useNavigation<ScreenProps<'RoutePlanner'>['navigation']>();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const workerName = useWorkerName(membershipId);
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const actions: HeaderAction[] = [
    { icon: 'calendar-outline', label: t('planner.changeDate'), onPress: () => setIsPickerVisible(true) },
  ];
  if (onReuse) actions.push({ icon: 'copy-outline', label: t('reuse.title'), onPress: onReuse });

  function openDate(pickedDate: string): void {
    setIsPickerVisible(false);
    if (pickedDate !== date) confirmDiscard(() => navigation.setParams({ date: pickedDate }));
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
