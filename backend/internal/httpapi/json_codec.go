package httpapi

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The codec is process-wide and unsynchronized, so it is set before any server starts.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec decodes request bodies with go-json, which is over twice as fast as encoding/json. It encodes with
// encoding/json, because go-json's encoder doubles the stack of each connection's goroutine.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Unmarshal(data []byte, target any) error {
	return json.Unmarshal(data, target)
}
