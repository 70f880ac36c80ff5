package httpapi

// DataHandlers serves address search and imports.
type DataHandlers struct{}
