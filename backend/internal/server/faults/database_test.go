package faults_test

import (
	"bytes"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/realtime"
	"jornada/internal/server/servertest"
)

// The statement that pgx sends to commit, and the tag of PostgreSQL's CommandComplete message for it.
var (
	commitRequest  = []byte("commit\x00")
	commitResponse = []byte("COMMIT\x00")
)

// startReplicaWithURL starts a replica of s whose DATABASE_URL has been changed by editURL.
func startReplicaWithURL(s *servertest.Server, editURL func(*url.URL, url.Values)) *servertest.Server {
	databaseURL, err := url.Parse(s.DatabaseURL)
	require.NoError(s.T, err)
	query := databaseURL.Query()
	editURL(databaseURL, query)
	databaseURL.RawQuery = query.Encode()
	edited := *s
	edited.DatabaseURL = databaseURL.String()
	return edited.StartReplica(logOnlyErrors(s.T))
}

// startProxiedReplica starts a replica of s that reaches the test's database through a proxy.
func startProxiedReplica(s *servertest.Server, parameters url.Values) (*servertest.Server, *proxy) {
	connConfig := s.Pool.Config().ConnConfig
	network, address := pgconn.NetworkAddress(connConfig.Host, connConfig.Port)
	database := startProxy(s.T, network, address)
	replica := startReplicaWithURL(s, func(databaseURL *url.URL, query url.Values) {
		databaseURL.Host = database.address.String()
		query.Del("host")
		query.Del("port")
		// The filters read the protocol.
		query.Set("sslmode", "disable")
		maps.Copy(query, parameters)
	})
	return replica, database
}

// dropCommitResponses returns a filter that closes the connection after every interval-th commit, before its response.
func dropCommitResponses(interval int) func([]byte) proxyAction {
	commitCount := 0
	return func(data []byte) proxyAction {
		if !bytes.Contains(data, commitResponse) {
			return forwardData
		}
		if commitCount++; commitCount%interval != 0 {
			return forwardData
		}
		return closeConnection
	}
}

func TestDatabaseOutageUnderLoadLosesNothing(t *testing.T) {
	t.Parallel()
	f := newFleet(servertest.New(t))
	replica, database := startProxiedReplica(f.server, nil)
	f.startUploads(replica.URL)
	f.waitForAcknowledgements(50)

	database.setAction(closeConnection)
	database.closeConnections()
	f.continueUntil(func() bool { return f.unavailableCount.Load() >= 20 })
	database.setAction(forwardData)
	f.waitForEmptyOutboxes()

	f.assertStoredOnce()
}

func TestDatabaseConnectionsClosedAtRandomMessagesLoseNothing(t *testing.T) {
	t.Parallel()
	f := newFleet(servertest.New(t))
	replica, database := startProxiedReplica(f.server, nil)
	random := rand.New(rand.NewPCG(1, 1))
	database.setFilter(func([]byte) proxyAction {
		if random.IntN(50) == 0 {
			return closeConnection
		}
		return forwardData
	})

	f.uploadWorkday(replica.URL)

	assert.Positive(t, f.unavailableCount.Load())
	f.assertStoredOnce()
}

func TestRetriesAfterLostCommitResponsesRepeatNothing(t *testing.T) {
	t.Parallel()
	f := newFleet(servertest.New(t))
	replica, database := startProxiedReplica(f.server, nil)
	database.setFilter(dropCommitResponses(3))

	f.uploadWorkday(replica.URL)

	assert.Positive(t, f.duplicatePointCount.Load())
	f.assertStoredOnce()
}

func TestLostCommitResponseStillUpdatesOpenMap(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)
	replica, database := startProxiedReplica(s, nil)
	worker := admin.AddWorker("Ana").ConnectTo(replica)
	events := admin.SubscribeEvents()
	start := api.ShiftStart{ID: new(uuid.New())}

	database.setFilter(dropCommitResponses(1))
	worker.Post("/shifts", start).RequireError(api.ErrorCodeServiceUnavailable)
	database.setAction(forwardData)
	worker.Post("/shifts", start).RequireStatus(http.StatusOK)

	assert.Equal(t, &worker.MembershipID, events.WaitForChange(api.ChangeTypeWorkerChanged).MembershipID)
}

func TestLostCommitResponseOfRemovalStillClosesWebSocket(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	replica, database := startProxiedReplica(s, nil)
	admin := replica.CreateCompany(api.PlanFree)
	removedAdmin := admin.AddAdmin("Sofía").ConnectTo(s)
	events := removedAdmin.SubscribeEvents()
	path := "/members/" + removedAdmin.MembershipID.String()

	database.setFilter(dropCommitResponses(1))
	admin.Delete(path).RequireError(api.ErrorCodeServiceUnavailable)
	database.setAction(forwardData)
	admin.Delete(path).RequireStatus(http.StatusNoContent)
	// The lock keeps the heartbeat's session check from closing the socket with the same code.
	acquireLock(s, "LOCK TABLE sessions")

	assert.Equal(t, realtime.CloseUnauthenticated, events.WaitForClose())
}

func TestLostCommitResponseOfEditStillUpdatesWorkerItinerary(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	replica, database := startProxiedReplica(s, nil)
	admin := replica.CreateCompany(api.PlanPro)
	worker := admin.AddWorker("Ana").ConnectTo(s)
	input := api.ItineraryInput{Stops: []api.StopInput{servertest.NewStopInput(admin.CreatePlace("Bakery", 0), "10:00")}}
	events := worker.SubscribeEvents()

	database.setFilter(dropCommitResponses(1))
	admin.Put(servertest.GetItineraryPath(worker, servertest.Today), input).RequireError(api.ErrorCodeServiceUnavailable)

	events.WaitForChange(api.ChangeTypeItineraryChanged)
	assert.Len(t, worker.GetItinerary(worker, servertest.Today).Stops, 1)
}

func TestLostCommitResponseOfFailedStopAnnouncesOneAlert(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanPro)
	replica, database := startProxiedReplica(s, nil)
	worker := admin.AddWorker("Ana").ConnectTo(replica)
	path := fmt.Sprintf("/stops/%s/fail", planStop(admin, worker).ID)
	failure := api.StopFailure{Reason: api.StopFailureReasonClosed}
	events := admin.SubscribeEvents()

	database.setFilter(dropCommitResponses(1))
	worker.Post(path, failure).RequireError(api.ErrorCodeServiceUnavailable)
	database.setAction(forwardData)
	worker.Post(path, failure).RequireStatus(http.StatusOK)

	events.WaitForChange(api.ChangeTypeAlertsChanged)
	assert.Len(t, admin.ListAlerts(api.AlertTypeStopFailed), 1)
}

func TestLostCommitResponseOfJobMakesOneLateAlertAndOnePush(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanPro)
	planStop(admin, admin.AddWorker("Ana"))
	replica, database := startProxiedReplica(s, nil)
	s.Stop()
	s.SetTime(servertest.GetLocalTime("10:11"))

	database.setFilter(dropCommitResponses(1))
	require.ErrorContains(t, replica.App.Scheduler.RunAllJobs(t.Context()), "job mark_late_stops")
	database.setAction(forwardData)
	replica.RunJobs()

	assert.Len(t, admin.ConnectTo(replica).ListAlerts(api.AlertTypeLate), 1)
	assert.Equal(t, 1, countPushes(s, api.NotificationTypeLate))
}

func TestLostCommitResponseOfJobStillUpdatesOpenFeed(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanPro)
	planStop(admin, admin.AddWorker("Ana"))
	replica, database := startProxiedReplica(s, nil)
	events := admin.SubscribeEvents()
	s.SetTime(servertest.GetLocalTime("10:11"))

	database.setFilter(dropCommitResponses(1))
	require.ErrorContains(t, replica.App.Scheduler.RunAllJobs(t.Context()), "job mark_late_stops")

	events.WaitForChange(api.ChangeTypeAlertsChanged)
}

func TestOtherReplicaTakesOverShiftsLockedByPartitionedReplica(t *testing.T) {
	t.Parallel()
	f := newFleet(servertest.New(t))
	partitioned, database := startProxiedReplica(f.server, url.Values{"idle_in_transaction_session_timeout": {"2s"}})
	f.startUploads(partitioned.URL)
	f.waitForAcknowledgements(50)

	database.setFilter(func(data []byte) proxyAction {
		if bytes.Contains(data, commitRequest) {
			return closeSenderSide
		}
		return forwardData
	})
	f.continueUntil(func() bool { return database.faultCount.Load() > 0 })
	f.setReplicaURLs(f.server.URL)
	database.setAction(closeConnection)
	f.waitForEmptyOutboxes()

	f.assertStoredOnce()
}
