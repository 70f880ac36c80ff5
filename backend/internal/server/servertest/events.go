package servertest

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"jornada/api"
)

const eventTimeout = 30 * time.Second

// EventStream is a client of GET /events. Its methods stop the test if the awaited message does not arrive.
type EventStream struct {
	t      testing.TB
	socket *websocket.Conn
}

// DialEvents opens a WebSocket and sends the client's token.
func (c *Client) DialEvents() *EventStream {
	t := c.Server.T
	t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), c.Server.EventsURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.WriteJSON(api.SessionToken{Token: c.Token}))
	return &EventStream{t: t, socket: socket}
}

// SubscribeEvents returns a stream that receives every event from now on.
func (c *Client) SubscribeEvents() *EventStream {
	c.Server.T.Helper()
	stream := c.DialEvents()
	stream.WaitForChange(api.ChangeTypeSnapshotRequired)
	return stream
}

// ReadChange returns the next event. A position event has only its type and membershipId.
func (s *EventStream) ReadChange() api.ChangeEvent {
	s.t.Helper()
	var event api.ChangeEvent
	s.resetDeadline()
	s.readEvent(&event)
	return event
}

// WaitForChange skips events until one has changeType.
func (s *EventStream) WaitForChange(changeType api.ChangeType) api.ChangeEvent {
	s.t.Helper()
	s.resetDeadline()
	for {
		var event api.ChangeEvent
		if s.readEvent(&event); event.Type == changeType {
			return event
		}
	}
}

// WaitForPosition skips events until a position event arrives.
func (s *EventStream) WaitForPosition() api.PositionEvent {
	s.t.Helper()
	s.resetDeadline()
	for {
		var event api.PositionEvent
		if s.readEvent(&event); event.Type == api.PositionEventTypePosition {
			return event
		}
	}
}

// WaitForClose skips events until the server closes the connection, and returns the close code.
func (s *EventStream) WaitForClose() int {
	s.t.Helper()
	s.resetDeadline()
	var err error
	for err == nil {
		_, _, err = s.socket.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}

// resetDeadline runs once for each wait. A deadline for each message would never pass, because heartbeats keep arriving.
func (s *EventStream) resetDeadline() {
	s.t.Helper()
	require.NoError(s.t, s.socket.SetReadDeadline(time.Now().Add(eventTimeout)))
}

func (s *EventStream) readEvent(event any) {
	s.t.Helper()
	_, message, err := s.socket.ReadMessage()
	require.NoError(s.t, err)
	require.NoError(s.t, json.Unmarshal(message, event))
}
