package realtime_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/realtime"
	"jornada/internal/server/servertest"
)

// startPublisher returns the publisher of another replica of server.
func startPublisher(t *testing.T, server *servertest.Server) *realtime.Publisher {
	t.Helper()
	publisher := realtime.NewPublisher(server.Pool, server.Dependencies.Logger)
	go publisher.Run(t.Context())
	return publisher
}

// listEventTypes publishes events and returns the types of those that client receives.
func listEventTypes(t *testing.T, client *servertest.Client, events ...realtime.Event) []api.ChangeType {
	t.Helper()
	client.Server.Stop() // A new replica receives none of the events of the test's set-up.
	replica := client.Server.StartReplica()
	stream := client.ConnectTo(replica).SubscribeEvents()
	startPublisher(t, replica).Publish(append(events, realtime.NewPlacesChanged(client.CompanyID))...)

	var types []api.ChangeType
	for event := stream.ReadChange(); event.Type != api.ChangeTypePlacesChanged; event = stream.ReadChange() {
		types = append(types, event.Type)
	}
	return types
}

func newWorkerEvents(worker *servertest.Client) []realtime.Event {
	return []realtime.Event{
		realtime.NewPosition(worker.CompanyID, api.PositionEvent{MembershipID: worker.MembershipID}),
		realtime.NewWorkerChanged(worker.CompanyID, worker.MembershipID),
		realtime.NewAlertsChanged(worker.CompanyID),
		realtime.NewNotificationsChanged(worker.CompanyID, worker.MembershipID),
	}
}

func TestAdminReceivesEventsAboutWorkerInOrder(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	actual := listEventTypes(t, admin, newWorkerEvents(admin.AddWorker("Ana"))...)

	assert.Equal(t, []api.ChangeType{"position", api.ChangeTypeWorkerChanged, api.ChangeTypeAlertsChanged}, actual)
}

func TestWorkerReceivesOnlyOwnChanges(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	worker, colleague := admin.AddWorker("Ana"), admin.AddWorker("Bruno")

	actual := listEventTypes(t, worker, slices.Concat(newWorkerEvents(worker), newWorkerEvents(colleague))...)

	assert.Equal(t, []api.ChangeType{api.ChangeTypeWorkerChanged, api.ChangeTypeNotificationsChanged}, actual)
}

func TestAdminReceivesNoEventOfOtherCompany(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	worker := server.CreateCompany(api.PlanFree).AddWorker("Ana")

	assert.Empty(t, listEventTypes(t, server.CreateCompany(api.PlanFree), newWorkerEvents(worker)...))
}

func TestEventsBeyondOnePayloadAllArrive(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	events := make([]realtime.Event, 500)
	for index := range events {
		events[index] = realtime.NewWorkerChanged(admin.CompanyID, uuid.New())
	}

	assert.Len(t, listEventTypes(t, admin, events...), len(events))
}

func TestFirstEventRequiresSnapshot(t *testing.T) {
	t.Parallel()
	stream := servertest.New(t).CreateCompany(api.PlanFree).DialEvents()

	assert.Equal(t, api.ChangeTypeSnapshotRequired, stream.ReadChange().Type)
}

func TestFullPublishQueueRequiresSnapshot(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	stream := admin.SubscribeEvents()
	publisher := realtime.NewPublisher(admin.Server.Pool, admin.Server.Dependencies.Logger)

	publisher.Publish(slices.Repeat([]realtime.Event{realtime.NewTeamChanged(uuid.New())}, 20_000)...)
	go publisher.Run(t.Context())

	stream.WaitForChange(api.ChangeTypeSnapshotRequired)
}

func TestInterruptedListenConnectionRequiresSnapshotAndRecovers(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, servertest.DiscardLogs)
	admin := server.CreateCompany(api.PlanFree)
	stream := admin.SubscribeEvents()

	terminateListenConnection(t, server)

	stream.WaitForChange(api.ChangeTypeSnapshotRequired)
	startPublisher(t, server).Publish(realtime.NewPlacesChanged(admin.CompanyID))
	stream.WaitForChange(api.ChangeTypePlacesChanged)
}

func TestSessionThatEndedDuringInterruptionClosesConnection(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, servertest.DiscardLogs)
	stream := server.CreateCompany(api.PlanFree).SubscribeEvents()
	_, err := server.Pool.Exec(t.Context(), `DELETE FROM sessions`)
	require.NoError(t, err)

	terminateListenConnection(t, server)

	assert.Equal(t, realtime.CloseUnauthenticated, stream.WaitForClose())
}

func terminateListenConnection(t *testing.T, server *servertest.Server) {
	t.Helper()
	_, err := server.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`)
	require.NoError(t, err)
}

func TestInvalidTokenClosesConnection(t *testing.T) {
	t.Parallel()
	stream := servertest.New(t).NewClient().DialEvents()

	assert.Equal(t, realtime.CloseUnauthenticated, stream.WaitForClose())
}

func TestSignOutClosesConnectionOnOtherReplica(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	stream := admin.ConnectTo(admin.Server.StartReplica()).SubscribeEvents()

	admin.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, realtime.CloseUnauthenticated, stream.WaitForClose())
}

func TestRemovalClosesConnection(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	worker := admin.AddWorker("Ana")
	stream := worker.SubscribeEvents()

	admin.Delete("/members/" + worker.MembershipID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, realtime.CloseUnauthenticated, stream.WaitForClose())
}

func TestShutdownClosesConnection(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	stream := admin.SubscribeEvents()

	admin.Server.Stop()

	assert.Equal(t, websocket.CloseGoingAway, stream.WaitForClose())
}
