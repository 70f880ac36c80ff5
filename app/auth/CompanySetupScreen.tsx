export function CompanySetupScreen(): null {
  return null;
}
