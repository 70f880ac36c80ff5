package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
)

func TestNotificationReachesWebSocketOnAnotherReplicaWithoutJobs(t *testing.T) {
	f := newFixture(t)
	stream := f.worker.ConnectTo(f.StartReplica()).SubscribeEvents()

	f.planStop("10:00")

	stream.WaitForChange(api.ChangeTypeNotificationsChanged)
	assert.Len(t, f.worker.ListNotifications(), 1)
}

func TestSaveItineraryTellsWorkerWhichDateToReload(t *testing.T) {
	f := newFixture(t)
	stream := f.worker.SubscribeEvents()

	f.planStopOn(tomorrow, "10:00")

	assert.Equal(t, tomorrow, stream.WaitForChange(api.ChangeTypeItineraryChanged).Date.String())
}

func TestLateStopTellsAdminToReloadFeed(t *testing.T) {
	f := newFixture(t)
	f.planStop("10:00")
	stream := f.admin.SubscribeEvents()

	f.runJobsAt("10:11")

	stream.WaitForChange(api.ChangeTypeAlertsChanged)
	assert.Equal(t, 1, f.countUnreadAlerts().UnreadProblemCount)
}
