package batcher_test

import (
	"context"
	"errors"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/batcher"
)

var (
	options     = batcher.Options{WorkerCount: 1, QueueSize: 4, MaxGroupSize: 3, Timeout: time.Second}
	errNegative = errors.New("input is negative")
)

type result struct {
	output int
	err    error
}

func doubleInputs(_ context.Context, inputs []int) ([]int, error) {
	if slices.Min(inputs) < 0 {
		return nil, errNegative
	}
	outputs := make([]int, len(inputs))
	for index, input := range inputs {
		outputs[index] = 2 * input
	}
	return outputs, nil
}

// submitInputs queues inputs in order. The results are filled in once the batcher has run.
func submitInputs(ctx context.Context, subject *batcher.Batcher[int, int], inputs ...int) []result {
	results := make([]result, len(inputs))
	for index, input := range inputs {
		go func() { results[index].output, results[index].err = subject.Submit(ctx, input) }()
		synctest.Wait()
	}
	return results
}

func runUntilIdle(t *testing.T, subject *batcher.Batcher[int, int]) {
	t.Helper()
	go subject.Run(t.Context())
	synctest.Wait()
}

func newRecordingBatcher(groups *[][]int) *batcher.Batcher[int, int] {
	return batcher.New(options, func(_ context.Context, inputs []int) ([]int, error) {
		*groups = append(*groups, inputs)
		return inputs, nil
	})
}

func TestSubmitReturnsOutputOfItsOwnInput(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		subject := batcher.New(options, doubleInputs)
		results := submitInputs(t.Context(), subject, 1, 2, 3)

		runUntilIdle(t, subject)

		assert.Equal(t, []result{{output: 2}, {output: 4}, {output: 6}}, results)
	})
}

func TestRunGroupsWaitingInputsUpToMaxGroupSize(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var groups [][]int
		subject := newRecordingBatcher(&groups)
		submitInputs(t.Context(), subject, 1, 2, 3, 4)

		runUntilIdle(t, subject)

		assert.Equal(t, [][]int{{1, 2, 3}, {4}}, groups)
	})
}

func TestRunRetriesInputsOfFailedGroupAlone(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		subject := batcher.New(options, doubleInputs)
		results := submitInputs(t.Context(), subject, 1, -1, 3)

		runUntilIdle(t, subject)

		assert.Equal(t, []result{{output: 2}, {err: errNegative}, {output: 6}}, results)
	})
}

func TestRunSkipsCanceledInput(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var groups [][]int
		subject := newRecordingBatcher(&groups)
		ctx, cancel := context.WithCancel(t.Context())
		submitInputs(ctx, subject, 1)
		submitInputs(t.Context(), subject, 2)
		cancel()

		runUntilIdle(t, subject)

		assert.Equal(t, [][]int{{2}}, groups)
	})
}

func TestSubmitFailsWhenQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		subject := batcher.New(options, doubleInputs)
		submitInputs(t.Context(), subject, 1, 2, 3, 4)

		_, err := subject.Submit(t.Context(), 5)

		require.ErrorIs(t, err, batcher.ErrUnavailable)
	})
}

func TestSubmitFailsAfterRunReturns(t *testing.T) {
	subject := batcher.New(options, doubleInputs)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	subject.Run(ctx)

	_, err := subject.Submit(t.Context(), 1)

	require.ErrorIs(t, err, batcher.ErrUnavailable)
}

func TestSubmitFailsAfterTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		subject := batcher.New(options, func(ctx context.Context, _ []int) ([]int, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		})
		runUntilIdle(t, subject)

		_, err := subject.Submit(t.Context(), 1)

		require.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestSubmitReturnsPanicAsError(t *testing.T) {
	subject := batcher.New(options, func(context.Context, []int) ([]int, error) { panic("nil map") })
	go subject.Run(t.Context())

	_, err := subject.Submit(t.Context(), 1)

	require.ErrorContains(t, err, "nil map")
}

func TestSubmitFailsAfterWaitingForTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		subject := batcher.New(options, doubleInputs)
		results := submitInputs(t.Context(), subject, 1)
		time.Sleep(options.Timeout)

		go subject.Run(t.Context())
		synctest.Wait()

		require.ErrorIs(t, results[0].err, batcher.ErrUnavailable)
	})
}
