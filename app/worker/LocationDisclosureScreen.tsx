export function LocationDisclosureScreen(): null {
  return null;
}
