package server_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

var supportTicketInput = api.SupportTicketInput{Subject: "Export fails", Body: "The March timesheet is empty."}

func postUpgradeRequest(admin *servertest.Client) *servertest.Response {
	return admin.Post("/billing/upgrade-requests", api.UpgradeRequest{Plan: api.PlanPro})
}

func TestUpgradeRequestEmailsCommandToOperator(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanFree)

	postUpgradeRequest(admin).RequireStatus(http.StatusNoContent)

	messages := s.Mailbox.ListMessages(servertest.OperatorEmail)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "jornada set-plan -company "+admin.CompanyID.String()+" -plan pro")
}

func TestUpgradeRequestFailsDuringMailOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	admin := s.CreateCompany(api.PlanFree)
	s.Mailbox.SetSendError(errors.New("connection refused"))

	postUpgradeRequest(admin).RequireError(api.ErrorCodeServiceUnavailable)
}

func TestMessagesToOperatorAreLimitedByCompany(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)

	actual := servertest.CountStatuses(22, func(int) *servertest.Response { return postUpgradeRequest(admin) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 20, http.StatusTooManyRequests: 2}, actual)
}

func TestSupportTicketIsEmailedWithReplyToAuthor(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin := s.CreateCompany(api.PlanEnterprise)

	admin.Post("/support-tickets", supportTicketInput).RequireStatus(http.StatusOK)

	messages := s.Mailbox.ListMessages(servertest.OperatorEmail)
	require.Len(t, messages, 1)
	assert.Equal(t, "[Ruta Norte] Priority support: Export fails", messages[0].Subject)
	assert.Equal(t, admin.Email, messages[0].ReplyTo)
	assert.Contains(t, messages[0].Body, supportTicketInput.Body)
}

func TestSupportTicketIsEmailedOnceAfterMailOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	admin := s.CreateCompany(api.PlanEnterprise)
	s.Mailbox.SetSendError(errors.New("connection refused"))
	admin.Post("/support-tickets", supportTicketInput).RequireStatus(http.StatusOK)
	s.Mailbox.SetSendError(nil)

	for range 2 {
		s.AdvanceTime(5 * time.Minute)
		s.RunJobs()
	}

	assert.Len(t, s.Mailbox.ListMessages(servertest.OperatorEmail), 1)
}

func TestUpgradeRequestsDuringMailOutageCountTowardNoLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t, servertest.DiscardLogs)
	admin := s.CreateCompany(api.PlanFree)
	s.Mailbox.SetSendError(errors.New("connection refused"))
	for range 20 {
		postUpgradeRequest(admin).RequireError(api.ErrorCodeServiceUnavailable)
	}

	s.Mailbox.SetSendError(nil)

	postUpgradeRequest(admin).RequireStatus(http.StatusNoContent)
}
