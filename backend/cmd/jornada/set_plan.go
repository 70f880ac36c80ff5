package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/billing"
	"jornada/internal/clock"
	"jornada/internal/realtime"
)

type planChange struct {
	companyID uuid.UUID
	plan      api.Plan
	expiresAt *time.Time
}

func setPlan(ctx context.Context, arguments []string) error {
	change, err := parsePlanChange(arguments, time.Now())
	if err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	publisher := realtime.NewPublisher(pool, slog.Default())
	service := billing.NewService(pool, clock.System{}, billing.DisabledVerifier{}, publisher)
	company, err := service.SetPlan(ctx, change.companyID, change.plan, change.expiresAt)
	if err != nil {
		return err
	}
	// With a canceled context, Run sends the queued event to the open apps and returns.
	canceledCtx, cancel := context.WithCancel(ctx)
	cancel()
	publisher.Run(canceledCtx)

	expiry := "with no expiry"
	if company.PlanExpiresAt != nil {
		expiry = "until " + company.PlanExpiresAt.Format(time.RFC3339)
	}
	fmt.Printf("%q is on the %s plan %s.\n", company.Name, company.Plan, expiry)
	return nil
}

func parsePlanChange(arguments []string, now time.Time) (planChange, error) {
	flags := flag.NewFlagSet("jornada set-plan", flag.ExitOnError)
	companyFlag := flags.String("company", "", "the company's `id`, as the upgrade request gives it")
	planFlag := flags.String("plan", "", "free, pro or enterprise")
	expiresFlag := flags.String("expires", "", "the `date` on which the plan ends at 00:00 UTC; never by default")
	if err := flags.Parse(arguments); err != nil {
		return planChange{}, err
	}
	if flags.NArg() > 0 {
		return planChange{}, fmt.Errorf("unexpected argument %q\n\n%s", flags.Arg(0), usage)
	}

	companyID, err := uuid.Parse(*companyFlag)
	if err != nil {
		return planChange{}, fmt.Errorf("-company must be a UUID, got %q", *companyFlag)
	}
	change := planChange{companyID: companyID, plan: api.Plan(*planFlag)}
	if !change.plan.Valid() {
		return planChange{}, fmt.Errorf("-plan must be free, pro or enterprise, got %q", *planFlag)
	}
	if *expiresFlag != "" {
		expiresAt, err := time.Parse(time.DateOnly, *expiresFlag)
		if err != nil || !expiresAt.After(now) {
			return planChange{}, fmt.Errorf("-expires must be a future date as YYYY-MM-DD, got %q", *expiresFlag)
		}
		change.expiresAt = &expiresAt
	}
	return change, nil
}
