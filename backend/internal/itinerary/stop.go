package itinerary

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/geo"
)

// LateTolerance is the time after dueAt within which a stop is on time. The stops.is_on_time column repeats it.
const LateTolerance = 10 * time.Minute

// Stop is a stop with the fields that the API does not expose.
type Stop struct {
	api.Stop
	// Key names the itinerary that shows the stop.
	Key Key
	// AssignedMembershipIDs holds every worker that the stop was assigned to, the current one last.
	AssignedMembershipIDs []uuid.UUID
	// IsRecurring is true for a stop that a recurrence generated.
	IsRecurring bool
	IsRemoved   bool
}

// NewStop returns a pending stop that belongs to no itinerary yet.
func NewStop(place api.Place, dueAt time.Time, instructions string) *Stop {
	return &Stop{Stop: api.Stop{
		ID:           uuid.Must(uuid.NewV7()),
		PlaceID:      place.ID,
		Place:        place,
		DueAt:        dueAt,
		State:        api.StopStatePending,
		Instructions: instructions,
	}}
}

// GetPosition returns the center of the stop's place.
func (s *Stop) GetPosition() geo.Point {
	return geo.Point{Lat: s.Place.Lat, Lon: s.Place.Lon}
}

// IsFinished reports whether the stop is done or failed.
func (s *Stop) IsFinished() bool {
	return s.DoneAt != nil
}

// IsReached reports whether the worker arrived at the stop or finished it.
func (s *Stop) IsReached() bool {
	return s.ArrivedAt != nil || s.IsFinished()
}

// IsAwaitingArrival reports whether the stop is pending or late.
func (s *Stop) IsAwaitingArrival() bool {
	return s.State == api.StopStatePending || s.State == api.StopStateLate
}

// IsOpen reports whether the stop is neither finished nor missed.
func (s *Stop) IsOpen() bool {
	return s.IsAwaitingArrival() || s.State == api.StopStateArrived
}

// IsOverdue reports whether instant is more than LateTolerance after the due time.
func (s *Stop) IsOverdue(instant time.Time) bool {
	return instant.Sub(s.DueAt) > LateTolerance
}

// IsFinishedByOther reports whether a worker other than workerID reported the stop's outcome.
func (s *Stop) IsFinishedByOther(workerID uuid.UUID) bool {
	return s.IsFinished() && s.Key.MembershipID != workerID
}

// Complete marks the stop done by workerID. The first completion stands, and it replaces a failure.
func (s *Stop) Complete(workerID uuid.UUID, doneAt time.Time) {
	if s.State == api.StopStateDone {
		return
	}
	s.moveToWorker(workerID)
	s.State, s.DoneAt, s.FailureReason = api.StopStateDone, &doneAt, nil
}

// Fail marks the stop failed by workerID, unless another worker has finished it. A repetition keeps the first time.
func (s *Stop) Fail(workerID uuid.UUID, failedAt time.Time, reason api.StopFailureReason) {
	if s.IsFinishedByOther(workerID) {
		return
	}
	s.moveToWorker(workerID)
	if s.State != api.StopStateFailed {
		s.State, s.DoneAt = api.StopStateFailed, &failedAt
	}
	s.FailureReason = &reason
}

// Reopen undoes the outcome that workerID reported. The stop takes the state that it would have at now without that
// outcome, and a transfer or removal that the outcome overrode applies again.
func (s *Stop) Reopen(workerID uuid.UUID, now, today time.Time) {
	if !s.IsFinished() || s.IsFinishedByOther(workerID) {
		return
	}
	s.DoneAt, s.FailureReason = nil, nil
	s.moveToWorker(s.AssignedMembershipIDs[len(s.AssignedMembershipIDs)-1])
	switch {
	case s.ArrivedAt != nil:
		s.State = api.StopStateArrived
	case s.Key.Date.Before(today):
		s.State = api.StopStateMissed
	case s.IsOverdue(now):
		s.State = api.StopStateLate
	default:
		s.State = api.StopStatePending
	}
}

// SetNote replaces the note, unless it belongs to another worker's outcome.
func (s *Stop) SetNote(workerID uuid.UUID, note string) {
	if !s.IsFinishedByOther(workerID) {
		s.Note = note
	}
}

func (s *Stop) setDueTime(dueAt, now time.Time) {
	s.DueAt = dueAt
	if s.State == api.StopStateLate && !s.IsOverdue(now) {
		s.State = api.StopStatePending
	}
}

func (s *Stop) assignToItinerary(key Key) {
	s.moveToWorker(key.MembershipID)
	s.Key, s.IsRemoved = key, false
	previousIDs := slices.DeleteFunc(slices.Clone(s.AssignedMembershipIDs), func(id uuid.UUID) bool {
		return id == key.MembershipID
	})
	s.AssignedMembershipIDs = append(previousIDs, key.MembershipID)
}

// moveToWorker also discards the visit of the previous worker.
func (s *Stop) moveToWorker(workerID uuid.UUID) {
	if s.Key.MembershipID == workerID {
		return
	}
	s.Key.MembershipID = workerID
	s.ArrivedAt, s.LeftAt = nil, nil
	if s.State == api.StopStateArrived {
		s.State = api.StopStatePending
	}
}
