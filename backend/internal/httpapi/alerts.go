package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) ListAlerts(
	ctx context.Context, request api.ListAlertsRequestObject,
) (api.ListAlertsResponseObject, error) {
	page, err := h.Planning.ListAlerts(ctx, getCaller(ctx), request.Params)
	return api.ListAlerts200JSONResponse(page), err
}

func (h *Handlers) CountUnreadAlerts(
	ctx context.Context, _ api.CountUnreadAlertsRequestObject,
) (api.CountUnreadAlertsResponseObject, error) {
	counts, err := h.Planning.CountUnreadAlerts(ctx, getCaller(ctx))
	return api.CountUnreadAlerts200JSONResponse(counts), err
}

func (h *Handlers) MarkAlertsRead(
	ctx context.Context, request api.MarkAlertsReadRequestObject,
) (api.MarkAlertsReadResponseObject, error) {
	counts, err := h.Planning.MarkAlertsRead(ctx, getCaller(ctx), *request.Body)
	return api.MarkAlertsRead200JSONResponse(counts), err
}

func (h *Handlers) ListNotifications(
	ctx context.Context, _ api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	notifications, err := h.Planning.ListNotifications(ctx, getCaller(ctx))
	return api.ListNotifications200JSONResponse{Notifications: notifications}, err
}

func (h *Handlers) AcknowledgeNotifications(
	ctx context.Context, request api.AcknowledgeNotificationsRequestObject,
) (api.AcknowledgeNotificationsResponseObject, error) {
	err := h.Planning.AcknowledgeNotifications(ctx, getCaller(ctx), request.Body.NotificationIds)
	return api.AcknowledgeNotifications204Response{}, err
}
