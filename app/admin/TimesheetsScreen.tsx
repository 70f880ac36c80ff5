export function TimesheetsScreen(): null {
  return null;
}
