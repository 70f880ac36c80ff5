// Package fakes holds the stand-ins that the dev server and the tests hand to the server.
package fakes

import (
	"sync/atomic"
	"time"

	"jornada/internal/clock"
)

// RunningClock is a clock that can be set and keeps running. Its zero value shows the system time.
type RunningClock struct {
	offset atomic.Int64
}

// Now implements clock.Clock.
func (c *RunningClock) Now() time.Time {
	return clock.Normalize(time.Now().Add(time.Duration(c.offset.Load())))
}

// SetTime moves the clock to now.
func (c *RunningClock) SetTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// FrozenClock is a clock that moves only when it is set.
type FrozenClock struct {
	unixMicro atomic.Int64
}

// Now implements clock.Clock.
func (c *FrozenClock) Now() time.Time {
	return time.UnixMicro(c.unixMicro.Load()).UTC()
}

// SetTime moves the clock to now.
func (c *FrozenClock) SetTime(now time.Time) {
	c.unixMicro.Store(now.UnixMicro())
}
