package trackingtest

import (
	"slices"
	"strings"
	"time"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/server/servertest"
)

// Today is the local date of servertest.StartTime.
const Today = servertest.Today

const pointInterval = 30 * time.Second

// ParseTime converts "hh:mm" or "hh:mm:ss" on Today in the company's time zone. Hours from 24 are on later dates.
func ParseTime(localTime string) time.Time {
	fields := strings.Split(localTime+":0", ":")
	sinceMidnight, err := time.ParseDuration(fields[0] + "h" + fields[1] + "m" + fields[2] + "s")
	if err != nil {
		panic(err)
	}
	return servertest.StartTime.Add(sinceMidnight - 9*time.Hour)
}

// GetPosition returns the position northM meters north of 40,-3.
func GetPosition(northM float64) geo.Point {
	return geo.Point{Lat: 40 + northM/geo.MetersPerDegree, Lon: -3}
}

// NewPoint returns a point at GetPosition(northM) with an accuracy of 10 m.
func NewPoint(localTime string, northM float64) api.PointInput {
	return NewPointAt(ParseTime(localTime), northM)
}

// NewPointAt is NewPoint for any instant.
func NewPointAt(recordedAt time.Time, northM float64) api.PointInput {
	position := GetPosition(northM)
	return api.PointInput{
		RecordedAt: new(recordedAt.Format(time.RFC3339Nano)), Lat: &position.Lat, Lon: &position.Lon, AccuracyM: new(10.0),
	}
}

// NewTrack returns one point for each of northMs, 30 s apart from localTime.
func NewTrack(localTime string, northMs ...float64) []api.PointInput {
	points := make([]api.PointInput, len(northMs))
	for index, northM := range northMs {
		points[index] = NewPointAt(ParseTime(localTime).Add(time.Duration(index)*pointInterval), northM)
	}
	return points
}

// NewStationaryTrack returns a point at GetPosition(northM) every 30 s from from to to, both included.
func NewStationaryTrack(from, to string, northM float64) []api.PointInput {
	pointCount := int(ParseTime(to).Sub(ParseTime(from))/pointInterval) + 1
	return NewTrack(from, slices.Repeat([]float64{northM}, pointCount)...)
}
