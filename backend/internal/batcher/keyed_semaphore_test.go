package batcher_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"jornada/internal/batcher"
)

func acquireWithTimeout(t *testing.T, semaphore *batcher.KeyedSemaphore[string], key string) error {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Second)
	defer cancel()
	_, err := semaphore.Acquire(ctx, key)
	return err
}

func TestKeyedSemaphoreBlocksSameKey(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		semaphore := batcher.NewKeyedSemaphore[string](1, 2)
		require.NoError(t, acquireWithTimeout(t, semaphore, "a"))

		require.ErrorIs(t, acquireWithTimeout(t, semaphore, "a"), context.DeadlineExceeded)
	})
}

func TestKeyedSemaphoreDoesNotBlockOtherKey(t *testing.T) {
	semaphore := batcher.NewKeyedSemaphore[string](1, 1)
	require.NoError(t, acquireWithTimeout(t, semaphore, "a"))

	require.NoError(t, acquireWithTimeout(t, semaphore, "b"))
}

func TestKeyedSemaphorePassesPermitToWaitingCaller(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		semaphore := batcher.NewKeyedSemaphore[string](1, 2)
		release, err := semaphore.Acquire(t.Context(), "a")
		require.NoError(t, err)
		time.AfterFunc(time.Millisecond, release)

		require.NoError(t, acquireWithTimeout(t, semaphore, "a"))
	})
}

func TestKeyedSemaphoreRefusesCallerOverLimit(t *testing.T) {
	semaphore := batcher.NewKeyedSemaphore[string](1, 1)
	require.NoError(t, acquireWithTimeout(t, semaphore, "a"))

	require.ErrorIs(t, acquireWithTimeout(t, semaphore, "a"), batcher.ErrCallerLimit)
}
