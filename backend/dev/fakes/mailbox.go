package fakes

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"sync"

	"jornada/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox is a mail.Sender that keeps messages in memory. Its zero value is ready to use.
type Mailbox struct {
	// OnMessage, if set, is called with each stored message.
	OnMessage func(message mail.Message)

	mutex               sync.Mutex
	messagesByRecipient map[string][]mail.Message
	sendError           error
}

// SendMessage implements mail.Sender.
func (m *Mailbox) SendMessage(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError != nil {
		return m.sendError
	}
	if m.messagesByRecipient == nil {
		m.messagesByRecipient = map[string][]mail.Message{}
	}
	m.messagesByRecipient[message.To] = append(m.messagesByRecipient[message.To], message)
	if m.OnMessage != nil {
		m.OnMessage(message)
	}
	return nil
}

// SetSendError makes SendMessage fail with err until it is called with nil.
func (m *Mailbox) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// ListMessages returns the messages sent to recipient, newest first.
func (m *Mailbox) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := slices.Clone(m.messagesByRecipient[strings.ToLower(strings.TrimSpace(recipient))])
	slices.Reverse(messages)
	return messages
}

// FindLatestCode returns the newest 6-digit code sent to recipient, or "".
func (m *Mailbox) FindLatestCode(recipient string) string {
	for _, message := range m.ListMessages(recipient) {
		if code := codePattern.FindString(message.Subject); code != "" {
			return code
		}
	}
	return ""
}
