package server

import (
	"context"
	"fmt"

	"jornada/internal/account"
	"jornada/internal/alert"
	"jornada/internal/auth"
	"jornada/internal/billing"
	"jornada/internal/geocode"
	"jornada/internal/history"
	"jornada/internal/httpapi"
	"jornada/internal/importing"
	"jornada/internal/livemap"
	"jornada/internal/planning"
	"jornada/internal/push"
	"jornada/internal/realtime"
	"jornada/internal/support"
	"jornada/internal/team"
	"jornada/internal/timesheet"
	"jornada/internal/tracking"
)

// services holds the services that the handlers call, and the infrastructure that those services share.
type services struct {
	httpapi.Handlers
	sessions   *auth.Sessions
	publisher  *realtime.Publisher
	hub        *realtime.Hub
	dispatcher *push.Dispatcher
}

func newServices(d Dependencies) (*services, error) {
	geocoder, err := geocode.Load(d.Settings.AddressFiles)
	if err != nil {
		return nil, fmt.Errorf("load ADDRESS_FILES: %w", err)
	}

	s := &services{
		sessions:  auth.NewSessions(d.Pool, d.Clock, d.Settings.SessionSecret),
		publisher: realtime.NewPublisher(d.Pool, d.Logger),
		hub:       realtime.NewHub(d.Pool, d.Logger),
	}
	pushSender := push.NewWebSocketSender(s.publisher)
	if d.WrapPushSender != nil {
		pushSender = d.WrapPushSender(pushSender)
	}
	s.dispatcher = push.NewDispatcher(d.Pool, d.Clock, pushSender, d.Logger)
	announcer := alert.NewAnnouncer(s.publisher, s.dispatcher)

	s.Codes = auth.NewCodes(d.Pool, d.Clock, d.MailSender, s.sessions, d.Settings)
	s.Providers = auth.NewProviders(d.Pool, d.Clock, s.sessions, d.Settings)
	s.Accounts = account.NewService(d.Pool, d.Clock, s.publisher, s.Codes, d.ObjectStore != nil)
	s.Team = team.NewService(d.Pool, d.Clock, s.publisher)
	s.Billing = billing.NewService(d.Pool, d.Clock, d.PurchaseVerifier, s.publisher)
	s.Support = support.NewService(d.Pool, d.Clock, d.Logger, d.MailSender, d.Settings.OperatorEmail)

	s.Tracking = tracking.NewService(d.Pool, d.Clock, s.publisher, announcer)
	s.LiveMap = livemap.NewService(d.Pool, d.Clock)
	s.History = history.NewService(d.Pool, d.Clock)
	s.Timesheets = timesheet.NewService(d.Pool, d.Clock)

	s.Planning = &planning.Service{
		Pool:        d.Pool,
		Clock:       d.Clock,
		Logger:      d.Logger,
		Publisher:   s.publisher,
		Announcer:   announcer,
		ObjectStore: d.ObjectStore,
	}
	s.Importing = &importing.Service{Pool: d.Pool, Geocoder: geocoder, Planning: s.Planning}
	s.Geocoder = geocoder
	return s, nil
}

// listBackgroundTasks returns the functions that run until the last request has been answered.
func (s *services) listBackgroundTasks() []func(ctx context.Context) {
	return []func(ctx context.Context){s.sessions.Run, s.publisher.Run, s.hub.Run, s.dispatcher.Run, s.Tracking.Run}
}
