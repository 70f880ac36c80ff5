import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/** Returns a function that runs `discard`, after a confirmation if `isDirty`. */
export function useDiscardConfirmation(isDirty: boolean): (discard: () => void) => void {
  const { t } = useTranslation('ui');
  const confirmAction = useConfirm();

  return (discard) => {
    if (!isDirty) {
      discard();
      return;
    }
    void confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && discard());
  };
}

/**
 * While `isDirty`, asks before the screen is left by its back button, the back gesture or Android's back button.
 * Returns `allowLeave`, to call before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeaveAllowed.current) {
      leaveScreen();
    } else {
      confirmDiscard(leaveScreen);
    }
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
