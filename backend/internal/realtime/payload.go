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

// encodePayloads packs events, in order and one a line, into as few NOTIFY payloads as possible.
func encodePayloads(events []Event) ([]string, error) {
	var payloads []string
	payload := make([]byte, 0, maxPayloadBytes)
	for _, event := range events {
		line, err := encodeLine(event)
		if err != nil {
			return nil, err
		}
		if len(payload)+len(line) > maxPayloadBytes {
			payloads, payload = append(payloads, string(payload)), payload[:0]
		}
		payload = append(payload, line...)
	}
	return append(payloads, string(payload)), nil
}

// encodeLine returns the topics, a tab and the JSON message, so that a replica can route the line without parsing JSON.
func encodeLine(event Event) (line string, err error) {
	var message []byte
	if event.message != nil {
		if message, err = json.Marshal(event.message); err != nil {
			return "", fmt.Errorf("encode %T: %w", event.message, err)
		}
	}
	return strings.Join(event.topics, " ") + "\t" + string(message) + "\n", nil
}

// decodeLine returns an empty message for an event that has none.
func decodeLine(line string) (topics []topic, message []byte) {
	topicList, encodedMessage, _ := strings.Cut(strings.TrimSuffix(line, "\n"), "\t")
	return strings.Fields(topicList), []byte(encodedMessage)
}
