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

func newScheduler(jobs ...scheduler.Job) *scheduler.Scheduler {
	return scheduler.New(jobs, clock.System{}, slog.New(slog.DiscardHandler), nil)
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
