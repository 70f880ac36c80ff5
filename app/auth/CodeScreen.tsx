export function CodeScreen(): null {
  return null;
}
