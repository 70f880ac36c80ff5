// Command measurearrivals fits the arrival estimator to the first 16 weeks of recorded courier routes and prints its
// median error on the remaining weeks. A sample is the time between the arrivals at two consecutive stops that are
// not depots and not at the same position.
//
// Usage: go run ./dev/measurearrivals courier_routes.csv
package main

import (
	"cmp"
	"encoding/csv"
	"fmt"
	"log"
	"os"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"jornada/internal/routing"
)

const trainingWeekCount = 16

var columnNames = []string{
	"route_id", "actual_index", "address_id", "week_index", "is_depot", "arrived_min", "actual_leg_km",
}

// visit is one row of the file, by column name.
type visit map[string]float64

func main() {
	log.SetFlags(0)
	if len(os.Args) != 2 {
		log.Fatal("usage: measurearrivals FILE, a CSV file with the columns ", strings.Join(columnNames, ", "))
	}
	visits, err := readVisits(os.Args[1])
	if err != nil {
		log.Fatal(err)
	}
	trainingLegs, testLegs := splitLegs(visits)
	if len(testLegs) == 0 {
		log.Fatalf("the file has no leg with week_index of at least %d", trainingWeekCount)
	}

	fmt.Printf("legs: %d fitted, %d scored\n", len(trainingLegs), len(testLegs))
	printMedianError("25 km/h and 5 min a stop", testLegs, func(_ uuid.UUID, distanceM float64) time.Duration {
		return 5*time.Minute + time.Duration(distanceM/25_000*float64(time.Hour))
	})
	printMedianError("defaults of a new company", testLegs, routing.NewDefaultEstimator().EstimateLegDuration)
	printMedianError("fitted", testLegs, routing.FitEstimator(trainingLegs).EstimateLegDuration)
}

func readVisits(path string) ([]visit, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	records, err := csv.NewReader(strings.NewReader(string(content))).ReadAll()
	if err != nil {
		return nil, err
	}
	var visits []visit
	for rowIndex := 1; rowIndex < len(records); rowIndex++ {
		row := visit{}
		for _, name := range columnNames {
			columnIndex := slices.Index(records[0], name)
			if columnIndex < 0 {
				return nil, fmt.Errorf("%s has no column %s", path, name)
			}
			if row[name], err = strconv.ParseFloat(records[rowIndex][columnIndex], 64); err != nil {
				return nil, fmt.Errorf("row %d, column %s: %w", rowIndex+1, name, err)
			}
		}
		visits = append(visits, row)
	}
	return visits, nil
}

func splitLegs(visits []visit) (trainingLegs, testLegs []routing.Leg) {
	slices.SortFunc(visits, func(left, right visit) int {
		return cmp.Or(
			cmp.Compare(left["route_id"], right["route_id"]),
			cmp.Compare(left["actual_index"], right["actual_index"]),
		)
	})
	for index := 1; index < len(visits); index++ {
		from, to := visits[index-1], visits[index]
		if from["route_id"] != to["route_id"] || from["is_depot"] == 1 || to["is_depot"] == 1 || to["actual_leg_km"] == 0 {
			continue
		}
		leg := routing.Leg{
			OriginPlaceID: uuid.NewSHA1(uuid.Nil, fmt.Append(nil, from["address_id"])),
			DistanceM:     to["actual_leg_km"] * 1000,
			Duration:      time.Duration((to["arrived_min"] - from["arrived_min"]) * float64(time.Minute)),
		}
		if from["week_index"] < trainingWeekCount {
			trainingLegs = append(trainingLegs, leg)
		} else {
			testLegs = append(testLegs, leg)
		}
	}
	return trainingLegs, testLegs
}

func printMedianError(label string, legs []routing.Leg, estimateDuration func(uuid.UUID, float64) time.Duration) {
	absoluteErrors := make([]time.Duration, len(legs))
	for index, leg := range legs {
		absoluteErrors[index] = (estimateDuration(leg.OriginPlaceID, leg.DistanceM) - leg.Duration).Abs()
	}
	fmt.Printf("median error, %s: %.2f min\n", label, routing.ComputeMedian(absoluteErrors).Minutes())
}
