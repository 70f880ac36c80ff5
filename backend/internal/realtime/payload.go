package realtime

import (
	"encoding/json"
	"fmt"
	"strings"
)

const (
	channelName = "jornada_events"
	// maxPayloadBytes is PostgreSQL's limit for a NOTIFY payload.
	maxPayloadBytes = 7999
)

// envelope is an Event in a NOTIFY payload, which holds one envelope a line.
type envelope[Message any] struct {
	Topics  []topic `json:"topics"`
	Message Message `json:"message,omitempty"`
}

// encodePayloads packs events, in order, into as few payloads as possible.
func encodePayloads(events []Event) ([]string, error) {
	var payloads []string
	var payload strings.Builder
	for _, event := range events {
		line, err := json.Marshal(envelope[any]{event.topics, event.message})
		if err != nil {
			return nil, fmt.Errorf("encode %T: %w", event.message, err)
		}
		if payload.Len()+len(line)+1 > maxPayloadBytes {
			payloads = append(payloads, payload.String())
			payload.Reset()
		}
		payload.Write(line)
		payload.WriteByte('\n')
	}
	return append(payloads, payload.String()), nil
}

// decodePayload leaves each message encoded, because it is forwarded to clients unchanged.
func decodePayload(payload string) ([]envelope[json.RawMessage], error) {
	var envelopes []envelope[json.RawMessage]
	for line := range strings.Lines(payload) {
		var decoded envelope[json.RawMessage]
		if err := json.Unmarshal([]byte(line), &decoded); err != nil {
			return nil, fmt.Errorf("decode a payload of channel %s: %w", channelName, err)
		}
		envelopes = append(envelopes, decoded)
	}
	return envelopes, nil
}
