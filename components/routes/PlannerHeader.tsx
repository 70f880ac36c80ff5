import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { ItineraryKey } from '@/store/itinerariesApi';

import { useWorkerName } from './useWorkerName';

interface PlannerHeaderProps {
  itinerary: ItineraryKey;
  /** Without it, the header has no reuse action. */
  onReuse?: () => void;
}

export function PlannerHeader({ itinerary: { membershipId, date }, onReuse }: PlannerHeaderProps): ReactElement {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const workerName = useWorkerName(membershipId);
  return (
    <Header
      // The date comes first because a long name is truncated.
      overline={`${formatDate(date)} · ${workerName}`}
      title={t(date < today ? 'planner.pastTitle' : 'planner.title')}
      onBack={() => navigation.goBack()}
      actions={onReuse && [{ icon: 'copy-outline', label: t('reuse.title'), onPress: onReuse }]}
    />
  );
}
