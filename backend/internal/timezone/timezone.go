// Package timezone converts between instants and a company's calendar.
//
// A date is a time.Time at midnight UTC, which is how pgx and api.Date represent one.
package timezone

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The production image has no zone database.
)

// namePattern excludes the path spellings that time.LoadLocation also accepts, such as "America//Lima".
var namePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// locationsByName caches time.LoadLocation, which parses a file on every call.
var locationsByName sync.Map

// Load returns the location of an IANA time zone name.
func Load(name string) (*time.Location, error) {
	cached, _ := locationsByName.Load(name)
	if location, isCached := cached.(*time.Location); isCached {
		return location, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || location == time.Local || !namePattern.MatchString(name) {
		return nil, fmt.Errorf("timeZone must be an IANA time zone name, got %q", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// GetLocalDate returns the date of instant in location.
func GetLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetTimeOfDay returns the wall-clock time of instant in location, as an offset from 00:00 in whole seconds.
func GetTimeOfDay(instant time.Time, location *time.Location) time.Duration {
	hour, minute, second := instant.In(location).Clock()
	return time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute + time.Duration(second)*time.Second
}

// GetDayBounds returns the first instant of date in location and the first instant of the next date.
func GetDayBounds(date time.Time, location *time.Location) (start, end time.Time) {
	return ResolveLocalTime(date, 0, location), ResolveLocalTime(date.AddDate(0, 0, 1), 0, location)
}

// ResolveLocalTime returns the instant, in UTC, at which the wall clock of location shows timeOfDay on date.
// A repeated time resolves to its first occurrence, and a skipped time moves forward by the length of the gap.
// time.Date guarantees neither.
func ResolveLocalTime(date time.Time, timeOfDay time.Duration, location *time.Location) time.Time {
	year, month, day := date.Date()
	wallClock := time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Add(timeOfDay)
	offsetBefore := getOffset(wallClock.AddDate(0, 0, -1), location)
	offsetAfter := getOffset(wallClock.AddDate(0, 0, 1), location)
	for _, offset := range []time.Duration{offsetBefore, offsetAfter} {
		if instant := wallClock.Add(-offset); getOffset(instant, location) == offset {
			return instant
		}
	}
	return wallClock.Add(-offsetBefore)
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
