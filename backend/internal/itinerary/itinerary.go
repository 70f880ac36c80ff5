// Package itinerary holds the rules and the storage of itineraries, their stops, recurrences and photos.
package itinerary

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/clock"
	"jornada/internal/timezone"
)

// MaxStopCount limits one itinerary.
const MaxStopCount = 50

// Key identifies an itinerary. Date is at midnight UTC.
type Key struct {
	CompanyID    uuid.UUID
	MembershipID uuid.UUID
	Date         time.Time
}

// Itinerary is one worker's plan for one date, locked for an edit. Its methods change only memory; Save stores them.
type Itinerary struct {
	Key     Key
	Version int
	// Stops is in planned order. A caller may reorder it.
	Stops []*Stop
	// storedStops holds copies of the stops as they were read.
	storedStops []Stop
	// removedStops holds the stops that this edit took out of Stops.
	removedStops []*Stop
}

// GetStoredStopCount returns the number of stops before the edit.
func (i *Itinerary) GetStoredStopCount() int {
	return len(i.storedStops)
}

// IsChanged reports whether the worker would see a difference in the plan.
func (i *Itinerary) IsChanged() bool {
	return !slices.EqualFunc(i.storedStops, i.Stops, func(stored Stop, edited *Stop) bool {
		return stored.ID == edited.ID && stored.DueAt.Equal(edited.DueAt) && stored.Instructions == edited.Instructions
	})
}

// ReplaceStops applies the planner's list. places holds the places that a new stop may use. An existing stop keeps its
// state, and a finished stop stays in the itinerary even if inputs omits it.
func (i *Itinerary) ReplaceStops(
	inputs []api.StopInput, places map[uuid.UUID]api.Place, location *time.Location, now time.Time,
) error {
	stops, err := i.matchInputs(inputs)
	if err != nil {
		return err
	}
	for index, input := range inputs {
		dueAt := clock.Normalize(input.DueAt)
		// An unchanged due time is exempt, because a change of time zone can move it to another date.
		if stops[index] == nil || !stops[index].DueAt.Equal(dueAt) {
			if err := CheckTimeOnDate(fmt.Sprintf("stops.%d.dueAt", index), dueAt, i.Key.Date, location); err != nil {
				return err
			}
		}
		if stops[index] == nil {
			place, isFound := places[input.PlaceID]
			if !isFound {
				return apperror.NewNotFound("place", input.PlaceID).WithField(fmt.Sprintf("stops.%d.placeId", index))
			}
			stops[index] = NewStop(place, dueAt, "")
			stops[index].assignToItinerary(i.Key)
		}
		stops[index].setDueTime(dueAt, now)
		if input.Instructions != nil {
			stops[index].Instructions = strings.TrimSpace(*input.Instructions)
		}
	}
	i.setStops(stops)
	return nil
}

// matchInputs returns the existing stop of each input, or nil for a new stop. An input without an ID matches a stop
// with its place and due time, so a repeated request keeps its stops. A change of place makes a new stop.
func (i *Itinerary) matchInputs(inputs []api.StopInput) ([]*Stop, error) {
	unmatched := slices.Clone(i.Stops)
	matches := make([]*Stop, len(inputs))
	for index, input := range inputs {
		if input.ID == nil {
			continue
		}
		stop := takeFirst(&unmatched, func(stop *Stop) bool { return stop.ID == *input.ID })
		if stop == nil {
			return nil, apperror.NewInvalid(fmt.Sprintf("stops.%d.id", index),
				"stops.%d.id must name a stop of this itinerary once, got %s", index, *input.ID)
		}
		if stop.PlaceID == input.PlaceID {
			matches[index] = stop
		}
	}
	for index, input := range inputs {
		if input.ID == nil {
			matches[index] = takeFirst(&unmatched, func(stop *Stop) bool {
				return stop.PlaceID == input.PlaceID && stop.DueAt.Equal(clock.Normalize(input.DueAt))
			})
		}
	}
	return matches, nil
}

// RemoveStops removes the stops for which shouldRemove returns true.
func (i *Itinerary) RemoveStops(shouldRemove func(*Stop) bool) {
	i.setStops(slices.DeleteFunc(slices.Clone(i.Stops), shouldRemove))
}

func (i *Itinerary) setStops(stops []*Stop) {
	for index, stop := range i.Stops {
		if slices.Contains(stops, stop) {
			continue
		}
		stop.IsRemoved = true
		if stop.IsFinished() {
			stops = slices.Insert(stops, min(index, len(stops)), stop)
		} else {
			i.removedStops = append(i.removedStops, stop)
		}
	}
	i.Stops = stops
}

// ExcludeDuplicates returns the candidates that are not in existing. Each existing stop accounts for one candidate with
// its place and due time, or with its place and a zero due time.
func ExcludeDuplicates(candidates, existing []*Stop) []*Stop {
	unmatched := slices.Clone(existing)
	candidates = slices.DeleteFunc(slices.Clone(candidates), func(candidate *Stop) bool {
		isSame := func(stop *Stop) bool { return stop.PlaceID == candidate.PlaceID && stop.DueAt.Equal(candidate.DueAt) }
		return takeFirst(&unmatched, isSame) != nil
	})
	return slices.DeleteFunc(candidates, func(candidate *Stop) bool {
		hasSamePlace := func(stop *Stop) bool { return stop.PlaceID == candidate.PlaceID }
		return candidate.DueAt.IsZero() && takeFirst(&unmatched, hasSamePlace) != nil
	})
}

// AppendStops adds new stops at the end. A stop that is overdue at now starts late: as a pending stop it would make a
// late alert dated before it was planned.
func (i *Itinerary) AppendStops(stops []*Stop, now time.Time) error {
	if err := CheckCapacity(i.Key, len(i.Stops), len(stops)); err != nil {
		return err
	}
	for _, stop := range stops {
		stop.assignToItinerary(i.Key)
		if !stop.DueAt.IsZero() && stop.IsOverdue(now) {
			stop.State = api.StopStateLate
		}
	}
	i.Stops = append(i.Stops, stops...)
	return nil
}

// TransferStops moves open stops to target, each before target's first unreached stop that is due later.
func (i *Itinerary) TransferStops(stopIDs []uuid.UUID, target *Itinerary, now time.Time) error {
	if err := CheckCapacity(target.Key, len(target.Stops), len(stopIDs)); err != nil {
		return err
	}
	for index, stopID := range stopIDs {
		field := fmt.Sprintf("stopIds.%d", index)
		stop := takeFirst(&i.Stops, func(stop *Stop) bool { return stop.ID == stopID })
		if stop == nil {
			return apperror.NewNotFound("stop", stopID).WithField(field)
		}
		if !stop.IsOpen() {
			return apperror.New(api.ErrorCodeVersionConflict, "%s must name an open stop, got state %s", field, stop.State).
				WithField(field)
		}
		// As a pending stop it would make a late alert against target's worker, dated before the transfer.
		if stop.State == api.StopStateArrived && stop.IsOverdue(now) {
			stop.State = api.StopStateLate
		}
		stop.IsRecurring = false
		stop.assignToItinerary(target.Key)
		insertIndex := slices.IndexFunc(target.Stops, func(other *Stop) bool {
			return other.IsAwaitingArrival() && other.DueAt.After(stop.DueAt)
		})
		if insertIndex < 0 {
			insertIndex = len(target.Stops)
		}
		target.Stops = slices.Insert(target.Stops, insertIndex, stop)
	}
	return nil
}

// CheckCapacity returns a stopLimitExceeded error unless an itinerary with stopCount stops can take addedCount more.
func CheckCapacity(key Key, stopCount, addedCount int) error {
	count := stopCount + addedCount
	if addedCount == 0 || count <= MaxStopCount {
		return nil
	}
	return apperror.New(api.ErrorCodeStopLimitExceeded, "an itinerary has at most %d stops, got %d for membership %s on %s",
		MaxStopCount, count, key.MembershipID, key.Date.Format(time.DateOnly)).WithLimit(MaxStopCount)
}

// CheckTimeOnDate returns a dueAtOutsideDate error for field unless instant falls on date in location.
func CheckTimeOnDate(field string, instant, date time.Time, location *time.Location) error {
	if timezone.GetLocalDate(instant, location).Equal(date) {
		return nil
	}
	return apperror.New(api.ErrorCodeDueAtOutsideDate, "%s must fall on %s in %s, got %s",
		field, date.Format(time.DateOnly), location, instant.Format(time.RFC3339)).WithField(field)
}

// takeFirst removes the first matching stop from stops and returns it, or returns nil.
func takeFirst(stops *[]*Stop, isMatch func(*Stop) bool) *Stop {
	index := slices.IndexFunc(*stops, isMatch)
	if index < 0 {
		return nil
	}
	stop := (*stops)[index]
	*stops = slices.Delete(*stops, index, index+1)
	return stop
}
