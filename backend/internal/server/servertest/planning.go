package servertest

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/geo"
)

// The local date of StartTime, a Tuesday, and the next one.
const (
	Today    = "2026-03-10"
	Tomorrow = "2026-03-11"
)

// GetLocalTime returns the instant of timeOfDay, such as "10:00", on Today in TimeZone.
func GetLocalTime(timeOfDay string) time.Time {
	return GetLocalTimeOn(Today, timeOfDay)
}

// GetLocalTimeOn is GetLocalTime on another date.
func GetLocalTimeOn(date, timeOfDay string) time.Time {
	instant, err := time.Parse(time.RFC3339, date+"T"+timeOfDay+":00-03:00")
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

// NewStopInput returns a new stop at place, due on Today at timeOfDay.
func NewStopInput(place api.Place, timeOfDay string) api.StopInput {
	return api.StopInput{PlaceID: place.ID, DueAt: GetLocalTime(timeOfDay)}
}

// GetItineraryPath returns the path of a worker's itinerary.
func GetItineraryPath(worker *Client, date string) string {
	return fmt.Sprintf("/itineraries/%s/%s", worker.MembershipID, date)
}

// CreatePlace saves a place northM meters north of 40,-3, with the default radius and an arrival alert.
func (c *Client) CreatePlace(name string, northM float64) api.Place {
	c.Server.T.Helper()
	return Decode[api.Place](c.Post("/places", api.PlaceInput{
		Name: name, Address: "Rambla 100", Lat: 40 + northM/geo.MetersPerDegree, Lon: -3, AlertOnArrival: true,
	}))
}

// SaveItinerary replaces a worker's stops on date, whatever the itinerary's version.
func (c *Client) SaveItinerary(worker *Client, date string, stops ...api.StopInput) api.Itinerary {
	c.Server.T.Helper()
	input := api.ItineraryInput{Stops: append([]api.StopInput{}, stops...)}
	return Decode[api.Itinerary](c.Put(GetItineraryPath(worker, date), input))
}

// GetItinerary returns a worker's itinerary on date.
func (c *Client) GetItinerary(worker *Client, date string) api.Itinerary {
	c.Server.T.Helper()
	return Decode[api.Itinerary](c.Get(GetItineraryPath(worker, date)))
}

// CompleteStop marks a stop as done at the clock's current time.
func (c *Client) CompleteStop(stopID uuid.UUID) api.Stop {
	c.Server.T.Helper()
	return Decode[api.Stop](c.Post(fmt.Sprintf("/stops/%s/complete", stopID), nil))
}

// ListAlerts returns the alerts of alertType on the first page of the feed, newest first.
func (c *Client) ListAlerts(alertType api.AlertType) []api.Alert {
	c.Server.T.Helper()
	alerts := Decode[api.AlertPage](c.Get("/alerts")).Alerts
	return slices.DeleteFunc(alerts, func(alert api.Alert) bool { return alert.Type != alertType })
}

// ListNotifications returns the client's undelivered notifications, oldest first.
func (c *Client) ListNotifications() []api.Notification {
	c.Server.T.Helper()
	return Decode[api.NotificationList](c.Get("/notifications")).Notifications
}
