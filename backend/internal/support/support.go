// Package support delivers an admin's support tickets and upgrade requests to the operator.
package support

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/clock"
	"jornada/internal/company"
	"jornada/internal/entitlement"
	"jornada/internal/mail"
	"jornada/internal/ratelimit"
	"jornada/internal/user"
)

var messagesByCompany = ratelimit.Rule{Name: "messages to the operator from one company", MaxEvents: 20, Window: time.Hour}

// Service emails the operator.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	logger        *slog.Logger
	mailSender    mail.Sender
	operatorEmail string
}

// NewService returns the service.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock, logger *slog.Logger, mailSender mail.Sender, operatorEmail string,
) *Service {
	return &Service{pool: pool, clock: clock, logger: logger, mailSender: mailSender, operatorEmail: operatorEmail}
}

// RequestUpgrade emails the operator the command that applies plan. Nothing is stored, so a mail failure is an error.
func (s *Service) RequestUpgrade(ctx context.Context, caller auth.Caller, plan api.Plan) error {
	if err := entitlement.RequirePaidPlan(plan); err != nil {
		return err
	}
	if err := messagesByCompany.AdmitEvent(ctx, s.pool, caller.CompanyID.String(), s.clock.Now()); err != nil {
		return err
	}
	command := fmt.Sprintf("jornada set-plan -company %s -plan %s", caller.CompanyID, plan)
	body := fmt.Sprintf("The company asks for the %s plan. To apply it, run:\n\n%s", plan, command)
	if err := s.mailOperator(ctx, caller.CompanyID, caller.UserID, "Upgrade request: "+string(plan), body); err != nil {
		// Retries during a mail outage must not use up the limit.
		return errors.Join(err, messagesByCompany.CancelEvent(ctx, s.pool, caller.CompanyID.String()))
	}
	return nil
}

// CreateTicket stores a ticket and emails it. After a mail failure the ticket still counts, and MailDueTickets sends it.
func (s *Service) CreateTicket(
	ctx context.Context, caller auth.Caller, input api.SupportTicketInput,
) (api.SupportTicket, error) {
	now := s.clock.Now()
	if err := messagesByCompany.AdmitEvent(ctx, s.pool, caller.CompanyID.String(), now); err != nil {
		return api.SupportTicket{}, err
	}
	created := ticket{
		authorID: caller.UserID,
		SupportTicket: api.SupportTicket{
			ID:        uuid.New(),
			CompanyID: caller.CompanyID,
			Subject:   strings.TrimSpace(input.Subject),
			Body:      strings.TrimSpace(input.Body),
			CreatedAt: now,
		},
	}
	if err := insertTicket(ctx, s.pool, created); err != nil {
		return api.SupportTicket{}, err
	}
	if err := s.mailTicket(ctx, created); err != nil {
		s.logger.WarnContext(ctx, "support ticket not emailed yet", "ticket_id", created.ID, "error", err)
	}
	return created.SupportTicket, nil
}

// MailDueTickets retries the tickets whose email failed.
func (s *Service) MailDueTickets(ctx context.Context, now time.Time) error {
	tickets, err := claimDueTickets(ctx, s.pool, now)
	for _, due := range tickets {
		err = errors.Join(err, s.mailTicket(ctx, due))
	}
	return err
}

func (s *Service) mailTicket(ctx context.Context, due ticket) error {
	if err := s.mailOperator(ctx, due.CompanyID, due.authorID, "Priority support: "+due.Subject, due.Body); err != nil {
		return err
	}
	return markTicketMailed(ctx, s.pool, due)
}

// mailOperator sends a message that names its company, and whose replies go to its author.
func (s *Service) mailOperator(ctx context.Context, companyID, authorID uuid.UUID, subject, body string) error {
	author, err := user.Get(ctx, s.pool, authorID)
	if err != nil {
		return err
	}
	summary, err := company.GetSummary(ctx, s.pool, companyID, s.clock.Now())
	if err != nil {
		return err
	}
	err = s.mailSender.SendMessage(ctx, mail.Message{
		To:      s.operatorEmail,
		ReplyTo: author.Email,
		Subject: fmt.Sprintf("[%s] %s", summary.Name, subject),
		Body: fmt.Sprintf("From: %s <%s>\nCompany: %s (%s)\nPlan: %s\nWorkers: %d\n\n%s\n",
			author.DisplayName, author.Email, summary.Name, summary.ID, summary.Plan, summary.WorkerSeatCount, body),
	})
	if err != nil {
		return apperror.NewUnavailable("the mail server", err)
	}
	return nil
}
