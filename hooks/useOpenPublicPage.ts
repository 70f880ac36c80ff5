import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenPublicPage(): (page: 'terms' | 'privacy') => void {
  const { i18n } = useTranslation();
  const { config, linking } = useServices();
  return (page) => void linking.openUrl(`${config.apiUrl}/${page}?lang=${i18n.language}`);
}
