import { useEffect } from 'react';

import { pendingInviteChanged } from '@/store/sessionSlice';
import { parseInviteLink } from '@/utils/inviteLink';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Stores the code of each opened invite link, including the one that launched the app, so it survives a sign-in. */
export function useInviteLinks(): void {
  const { linking } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = parseInviteLink(url ?? '');
      if (code) dispatch(pendingInviteChanged(code));
    }

    void linking.getInitialUrl().then(handleUrl);
    return linking.subscribe(handleUrl);
  }, [dispatch, linking]);
}
