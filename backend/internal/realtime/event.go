// Package realtime delivers events to the WebSocket clients of every replica, through PostgreSQL's NOTIFY and LISTEN.
// Delivery is best effort: a client that may have lost an event is told to load a snapshot.
package realtime

import (
	"github.com/google/uuid"

	"jornada/api"
)

// Subscriber identifies the member behind a connection.
type Subscriber struct {
	SessionID    uuid.UUID
	CompanyID    uuid.UUID
	MembershipID uuid.UUID
	IsAdmin      bool
}

// Event is a message and its recipients. Create it with a constructor of this package.
type Event struct {
	topics []topic
	// message is nil in an event that closes the connections of its recipients.
	message any
}

// topic names a set of subscribers. It contains no white space.
type topic = string

const everyoneTopic topic = "everyone"

func (s Subscriber) listTopics() []topic {
	topics := []topic{
		everyoneTopic,
		newCompanyTopic(s.CompanyID),
		newMemberTopic(s.CompanyID, s.MembershipID),
		newSessionTopic(s.SessionID),
	}
	if s.IsAdmin {
		topics = append(topics, newAdminTopic(s.CompanyID))
	}
	return topics
}

func newCompanyTopic(companyID uuid.UUID) topic {
	return companyID.String()
}

func newAdminTopic(companyID uuid.UUID) topic {
	return companyID.String() + "/admins"
}

func newMemberTopic(companyID, membershipID uuid.UUID) topic {
	return companyID.String() + "/" + membershipID.String()
}

func newSessionTopic(sessionID uuid.UUID) topic {
	return "sessions/" + sessionID.String()
}

// NewPosition returns position as an event for the company's admins.
func NewPosition(companyID uuid.UUID, position api.PositionEvent) Event {
	position.Type = api.PositionEventTypePosition
	return Event{[]topic{newAdminTopic(companyID)}, position}
}

// NewWorkerChanged returns a workerChanged event for the company's admins and for the worker.
func NewWorkerChanged(companyID, membershipID uuid.UUID) Event {
	return Event{
		[]topic{newAdminTopic(companyID), newMemberTopic(companyID, membershipID)},
		api.ChangeEvent{Type: api.ChangeTypeWorkerChanged, MembershipID: &membershipID},
	}
}

// NewItineraryChanged returns an itineraryChanged event for the company's admins and for the worker.
func NewItineraryChanged(companyID, membershipID uuid.UUID, date api.Date) Event {
	return Event{
		[]topic{newAdminTopic(companyID), newMemberTopic(companyID, membershipID)},
		api.ChangeEvent{Type: api.ChangeTypeItineraryChanged, MembershipID: &membershipID, Date: &date},
	}
}

// NewNotificationsChanged returns a notificationsChanged event for the member with recipientID.
func NewNotificationsChanged(companyID, recipientID uuid.UUID) Event {
	return Event{
		[]topic{newMemberTopic(companyID, recipientID)},
		api.ChangeEvent{Type: api.ChangeTypeNotificationsChanged},
	}
}

// NewAlertsChanged returns an alertsChanged event for the company's admins.
func NewAlertsChanged(companyID uuid.UUID) Event {
	return Event{[]topic{newAdminTopic(companyID)}, api.ChangeEvent{Type: api.ChangeTypeAlertsChanged}}
}

// NewTeamChanged returns a teamChanged event for the company's admins.
func NewTeamChanged(companyID uuid.UUID) Event {
	return Event{[]topic{newAdminTopic(companyID)}, api.ChangeEvent{Type: api.ChangeTypeTeamChanged}}
}

// NewPlacesChanged returns a placesChanged event for every member, because a worker's stops embed their places.
func NewPlacesChanged(companyID uuid.UUID) Event {
	return Event{[]topic{newCompanyTopic(companyID)}, api.ChangeEvent{Type: api.ChangeTypePlacesChanged}}
}

// NewCompanyChanged returns a companyChanged event for every member.
func NewCompanyChanged(companyID uuid.UUID) Event {
	return Event{[]topic{newCompanyTopic(companyID)}, api.ChangeEvent{Type: api.ChangeTypeCompanyChanged}}
}

// NewSessionEnded returns an event that closes the session's connections.
func NewSessionEnded(sessionID uuid.UUID) Event {
	return Event{topics: []topic{newSessionTopic(sessionID)}}
}

// NewMembershipEnded returns an event that closes the member's connections.
func NewMembershipEnded(companyID, membershipID uuid.UUID) Event {
	return Event{topics: []topic{newMemberTopic(companyID, membershipID)}}
}

// NewCompanyDeleted returns an event that closes the connections of every member.
func NewCompanyDeleted(companyID uuid.UUID) Event {
	return Event{topics: []topic{newCompanyTopic(companyID)}}
}

// newSnapshotRequired returns the event that makes every client of every company load a snapshot.
func newSnapshotRequired() Event {
	return Event{[]topic{everyoneTopic}, api.ChangeEvent{Type: api.ChangeTypeSnapshotRequired}}
}
