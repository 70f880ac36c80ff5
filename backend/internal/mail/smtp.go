package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// SMTPConfig names a mail server.
type SMTPConfig struct {
	Host string `env:"HOST,notEmpty"`
	Port int    `env:"PORT" envDefault:"587"`
	// Encryption is starttls, tls or none.
	Encryption string `env:"ENCRYPTION" envDefault:"starttls"`
	// Username is empty for a server without authentication.
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	// Timeout applies separately to the connection, the handshake and the transfer.
	Timeout time.Duration `env:"TIMEOUT" envDefault:"8s"`
}

var encryptionOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPSender is a Sender that opens one connection for each message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates config. It does not connect.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an email address, got %q", config.From)
	}
	encryption, ok := encryptionOptions[config.Encryption]
	if !ok {
		return nil, fmt.Errorf("SMTP_ENCRYPTION must be starttls, tls or none, got %q", config.Encryption)
	}

	options := []gomail.Option{encryption, gomail.WithPort(config.Port), gomail.WithTimeout(config.Timeout)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// SendMessage implements Sender. Its errors are logged, so they omit the text that names an address.
func (s *SMTPSender) SendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.FromMailAddress(s.from)
	email.ToMailAddress(&netmail.Address{Address: message.To})
	if message.ReplyTo != "" {
		email.ReplyToMailAddress(&netmail.Address{Address: message.ReplyTo})
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, email)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send email: %s failed with SMTP code %d", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
