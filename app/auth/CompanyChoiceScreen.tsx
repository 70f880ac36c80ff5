export function CompanyChoiceScreen(): null {
  return null;
}
