import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface ConfirmOptions {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
}

type ConfirmAction = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<ConfirmAction | null>(null);

/** Returns a function that shows a confirmation dialog and resolves to whether the user confirmed. */
export function useConfirm(): ConfirmAction {
  const confirmAction = use(ConfirmContext);
  if (!confirmAction) {
    throw new Error('useConfirm must be called inside UiProvider');
  }
  return confirmAction;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('ui');
  const [request, setRequest] = useState<ConfirmRequest>();

  const confirmAction = useCallback<ConfirmAction>(
    (options) =>
      new Promise((resolve) => {
        setRequest((replacedRequest) => {
          replacedRequest?.resolve(false);
          return { ...options, resolve };
        });
      }),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {request && (
        <Dialog
          visible
          onDismiss={() => answerRequest(false)}
          title={request.title}
          message={request.message}
          icon={request.icon ?? (request.isDestructive ? 'warning' : 'help')}
          tone={request.isDestructive ? 'danger' : 'accent'}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button label={request.cancelLabel ?? t('cancel')} variant="secondary" onPress={() => answerRequest(false)} />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
