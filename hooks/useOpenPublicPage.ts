import { useServices } from './useServices';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenPublicPage(): (page: 'terms' | 'privacy') => void {
  const { config, linking } = useServices();
  return (page) => void linking.openUrl(`${config.apiUrl}/${page}`);
}
