package server

import (
	"context"
	"errors"
	"time"

	"jornada/internal/account"
	"jornada/internal/auth"
	"jornada/internal/billing"
	"jornada/internal/httpapi"
	"jornada/internal/membership"
	"jornada/internal/ratelimit"
	"jornada/internal/scheduler"
	"jornada/internal/support"
	"jornada/internal/team"
)

func (w *wiring) wireAccounts() {
	codes := auth.NewCodes(w.Pool, w.Clock, w.MailSender, w.sessions, w.Settings)
	accounts := account.NewService(w.Pool, w.Clock, w.publisher, codes, w.ObjectStore != nil)
	supportService := support.NewService(w.Pool, w.Clock, w.Logger, w.MailSender, w.Settings.OperatorEmail)

	w.handlers.AuthHandlers = httpapi.AuthHandlers{
		Codes:     codes,
		Providers: auth.NewProviders(w.Pool, w.Clock, w.sessions, w.Settings),
	}
	w.handlers.AccountHandlers = httpapi.AccountHandlers{Accounts: accounts}
	w.handlers.TeamHandlers = httpapi.TeamHandlers{Team: team.NewService(w.Pool, w.Clock, w.publisher), Accounts: accounts}
	w.handlers.BillingHandlers = httpapi.BillingHandlers{
		Billing: billing.NewService(w.Pool, w.Clock, w.PurchaseVerifier, w.publisher),
		Support: supportService,
	}

	w.jobs = append(w.jobs,
		scheduler.Job{Name: "mail_support_tickets", Schedule: scheduler.EveryMinute, Run: supportService.MailDueTickets},
		scheduler.Job{Name: "delete_expired_credentials", Schedule: scheduler.Hourly, Run: w.deleteExpiredCredentials},
	)
}

func (w *wiring) deleteExpiredCredentials(ctx context.Context, now time.Time) error {
	return errors.Join(
		auth.DeleteExpired(ctx, w.Pool, now),
		ratelimit.DeleteExpired(ctx, w.Pool, now),
		membership.ReleaseExpiredCodes(ctx, w.Pool, now),
	)
}
