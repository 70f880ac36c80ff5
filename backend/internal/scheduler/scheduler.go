// Package scheduler runs the periodic jobs.
package scheduler

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"

	"jornada/internal/clock"
)

// Cron expressions for Job.Schedule, in UTC.
const (
	EveryMinute = "* * * * *"
	Hourly      = "0 * * * *"
	// Nightly falls between midnight and 03:00 in Latin America.
	Nightly = "0 6 * * *"
)

const (
	// startDelay lets phones upload their backlog after an outage, before any job judges their silence.
	startDelay = 2 * time.Minute
	jobTimeout = time.Hour
)

// Job is one row of the cron table.
type Job struct {
	// Name is a snake_case label for logs and metrics.
	Name     string
	Schedule string
	// Run processes everything that is due at now. It must be safe on two replicas at once.
	Run func(ctx context.Context, now time.Time) error
}

// Scheduler runs a table of jobs.
type Scheduler struct {
	jobs      []Job
	clock     clock.Clock
	logger    *slog.Logger
	durations *prometheus.HistogramVec
}

// New returns a scheduler that is idle until Run.
func New(jobs []Job, clock clock.Clock, logger *slog.Logger, metrics prometheus.Registerer) *Scheduler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "jornada_job_duration_seconds",
		Help:    "Duration of scheduled jobs.",
		Buckets: prometheus.ExponentialBuckets(0.01, 4, 9),
	}, []string{"job_name", "result"})
	return &Scheduler{jobs: jobs, clock: clock, logger: logger, durations: durations}
}

// Run waits 2 minutes, then runs each job on its schedule until ctx ends and the running jobs have returned.
func (s *Scheduler) Run(ctx context.Context) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	table := cron.New(
		cron.WithLocation(time.UTC),
		// In this order a panic cannot leave a job marked as running.
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, job := range s.jobs {
		_, err := table.AddFunc(job.Schedule, func() {
			if err := s.runJob(ctx, job); err != nil && ctx.Err() == nil {
				s.logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("job %s has the invalid schedule %q: %w", job.Name, job.Schedule, err)
		}
	}

	select {
	case <-time.After(startDelay):
	case <-ctx.Done():
		return nil
	}
	table.Start()
	<-ctx.Done()
	<-table.Stop().Done()
	return nil
}

// RunAllJobs runs every job once, in table order, and joins their errors.
func (s *Scheduler) RunAllJobs(ctx context.Context) error {
	var jobErrors []error
	for _, job := range s.jobs {
		if err := s.runJob(ctx, job); err != nil {
			jobErrors = append(jobErrors, fmt.Errorf("job %s: %w", job.Name, err))
		}
	}
	return errors.Join(jobErrors...)
}

func (s *Scheduler) runJob(ctx context.Context, job Job) error {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()

	startedAt := time.Now()
	err := job.Run(ctx, s.clock.Now())
	result := "success"
	if err != nil {
		result = "failure"
	}
	s.durations.WithLabelValues(job.Name, result).Observe(time.Since(startedAt).Seconds())
	return err
}
