package servertest

import "sync"

// CountStatuses calls send from requestCount goroutines at once, and returns how many responses had each status.
func CountStatuses(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()

	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
