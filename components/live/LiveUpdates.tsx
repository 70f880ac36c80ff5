import { useEventConnection } from './useEventConnection';
import { useNotificationDelivery } from './useNotificationDelivery';
import { useNotificationTaps } from './useNotificationTaps';

/** Mounted while a member is signed in. Keeps cached data current and handles notifications. */
export function LiveUpdates(): null {
  useEventConnection();
  useNotificationDelivery();
  useNotificationTaps();
  return null;
}
