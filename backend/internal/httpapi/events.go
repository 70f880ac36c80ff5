package httpapi

import (
	"context"
	"net/http"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/realtime"
)

func newEventsHandler(options Options) http.Handler {
	authenticateSubscriber := func(ctx context.Context, token string) (realtime.Subscriber, error) {
		caller, err := options.Sessions.AuthenticateToken(ctx, token)
		if err != nil && !apperror.HasCode(err, api.ErrorCodeUnauthenticated) {
			return realtime.Subscriber{}, err
		}
		if !caller.IsMember() {
			return realtime.Subscriber{}, realtime.ErrUnauthenticated
		}
		return realtime.Subscriber{
			SessionID:    caller.SessionID,
			CompanyID:    caller.CompanyID,
			MembershipID: caller.MembershipID,
			IsAdmin:      caller.IsAdmin(),
		}, nil
	}
	return realtime.NewHandler(options.Hub, authenticateSubscriber, options.Settings.AllowedOrigins)
}
