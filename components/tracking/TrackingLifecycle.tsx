export function TrackingLifecycle(): null {
  return null;
}
