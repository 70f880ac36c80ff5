package tracking

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/clock"
	"jornada/internal/geo"
	"jornada/internal/shift"
)

const (
	maxBatchSize = 200
	maxAccuracyM = 100
)

// indexedPoint is a well-formed point with its index in the request.
type indexedPoint struct {
	api.LocationPoint
	index int
}

// validateBatch enforces the PointBatch schema. The OpenAPI validator skips this route, whose CPU time it would triple.
func validateBatch(batch *api.PointBatch) error {
	status := batch.DeviceStatus
	switch {
	case batch.ShiftID == uuid.Nil:
		return apperror.NewInvalid("shiftId", "shiftId is required")
	case batch.Points == nil:
		return apperror.NewInvalid("points", "points is required")
	case len(batch.Points) > maxBatchSize:
		return apperror.NewInvalid("points", "points must have at most %d items, got %d", maxBatchSize, len(batch.Points)).
			WithLimit(maxBatchSize)
	case status == nil:
		return nil
	case !status.Permission.Valid():
		return apperror.NewInvalid("deviceStatus.permission",
			"deviceStatus.permission must be always, whileInUse or denied, got %.40q", status.Permission)
	case status.BatteryPercent != nil && (*status.BatteryPercent < 0 || *status.BatteryPercent > 100):
		return apperror.NewInvalid("deviceStatus.batteryPercent",
			"deviceStatus.batteryPercent must be between 0 and 100, got %d", *status.BatteryPercent)
	default:
		return nil
	}
}

// parsePoints applies the rules that need no shift. It returns the remaining points in time order.
func parsePoints(inputs []api.PointInput, now time.Time) (points []indexedPoint, rejected []api.RejectedPoint) {
	points, rejected = make([]indexedPoint, 0, len(inputs)), []api.RejectedPoint{}
	for index, input := range inputs {
		if point, reason := parsePoint(input, now); reason == "" {
			points = append(points, indexedPoint{point, index})
		} else {
			rejected = append(rejected, api.RejectedPoint{Index: index, Reason: reason})
		}
	}
	slices.SortStableFunc(points, func(a, b indexedPoint) int { return a.RecordedAt.Compare(b.RecordedAt) })
	return points, rejected
}

// parsePoint returns an empty reason for a valid point.
func parsePoint(input api.PointInput, now time.Time) (api.LocationPoint, api.PointRejectionReason) {
	if input.RecordedAt == nil {
		return api.LocationPoint{}, api.PointRejectionReasonInvalidTime
	}
	recordedAt, err := time.Parse(time.RFC3339, *input.RecordedAt)
	switch {
	case err != nil:
		return api.LocationPoint{}, api.PointRejectionReasonInvalidTime
	case input.Lat == nil || input.Lon == nil || !isUsablePosition(geo.Point{Lat: *input.Lat, Lon: *input.Lon}):
		return api.LocationPoint{}, api.PointRejectionReasonInvalidCoordinates
	case input.AccuracyM == nil || *input.AccuracyM < 0 || *input.AccuracyM > maxAccuracyM:
		return api.LocationPoint{}, api.PointRejectionReasonInvalidAccuracy
	case recordedAt.After(now.Add(shift.MaxClockSkew)):
		return api.LocationPoint{}, api.PointRejectionReasonFutureTime
	}
	point := api.LocationPoint{
		RecordedAt: clock.Normalize(recordedAt), Lat: *input.Lat, Lon: *input.Lon, AccuracyM: *input.AccuracyM,
	}
	if input.SpeedMps != nil && *input.SpeedMps >= 0 {
		point.SpeedMps = input.SpeedMps
	}
	return point, ""
}

// isUsablePosition excludes 0,0, which receivers report when they have no fix.
func isUsablePosition(position geo.Point) bool {
	return position.IsValid() && position != geo.Point{}
}

// selectWorkedPoints separates the points recorded during the shift's worked time from the others.
func selectWorkedPoints(
	tracked *shift.Shift, points []indexedPoint,
) (worked []api.LocationPoint, rejected []api.RejectedPoint) {
	worked = make([]api.LocationPoint, 0, len(points))
	for _, point := range points {
		switch {
		case !tracked.Contains(point.RecordedAt) || tracked.IsTrackExpired:
			rejected = append(rejected, api.RejectedPoint{Index: point.index, Reason: api.PointRejectionReasonOutsideShift})
		case tracked.OverlapsBreak(point.RecordedAt, point.RecordedAt):
			rejected = append(rejected, api.RejectedPoint{Index: point.index, Reason: api.PointRejectionReasonDuringBreak})
		default:
			worked = append(worked, point.LocationPoint)
		}
	}
	return worked, rejected
}

// removeDuplicates keeps the first point of each RecordedAt that is not in stored. Both lists are in time order.
func removeDuplicates(points, stored []api.LocationPoint) []api.LocationPoint {
	points = slices.CompactFunc(points, func(a, b api.LocationPoint) bool { return a.RecordedAt.Equal(b.RecordedAt) })
	return slices.DeleteFunc(points, func(point api.LocationPoint) bool {
		_, isStored := slices.BinarySearchFunc(stored, point, shift.ComparePoints)
		return isStored
	})
}
