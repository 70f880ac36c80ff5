import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import type { Account } from '@/types/api.gen';

import { accountApi } from './accountApi';
import { baseApi } from './baseApi';
import { billingApi } from './billingApi';
import { synchronizeSubscription } from './billingThunks';
import { companyApi } from './companyApi';
import type { AppDispatch, RootState } from './rootReducer';
import { accountReceived, companyLeft, companyReceived, getOwnerKey } from './sessionSlice';

const isAccountResponse = isAnyOf(
  accountApi.endpoints.getAccount.matchFulfilled,
  accountApi.endpoints.updateAccount.matchFulfilled,
  companyApi.endpoints.createCompany.matchFulfilled,
  companyApi.endpoints.joinCompany.matchFulfilled,
);

const isCompanyResponse = isAnyOf(
  billingApi.endpoints.recordPurchase.matchFulfilled,
  companyApi.endpoints.updateCompany.matchFulfilled,
);

/**
 * Copies each account and company response into the session, and drops the previous owner's data when the user or the
 * membership changes. It runs within the dispatch, so no screen ever renders the data of another membership.
 */
export function createSessionMiddleware(services: Services): Middleware<object, RootState, AppDispatch> {
  return (store) => {
    function copyResponseToSession(action: unknown): void {
      if (isAccountResponse(action)) {
        store.dispatch(accountReceived(action.payload));
        if (action.payload.membership?.role === 'admin') void store.dispatch(synchronizeSubscription());
      } else if (isCompanyResponse(action)) {
        store.dispatch(companyReceived(action.payload));
      } else if (accountApi.endpoints.leaveCompany.matchFulfilled(action)) {
        store.dispatch(companyLeft());
      }
    }

    function applyAccountChange(previous: Account | undefined, current: Account | undefined): void {
      if (current && current.user.language !== services.i18n.language) {
        void services.i18n.changeLanguage(current.user.language);
      }
      if (previous && getOwnerKey(previous) !== getOwnerKey(current)) {
        if (current && previous.membership) void services.tracker.detachMember('memberRemoved');
        void services.offlineCache.clearEntries();
        store.dispatch(baseApi.util.resetApiState());
      }
    }

    return (next) => (action) => {
      const previousAccount = store.getState().session.account;
      const result = next(action);
      const { account } = store.getState().session;
      if (account !== previousAccount) applyAccountChange(previousAccount, account);
      copyResponseToSession(action);
      return result;
    };
  };
}
