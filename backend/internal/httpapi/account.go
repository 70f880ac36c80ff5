package httpapi

import (
	"context"

	"jornada/api"
	"jornada/internal/account"
)

// AccountHandlers serves the caller's own account.
type AccountHandlers struct {
	Accounts *account.Service
}

func (h *AccountHandlers) GetAccount(
	ctx context.Context, _ api.GetAccountRequestObject,
) (api.GetAccountResponseObject, error) {
	result, err := h.Accounts.GetAccount(ctx, getCaller(ctx).UserID)
	return api.GetAccount200JSONResponse(result), err
}

func (h *AccountHandlers) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	result, err := h.Accounts.UpdateAccount(ctx, getCaller(ctx), *request.Body)
	return api.UpdateAccount200JSONResponse(result), err
}

func (h *AccountHandlers) SetPushToken(
	ctx context.Context, request api.SetPushTokenRequestObject,
) (api.SetPushTokenResponseObject, error) {
	return api.SetPushToken204Response{}, h.Accounts.SetPushToken(ctx, getCaller(ctx).UserID, request.Body.PushToken)
}

func (h *AccountHandlers) DeleteSession(
	ctx context.Context, _ api.DeleteSessionRequestObject,
) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Accounts.SignOut(ctx, getCaller(ctx))
}

func (h *AccountHandlers) DeleteAccount(
	ctx context.Context, request api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	err := h.Accounts.DeleteAccount(ctx, getCaller(ctx).UserID, getValueOrZero(request.Params.DeleteCompany))
	return api.DeleteAccount204Response{}, err
}
