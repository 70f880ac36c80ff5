export function StopDetailScreen(): null {
  return null;
}
