package itinerary

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/timezone"
)

// StopTemplate is a stop without a date or a state.
type StopTemplate struct {
	PlaceID uuid.UUID `json:"placeId"`
	// DueTimeOfDay is a wall-clock time, so that a copy keeps it across a daylight-saving change.
	DueTimeOfDay time.Duration `json:"dueTimeOfDay"`
	Instructions string        `json:"instructions"`
}

// NewStopTemplates returns the template of each stop. location is the company's time zone.
func NewStopTemplates(stops []api.Stop, location *time.Location) []StopTemplate {
	templates := make([]StopTemplate, len(stops))
	for index, stop := range stops {
		templates[index] = StopTemplate{
			PlaceID:      stop.PlaceID,
			DueTimeOfDay: timezone.GetTimeOfDay(stop.DueAt, location),
			Instructions: stop.Instructions,
		}
	}
	return templates
}

// ListPlaceIDs returns the place of each template.
func ListPlaceIDs(templates []StopTemplate) []uuid.UUID {
	placeIDs := make([]uuid.UUID, len(templates))
	for index, template := range templates {
		placeIDs[index] = template.PlaceID
	}
	return placeIDs
}

// BuildStops returns a pending stop on date for each template whose place is in places.
func BuildStops(
	templates []StopTemplate, places map[uuid.UUID]api.Place, date time.Time, location *time.Location,
) []*Stop {
	var stops []*Stop
	for _, template := range templates {
		if place, isFound := places[template.PlaceID]; isFound {
			dueAt := timezone.ResolveLocalTime(date, template.DueTimeOfDay, location)
			stops = append(stops, NewStop(place, dueAt, template.Instructions))
		}
	}
	return stops
}

// BuildRecurringStops is BuildStops for a date of a recurrence. It omits the stops that are already due at now.
func BuildRecurringStops(
	templates []StopTemplate, places map[uuid.UUID]api.Place, date time.Time, location *time.Location, now time.Time,
) []*Stop {
	stops := BuildStops(templates, places, date, location)
	for _, stop := range stops {
		stop.IsRecurring = true
	}
	return slices.DeleteFunc(stops, func(stop *Stop) bool { return stop.DueAt.Before(now) })
}
