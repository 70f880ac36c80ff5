package routing

import "slices"

// maxRelocatedNodeCount is the length of the longest section that an Or-opt move relocates.
const maxRelocatedNodeCount = 3

// pathCost is the running total of a path at one of its nodes.
type pathCost struct {
	lateSeconds    int
	distance       int
	elapsedSeconds int
}

func (c pathCost) isLessThan(other pathCost) bool {
	if c.lateSeconds != other.lateSeconds {
		return c.lateSeconds < other.lateSeconds
	}
	return c.distance < other.distance
}

// localSearch improves a path with 2-opt moves, which reverse a section, and Or-opt moves, which rotate one.
type localSearch struct {
	Problem

	path []int
	// costs holds the running total at each index of path.
	costs []pathCost
	// section is the buffer for the nodes that a move reorders.
	section   []int
	stepCount int
}

func newLocalSearch(problem Problem) *localSearch {
	return &localSearch{Problem: problem, costs: make([]pathCost, len(problem.edges))}
}

// improvePath changes path until no move improves it, and returns its cost.
func (s *localSearch) improvePath(path []int) pathCost {
	s.path = path
	s.updateCosts(1)
	for {
		costBefore := s.getTotalCost()
		for start := 1; start < len(path); start++ {
			for end := start + 2; end < len(path); end++ {
				s.tryReversal(start, end)
				for count := 1; count <= maxRelocatedNodeCount && 2*count <= end-start; count++ {
					s.tryRotation(start, start+count, end)
					s.tryRotation(start, end-count, end)
				}
			}
		}
		if s.getTotalCost() == costBefore {
			return costBefore
		}
	}
}

// tryReversal reverses path[start:end] if that lowers the cost.
func (s *localSearch) tryReversal(start, end int) {
	addedDistance := s.getDistance(start-1, end-1) + s.getDistance(start, end) -
		s.getDistance(start-1, start) - s.getDistance(end-1, end)
	if s.canImprove(start, addedDistance) {
		s.section = append(s.section[:0], s.path[start:end]...)
		slices.Reverse(s.section)
		s.trySection(start, addedDistance)
	}
}

// tryRotation exchanges path[start:middle] and path[middle:end] if that lowers the cost.
func (s *localSearch) tryRotation(start, middle, end int) {
	addedDistance := s.getDistance(start-1, middle) + s.getDistance(end-1, start) + s.getDistance(middle-1, end) -
		s.getDistance(start-1, start) - s.getDistance(middle-1, middle) - s.getDistance(end-1, end)
	if s.canImprove(start, addedDistance) {
		s.section = append(append(s.section[:0], s.path[middle:end]...), s.path[start:middle]...)
		s.trySection(start, addedDistance)
	}
}

// canImprove rules out in constant time a move that saves no distance and affects no late node.
func (s *localSearch) canImprove(start, addedDistance int) bool {
	s.stepCount++
	return addedDistance < 0 || s.costs[start-1].lateSeconds < s.getTotalCost().lateSeconds
}

// trySection writes section over path from start if that lowers the cost.
func (s *localSearch) trySection(start, addedDistance int) {
	maxLateSeconds := s.getTotalCost().lateSeconds
	if addedDistance >= 0 {
		maxLateSeconds--
	}
	if s.isLatenessWithin(start, maxLateSeconds) {
		copy(s.path[start:], s.section)
		s.updateCosts(start)
	}
}

// isLatenessWithin reports whether the path with section at start is late by at most maxLateSeconds.
func (s *localSearch) isLatenessWithin(start, maxLateSeconds int) bool {
	cost, previousNode := s.costs[start-1], s.path[start-1]
	for _, node := range s.section {
		cost, previousNode = s.addEdge(cost, previousNode, node), node
		if cost.lateSeconds > maxLateSeconds {
			return false
		}
	}
	for index := start + len(s.section); index < len(s.path); index++ {
		cost, previousNode = s.addEdge(cost, previousNode, s.path[index]), s.path[index]
		minLateSeconds := cost.lateSeconds
		if cost.elapsedSeconds >= s.costs[index].elapsedSeconds {
			// The remaining nodes are reached no earlier than before, so they are at least as late.
			minLateSeconds += s.getTotalCost().lateSeconds - s.costs[index].lateSeconds
		}
		if minLateSeconds > maxLateSeconds {
			return false
		}
	}
	return true
}

func (s *localSearch) updateCosts(start int) {
	for index := start; index < len(s.path); index++ {
		s.costs[index] = s.addEdge(s.costs[index-1], s.path[index-1], s.path[index])
	}
}

func (s *localSearch) addEdge(cost pathCost, fromNode, toNode int) pathCost {
	s.stepCount++
	edge := s.edges[fromNode][toNode]
	cost.distance += edge.Distance
	cost.elapsedSeconds += edge.Seconds
	cost.lateSeconds += max(0, cost.elapsedSeconds-s.deadlines[toNode])
	return cost
}

func (s *localSearch) getDistance(fromIndex, toIndex int) int {
	return s.edges[s.path[fromIndex]][s.path[toIndex]].Distance
}

func (s *localSearch) getTotalCost() pathCost {
	return s.costs[len(s.costs)-1]
}
