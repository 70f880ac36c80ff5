// Package pushlog records the notifications that the server sends, for GET /dev/push and for tests.
package pushlog

import (
	"context"
	"sync"

	"jornada/internal/push"
)

// maxMessageCount bounds the memory of a long-running development server.
const maxMessageCount = 10000

// Log holds the most recently sent messages.
type Log struct {
	mutex    sync.Mutex
	messages []push.Message
}

type loggingSender struct {
	log  *Log
	next push.Sender
}

// New returns an empty log.
func New() *Log {
	return &Log{}
}

// Wrap returns a sender that records each message that next accepts.
func (l *Log) Wrap(next push.Sender) push.Sender {
	return loggingSender{log: l, next: next}
}

// ListNotifications returns the recorded messages, oldest first.
func (l *Log) ListNotifications() []push.Message {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return append([]push.Message{}, l.messages...)
}

func (s loggingSender) SendMessage(ctx context.Context, message push.Message) error {
	if err := s.next.SendMessage(ctx, message); err != nil {
		return err
	}
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	s.log.messages = append(s.log.messages, message)
	if len(s.log.messages) > maxMessageCount {
		s.log.messages = s.log.messages[1:]
	}
	return nil
}
