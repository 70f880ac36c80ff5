import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveUpdates } from '@/components/live/LiveUpdates';
import { TrackingLifecycle } from '@/components/tracking/TrackingLifecycle';
import { useToast } from '@/components/ui';
import { useMembership } from '@/hooks/useAccount';
import { usePreloadedTabs } from '@/hooks/usePreloadedTabs';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useGetAccountQuery } from '@/store/accountApi';
import { pendingInviteChanged } from '@/store/sessionSlice';

/** Runs what must continue on every screen while a user is signed in. */
export function SessionLifecycle(): ReactElement | null {
  const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
  const isMember = useAppSelector((state) => state.session.account?.membership !== undefined);

  // The subscription reloads the account on foreground, on reconnect and when its tag is invalidated.
  useGetAccountQuery(undefined, { skip: !isSignedIn, selectFromResult: () => ({}) });

  return isMember ? <MemberLifecycle /> : null;
}

function MemberLifecycle(): ReactElement {
  const { t } = useTranslation('errors');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { role } = useMembership();
  const pendingInviteCode = useAppSelector((state) => state.session.pendingInviteCode);
  usePreloadedTabs();

  useEffect(() => {
    if (!pendingInviteCode) return;
    dispatch(pendingInviteChanged(undefined));
    showToast({ message: t('alreadyMember'), tone: 'warning' });
  }, [dispatch, pendingInviteCode, showToast, t]);

  return (
    <>
      <LiveUpdates />
      {role === 'worker' && <TrackingLifecycle />}
    </>
  );
}
