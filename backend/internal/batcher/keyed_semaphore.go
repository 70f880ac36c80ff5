package batcher

import (
	"context"
	"errors"
	"sync"
)

// ErrCallerLimit means that too many callers hold or wait for a permit of one key.
var ErrCallerLimit = errors.New("too many callers for one key")

// KeyedSemaphore limits the concurrent callers of each key, so that a flood from one key cannot fill a shared queue.
type KeyedSemaphore[Key comparable] struct {
	permitCount    int
	maxCallerCount int

	mutex   sync.Mutex
	entries map[Key]*semaphoreEntry
}

type semaphoreEntry struct {
	permits     chan struct{}
	callerCount int
}

// NewKeyedSemaphore returns a semaphore with permitCount permits for each key. maxCallerCount includes their holders.
func NewKeyedSemaphore[Key comparable](permitCount, maxCallerCount int) *KeyedSemaphore[Key] {
	return &KeyedSemaphore[Key]{permitCount: permitCount, maxCallerCount: maxCallerCount, entries: map[Key]*semaphoreEntry{}}
}

// Acquire waits for a permit of key and returns the function that releases it.
func (s *KeyedSemaphore[Key]) Acquire(ctx context.Context, key Key) (release func(), err error) {
	entry, err := s.addCaller(key)
	if err != nil {
		return nil, err
	}
	select {
	case entry.permits <- struct{}{}:
		return func() {
			<-entry.permits
			s.removeCaller(key)
		}, nil
	case <-ctx.Done():
		s.removeCaller(key)
		return nil, ctx.Err()
	}
}

func (s *KeyedSemaphore[Key]) addCaller(key Key) (*semaphoreEntry, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	entry := s.entries[key]
	if entry == nil {
		entry = &semaphoreEntry{permits: make(chan struct{}, s.permitCount)}
		s.entries[key] = entry
	}
	if entry.callerCount == s.maxCallerCount {
		return nil, ErrCallerLimit
	}
	entry.callerCount++
	return entry, nil
}

func (s *KeyedSemaphore[Key]) removeCaller(key Key) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.entries[key].callerCount--
	if s.entries[key].callerCount == 0 {
		delete(s.entries, key)
	}
}
