import { useToast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';

/** Returns a function that shows the user text of an error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorText = useErrorText();
  return (error) => showToast({ message: getErrorText(error), tone: 'danger' });
}
