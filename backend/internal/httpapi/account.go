package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) GetAccount(
	ctx context.Context, _ api.GetAccountRequestObject,
) (api.GetAccountResponseObject, error) {
	result, err := h.Accounts.GetAccount(ctx, getCaller(ctx).UserID)
	return api.GetAccount200JSONResponse(result), err
}

func (h *Handlers) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	result, err := h.Accounts.UpdateAccount(ctx, getCaller(ctx), *request.Body)
	return api.UpdateAccount200JSONResponse(result), err
}

func (h *Handlers) SetPushToken(
	ctx context.Context, request api.SetPushTokenRequestObject,
) (api.SetPushTokenResponseObject, error) {
	return api.SetPushToken204Response{}, h.Accounts.SetPushToken(ctx, getCaller(ctx).UserID, request.Body.PushToken)
}

func (h *Handlers) DeleteSession(
	ctx context.Context, _ api.DeleteSessionRequestObject,
) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Accounts.SignOut(ctx, getCaller(ctx))
}

func (h *Handlers) DeleteAccount(
	ctx context.Context, request api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	err := h.Accounts.DeleteAccount(ctx, getCaller(ctx).UserID, getValueOrZero(request.Params.DeleteCompany))
	return api.DeleteAccount204Response{}, err
}
