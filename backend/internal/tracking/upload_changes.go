package tracking

import (
	"slices"
	"time"

	"jornada/api"
	"jornada/internal/itinerary"
	"jornada/internal/realtime"
	"jornada/internal/shift"
)

// addArrivals adds the alerts, stop updates and itineraryChanged events for what detector found.
func (c *changeSet) addArrivals(tracked *shift.Shift, detector *arrivalDetector) {
	for _, visit := range detector.arrivals {
		event := newShiftAlert(tracked, api.AlertTypeArrival, visit.ArrivedAt)
		event.DeduplicationKey = visit.Zone.PlaceID.String() + "/" + visit.ArrivedAt.Format(time.RFC3339Nano)
		event.PlaceID = &visit.Zone.PlaceID
		if visit.Stop != nil {
			event.StopID = &visit.Stop.ID
		}
		c.alerts = append(c.alerts, event)
	}
	var changedDates []time.Time
	for _, visit := range detector.stopVisits {
		c.stopVisits = append(c.stopVisits, itinerary.Visit{
			CompanyID:    tracked.CompanyID,
			MembershipID: tracked.MembershipID,
			StopID:       visit.Stop.ID,
			ArrivedAt:    visit.Stop.ArrivedAt,
			LeftAt:       visit.LeftAt,
		})
		if date := visit.Stop.Date; !slices.ContainsFunc(changedDates, date.Equal) {
			changedDates = append(changedDates, date)
			event := realtime.NewItineraryChanged(tracked.CompanyID, tracked.MembershipID, api.Date{Time: date})
			c.events = append(c.events, event)
		}
	}
}

// reportUpload adds the position event, and a workerChanged event for whatever a position event does not carry.
func (c *changeSet) reportUpload(current *loadedUpload, previous *shift.Shift, acceptedCount int) {
	tracked := current.shift
	isSharing := tracked.IsActive() && !tracked.IsOnBreak()
	hasCauses := current.caller.HasFeature(api.FeatureInterruptionCauses)
	if acceptedCount > 0 && isSharing {
		position := api.PositionEvent{
			MembershipID:  tracked.MembershipID,
			ShiftID:       tracked.ID,
			LastPoint:     *tracked.LastPoint,
			AcceptedCount: acceptedCount,
			StaleAt:       tracked.GetStaleAt(),
			DistanceM:     tracked.GetRoundedDistanceM(),
		}
		if hasCauses {
			position.BatteryPercent = tracked.GetBatteryPercent()
		}
		c.positionEvents = append(c.positionEvents, realtime.NewPosition(tracked.CompanyID, position))
	}
	isWorkerChanged := tracked.IsActive() != previous.IsActive() ||
		acceptedCount > 0 && !isSharing ||
		!isSameVisit(tracked.GetCurrentVisit(), previous.GetCurrentVisit()) ||
		hasCauses && tracked.GetInterruptionCause(c.now) != previous.GetInterruptionCause(c.now)
	if isWorkerChanged {
		c.reportWorkerChange(tracked)
	}
}

func isSameVisit(a, b *api.PlaceVisit) bool {
	if a == nil || b == nil {
		return a == b
	}
	return a.PlaceName == b.PlaceName && a.ArrivedAt.Equal(b.ArrivedAt)
}
