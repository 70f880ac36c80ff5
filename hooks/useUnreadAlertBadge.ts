import { useCountUnreadAlertsQuery } from '@/store/alertsApi';
import { formatUnreadCount } from '@/utils/format';

/** Returns the badge of the Alerts tab, or undefined when no alert is unread. */
export function useUnreadAlertBadge(): string | undefined {
  const { unreadCount } = useCountUnreadAlertsQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.unreadCount ?? 0 }),
  });
  return unreadCount > 0 ? formatUnreadCount(unreadCount) : undefined;
}
