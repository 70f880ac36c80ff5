// Package smtptest runs a local SMTP server for tests.
package smtptest

import (
	"bytes"
	"io"
	"net"
	"net/mail"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// UnknownRecipient is the one address that the server refuses.
const UnknownRecipient = "unknown@example.com"

// Server accepts mail on a loopback port, without encryption or authentication.
type Server struct {
	Port     int
	t        testing.TB
	messages chan *mail.Message
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port, t: t, messages: make(chan *mail.Message, 100)}

	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return session{messages: server.messages}, nil
	}))
	// Serve ends with an error when the listener closes.
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { listener.Close() })
	return server
}

// ReceiveMessage waits for the next message.
func (s *Server) ReceiveMessage() *mail.Message {
	s.t.Helper()
	select {
	case message := <-s.messages:
		return message
	case <-time.After(time.Minute):
		require.FailNow(s.t, "the SMTP server received no message")
		return nil
	}
}

type session struct {
	messages chan<- *mail.Message
}

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }

func (session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: recipient + " does not exist"}
	}
	return nil
}

func (s session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := mail.ReadMessage(bytes.NewReader(content))
	if err != nil {
		return err
	}
	s.messages <- message
	return nil
}
