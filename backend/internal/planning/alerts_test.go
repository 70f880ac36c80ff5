package planning_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/alert"
	"jornada/internal/postgres/postgrestest"
	"jornada/internal/server/servertest"
)

// createAlerts stores count simultaneous alerts, whose keys are 0 to count-1, and returns the new ones.
func (f *fixture) createAlerts(alertType api.AlertType, count int) (created []alert.Event) {
	f.T.Helper()
	events := make([]alert.Event, count)
	for index := range events {
		events[index] = alert.Event{
			CompanyID: f.admin.CompanyID, MembershipID: f.worker.MembershipID,
			Type: alertType, DeduplicationKey: strconv.Itoa(index), OccurredAt: f.Now(),
		}
	}
	require.NoError(f.T, pgx.BeginFunc(f.T.Context(), f.Pool, func(tx pgx.Tx) (err error) {
		created, err = alert.Create(f.T.Context(), tx, f.Now(), events)
		return err
	}))
	return created
}

func (f *fixture) getAlertPage(query string) api.AlertPage {
	f.T.Helper()
	return servertest.Decode[api.AlertPage](f.admin.Get("/alerts?" + query))
}

func (f *fixture) countUnreadAlerts() api.UnreadAlertCounts {
	f.T.Helper()
	return servertest.Decode[api.UnreadAlertCounts](f.admin.Get("/alerts/unread"))
}

func markAlertsRead(admin *servertest.Client, alertIDs *[]api.ID) api.UnreadAlertCounts {
	admin.Server.T.Helper()
	return servertest.Decode[api.UnreadAlertCounts](admin.Post("/alerts/read", api.AlertSelection{AlertIds: alertIDs}))
}

func listTypes(alerts []api.Alert) []api.AlertType {
	return mapSlice(alerts, func(alert api.Alert) api.AlertType { return alert.Type })
}

func TestCreateAlertsSkipsStoredEvents(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeArrival, 2)

	created := f.createAlerts(api.AlertTypeArrival, 3)

	require.Len(t, created, 1)
	assert.Equal(t, "2", created[0].DeduplicationKey)
}

func TestListAlertsOrdersByEventTime(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeLate, 1)
	f.setLocalTime("08:00")
	f.createAlerts(api.AlertTypeArrival, 1)

	assert.Equal(t, []api.AlertType{api.AlertTypeLate, api.AlertTypeArrival}, listTypes(f.getAlertPage("").Alerts))
}

func TestListAlertsPagesSimultaneousAlertsWithoutRepetition(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeArrival, 51)

	firstPage := f.getAlertPage("cursor=")
	require.Len(t, firstPage.Alerts, 50)
	secondPage := f.getAlertPage("cursor=" + *firstPage.NextCursor)

	require.Len(t, secondPage.Alerts, 1)
	assert.NotContains(t, firstPage.Alerts, secondPage.Alerts[0])
	assert.Nil(t, secondPage.NextCursor)
}

func TestListAlertsFiltersByCategory(t *testing.T) {
	f := newFixture(t)
	typesByCategory := map[string][]api.AlertType{
		"shifts":   {api.AlertTypeShiftStart, api.AlertTypeShiftEnd},
		"arrivals": {api.AlertTypeArrival},
		"problems": {api.AlertTypeLate, api.AlertTypeLatePredicted, api.AlertTypeStopFailed, api.AlertTypeTrackingInterrupted},
	}
	for _, alertTypes := range typesByCategory {
		for _, alertType := range alertTypes {
			f.createAlerts(alertType, 1)
		}
	}

	for category, expected := range typesByCategory {
		assert.ElementsMatch(t, expected, listTypes(f.getAlertPage("category="+category).Alerts), category)
	}
}

func TestListAlertsRejectsMalformedCursor(t *testing.T) {
	f := newFixture(t)

	f.admin.Get("/alerts?cursor=abc").RequireError(api.ErrorCodeInvalidRequest)
}

func TestShiftStartAlertCountsPlannedStops(t *testing.T) {
	f := newFixture(t)
	f.planStops("22:30", "23:00")
	f.setLocalTime("22:00")

	f.startShift()

	assert.Equal(t, new(2), f.admin.ListAlerts(api.AlertTypeShiftStart)[0].PlannedStopCount)
}

func TestCountUnreadAlertsStopsAt100(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeShiftStart, 120)
	f.createAlerts(api.AlertTypeLate, 2)

	assert.Equal(t, api.UnreadAlertCounts{UnreadCount: 100, UnreadProblemCount: 2}, f.countUnreadAlerts())
}

func TestLateAlertOfStopThatWasOnTimeIsNoUnreadProblem(t *testing.T) {
	f := newFixture(t)
	stop := f.planStops("09:30", "10:00")[0]
	f.runJobsAt("10:11")

	f.worker.Post(getStopPath(stop, "complete"), api.StopCompletion{DoneAt: &stop.DueAt}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.UnreadAlertCounts{UnreadCount: 2, UnreadProblemCount: 1}, f.countUnreadAlerts())
}

func TestMarkAlertsReadMarksOnlySelection(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeLate, 2)

	markAlertsRead(f.admin, &[]api.ID{f.getAlertPage("").Alerts[0].ID})

	alerts := f.getAlertPage("").Alerts
	assert.Equal(t, new(f.Now()), alerts[0].ReadAt)
	assert.Nil(t, alerts[1].ReadAt)
}

func TestMarkAlertsReadWithEmptySelectionMarksNone(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeLate, 2)

	assert.Equal(t, 2, markAlertsRead(f.admin, &[]api.ID{}).UnreadCount)
}

func TestMarkAlertsReadWithoutSelectionMarksAll(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeShiftStart, 120)

	assert.Zero(t, markAlertsRead(f.admin, nil))
}

func TestMarkAlertsReadIgnoresAlertOfAnotherCompany(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeLate, 1)

	markAlertsRead(f.CreateCompany(api.PlanPro), &[]api.ID{f.getAlertPage("").Alerts[0].ID})

	assert.Equal(t, 1, f.countUnreadAlerts().UnreadCount)
}

func TestMarkAlertsReadWithoutSelectionIgnoresAnotherCompany(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeLate, 1)
	otherAdmin := f.CreateCompany(api.PlanPro)
	otherAdmin.AddWorker("Bruno").Post("/shifts", nil).RequireStatus(http.StatusOK)

	markAlertsRead(otherAdmin, nil)

	assert.Equal(t, 1, f.countUnreadAlerts().UnreadCount)
	assert.Nil(t, f.getAlertPage("").Alerts[0].ReadAt)
}

func TestAlertOfBacklogIsUnreadAfterLaterAlertsWereMarked(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeArrival, 1)
	markAlertsRead(f.admin, nil)

	f.setLocalTime("08:00")
	f.createAlerts(api.AlertTypeStopFailed, 1)

	assert.Equal(t, api.UnreadAlertCounts{UnreadCount: 1, UnreadProblemCount: 1}, f.countUnreadAlerts())
	assert.Nil(t, f.admin.ListAlerts(api.AlertTypeStopFailed)[0].ReadAt)
}

func TestMarkAlertsReadKeepsFirstReadTime(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeLate, 1)
	markAlertsRead(f.admin, nil)
	f.setLocalTime("10:00")
	f.createAlerts(api.AlertTypeArrival, 1)

	markAlertsRead(f.admin, nil)
	markAlertsRead(f.admin, &[]api.ID{f.admin.ListAlerts(api.AlertTypeLate)[0].ID})

	assert.Equal(t, new(servertest.StartTime), f.admin.ListAlerts(api.AlertTypeLate)[0].ReadAt)
}

func TestMigrationKeepsReadStateOfAlerts(t *testing.T) {
	f := newFixture(t)
	f.createAlerts(api.AlertTypeArrival, 1)
	markAlertsRead(f.admin, nil)
	f.createAlerts(api.AlertTypeLate, 2)
	markAlertsRead(f.admin, &[]api.ID{f.getAlertPage("").Alerts[0].ID})
	expected := f.getAlertPage("")

	postgrestest.ReapplyMigrationsAfter(t, f.Pool, 4)

	assert.Equal(t, expected, f.getAlertPage(""))
	assert.Equal(t, api.UnreadAlertCounts{UnreadCount: 1, UnreadProblemCount: 1}, f.countUnreadAlerts())
}
