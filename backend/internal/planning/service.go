// Package planning holds the operations on places, itineraries, stops and their alerts. Each operation owns its
// transaction and publishes its changes after the commit.
package planning

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/auth"
	"jornada/internal/clock"
	"jornada/internal/itinerary"
	"jornada/internal/objectstore"
	"jornada/internal/realtime"
)

// Service runs the operations and jobs of this package.
type Service struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Logger    *slog.Logger
	Publisher *realtime.Publisher
	Announcer *alert.Announcer
	// ObjectStore is nil when no bucket is configured.
	ObjectStore objectstore.Store
}

// AnnounceItineraries tells devices to reload edited itineraries and starts sending their route notifications.
func (s *Service) AnnounceItineraries(keys ...itinerary.Key) {
	s.publishItineraries(keys...)
	s.Announcer.WakeDispatcher()
}

// AnnouncePlaces tells a company's devices to reload its places.
func (s *Service) AnnouncePlaces(companyID uuid.UUID) {
	s.Publisher.Publish(realtime.NewPlacesChanged(companyID))
}

// announceStopChanges publishes changed itineraries and their alerts. Call it also after an error: a commit whose
// response is lost may have succeeded, and its retry then finds no change. The events only name data to reload.
func (s *Service) announceStopChanges(keys []itinerary.Key, alerts []alert.Event) {
	s.publishItineraries(keys...)
	s.Announcer.Announce(alerts)
}

// publishItineraries publishes one event for each distinct key.
func (s *Service) publishItineraries(keys ...itinerary.Key) {
	isPublished := map[itinerary.Key]bool{}
	for _, key := range keys {
		if !isPublished[key] {
			isPublished[key] = true
			s.Publisher.Publish(realtime.NewItineraryChanged(key.CompanyID, key.MembershipID, api.Date{Time: key.Date}))
		}
	}
}

func newKey(caller auth.Caller, membershipID uuid.UUID, date time.Time) itinerary.Key {
	return itinerary.Key{CompanyID: caller.CompanyID, MembershipID: membershipID, Date: date}
}
