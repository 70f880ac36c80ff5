package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func newTestHub() *Hub {
	return &Hub{subscriptions: map[topic]map[*subscription]struct{}{}}
}

func newAdmin(companyID uuid.UUID) Subscriber {
	return Subscriber{SessionID: uuid.New(), CompanyID: companyID, MembershipID: uuid.New(), IsAdmin: true}
}

func TestStalledSubscriptionLosesOnlyItsOwnEvents(t *testing.T) {
	hub, companyID := newTestHub(), uuid.New()
	stalled, reading := hub.addSubscription(newAdmin(companyID)), hub.addSubscription(newAdmin(companyID))

	for range adminQueueSize + 1 {
		hub.dispatchMessage([]topic{newAdminTopic(companyID)}, []byte("{}"))
		<-reading.messages
	}

	assert.Len(t, stalled.messages, adminQueueSize)
	assert.Len(t, stalled.eventsLost, 1)
	assert.Empty(t, reading.eventsLost)
}

func TestRemoveSubscriptionLeavesNoTopic(t *testing.T) {
	hub := newTestHub()

	hub.removeSubscription(hub.addSubscription(newAdmin(uuid.New())))

	assert.Empty(t, hub.subscriptions)
}
