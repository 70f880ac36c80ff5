package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server"
	"jornada/internal/server/servertest"
)

func TestUpdateAccountChangesOnlyPresentFields(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).SignIn(signInEmail)
	expected := client.GetAccount().User
	expected.Language, expected.DistanceUnit = api.LanguageEs, api.DistanceUnitMi
	expected.MutedNotificationTypes = []api.NotificationType{api.NotificationTypeArrival}

	client.Patch("/me", api.AccountUpdate{MutedNotificationTypes: &expected.MutedNotificationTypes})
	client.Patch("/me", api.AccountUpdate{Language: &expected.Language, DistanceUnit: &expected.DistanceUnit})

	assert.Equal(t, expected, client.GetAccount().User)
}

func TestUpdateAccountUnmutesWithEmptyList(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).SignIn(signInEmail)
	client.Patch("/me", api.AccountUpdate{MutedNotificationTypes: &[]api.NotificationType{api.NotificationTypeLate}})

	response := client.Patch("/me", api.AccountUpdate{MutedNotificationTypes: &[]api.NotificationType{}})

	assert.Empty(t, servertest.Decode[api.Account](response).User.MutedNotificationTypes)
}

func TestUpdateAccountRenamesActiveMembership(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	admin.AddWorker("Ana").Patch("/me", api.AccountUpdate{DisplayName: new("Ana Gómez")}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ana Gómez"}, listMemberNames(admin, "gomez"))
}

func TestAccountHasNoPhotoStorageWithoutBucket(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, func(dependencies *server.Dependencies) { dependencies.ObjectStore = nil })

	assert.False(t, s.SignIn(signInEmail).GetAccount().HasPhotoStorage)
}

func TestPushTokenMovesToLatestUserOfDevice(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	update := api.PushTokenUpdate{PushToken: "device-1"}
	s.SignIn("first@example.com").Put("/me/push-token", update).RequireStatus(http.StatusNoContent)

	s.SignIn("second@example.com").Put("/me/push-token", update).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, s.CountRows("users WHERE email = 'first@example.com' AND push_token IS NULL"))
	assert.Equal(t, 1, s.CountRows("users WHERE email = 'second@example.com' AND push_token = 'device-1'"))
}

func TestSignOutClearsPushToken(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	client := s.SignIn(signInEmail)
	client.Put("/me/push-token", api.PushTokenUpdate{PushToken: "device-1"}).RequireStatus(http.StatusNoContent)

	client.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Zero(t, s.CountRows("users WHERE push_token IS NOT NULL"))
}
