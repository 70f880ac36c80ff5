package httpapi

import (
	"cmp"
	"context"

	"jornada/api"
	"jornada/internal/auth"
)

// AuthHandlers serves sign-in.
type AuthHandlers struct {
	Codes *auth.Codes
}

func (h *AuthHandlers) SendSignInCode(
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

func (h *AuthHandlers) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	attempt := auth.CodeAttempt{Email: request.Body.Email, Code: request.Body.Code, ClientIP: getClientIP(ctx)}
	token, err := h.Codes.SignIn(ctx, attempt)
	return api.VerifySignInCode200JSONResponse{Token: token}, err
}
