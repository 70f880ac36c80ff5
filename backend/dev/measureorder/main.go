// Command measureorder runs the best-order search on the TSPLIB instances att48 and eil51, as round trips with no
// due times, and prints each result's gap to the published optimum.
//
// Usage: go run ./dev/measureorder DIRECTORY
package main

import (
	"fmt"
	"log"
	"math"
	"os"
	"path/filepath"
	"strings"
	"time"

	"jornada/internal/routing"
)

type city struct{ x, y float64 }

type instance struct {
	name    string
	optimum int
	// roundDistance converts a Euclidean distance as the instance's EDGE_WEIGHT_TYPE prescribes.
	roundDistance func(distance float64) float64
}

var instances = []instance{
	{"att48", 10628, func(distance float64) float64 { return math.Ceil(distance / math.Sqrt(10)) }},
	{"eil51", 426, math.Round},
}

func main() {
	log.SetFlags(0)
	if len(os.Args) != 2 {
		log.Fatal("usage: measureorder DIRECTORY, which holds att48.tsp and eil51.tsp")
	}
	for _, instance := range instances {
		cities, err := readCities(filepath.Join(os.Args[1], instance.name+".tsp"))
		if err != nil {
			log.Fatal(err)
		}
		startedAt := time.Now()
		length := findTourLength(instance, cities)
		gapPercent := 100 * float64(length-instance.optimum) / float64(instance.optimum)
		fmt.Printf("%s: length %d, optimum %d, gap %.2f%%, %d ms\n",
			instance.name, length, instance.optimum, gapPercent, time.Since(startedAt).Milliseconds())
	}
}

func readCities(path string) ([]city, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var cities []city
	for line := range strings.Lines(string(content)) {
		var number int
		var parsed city
		if _, err := fmt.Sscan(line, &number, &parsed.x, &parsed.y); err == nil {
			cities = append(cities, parsed)
		}
	}
	if len(cities) == 0 {
		return nil, fmt.Errorf("%s has no node coordinates", path)
	}
	return cities, nil
}

func findTourLength(instance instance, cities []city) int {
	// The last node wraps around to the first city, which closes the tour.
	measureEdge := func(fromNode, toNode int) routing.Edge {
		from, to := cities[fromNode%len(cities)], cities[toNode%len(cities)]
		return routing.Edge{Distance: int(instance.roundDistance(math.Hypot(from.x-to.x, from.y-to.y)))}
	}
	path := routing.NewProblem(len(cities)-1, measureEdge).FindBestPath()
	length := 0
	for index := range len(path) - 1 {
		length += measureEdge(path[index], path[index+1]).Distance
	}
	return length
}
