// Package mail sends plain-text email.
package mail

import "context"

// Message is a plain-text email to one recipient. The sender encodes Subject, so it may hold a user's text.
type Message struct {
	To string
	// ReplyTo is optional.
	ReplyTo string
	Subject string
	Body    string
}

// Sender delivers email. SendMessage returns within a bounded time, also when the mail server hangs.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}
