import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, useToast } from '@/components/ui';

import type { RouteDraft } from './useRouteDraft';

export function ConflictDialog({ draft, onDismiss }: { draft: RouteDraft; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('routes');
  const showToast = useToast();

  function mergeEdits(): void {
    draft.mergeWithLatest();
    onDismiss();
    showToast({ message: t('conflict.merged'), tone: 'accent' });
  }

  function discardEdits(): void {
    draft.discardEdits();
    onDismiss();
  }

  return (
    <Dialog
      visible
      icon="git-merge"
      tone="warning"
      title={t('conflict.title')}
      message={t('conflict.message')}
      onDismiss={onDismiss}
    >
      <Button label={t('conflict.merge')} onPress={mergeEdits} />
      <Button variant="dangerText" label={t('conflict.discard')} onPress={discardEdits} />
    </Dialog>
  );
}
