package alert

import (
	"github.com/google/uuid"

	"jornada/internal/push"
	"jornada/internal/realtime"
)

// Announcer does the work that follows the commit of alerts and notifications. Its methods never block.
type Announcer struct {
	publisher  *realtime.Publisher
	dispatcher *push.Dispatcher
}

// NewAnnouncer returns an Announcer.
func NewAnnouncer(publisher *realtime.Publisher, dispatcher *push.Dispatcher) *Announcer {
	return &Announcer{publisher: publisher, dispatcher: dispatcher}
}

// Announce tells the admins' devices to reload the feed and starts sending the notifications of events.
func (a *Announcer) Announce(events []Event) {
	isAnnounced := map[uuid.UUID]bool{}
	for _, event := range events {
		if !isAnnounced[event.CompanyID] {
			isAnnounced[event.CompanyID] = true
			a.publisher.Publish(realtime.NewAlertsChanged(event.CompanyID))
			a.WakeDispatcher()
		}
	}
}

// WakeDispatcher starts sending notifications that have no alert.
func (a *Announcer) WakeDispatcher() {
	a.dispatcher.Wake()
}
