package httpapi

import (
	"cmp"
	"context"

	"jornada/api"
	"jornada/internal/auth"
)

func (h *Handlers) SendSignInCode(
	ctx context.Context, request api.SendSignInCodeRequestObject,
) (api.SendSignInCodeResponseObject, error) {
	err := h.Codes.SendCode(ctx, auth.CodeRequest{
		Purpose:  auth.PurposeSignIn,
		Email:    request.Body.Email,
		Language: cmp.Or(getValueOrZero(request.Body.Language), api.LanguageEn),
		ClientIP: getClientIP(ctx),
	})
	return api.SendSignInCode204Response{}, err
}

func (h *Handlers) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	attempt := auth.CodeAttempt{Email: request.Body.Email, Code: request.Body.Code, ClientIP: getClientIP(ctx)}
	token, err := h.Codes.SignIn(ctx, attempt)
	return api.VerifySignInCode200JSONResponse{Token: token}, err
}

func (h *Handlers) ListAuthProviders(
	_ context.Context, request api.ListAuthProvidersRequestObject,
) (api.ListAuthProvidersResponseObject, error) {
	return api.ListAuthProviders200JSONResponse{Providers: h.Providers.ListProviders(request.Params.Platform)}, nil
}

func (h *Handlers) CreateNonce(
	ctx context.Context, _ api.CreateNonceRequestObject,
) (api.CreateNonceResponseObject, error) {
	nonce, err := h.Providers.CreateNonce(ctx, getClientIP(ctx))
	return api.CreateNonce200JSONResponse{Nonce: nonce}, err
}

func (h *Handlers) VerifyProviderToken(
	ctx context.Context, request api.VerifyProviderTokenRequestObject,
) (api.VerifyProviderTokenResponseObject, error) {
	token, err := h.Providers.SignIn(ctx, *request.Body, getClientIP(ctx))
	return api.VerifyProviderToken200JSONResponse{Token: token}, err
}
