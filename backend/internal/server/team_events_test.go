package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/realtime"
	"jornada/internal/server/servertest"
)

func TestSignOutLeaveAndDeletionCloseWebSocketOnOtherReplica(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	replica, admin := s.StartReplica(), s.CreateCompany(api.PlanFree)

	for _, path := range []string{"/auth/session", "/me/membership", "/me"} {
		member := admin.AddAdmin("Luis")
		stream := member.ConnectTo(replica).SubscribeEvents()

		member.Delete(path).RequireStatus(http.StatusNoContent)

		assert.Equal(t, realtime.CloseUnauthenticated, stream.WaitForClose(), path)
	}
}

func TestCompanyDeletionClosesWebSocketOfWorker(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	stream := admin.AddWorker("Ana").SubscribeEvents()

	admin.Delete("/me?deleteCompany=true").RequireStatus(http.StatusNoContent)

	assert.Equal(t, realtime.CloseUnauthenticated, stream.WaitForClose())
}

func TestPurchaseIsAnnouncedToWorker(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	stream := admin.AddWorker("Ana").SubscribeEvents()

	admin.BuyPlan(api.PlanPro)

	assert.Equal(t, api.ChangeEvent{Type: api.ChangeTypeCompanyChanged}, stream.WaitForChange(api.ChangeTypeCompanyChanged))
}
