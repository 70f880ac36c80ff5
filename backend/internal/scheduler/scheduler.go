// Package scheduler runs the periodic jobs.
package scheduler

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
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
	// backlogDelay follows a start or a database outage. It lets phones upload before a job reports their shifts as
	// interrupted or their stops as late.
	backlogDelay = 2 * time.Minute
	jobTimeout   = time.Hour
)

// Job is one row of the cron table.
type Job struct {
	// Name is a snake_case label for logs and metrics.
	Name     string
	Schedule string
	// Run processes everything that is due at now. It must be safe on two replicas at once.
	Run func(ctx context.Context, now time.Time) error
}

// Options holds the dependencies of a Scheduler.
type Options struct {
	Clock        clock.Clock
	PingDatabase func(ctx context.Context) error
	Logger       *slog.Logger
	// Metrics is nil when nothing collects metrics.
	Metrics prometheus.Registerer
}

// Scheduler runs a table of jobs.
type Scheduler struct {
	jobs      []Job
	clock     clock.Clock
	logger    *slog.Logger
	outages   *outageMonitor
	durations *prometheus.HistogramVec
}

// New returns a scheduler that is idle until Run.
func New(jobs []Job, options Options) *Scheduler {
	durations := promauto.With(options.Metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "jornada_job_duration_seconds",
		Help:    "Duration of scheduled jobs.",
		Buckets: prometheus.ExponentialBuckets(0.01, 4, 9),
	}, []string{"job_name", "result"})
	return &Scheduler{
		jobs:      jobs,
		clock:     options.Clock,
		logger:    options.Logger,
		outages:   &outageMonitor{pingDatabase: options.PingDatabase, logger: options.Logger},
		durations: durations,
	}
}

// ListJobs returns the table. The caller must not modify it.
func (s *Scheduler) ListJobs() []Job {
	return s.jobs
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
			if s.outages.waitForBacklog(ctx) != nil {
				return
			}
			if err := s.runJob(ctx, job); err != nil && ctx.Err() == nil {
				s.logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("job %s has the invalid schedule %q: %w", job.Name, job.Schedule, err)
		}
	}

	var monitor sync.WaitGroup
	defer monitor.Wait()
	monitor.Go(func() { s.outages.pollDatabase(ctx) })

	select {
	case <-time.After(backlogDelay):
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
