export function JoinScreen(): null {
  return null;
}
