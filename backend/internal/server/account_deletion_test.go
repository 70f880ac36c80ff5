package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/objectstore"
	"jornada/internal/server/servertest"
)

// listTablesContaining returns the tables that have text in any column, ignoring case.
func listTablesContaining(s *servertest.Server, text string) []string {
	rows, _ := s.Pool.Query(s.T.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.T, err)

	var matches []string
	for _, table := range tables {
		if s.CountRows(table+" AS record WHERE strpos(lower(record::text), $1) > 0", strings.ToLower(text)) > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func getOnlyPhotoKey(s *servertest.Server) string {
	var objectKey string
	require.NoError(s.T, s.Pool.QueryRow(s.T.Context(), "SELECT object_key FROM stop_photos").Scan(&objectKey))
	return objectKey
}

func TestDeleteAccountEndsEverySession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	firstPhone, secondPhone := s.SignIn(signInEmail), s.SignIn(signInEmail)

	firstPhone.Delete("/me").RequireStatus(http.StatusNoContent)

	secondPhone.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestDeleteAccountLeavesNoPersonalData(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	worker := createPopulatedCompany(s).worker

	worker.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, personalData := range []string{populatedWorkerName, populatedStopNote, worker.Email, worker.UserID.String()} {
		assert.Empty(t, listTablesContaining(s, personalData), personalData)
	}
	assert.Zero(t, s.CountRows("location_points"))
	assert.Zero(t, s.CountRows("shifts WHERE last_lat IS NOT NULL"))
}

func TestDeleteAccountReachesFormerCompany(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	worker := createPopulatedCompany(s).worker
	worker.Delete("/me/membership").RequireStatus(http.StatusNoContent)
	require.Equal(t, 1, s.CountRows("location_points"))

	worker.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTablesContaining(s, populatedWorkerName))
	assert.Zero(t, s.CountRows("location_points"))
}

func TestDeleteAccountKeepsWorkedTimeWithoutName(t *testing.T) {
	t.Parallel()
	company := createPopulatedCompany(servertest.New(t))

	company.worker.Delete("/me").RequireStatus(http.StatusNoContent)

	response := company.admin.Get(company.fillPlaceholders("/members/{membershipId}/timesheet" + dateRangeQuery))
	totals := servertest.Decode[api.MemberTimesheet](response).Totals
	assert.Equal(t, "Deleted account", totals.DisplayName)
	assert.Equal(t, 120, totals.WorkedSeconds)
}

func TestDeletingWorkerOrCompanyDeletesPhotoObjects(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, role := range []api.Role{api.RoleWorker, api.RoleAdmin} {
		company := createPopulatedCompany(s)
		client := map[api.Role]*servertest.Client{api.RoleWorker: company.worker, api.RoleAdmin: company.admin}[role]
		objectKey := getOnlyPhotoKey(s)

		client.Delete("/me?deleteCompany=true").RequireStatus(http.StatusNoContent)
		s.RunJobs()

		_, err := s.Dependencies.ObjectStore.GetObject(t.Context(), objectKey)
		assert.ErrorIs(t, err, objectstore.ErrNotFound, role)
	}
}

func TestLastAdminMustConfirmCompanyDeletion(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	admin.Delete("/me").RequireError(api.ErrorCodeLastAdmin)

	assert.NotNil(t, admin.GetAccount().Company)
}

func TestDeleteCompanyDeletesAllOfItsRowsAndNoOthers(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	deleted, other := createPopulatedCompany(s), createPopulatedCompany(s)
	expectedOtherTables := listTablesContaining(s, other.admin.CompanyID.String())

	deleted.admin.Delete("/me?deleteCompany=true").RequireStatus(http.StatusNoContent)
	s.RunJobs()

	assert.Empty(t, listTablesContaining(s, deleted.admin.CompanyID.String()))
	assert.Subset(t, listTablesContaining(s, other.admin.CompanyID.String()), expectedOtherTables)
}

func TestCompanyWithAnotherAdminIsNotDeleted(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	admin.AddAdmin("Luis").Delete("/me?deleteCompany=true").RequireStatus(http.StatusNoContent)

	assert.NotNil(t, admin.GetAccount().Company)
}
