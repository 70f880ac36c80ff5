// Package faults holds only tests. They run a fleet's workday while a process, a connection or a dependency fails, and
// compare the points that the server acknowledged, and the alerts that they imply, with the stored ones.
package faults
