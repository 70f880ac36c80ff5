package shift

import (
	"time"

	"jornada/internal/clock"
)

// ResolveCommandTime returns the time of the worker's tap. An absent or future time becomes now.
func ResolveCommandTime(requested *time.Time, now time.Time) time.Time {
	if requested == nil || requested.After(now) {
		return now
	}
	return clock.Normalize(*requested)
}

func roundToSeconds(duration time.Duration) int {
	return int(duration.Round(time.Second) / time.Second)
}

func maxTime(a, b time.Time) time.Time {
	if b.After(a) {
		return b
	}
	return a
}

func clampTime(instant, earliest, latest time.Time) time.Time {
	if instant.After(latest) {
		return latest
	}
	return maxTime(instant, earliest)
}
