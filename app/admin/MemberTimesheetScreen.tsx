export function MemberTimesheetScreen(): null {
  return null;
}
