// Package clock is the only source of the current time for business rules.
package clock

import "time"

// Clock returns the current time.
type Clock interface {
	// Now returns a time in UTC with PostgreSQL's precision of one microsecond.
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return Normalize(time.Now())
}

// Normalize returns the value that instant has after a round trip through PostgreSQL.
func Normalize(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}
