package tracking

import (
	"cmp"
	"context"
	"slices"

	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/shift"
)

// newPoints are the points of an upload that are not stored yet, in time order.
type newPoints struct {
	// earlier precede the shift's last point, and later follow it.
	earlier, later []api.LocationPoint
	// storedTrack is read only if there are earlier points.
	storedTrack []api.LocationPoint
}

// applyUpload is the pipeline of one upload. It reads from tx only for a shift that was auto-ended and for points that
// are repeated or out of order.
func applyUpload(
	ctx context.Context, tx pgx.Tx, changes *changeSet, current *loadedUpload,
) (*api.PointBatchResult, error) {
	now, tracked := changes.now, current.shift
	if err := shift.LoadNextStart(ctx, tx, tracked); err != nil {
		return nil, err
	}
	previous := *tracked

	isReopened := reopenForBacklog(tracked, current.points)
	worked, rejected := selectWorkedPoints(tracked, current.points)
	workedCount := len(worked)
	added, err := findNewPoints(ctx, tx, tracked, worked)
	if err != nil {
		return nil, err
	}
	detector := newArrivalDetector(tracked.Visits, current.alertPlaces, current.stops, current.caller.Location)
	extendTrack(tracked, detector, added)
	tracked.RecordUpload(current.deviceStatus, workedCount > 0, now)
	if isReopened {
		tracked.EnforceEndLimit(now)
	}

	accepted := slices.Concat(added.earlier, added.later)
	changes.updateShift(tracked, previous.EndedAt)
	changes.points = append(changes.points, shift.PointGroup{Key: tracked.Key, Points: accepted})
	changes.addArrivals(tracked, detector)
	changes.reportUpload(current, &previous, len(accepted))

	rejected = append(slices.Clone(current.rejected), rejected...)
	slices.SortFunc(rejected, func(a, b api.RejectedPoint) int { return cmp.Compare(a.Index, b.Index) })
	return &api.PointBatchResult{
		AcceptedCount:  len(accepted),
		DuplicateCount: workedCount - len(accepted),
		RejectedPoints: rejected,
		Shift:          tracked.ToAPI(now),
		ServerTime:     now,
	}, nil
}

// reopenForBacklog offers the first point after the end of an ended shift to Reopen.
func reopenForBacklog(tracked *shift.Shift, points []indexedPoint) bool {
	if tracked.IsActive() || tracked.IsTrackExpired || tracked.GetOpenBreak() != nil {
		return false
	}
	index := slices.IndexFunc(points, func(point indexedPoint) bool { return point.RecordedAt.After(*tracked.EndedAt) })
	return index >= 0 && tracked.Reopen(points[index].RecordedAt)
}

// findNewPoints removes the duplicates from points, which are in time order. A repeated upload reads only the stored
// points of its own interval.
func findNewPoints(ctx context.Context, tx pgx.Tx, tracked *shift.Shift, points []api.LocationPoint) (newPoints, error) {
	if len(points) == 0 || tracked.LastPoint == nil || points[0].RecordedAt.After(tracked.LastPoint.RecordedAt) {
		return newPoints{later: removeDuplicates(points, nil)}, nil
	}
	stored, err := shift.ListPoints(ctx, tx, tracked.Key, points[0].RecordedAt, points[len(points)-1].RecordedAt)
	if err != nil {
		return newPoints{}, err
	}
	points = removeDuplicates(points, stored)
	earlierCount, _ := slices.BinarySearchFunc(points, *tracked.LastPoint, shift.ComparePoints)
	added := newPoints{earlier: points[:earlierCount], later: points[earlierCount:]}
	if earlierCount > 0 {
		added.storedTrack, err = shift.ListTrack(ctx, tx, tracked)
	}
	return added, err
}

// extendTrack updates the shift's distance, last point and visits.
func extendTrack(tracked *shift.Shift, detector *arrivalDetector, added newPoints) {
	if len(added.earlier) > 0 {
		mergedTrack := slices.Concat(added.storedTrack, added.earlier)
		slices.SortFunc(mergedTrack, shift.ComparePoints)
		tracked.SetTrack(mergedTrack)
		detector.insertPoints(added.earlier, added.storedTrack, mergedTrack)
	}
	tracked.AppendPoints(added.later)
	detector.appendPoints(added.later)
	tracked.Visits = detector.listVisits()
}
