package trackingtest

import (
	"fmt"
	"math"
	"net/url"
	"slices"
	"time"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/server/servertest"
)

// GetLatestShift returns the worker's most recently started shift.
func (d *Workday) GetLatestShift() api.Shift {
	return *servertest.Decode[api.LatestShift](d.Worker.Get("/me/shift")).Shift
}

// ListPoints returns the shift's points as the admin sees them.
func (d *Workday) ListPoints() []api.LocationPoint {
	return servertest.Decode[api.PointList](d.Admin.Get(d.GetShiftPath("points"))).Points
}

// ListNorthMs returns the argument of GetPosition for each of ListPoints.
func (d *Workday) ListNorthMs() []float64 {
	var northMs []float64
	for _, point := range d.ListPoints() {
		northMs = append(northMs, math.Round((point.Lat-GetPosition(0).Lat)*geo.MetersPerDegree))
	}
	return northMs
}

// GetMapWorker returns the worker's row of the admin's map.
func (d *Workday) GetMapWorker() api.MapWorker {
	return servertest.Decode[api.MapWorker](d.Admin.Get("/map/workers/" + d.Worker.MembershipID.String()))
}

// GetHistoryPath returns the path of the worker's history of date.
func (d *Workday) GetHistoryPath(date string) string {
	return fmt.Sprintf("/history?membershipId=%s&date=%s", d.Worker.MembershipID, date)
}

// GetHistory returns the worker's history of date as the admin sees it.
func (d *Workday) GetHistory(date string) api.History {
	return servertest.Decode[api.History](d.Admin.Get(d.GetHistoryPath(date)))
}

// GetOwnTimesheet returns the worker's hours of Today as the worker sees them.
func (d *Workday) GetOwnTimesheet() api.MemberTimesheet {
	path := fmt.Sprintf("/members/%s/timesheet?from=%s&to=%s", d.Worker.MembershipID, Today, Today)
	return servertest.Decode[api.MemberTimesheet](d.Worker.Get(path))
}

// ListStops returns the worker's stops of date.
func (d *Workday) ListStops(date string) []api.Stop {
	return d.Worker.GetItinerary(d.Worker, date).Stops
}

// ListAlerts returns the company's alerts of alertType, oldest first.
func (d *Workday) ListAlerts(alertType api.AlertType) []api.Alert {
	var alerts []api.Alert
	for cursor := new(""); cursor != nil; {
		page := servertest.Decode[api.AlertPage](d.Admin.Get("/alerts?cursor=" + url.QueryEscape(*cursor)))
		alerts, cursor = append(alerts, page.Alerts...), page.NextCursor
	}
	slices.Reverse(alerts)
	return slices.DeleteFunc(alerts, func(alert api.Alert) bool { return alert.Type != alertType })
}

// ListAlertTimes returns the local time, as "hh:mm:ss", of each of ListAlerts.
func (d *Workday) ListAlertTimes(alertType api.AlertType) []string {
	var localTimes []string
	for _, alert := range d.ListAlerts(alertType) {
		localTimes = append(localTimes, time.Time{}.Add(alert.CreatedAt.Sub(ParseTime("00:00"))).Format(time.TimeOnly))
	}
	return localTimes
}
