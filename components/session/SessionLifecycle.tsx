import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveUpdates } from '@/components/live/LiveUpdates';
import { TrackingLifecycle } from '@/components/tracking/TrackingLifecycle';
import { useToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useGetAccountQuery } from '@/store/accountApi';
import { synchronizeSubscription } from '@/store/billingThunks';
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
  const { membership, serverTime } = useAccount();
  const pendingInviteCode = useAppSelector((state) => state.session.pendingInviteCode);
  const role = membership?.role;

  useEffect(() => {
    if (!pendingInviteCode) return;
    dispatch(pendingInviteChanged(undefined));
    showToast({ message: t('alreadyMember'), tone: 'warning' });
  }, [dispatch, pendingInviteCode, showToast, t]);

  // `serverTime` changes with each reload of the account, so a renewal is also picked up on foreground.
  useEffect(() => {
    if (role === 'admin') void dispatch(synchronizeSubscription());
  }, [dispatch, role, serverTime]);

  return (
    <>
      <LiveUpdates />
      {role === 'worker' && <TrackingLifecycle />}
    </>
  );
}
