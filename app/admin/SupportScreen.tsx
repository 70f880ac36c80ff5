export function SupportScreen(): null {
  return null;
}
