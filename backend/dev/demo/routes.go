package demo

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/itinerary"
	"jornada/internal/timezone"
)

const (
	dueTimeResolution   = 5 * time.Minute
	testRouteStopCount  = 5
	testRouteDueSpacing = 30 * time.Minute
)

// planWorkday saves the stops of a workday, which may span two dates, and returns their IDs by place ID.
func (f *Fleet) planWorkday(
	ctx context.Context, worker *client, day *workday, startedAt time.Time,
) (map[uuid.UUID]uuid.UUID, error) {
	inputsByDate := map[time.Time][]api.StopInput{}
	for _, current := range day.visits {
		dueAt := startedAt.Add(current.due).Round(dueTimeResolution)
		date := timezone.GetLocalDate(dueAt, f.location)
		input := api.StopInput{PlaceID: current.site.placeID, DueAt: dueAt, Instructions: &current.instructions}
		inputsByDate[date] = append(inputsByDate[date], input)
	}

	stopIDs := map[uuid.UUID]uuid.UUID{}
	for date, inputs := range inputsByDate {
		stops, err := f.appendStops(ctx, getItineraryPath(worker, date), inputs)
		if err != nil {
			return nil, err
		}
		for _, input := range inputs {
			if stopIndex := findStop(stops, input); stopIndex >= 0 {
				stopIDs[input.PlaceID] = stops[stopIndex].ID
			}
		}
	}
	return stopIDs, nil
}

// appendStops adds the inputs that the itinerary lacks and has room for, and returns all its stops.
func (f *Fleet) appendStops(ctx context.Context, itineraryPath string, inputs []api.StopInput) ([]api.Stop, error) {
	var existing, saved api.Itinerary
	if err := f.admin.get(ctx, itineraryPath, &existing); err != nil {
		return nil, err
	}
	var update api.ItineraryInput
	for _, stop := range existing.Stops {
		update.Stops = append(update.Stops, api.StopInput{ID: &stop.ID, PlaceID: stop.PlaceID, DueAt: stop.DueAt})
	}
	for _, input := range inputs {
		if findStop(existing.Stops, input) < 0 && len(update.Stops) < itinerary.MaxStopCount {
			update.Stops = append(update.Stops, input)
		}
	}
	err := f.admin.sendRequest(ctx, http.MethodPut, itineraryPath, update, &saved)
	return saved.Stops, err
}

// ensureTestRoute gives the test worker a route for today that starts soon, unless the date was planned before.
func (f *Fleet) ensureTestRoute(ctx context.Context, now time.Time) error {
	today := timezone.GetLocalDate(now, f.location)
	if today.Equal(f.testRouteDate) {
		return nil
	}
	f.testRouteDate = today
	itineraryPath := getItineraryPath(f.testWorker, today)
	var existing api.Itinerary
	if err := f.admin.get(ctx, itineraryPath, &existing); err != nil || existing.Version > 0 {
		return err
	}

	_, dayEnd := timezone.GetDayBounds(today, f.location)
	dueAt := now.Round(testRouteDueSpacing / 2)
	var inputs []api.StopInput
	for index, customer := range f.city.customers[:testRouteStopCount] {
		if dueAt = dueAt.Add(testRouteDueSpacing); !dueAt.Before(dayEnd) {
			dueAt = dayEnd.Add(-time.Minute)
		}
		instructions := sampleInstructions[len(sampleInstructions)-1-index]
		inputs = append(inputs, api.StopInput{PlaceID: customer.placeID, DueAt: dueAt, Instructions: &instructions})
	}
	_, err := f.appendStops(ctx, itineraryPath, inputs)
	return err
}

func findStop(stops []api.Stop, input api.StopInput) int {
	return slices.IndexFunc(stops, func(stop api.Stop) bool {
		return stop.PlaceID == input.PlaceID && stop.DueAt.Equal(input.DueAt)
	})
}

func getItineraryPath(worker *client, date time.Time) string {
	return fmt.Sprintf("/itineraries/%s/%s", worker.account.Membership.ID, date.Format(time.DateOnly))
}
