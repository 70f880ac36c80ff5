package batcher_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"jornada/internal/batcher"
)

func lockWithTimeout(t *testing.T, mutex *batcher.KeyedMutex[string], key string) error {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Second)
	defer cancel()
	_, err := mutex.Lock(ctx, key)
	return err
}

func TestKeyedMutexBlocksSameKey(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		mutex := batcher.NewKeyedMutex[string](2)
		require.NoError(t, lockWithTimeout(t, mutex, "a"))

		require.ErrorIs(t, lockWithTimeout(t, mutex, "a"), context.DeadlineExceeded)
	})
}

func TestKeyedMutexDoesNotBlockOtherKey(t *testing.T) {
	mutex := batcher.NewKeyedMutex[string](1)
	require.NoError(t, lockWithTimeout(t, mutex, "a"))

	require.NoError(t, lockWithTimeout(t, mutex, "b"))
}

func TestKeyedMutexPassesLockToWaitingCaller(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		mutex := batcher.NewKeyedMutex[string](2)
		unlock, err := mutex.Lock(t.Context(), "a")
		require.NoError(t, err)
		time.AfterFunc(time.Millisecond, unlock)

		require.NoError(t, lockWithTimeout(t, mutex, "a"))
	})
}

func TestKeyedMutexRefusesCallerOverLimit(t *testing.T) {
	mutex := batcher.NewKeyedMutex[string](1)
	require.NoError(t, lockWithTimeout(t, mutex, "a"))

	require.ErrorIs(t, lockWithTimeout(t, mutex, "a"), batcher.ErrCallerLimit)
}
