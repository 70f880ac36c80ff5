export function WorkerDetailScreen(): null {
  return null;
}
