// Package push stores notifications in the transaction of their event and sends them after its commit.
package push

import (
	"context"
	"time"

	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/realtime"
)

// MaxEventAge is the age beyond which an event makes no notification.
const MaxEventAge = 15 * time.Minute

// Message is a notification with its recipient.
type Message struct {
	api.Notification
	CompanyID             uuid.UUID `json:"companyId"`
	RecipientMembershipID uuid.UUID `json:"recipientMembershipId"`
	// PushToken is the token that the recipient's device registered, or empty.
	PushToken string `json:"pushToken"`
}

// Sender delivers a message to the recipient's device. SendMessage must return when ctx ends. After a failure the same
// message is sent again, so receivers deduplicate by its ID.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}

// WebSocketSender tells the recipient's connected devices to fetch their undelivered notifications.
type WebSocketSender struct {
	publisher *realtime.Publisher
}

// NewWebSocketSender returns the production Sender.
func NewWebSocketSender(publisher *realtime.Publisher) Sender {
	return WebSocketSender{publisher: publisher}
}

// SendMessage implements Sender.
func (s WebSocketSender) SendMessage(_ context.Context, message Message) error {
	s.publisher.Publish(realtime.NewNotificationsChanged(message.CompanyID, message.RecipientMembershipID))
	return nil
}
