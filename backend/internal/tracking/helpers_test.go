package tracking_test

import "jornada/internal/tracking/trackingtest"

const today = trackingtest.Today

var (
	newWorkday         = trackingtest.NewWorkday
	startWorkday       = trackingtest.StartWorkday
	parseTime          = trackingtest.ParseTime
	newPoint           = trackingtest.NewPoint
	newTrack           = trackingtest.NewTrack
	newStationaryTrack = trackingtest.NewStationaryTrack
)
