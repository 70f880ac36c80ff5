package demo

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"slices"

	"jornada/internal/geo"
)

const (
	mainRoadCostFactor = 0.7
	// Driving through a zone would count as an arrival, so paths go around the zones between their ends.
	zoneCostFactor = 30
)

//go:embed streets.gen.json
var streetsJSON []byte

// streetMap is a graph of central Montevideo. It ignores one-way restrictions.
type streetMap struct {
	positions []geo.Point
	edges     [][]streetEdge
}

type streetEdge struct {
	node int
	cost float64
}

// pathTree holds the cheapest path from every node to one destination.
type pathTree struct {
	// nextNodes is -1 at the destination and at nodes that do not reach it.
	nextNodes []int
}

func loadStreetMap(zones []geo.Circle) (*streetMap, error) {
	var streets []struct {
		IsMainRoad bool         `json:"isMainRoad"`
		Positions  [][2]float64 `json:"positions"`
	}
	if err := json.Unmarshal(streetsJSON, &streets); err != nil {
		return nil, fmt.Errorf("decode streets.gen.json: %w", err)
	}

	graph := &streetMap{}
	nodesByPosition := map[[2]float64]int{}
	for _, street := range streets {
		for index, position := range street.Positions {
			if _, exists := nodesByPosition[position]; !exists {
				nodesByPosition[position] = len(graph.positions)
				graph.positions = append(graph.positions, geo.Point{Lat: position[1], Lon: position[0]})
				graph.edges = append(graph.edges, nil)
			}
			if index > 0 {
				previousNode := nodesByPosition[street.Positions[index-1]]
				graph.connectNodes(previousNode, nodesByPosition[position], street.IsMainRoad, zones)
			}
		}
	}
	return graph, nil
}

func (m *streetMap) connectNodes(from, to int, isMainRoad bool, zones []geo.Circle) {
	start, end := m.positions[from], m.positions[to]
	lengthM := geo.DistanceM(start, end)
	middle := interpolatePosition(start, end, 0.5)
	cost := lengthM
	if isMainRoad {
		cost *= mainRoadCostFactor
	}
	canTouchZone := func(zone geo.Circle) bool { return geo.DistanceM(zone.Center, middle) < zone.RadiusM+lengthM/2 }
	if slices.ContainsFunc(zones, canTouchZone) {
		cost *= zoneCostFactor
	}
	m.edges[from] = append(m.edges[from], streetEdge{to, cost})
	m.edges[to] = append(m.edges[to], streetEdge{from, cost})
}

// findNearestIntersection skips the other nodes, since some of them are on fragments that connect to nothing.
func (m *streetMap) findNearestIntersection(position geo.Point) int {
	nearestNode, nearestDistanceM := 0, math.Inf(1)
	for node, nodePosition := range m.positions {
		if distanceM := geo.DistanceM(position, nodePosition); len(m.edges[node]) > 2 && distanceM < nearestDistanceM {
			nearestNode, nearestDistanceM = node, distanceM
		}
	}
	return nearestNode
}

// buildPathTree runs the queue-based Bellman-Ford algorithm.
func (m *streetMap) buildPathTree(destination int) pathTree {
	tree := pathTree{nextNodes: slices.Repeat([]int{-1}, len(m.positions))}
	costs := slices.Repeat([]float64{math.Inf(1)}, len(m.positions))
	costs[destination] = 0
	isQueued := make([]bool, len(m.positions))
	for queue := []int{destination}; len(queue) > 0; queue = queue[1:] {
		node := queue[0]
		isQueued[node] = false
		for _, edge := range m.edges[node] {
			if cost := costs[node] + edge.cost; cost < costs[edge.node] {
				costs[edge.node], tree.nextNodes[edge.node] = cost, node
				if !isQueued[edge.node] {
					queue, isQueued[edge.node] = append(queue, edge.node), true
				}
			}
		}
	}
	return tree
}

// listPath returns the positions after origin on the way to the tree's destination.
func (m *streetMap) listPath(origin int, tree pathTree) []geo.Point {
	var path []geo.Point
	for node := tree.nextNodes[origin]; node >= 0; node = tree.nextNodes[node] {
		path = append(path, m.positions[node])
	}
	return path
}

func interpolatePosition(from, to geo.Point, fraction float64) geo.Point {
	return geo.Point{Lat: from.Lat + (to.Lat-from.Lat)*fraction, Lon: from.Lon + (to.Lon-from.Lon)*fraction}
}
