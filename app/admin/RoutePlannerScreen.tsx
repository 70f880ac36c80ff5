export function RoutePlannerScreen(): null {
  return null;
}
