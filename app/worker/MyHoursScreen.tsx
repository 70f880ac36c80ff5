export function MyHoursScreen(): null {
  return null;
}
