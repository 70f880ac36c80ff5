package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/internal/mail"
	"jornada/internal/mail/smtptest"
)

func buildConfig(port int) mail.SMTPConfig {
	return mail.SMTPConfig{
		Host: "127.0.0.1", Port: port, Encryption: "none", From: "Jornada <jornada@example.com>", Timeout: time.Minute,
	}
}

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.SendMessage(t.Context(), message)
}

func TestSendMessageDeliversAccentedText(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t)
	message := mail.Message{To: "ana@example.com", ReplyTo: "marta@example.com", Subject: "Tu código", Body: "Añade 123456"}

	require.NoError(t, sendMessage(t, buildConfig(server.Port), message))

	received := server.ReceiveMessage()
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, "<ana@example.com>", received.Header.Get("To"))
	assert.Equal(t, "<marta@example.com>", received.Header.Get("Reply-To"))
	assert.Equal(t, message.Subject, subject)
	assert.Contains(t, string(body), message.Body)
}

func TestSendMessageKeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t)
	message := mail.Message{To: "ana@example.com", Subject: "Help\r\nX-Added: yes", Body: "Hello"}

	require.NoError(t, sendMessage(t, buildConfig(server.Port), message))

	assert.Empty(t, server.ReceiveMessage().Header.Get("X-Added"))
}

func TestSendMessageErrorOmitsRecipient(t *testing.T) {
	t.Parallel()

	err := sendMessage(t, buildConfig(smtptest.NewServer(t).Port), mail.Message{To: smtptest.UnknownRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtptest.UnknownRecipient)
}

func TestSendMessageRefusesServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	config := buildConfig(smtptest.NewServer(t).Port)
	config.Encryption = "starttls"

	assert.ErrorContains(t, sendMessage(t, config, mail.Message{To: "ana@example.com"}), "STARTTLS")
}

func TestSendMessageTimesOutOnUnresponsiveServer(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	config := buildConfig(listener.Addr().(*net.TCPAddr).Port)
	config.Timeout = 500 * time.Millisecond

	assert.ErrorContains(t, sendMessage(t, config, mail.Message{To: "ana@example.com"}), os.ErrDeadlineExceeded.Error())
}

func TestNewSMTPSenderNamesInvalidEncryption(t *testing.T) {
	t.Parallel()
	config := buildConfig(587)
	config.Encryption = "ssl"

	_, err := mail.NewSMTPSender(config)

	assert.EqualError(t, err, `SMTP_ENCRYPTION must be starttls, tls or none, got "ssl"`)
}
