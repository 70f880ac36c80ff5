package demo

import (
	"cmp"
	"encoding/binary"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/geo"
	"jornada/internal/routing"
)

// situation is a moment of a workday that the demo shows when it starts.
type situation int

const (
	situationDriving situation = iota
	situationAtStop
	situationOnBreak
	situationAtRisk
	situationLate
	situationStale
)

const (
	stopCount            = 12
	stopCountBeforeBreak = 7
	delayProbability     = 0.3
	outageProbability    = 0.12
	failureProbability   = 0.04
	outageDuration       = 22 * time.Minute
	// situationStopIndex is the stop around which the situations occur, so that some stops are done by then.
	situationStopIndex = 3
)

// delayMinutes holds the lateness of consecutive stops on a day on which the worker falls behind and recovers.
var delayMinutes = []int{2, 9, 18, 24, 8}

// workday is everything that a worker does in one shift: a round trip from the depot, with one break.
// Its times are offsets from the start. It depends only on shiftID, so a restarted simulator can continue a shift.
type workday struct {
	shiftID              uuid.UUID
	points               []trackPoint
	visits               []visit
	breakStart, breakEnd time.Duration
	// outageStart is the time at which the battery runs out, or 0.
	outageStart time.Duration
	duration    time.Duration
	situations  map[situation]time.Duration
}

type visit struct {
	site                          *site
	departure, arrival, done, due time.Duration
	instructions                  string
	// failure is nil for a successful delivery.
	failure *api.StopFailure
}

// findWorkday generates workdays after the shift previousID, and returns the one that best fits expected.
func (c *city) findWorkday(previousID uuid.UUID, expected opening) *workday {
	const candidateCount = 12
	var candidates []*workday
	for day := c.generateNextWorkday(previousID); len(candidates) < candidateCount; day = c.generateNextWorkday(day.shiftID) {
		if _, occurs := day.situations[expected.situation]; occurs {
			candidates = append(candidates, day)
		}
	}
	measureDistance := func(day *workday) float64 {
		return geo.DistanceM(day.getLastPosition(day.situations[expected.situation]), expected.position)
	}
	return slices.MinFunc(candidates, func(left, right *workday) int {
		return cmp.Compare(measureDistance(left), measureDistance(right))
	})
}

func (c *city) generateNextWorkday(previousID uuid.UUID) *workday {
	return c.generateWorkday(uuid.NewSHA1(previousID, nil))
}

func (c *city) generateWorkday(shiftID uuid.UUID) *workday {
	random := rand.New(rand.NewPCG(binary.BigEndian.Uint64(shiftID[:8]), binary.BigEndian.Uint64(shiftID[8:])))
	customers := c.drawRound(random)
	speedMps := 4.5 + random.Float64()

	day := &workday{shiftID: shiftID}
	recorder := &trackRecorder{streets: c.streets, site: c.depot}
	recorder.parkFor(drawMinutes(random, 15, 25))
	for index, customer := range customers {
		if index == stopCountBeforeBreak {
			day.breakStart = recorder.offset + time.Second
			day.breakEnd = day.breakStart + drawMinutes(random, 30, 45)
			recorder.offset = day.breakEnd
		}
		day.visits = append(day.visits, visitCustomer(recorder, customer, speedMps, random))
	}
	recorder.driveTo(c.depot, speedMps)
	recorder.parkFor(drawMinutes(random, 10, 20))
	day.points, day.duration = recorder.points, recorder.offset+time.Second

	day.situations = map[situation]time.Duration{
		situationDriving: day.visits[stopCountBeforeBreak+1].departure + time.Minute,
		situationAtStop:  day.visits[situationStopIndex].done - 2*time.Minute,
		situationOnBreak: day.breakEnd - 8*time.Minute,
	}
	if random.Float64() < delayProbability {
		day.addDelay()
	} else if random.Float64() < outageProbability {
		day.addOutage()
	}
	return day
}

// drawRound returns a random selection of customers in the order of their visits.
func (c *city) drawRound(random *rand.Rand) []*site {
	customers := slices.Clone(c.customers)
	random.Shuffle(len(customers), func(left, right int) {
		customers[left], customers[right] = customers[right], customers[left]
	})
	customers = c.orderRound(customers[:stopCount])
	if random.IntN(2) == 0 {
		slices.Reverse(customers)
	}
	return customers
}

func visitCustomer(recorder *trackRecorder, customer *site, speedMps float64, random *rand.Rand) visit {
	current := visit{site: customer, departure: recorder.offset}
	recorder.driveTo(customer, speedMps)
	current.arrival = recorder.offset
	recorder.parkFor(drawMinutes(random, 4, 8))
	current.done, current.due = recorder.offset, current.arrival+5*time.Minute
	current.instructions = sampleInstructions[random.IntN(len(sampleInstructions))]
	if random.Float64() < failureProbability {
		current.failure = &sampleFailures[random.IntN(len(sampleFailures))]
	}
	return current
}

// orderRound returns customers in the order of the shortest round trip from the depot.
func (c *city) orderRound(customers []*site) []*site {
	route := routing.Route{Origin: &c.depot.zone.Center, Destination: &c.depot.zone.Center}
	for _, customer := range customers {
		route.Stops = append(route.Stops, routing.Stop{Position: customer.zone.Center})
	}
	ordered := make([]*site, len(customers))
	for index, stopIndex := range routing.OptimizeOrder(route) {
		ordered[index] = customers[stopIndex]
	}
	return ordered
}

func (d *workday) addDelay() {
	delayedVisits := d.visits[situationStopIndex-1:]
	for index, minutes := range delayMinutes {
		delayedVisits[index].due = delayedVisits[index].arrival - time.Duration(minutes)*time.Minute
	}
	for index := len(d.visits) - 2; index >= 0; index-- {
		d.visits[index].due = min(d.visits[index].due, d.visits[index+1].due-dueTimeResolution)
	}
	mostDelayed := delayedVisits[slices.Index(delayMinutes, slices.Max(delayMinutes))]
	d.situations = map[situation]time.Duration{
		situationAtRisk: delayedVisits[0].departure + 30*time.Second,
		situationLate:   max(mostDelayed.departure+30*time.Second, mostDelayed.due+15*time.Minute),
	}
}

func (d *workday) addOutage() {
	d.outageStart = d.visits[situationStopIndex].departure + time.Minute
	d.points = slices.DeleteFunc(d.points, func(point trackPoint) bool { return d.isDuringOutage(point.offset) })
	for index := range d.visits {
		if d.isDuringOutage(d.visits[index].done) {
			d.visits[index].done = d.outageStart + outageDuration
		}
	}
	d.situations = map[situation]time.Duration{situationStale: d.outageStart + 9*time.Minute}
}

func (d *workday) isDuringOutage(offset time.Duration) bool {
	return offset > d.outageStart && offset < d.outageStart+outageDuration
}

func (d *workday) getLastPosition(offset time.Duration) geo.Point {
	nextIndex := slices.IndexFunc(d.points, func(point trackPoint) bool { return point.offset > offset })
	return d.points[nextIndex-1].position
}

func (d *workday) getBatteryPercent(offset time.Duration) int {
	const timePerPercent = 5 * time.Minute
	if offset <= d.outageStart {
		return 3 + int((d.outageStart-offset)/timePerPercent)
	}
	return 96 - int(offset/timePerPercent)
}

func drawMinutes(random *rand.Rand, minMinutes, maxMinutes int) time.Duration {
	return time.Duration(minMinutes+random.IntN(maxMinutes-minMinutes+1)) * time.Minute
}
