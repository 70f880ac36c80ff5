package faults_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const (
	// floodRequestCount exceeds the 256 concurrent requests that one account may have, also if the first ones time out
	// before the last ones are sent.
	floodRequestCount            = 300
	maxRunningRequestsPerAccount = 8
)

// startReplicaWithDefaultPool starts a replica whose pool has the production size instead of the test suite's.
func startReplicaWithDefaultPool(s *servertest.Server) *servertest.Server {
	return startReplicaWithURL(s, func(_ *url.URL, query url.Values) { query.Del("pool_max_conns") })
}

// waitForRateLimit skips the 503 responses of the requests that reach their lock timeout first.
func waitForRateLimit(t testing.TB, responses <-chan *servertest.Response) {
	for response := range responses {
		if response.Status != http.StatusServiceUnavailable {
			response.RequireError(api.ErrorCodeRateLimited)
			return
		}
	}
	t.Fatal("expected a response with status 429")
}

// uploadWorkdayDuringFlood runs the whole workday while a lock keeps every admitted call of send pending, so a fleet
// that queued behind the flood would never finish.
func uploadWorkdayDuringFlood(f *fleet, replica *servertest.Server, releaseLock func(), send func() *servertest.Response) {
	responses := startRequests(replica, floodRequestCount, send)
	waitForRateLimit(replica.T, responses)

	f.uploadWorkday(replica.URL)

	releaseLock()
	for response := range responses {
		assert.NotEqual(replica.T, http.StatusInternalServerError, response.Status, response)
	}
}

func TestRequestFloodOfOneAccountDoesNotBlockOtherCompany(t *testing.T) {
	t.Parallel()
	f := newFleet(servertest.New(t))
	replica := startReplicaWithDefaultPool(f.server)
	admin := replica.CreateCompany(api.PlanFree)
	releaseLock := acquireLock(f.server, "SELECT FROM companies WHERE id = $1 FOR UPDATE", admin.CompanyID)

	uploadWorkdayDuringFlood(f, replica, releaseLock, func() *servertest.Response {
		return admin.Patch("/company", api.CompanyUpdate{Name: new("Ruta Sur")})
	})

	assert.Zero(t, f.unavailableCount.Load())
	f.assertStoredOnce()
}

func TestUploadFloodOfOneAccountDoesNotBlockOtherCompany(t *testing.T) {
	t.Parallel()
	f := newFleet(servertest.New(t))
	replica := startReplicaWithDefaultPool(f.server)
	day := trackingtest.NewWorkdayIn(replica.CreateCompany(api.PlanFree))
	releaseLock := acquireLock(f.server, "SELECT FROM shifts WHERE id = $1 FOR UPDATE", day.StartShift("09:00").ID)

	uploadWorkdayDuringFlood(f, replica, releaseLock, func() *servertest.Response {
		return day.PostPoints(trackingtest.NewPoint("09:00", 0))
	})

	assert.Zero(t, f.unavailableCount.Load())
	f.assertStoredOnce()
}

func TestLargestPhotosOfOneAccountDoNotExhaustMemoryBudget(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	replica, s3Proxy := startReplicaWithS3(s)
	uploadLargestPhoto := preparePhotoUpload(replica.CreateCompany(api.PlanPro), 8<<20)
	uploadOtherPhoto := preparePhotoUpload(replica.CreateCompany(api.PlanPro), 300<<10)
	s3Proxy.setAction(stallConnection)
	responses := startRequests(replica, maxRunningRequestsPerAccount, uploadLargestPhoto)
	s3Proxy.waitForFaults(t, maxRunningRequestsPerAccount)
	s3Proxy.setAction(forwardData)

	actual := uploadOtherPhoto()

	s3Proxy.closeConnections()
	for range responses {
	}
	actual.RequireStatus(http.StatusOK)
}
