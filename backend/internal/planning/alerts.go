package planning

import (
	"context"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/auth"
	"jornada/internal/push"
	"jornada/internal/realtime"
)

// ListAlerts returns one page of the company's feed.
func (s *Service) ListAlerts(ctx context.Context, caller auth.Caller, params api.ListAlertsParams) (api.AlertPage, error) {
	return alert.ListPage(ctx, s.Pool, caller.CompanyID, caller.Location, params)
}

// CountUnreadAlerts returns the counts for the feed's badges.
func (s *Service) CountUnreadAlerts(ctx context.Context, caller auth.Caller) (api.UnreadAlertCounts, error) {
	return alert.CountUnread(ctx, s.Pool, caller.CompanyID)
}

// MarkAlertsRead marks the selected alerts, or all of them, as read and returns the remaining counts.
func (s *Service) MarkAlertsRead(
	ctx context.Context, caller auth.Caller, selection api.AlertSelection,
) (api.UnreadAlertCounts, error) {
	var err error
	if selection.AlertIds == nil {
		err = alert.MarkAllRead(ctx, s.Pool, caller.CompanyID, s.Clock.Now())
	} else {
		err = alert.MarkRead(ctx, s.Pool, caller.CompanyID, *selection.AlertIds, s.Clock.Now())
	}
	if err != nil {
		return api.UnreadAlertCounts{}, err
	}
	s.Publisher.Publish(realtime.NewAlertsChanged(caller.CompanyID))
	return s.CountUnreadAlerts(ctx, caller)
}

// ListNotifications returns the caller's undelivered notifications.
func (s *Service) ListNotifications(ctx context.Context, caller auth.Caller) ([]api.Notification, error) {
	return push.ListUndelivered(ctx, s.Pool, s.Clock.Now(), caller.CompanyID, caller.MembershipID)
}

// AcknowledgeNotifications marks notifications of the caller as delivered.
func (s *Service) AcknowledgeNotifications(ctx context.Context, caller auth.Caller, ids []uuid.UUID) error {
	return push.MarkDelivered(ctx, s.Pool, s.Clock.Now(), caller.CompanyID, caller.MembershipID, ids)
}
