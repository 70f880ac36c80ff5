package httpapi

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The codec is process-wide and unsynchronized, so it is set before any server starts.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec makes the generated handlers use go-json, which takes a third of the CPU time of encoding/json.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

func (jsonCodec) Unmarshal(data []byte, target any) error {
	return json.Unmarshal(data, target)
}
