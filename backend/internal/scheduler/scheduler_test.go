package scheduler_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/clock"
	"jornada/internal/scheduler"
)

func newOptions() scheduler.Options {
	return scheduler.Options{
		Clock:        clock.System{},
		PingDatabase: func(context.Context) error { return nil },
		Logger:       slog.New(slog.DiscardHandler),
	}
}

func newScheduler(jobs ...scheduler.Job) *scheduler.Scheduler {
	return scheduler.New(jobs, newOptions())
}

// countRuns runs a job every minute for a duration of simulated time, which starts at midnight.
func countRuns(t *testing.T, duration time.Duration, runJob func(ctx context.Context)) int {
	var runCount atomic.Int32
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), duration)
		defer cancel()
		job := scheduler.Job{Schedule: scheduler.EveryMinute, Run: func(ctx context.Context, _ time.Time) error {
			runCount.Add(1)
			runJob(ctx)
			return nil
		}}
		require.NoError(t, newScheduler(job).Run(ctx))
	})
	return int(runCount.Load())
}

func TestRunStartsNoJobInFirstTwoMinutes(t *testing.T) {
	assert.Zero(t, countRuns(t, 119*time.Second, func(context.Context) {}))
}

func TestRunStartsNoJobUntilTwoMinutesAfterDatabaseOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 12*time.Minute+50*time.Second)
		defer cancel()
		options := newOptions()
		options.PingDatabase = func(context.Context) error {
			if now := time.Now().UTC().Format(time.TimeOnly); now >= "00:03:30" && now <= "00:10:30" {
				return errors.New("connection refused")
			}
			return nil
		}
		var runTimes []string
		job := scheduler.Job{Schedule: scheduler.EveryMinute, Run: func(_ context.Context, now time.Time) error {
			runTimes = append(runTimes, now.Format(time.TimeOnly))
			return nil
		}}

		require.NoError(t, scheduler.New([]scheduler.Job{job}, options).Run(ctx))

		assert.Equal(t, []string{"00:03:00", "00:12:30"}, runTimes)
	})
}

func TestRunRepeatsJobAfterPanic(t *testing.T) {
	assert.Equal(t, 3, countRuns(t, 330*time.Second, func(context.Context) { panic("job failed") }))
}

func TestRunSkipsJobThatIsStillRunning(t *testing.T) {
	assert.Equal(t, 1, countRuns(t, 330*time.Second, func(ctx context.Context) { <-ctx.Done() }))
}

func TestRunNamesInvalidSchedule(t *testing.T) {
	err := newScheduler(scheduler.Job{Name: "mark_late_stops", Schedule: "often"}).Run(t.Context())

	assert.ErrorContains(t, err, `job mark_late_stops has the invalid schedule "often"`)
}

func TestRunAllJobsContinuesAfterFailure(t *testing.T) {
	failJob := func(context.Context, time.Time) error { return errors.New("failed") }
	jobs := newScheduler(scheduler.Job{Name: "first", Run: failJob}, scheduler.Job{Name: "second", Run: failJob})

	assert.EqualError(t, jobs.RunAllJobs(t.Context()), "job first: failed\njob second: failed")
}
