package planning_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/objectstore"
	"jornada/internal/planning"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

const bucketName = "photos"

// photoFixture adds a local S3 server and a stop with a photo.
type photoFixture struct {
	*fixture
	stop    api.Stop
	photo   []byte
	storage *s3mem.Backend
	// isStorageRefusing makes the S3 server respond with 403, which the SDK does not retry.
	isStorageRefusing atomic.Bool
}

func newPhotoFixture(t *testing.T) *photoFixture {
	t.Helper()
	f := &photoFixture{storage: s3mem.New(), photo: encodeJPEG(t, 8)}
	require.NoError(t, f.storage.CreateBucket(bucketName))
	s3Handler := gofakes3.New(f.storage).Server()
	s3Server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if f.isStorageRefusing.Load() {
			w.WriteHeader(http.StatusForbidden)
			return
		}
		s3Handler.ServeHTTP(w, r)
	}))
	t.Cleanup(s3Server.Close)
	f.fixture = newFixture(t, func(dependencies *server.Dependencies) {
		dependencies.ObjectStore = objectstore.NewS3(objectstore.S3Config{
			Endpoint: s3Server.URL, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "test", SecretAccessKey: "test",
		})
	})
	f.stop = f.planStop("10:00")
	uploadPhoto(f.worker, f.stop, f.photo).RequireStatus(http.StatusOK)
	return f
}

func (f *photoFixture) getPhoto(client *servertest.Client) *servertest.Response {
	f.T.Helper()
	return client.Get(getStopPath(f.stop, "photo"))
}

func (f *photoFixture) countObjects() int {
	f.T.Helper()
	objects, err := f.storage.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(f.T, err)
	return len(objects.Contents)
}

func uploadPhoto(worker *servertest.Client, stop api.Stop, content []byte) *servertest.Response {
	worker.Server.T.Helper()
	return worker.SendBytes(http.MethodPut, getStopPath(stop, "photo"), "image/jpeg", content)
}

func encodeJPEG(t *testing.T, width int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, width)), nil))
	return buffer.Bytes()
}

func TestStopReportsItsPhoto(t *testing.T) {
	f := newPhotoFixture(t)

	assert.True(t, f.listStops()[0].HasPhoto)
}

func TestPhotoIsReadableByItsWorkerAndAdmins(t *testing.T) {
	f := newPhotoFixture(t)

	assert.Equal(t, f.photo, f.getPhoto(f.worker).Body)
	assert.Equal(t, f.photo, f.getPhoto(f.admin).Body)
}

func TestPhotoIsForbiddenToAnotherWorker(t *testing.T) {
	f := newPhotoFixture(t)

	f.getPhoto(f.admin.AddWorker("Bruno")).RequireError(api.ErrorCodeRoleForbidden)
}

func TestPhotoIsNotFoundForAnotherCompany(t *testing.T) {
	f := newPhotoFixture(t)

	f.getPhoto(f.CreateCompany(api.PlanPro)).RequireError(api.ErrorCodeNotFound)
}

func TestUploadPhotoDeletesReplacedObject(t *testing.T) {
	f := newPhotoFixture(t)
	expected := encodeJPEG(t, 16)

	uploadPhoto(f.worker, f.stop, expected).RequireStatus(http.StatusOK)
	f.RunJobs()

	assert.Equal(t, expected, f.getPhoto(f.admin).Body)
	assert.Equal(t, 1, f.countObjects())
}

func TestUploadPhotoKeepsOnlyProofOfWorkerWhoDelivered(t *testing.T) {
	f := newPhotoFixture(t)
	other := f.admin.AddWorker("Bruno")
	f.transferStop(f.stop, other).RequireStatus(http.StatusOK)
	f.worker.CompleteStop(f.stop.ID)

	uploadPhoto(other, f.stop, encodeJPEG(t, 16)).RequireStatus(http.StatusOK)
	f.runJobsAt("10:00")

	assert.Equal(t, f.photo, f.getPhoto(f.admin).Body)
	assert.Equal(t, 1, f.countObjects())
}

func TestUploadPhotoRejectsContentThatIsNotJPEG(t *testing.T) {
	f := newPhotoFixture(t)

	uploadPhoto(f.worker, f.stop, []byte("<html></html>")).RequireError(api.ErrorCodePhotoInvalid)
}

func TestUploadPhotoRejectsBodyOver8MiB(t *testing.T) {
	f := newPhotoFixture(t)

	uploadPhoto(f.worker, f.stop, append(f.photo, make([]byte, 8<<20)...)).RequireError(api.ErrorCodeRequestTooLarge)
}

func TestUploadPhotoIsRefusedWithoutBucket(t *testing.T) {
	f := newFixture(t, func(dependencies *server.Dependencies) { dependencies.ObjectStore = nil })

	uploadPhoto(f.worker, f.planStop("10:00"), encodeJPEG(t, 8)).RequireError(api.ErrorCodePhotoStorageDisabled)
}

func TestUploadPhotoKeepsPreviousPhotoWhenStorageFails(t *testing.T) {
	f := newPhotoFixture(t)

	f.isStorageRefusing.Store(true)
	uploadPhoto(f.worker, f.stop, encodeJPEG(t, 16)).RequireError(api.ErrorCodeServiceUnavailable)
	f.isStorageRefusing.Store(false)

	assert.Equal(t, f.photo, f.getPhoto(f.admin).Body)
}

func TestObjectDeletionIsRetriedAfterStorageFailure(t *testing.T) {
	f := newPhotoFixture(t)
	uploadPhoto(f.worker, f.stop, f.photo).RequireStatus(http.StatusOK)
	service := planning.Service{Pool: f.Pool, ObjectStore: f.Dependencies.ObjectStore}
	f.isStorageRefusing.Store(true)
	require.Error(t, service.DeleteScheduledObjects(t.Context(), f.Now()))

	f.isStorageRefusing.Store(false)
	f.RunJobs()

	assert.Equal(t, 1, f.countObjects())
}

func TestRetentionDeletesPhotoAfter30DaysOnPro(t *testing.T) {
	f := newPhotoFixture(t)
	f.runJobsOn("2026-04-09", "23:59")
	require.Equal(t, 1, f.countObjects())

	f.runJobsOn("2026-04-10", "00:00")

	assert.Zero(t, f.countObjects())
}

func TestExpiredPlanHidesPhotoWithoutDeletingItFor7Days(t *testing.T) {
	f := newPhotoFixture(t)
	f.admin.ExpirePlan()

	f.runJobsOn("2026-03-16", "12:00")

	f.getPhoto(f.admin).RequireError(api.ErrorCodeHistoryWindowExceeded)
	assert.Equal(t, 1, f.countObjects())
}

func TestAccountDeletionDeletesPhotos(t *testing.T) {
	f := newPhotoFixture(t)

	f.worker.Delete("/me").RequireStatus(http.StatusNoContent)
	f.RunJobs()

	assert.Zero(t, f.countObjects())
}

func TestCompanyDeletionDeletesPhotos(t *testing.T) {
	f := newPhotoFixture(t)

	f.admin.Delete("/me?deleteCompany=true").RequireStatus(http.StatusNoContent)
	f.RunJobs()

	assert.Zero(t, f.countObjects())
}
