import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Account, Company } from '@/types/api.gen';

/** Tells the user why the app left the screens of their company. */
export type SessionNotice =
  { type: 'sessionExpired' | 'accountDeleted' } | { type: 'membershipEnded'; companyName: string };

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Absent while signed in only until the first `GET /me` of a session succeeds. */
  account?: Account;
  notice?: SessionNotice;
  /** The code of an opened invite link, kept until the user can join. */
  pendingInviteCode?: string;
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload: account }: PayloadAction<Account | undefined>) {
      state.status = 'signedIn';
      state.account = account;
      state.notice = undefined;
    },
    sessionEnded(state, { payload: notice }: PayloadAction<SessionNotice | undefined>) {
      state.status = 'signedOut';
      state.account = undefined;
      state.notice = notice;
    },
    accountReceived(state, { payload: account }: PayloadAction<Account>) {
      if (state.status !== 'signedIn') return;
      const previousCompany = state.account?.company;
      if (account.company && !previousCompany) {
        state.notice = undefined;
        state.pendingInviteCode = undefined;
      }
      if (previousCompany && !account.company) {
        state.notice = { type: 'membershipEnded', companyName: previousCompany.name };
      }
      // Unchanged parts keep their identity, so a refresh does not rerun the effects that depend on them.
      state.account = copyWithStructuralSharing(state.account, account);
    },
    companyReceived(state, { payload: company }: PayloadAction<Company>) {
      if (state.account?.company?.id === company.id) state.account.company = company;
    },
    companyLeft(state) {
      if (!state.account?.company) return;
      state.notice = { type: 'membershipEnded', companyName: state.account.company.name };
      state.account = { ...state.account, company: undefined, membership: undefined };
    },
    pendingInviteChanged(state, { payload: code }: PayloadAction<string | undefined>) {
      state.pendingInviteCode = code;
    },
  },
});

export const { accountReceived, companyLeft, companyReceived, pendingInviteChanged, sessionEnded, sessionStarted } =
  sessionSlice.actions;

/** Identifies whose data the store and the offline cache hold. */
export function getOwnerKey(account: Account | undefined): string {
  return `${account?.user.id}/${account?.membership?.id}`;
}
