package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"jornada/api"
)

// CloseUnauthenticated is the WebSocket close code for a session or membership that is invalid or has ended.
const CloseUnauthenticated = 4401

const (
	maxClientMessageBytes = 4096
	tokenTimeout          = 10 * time.Second
	writeTimeout          = 10 * time.Second
	heartbeatInterval     = 25 * time.Second
	pongTimeout           = 2*heartbeatInterval + writeTimeout
)

var errHubStopped = errors.New("hub is not running")

// connection is one WebSocket client. Only the goroutine of serveEvents writes messages to socket.
type connection struct {
	socket       *websocket.Conn
	hub          *Hub
	authenticate AuthenticateFunc
	token        string
	subscriber   Subscriber
}

// serveEvents authenticates the client and sends it events. It returns the reason to close the connection.
func (c *connection) serveEvents(ctx context.Context) error {
	var err error
	if c.token, err = c.readToken(); err != nil {
		return err
	}
	if c.subscriber, err = c.loadSubscriber(ctx); err != nil {
		return err
	}
	select {
	case <-c.hub.started:
	case <-time.After(queryTimeout):
		return errHubStopped
	}
	queue := c.hub.addSubscription(c.subscriber)
	defer c.hub.removeSubscription(queue)

	readErrors := make(chan error, 1)
	go func() { readErrors <- c.readControlFrames() }()
	heartbeatTicker := time.NewTicker(heartbeatInterval)
	defer heartbeatTicker.Stop()

	err = c.requireSnapshot(ctx, queue)
	for err == nil {
		select {
		case message := <-queue.messages:
			err = c.writeMessage(websocket.TextMessage, message)
		case <-queue.eventsLost:
			err = c.requireSnapshot(ctx, queue)
		case <-heartbeatTicker.C:
			err = c.sendHeartbeat(ctx)
		case <-queue.revoked:
			err = ErrUnauthenticated
		case <-c.hub.stopped:
			err = errHubStopped
		case err = <-readErrors:
		}
	}
	return err
}

func (c *connection) readToken() (string, error) {
	c.socket.SetReadLimit(maxClientMessageBytes)
	if err := c.socket.SetReadDeadline(time.Now().Add(tokenTimeout)); err != nil {
		return "", err
	}
	_, message, err := c.socket.ReadMessage()
	if err != nil {
		return "", err
	}
	var session api.SessionToken
	if json.Unmarshal(message, &session) != nil {
		return "", ErrUnauthenticated
	}
	return session.Token, nil
}

// readControlFrames processes pongs and close frames, and discards messages, until the connection fails.
func (c *connection) readControlFrames() error {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
	return err
}

func (c *connection) loadSubscriber(ctx context.Context) (Subscriber, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	return c.authenticate(ctx, c.token)
}

// verifySession detects an ended session or membership whose event was lost.
func (c *connection) verifySession(ctx context.Context) error {
	current, err := c.loadSubscriber(ctx)
	if err == nil && current != c.subscriber {
		return ErrUnauthenticated
	}
	return err
}

// requireSnapshot tells the client to load a snapshot, which makes the queued messages obsolete.
func (c *connection) requireSnapshot(ctx context.Context, queue *subscription) error {
	for range len(queue.messages) {
		<-queue.messages
	}
	if err := c.verifySession(ctx); err != nil {
		return err
	}
	return c.writeChange(api.ChangeTypeSnapshotRequired)
}

// sendHeartbeat sends a ping for the server's timeout and a message for the client's, since JavaScript sees no pings.
func (c *connection) sendHeartbeat(ctx context.Context) error {
	if err := c.verifySession(ctx); err != nil {
		return err
	}
	if err := c.writeMessage(websocket.PingMessage, nil); err != nil {
		return err
	}
	return c.writeChange(api.ChangeTypeHeartbeat)
}

func (c *connection) writeChange(changeType api.ChangeType) error {
	message, err := json.Marshal(api.ChangeEvent{Type: changeType})
	if err != nil {
		return err
	}
	return c.writeMessage(websocket.TextMessage, message)
}

func (c *connection) writeMessage(messageType int, message []byte) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(messageType, message)
}

// closeSocket ignores write errors, because the client may be gone already.
func (c *connection) closeSocket(reason error) {
	code := websocket.CloseTryAgainLater
	switch {
	case errors.Is(reason, ErrUnauthenticated):
		code = CloseUnauthenticated
	case errors.Is(reason, errHubStopped):
		code = websocket.CloseGoingAway
	}
	_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = c.socket.Close()
}
