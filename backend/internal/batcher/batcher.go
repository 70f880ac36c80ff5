// Package batcher groups concurrent calls, so that they share database round trips and one commit.
package batcher

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"
	"time"
)

// ErrUnavailable means that the call can be repeated later: the queue is full or too slow, or the batcher has stopped.
var ErrUnavailable = errors.New("batcher is overloaded or stopped")

// Options bound a Batcher's concurrency, memory and time. Every field must be positive.
type Options struct {
	WorkerCount  int
	QueueSize    int
	MaxGroupSize int
	// Timeout limits one call of the ProcessFunc. An input that has waited for longer is not processed.
	Timeout time.Duration
}

// ProcessFunc returns one output for each input, in order. It must be safe to repeat after an error.
type ProcessFunc[In, Out any] func(ctx context.Context, inputs []In) ([]Out, error)

// Batcher passes submitted inputs to a ProcessFunc in groups. A worker takes whatever is waiting, with no timer, so an
// idle Batcher adds no delay.
type Batcher[In, Out any] struct {
	options Options
	process ProcessFunc[In, Out]
	queue   chan *call[In, Out]
	stopped chan struct{}
}

type call[In, Out any] struct {
	input    In
	queuedAt time.Time
	canceled <-chan struct{}
	output   Out
	err      error
	done     chan struct{}
}

// New returns a Batcher that processes nothing until Run is called.
func New[In, Out any](options Options, process ProcessFunc[In, Out]) *Batcher[In, Out] {
	return &Batcher[In, Out]{
		options: options,
		process: process,
		queue:   make(chan *call[In, Out], options.QueueSize),
		stopped: make(chan struct{}),
	}
}

// Run processes groups until ctx ends.
func (b *Batcher[In, Out]) Run(ctx context.Context) {
	var workers sync.WaitGroup
	for range b.options.WorkerCount {
		workers.Go(func() {
			for {
				select {
				case first := <-b.queue:
					b.completeGroup(ctx, b.collectGroup(first))
				case <-ctx.Done():
					return
				}
			}
		})
	}
	workers.Wait()
	close(b.stopped)
}

// Submit queues input and waits for its output. If ctx ends first, input may still be processed.
func (b *Batcher[In, Out]) Submit(ctx context.Context, input In) (Out, error) {
	var zero Out
	submitted := &call[In, Out]{input: input, queuedAt: time.Now(), canceled: ctx.Done(), done: make(chan struct{})}
	select {
	case b.queue <- submitted:
	default:
		return zero, ErrUnavailable
	}
	select {
	case <-submitted.done:
		return submitted.output, submitted.err
	case <-b.stopped:
		return zero, ErrUnavailable
	case <-ctx.Done():
		return zero, ctx.Err()
	}
}

func (b *Batcher[In, Out]) collectGroup(first *call[In, Out]) []*call[In, Out] {
	group := []*call[In, Out]{first}
	for len(group) < b.options.MaxGroupSize {
		select {
		case next := <-b.queue:
			group = append(group, next)
		default:
			return group
		}
	}
	return group
}

// completeGroup answers every call whose caller is still waiting. If the group fails, each call is retried alone, so
// that one bad input fails only itself.
func (b *Batcher[In, Out]) completeGroup(ctx context.Context, group []*call[In, Out]) {
	group = b.rejectExpiredCalls(group)
	if len(group) == 0 {
		return
	}
	outputs, err := b.processGroup(ctx, group)
	for index, current := range group {
		switch {
		case err == nil:
			current.output = outputs[index]
			close(current.done)
		case len(group) == 1:
			current.err = err
			close(current.done)
		default:
			b.completeGroup(ctx, []*call[In, Out]{current})
		}
	}
}

// rejectExpiredCalls returns the calls that are neither canceled nor older than Timeout.
func (b *Batcher[In, Out]) rejectExpiredCalls(group []*call[In, Out]) []*call[In, Out] {
	remaining := make([]*call[In, Out], 0, len(group))
	for _, current := range group {
		if time.Since(current.queuedAt) >= b.options.Timeout {
			current.err = ErrUnavailable
			close(current.done)
		} else if !current.isCanceled() {
			remaining = append(remaining, current)
		}
	}
	return remaining
}

func (b *Batcher[In, Out]) processGroup(ctx context.Context, group []*call[In, Out]) (outputs []Out, err error) {
	// The HTTP server's panic recovery does not cover this goroutine.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic in a group of %d inputs: %v\n%s", len(group), recovered, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, b.options.Timeout)
	defer cancel()

	inputs := make([]In, len(group))
	for index, current := range group {
		inputs[index] = current.input
	}
	return b.process(ctx, inputs)
}

func (c *call[In, Out]) isCanceled() bool {
	select {
	case <-c.canceled:
		return true
	default:
		return false
	}
}
