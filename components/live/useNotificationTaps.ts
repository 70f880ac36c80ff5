import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useMembership } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { NotificationTarget } from '@/services/notifier';

export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const { role } = useMembership();
  const navigation = useNavigation();

  const openTarget = useEffectEvent(({ type, membershipId, date }: NotificationTarget) => {
    if (role === 'worker' && type === 'shiftCorrected') {
      navigation.navigate('WorkerTabs', { screen: 'MyHours' }, { pop: true });
    } else if (role === 'worker') {
      navigation.navigate('WorkerTabs', { screen: 'Today', params: { upcomingDate: date } }, { pop: true });
    } else if (membershipId) {
      navigation.navigate('WorkerDetail', { membershipId });
    }
  });

  useEffect(() => notifier.onOpen((target) => openTarget(target)), [notifier]);
}
