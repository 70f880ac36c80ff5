// Package trackingtest plays a worker's day through the HTTP API.
package trackingtest

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

// Workday is a company with an admin and a worker. Its methods take local times as ParseTime does.
type Workday struct {
	*servertest.Server
	Admin  *servertest.Client
	Worker *servertest.Client
	// ShiftID is the shift that the methods act on: that of the latest StartShift.
	ShiftID uuid.UUID
}

// NewWorkday returns a Pro company on a new server at 09:00, whose worker has not started a shift.
func NewWorkday(t testing.TB) *Workday {
	t.Helper()
	return NewWorkdayIn(servertest.New(t).CreateCompany(api.PlanPro))
}

// NewWorkdayIn adds a worker to the company of admin.
func NewWorkdayIn(admin *servertest.Client) *Workday {
	return &Workday{Server: admin.Server, Admin: admin, Worker: admin.AddWorker("Ana")}
}

// StartWorkday is NewWorkday with a shift that started at 09:00.
func StartWorkday(t testing.TB) *Workday {
	t.Helper()
	day := NewWorkday(t)
	day.StartShift("09:00")
	return day
}

// SetLocalTime sets the server's clock.
func (d *Workday) SetLocalTime(localTime string) {
	d.SetTime(ParseTime(localTime))
}

// RunJobsAt sets the server's clock and runs every job.
func (d *Workday) RunJobsAt(localTime string) {
	d.SetLocalTime(localTime)
	d.RunJobs()
}

// advanceTo moves the clock forward to localTime, if it is earlier, and returns that instant.
func (d *Workday) advanceTo(localTime string) *time.Time {
	instant := ParseTime(localTime)
	if instant.After(d.Now()) {
		d.SetTime(instant)
	}
	return &instant
}

// StartShift starts a shift with a new ID. Like the other commands, it first advances a clock that is before its time.
func (d *Workday) StartShift(startedAt string) api.Shift {
	d.ShiftID = uuid.New()
	command := api.ShiftStart{ID: &d.ShiftID, StartedAt: d.advanceTo(startedAt)}
	return servertest.Decode[api.Shift](d.Worker.Post("/shifts", command))
}

// EndShift sends the worker's End.
func (d *Workday) EndShift(endedAt string) api.Shift {
	command := api.ShiftEnd{EndedAt: d.advanceTo(endedAt)}
	return servertest.Decode[api.Shift](d.Worker.Post(d.GetShiftPath("end"), command))
}

// PauseShift starts a break.
func (d *Workday) PauseShift(pausedAt string) api.Shift {
	command := api.ShiftPause{PausedAt: d.advanceTo(pausedAt)}
	return servertest.Decode[api.Shift](d.Worker.Post(d.GetShiftPath("pause"), command))
}

// ResumeShift ends a break.
func (d *Workday) ResumeShift(resumedAt string) api.Shift {
	command := api.ShiftResume{ResumedAt: d.advanceTo(resumedAt)}
	return servertest.Decode[api.Shift](d.Worker.Post(d.GetShiftPath("resume"), command))
}

// GetShiftPath returns the path of an operation on the shift.
func (d *Workday) GetShiftPath(operation string) string {
	return fmt.Sprintf("/shifts/%s/%s", d.ShiftID, operation)
}

// PostPoints sends one batch without moving the clock.
func (d *Workday) PostPoints(points ...api.PointInput) *servertest.Response {
	return d.Worker.Post("/points/batch", api.PointBatch{ShiftID: d.ShiftID, Points: points})
}

// UploadPoints advances a clock that is before the last of points, sends them in batches of 200, and returns the last
// response.
func (d *Workday) UploadPoints(points ...api.PointInput) api.PointBatchResult {
	lastRecordedAt, err := time.Parse(time.RFC3339, *points[len(points)-1].RecordedAt)
	require.NoError(d.T, err)
	if lastRecordedAt.After(d.Now()) {
		d.SetTime(lastRecordedAt)
	}
	var result api.PointBatchResult
	for batch := range slices.Chunk(points, 200) {
		result = servertest.Decode[api.PointBatchResult](d.PostPoints(batch...))
	}
	return result
}

// UploadStatus sends the phone's status with points, which may be none.
func (d *Workday) UploadStatus(status api.DeviceStatus, points ...api.PointInput) api.PointBatchResult {
	batch := api.PointBatch{ShiftID: d.ShiftID, Points: append([]api.PointInput{}, points...), DeviceStatus: &status}
	return servertest.Decode[api.PointBatchResult](d.Worker.Post("/points/batch", batch))
}

// CreatePlace creates a place at GetPosition(northM).
func (d *Workday) CreatePlace(name string, northM float64, radiusM int, alertOnArrival bool) api.Place {
	center := GetPosition(northM)
	input := api.PlaceInput{Name: name, Lat: center.Lat, Lon: center.Lon, RadiusM: &radiusM, AlertOnArrival: alertOnArrival}
	return servertest.Decode[api.Place](d.Admin.Post("/places", input))
}

// PlanStops replaces the worker's itinerary of date with one stop at place for each of dueTimes.
func (d *Workday) PlanStops(date string, place api.Place, dueTimes ...string) []api.Stop {
	var stops []api.StopInput
	for _, dueTime := range dueTimes {
		stops = append(stops, api.StopInput{PlaceID: place.ID, DueAt: ParseTime(dueTime)})
	}
	return d.Admin.SaveItinerary(d.Worker, date, stops...).Stops
}

// CompleteStop marks stop as done.
func (d *Workday) CompleteStop(stop api.Stop, doneAt string) api.Stop {
	path := fmt.Sprintf("/stops/%s/complete", stop.ID)
	return servertest.Decode[api.Stop](d.Worker.Post(path, api.StopCompletion{DoneAt: d.advanceTo(doneAt)}))
}
