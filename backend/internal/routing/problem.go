package routing

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
)

const (
	noDeadline = math.MaxInt32

	restartsPerNode = 20
	// maxStepCount bounds a search by its work instead of by a timer, so that the result is deterministic.
	maxStepCount = 5_000_000
	// maxShuffledNodeCount is the length of the section that a restart randomises.
	maxShuffledNodeCount = 8
	randomSeed           = 1
)

// Edge is the cost of going from one node to another.
type Edge struct {
	// Distance must be the same in both directions.
	Distance int
	// Seconds runs from the arrival at the first node to the arrival at the second.
	Seconds int
}

// Problem asks for a path from node 0 to node stopCount+1 through every node between them.
// Its costs are integers, so that comparisons are exact.
type Problem struct {
	edges [][]Edge
	// deadlines holds each node's due time in seconds after the start.
	deadlines []int
}

// NewProblem returns a problem with no deadlines.
func NewProblem(stopCount int, measure func(from, to int) Edge) Problem {
	nodeCount := stopCount + 2
	problem := Problem{edges: make([][]Edge, nodeCount), deadlines: slices.Repeat([]int{noDeadline}, nodeCount)}
	for from := range nodeCount {
		problem.edges[from] = make([]Edge, nodeCount)
		for to := range nodeCount {
			problem.edges[from][to] = measure(from, to)
		}
	}
	return problem
}

// FindBestPath returns all nodes in the order with the least lateness, and then the least distance, that iterated
// local search finds. It starts from the numeric order, from the deadline order, and from perturbations of the best.
func (p Problem) FindBestPath() []int {
	bestPath := make([]int, len(p.edges))
	for node := range bestPath {
		bestPath[node] = node
	}
	if len(getStopNodes(bestPath)) < 2 {
		return bestPath
	}

	search := newLocalSearch(p)
	bestCost := search.improvePath(bestPath)
	random := rand.New(rand.NewPCG(randomSeed, randomSeed))
	for restart := 0; restart < restartsPerNode*len(bestPath) && search.stepCount < maxStepCount; restart++ {
		path := slices.Clone(bestPath)
		if restart == 0 {
			slices.SortStableFunc(getStopNodes(path), func(left, right int) int {
				return cmp.Compare(p.deadlines[left], p.deadlines[right])
			})
		} else {
			perturbNodes(getStopNodes(path), random)
		}
		if cost := search.improvePath(path); cost.isLessThan(bestCost) {
			bestPath, bestCost = path, cost
		}
	}
	return bestPath
}

func getStopNodes(path []int) []int {
	return path[1 : len(path)-1]
}

// perturbNodes exchanges two adjacent sections (the double-bridge move) and shuffles a short one.
func perturbNodes(nodes []int, random *rand.Rand) {
	cuts := random.Perm(len(nodes) + 1)[:3]
	slices.Sort(cuts)
	rotateNodes(nodes[cuts[0]:cuts[2]], cuts[1]-cuts[0])

	length := 1 + random.IntN(min(len(nodes), maxShuffledNodeCount))
	section := nodes[random.IntN(len(nodes)-length+1):][:length]
	random.Shuffle(length, func(left, right int) { section[left], section[right] = section[right], section[left] })
}

// rotateNodes moves the first count nodes to the end.
func rotateNodes(nodes []int, count int) {
	slices.Reverse(nodes[:count])
	slices.Reverse(nodes[count:])
	slices.Reverse(nodes)
}
