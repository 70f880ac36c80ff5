package batcher

import (
	"context"
	"errors"
	"sync"
)

// ErrCallerLimit means that too many callers hold or wait for the lock of one key.
var ErrCallerLimit = errors.New("too many callers for one key")

// KeyedMutex serializes the callers of each key. In front of a Batcher it gives every key at most one slot in the queue,
// so a flood from one key does not delay the others.
type KeyedMutex[Key comparable] struct {
	maxCallerCount int
	mutex          sync.Mutex
	locks          map[Key]*keyLock
}

type keyLock struct {
	semaphore   chan struct{}
	callerCount int
}

// NewKeyedMutex returns a KeyedMutex that admits maxCallerCount callers for each key, the holder included.
func NewKeyedMutex[Key comparable](maxCallerCount int) *KeyedMutex[Key] {
	return &KeyedMutex[Key]{maxCallerCount: maxCallerCount, locks: map[Key]*keyLock{}}
}

// Lock waits for the lock of key and returns the function that releases it.
func (m *KeyedMutex[Key]) Lock(ctx context.Context, key Key) (unlock func(), err error) {
	lock, err := m.addCaller(key)
	if err != nil {
		return nil, err
	}
	select {
	case lock.semaphore <- struct{}{}:
		return func() {
			<-lock.semaphore
			m.removeCaller(key)
		}, nil
	case <-ctx.Done():
		m.removeCaller(key)
		return nil, ctx.Err()
	}
}

func (m *KeyedMutex[Key]) addCaller(key Key) (*keyLock, error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	lock := m.locks[key]
	if lock == nil {
		lock = &keyLock{semaphore: make(chan struct{}, 1)}
		m.locks[key] = lock
	}
	if lock.callerCount == m.maxCallerCount {
		return nil, ErrCallerLimit
	}
	lock.callerCount++
	return lock, nil
}

func (m *KeyedMutex[Key]) removeCaller(key Key) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.locks[key].callerCount--
	if m.locks[key].callerCount == 0 {
		delete(m.locks, key)
	}
}
