package servertest

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"
)

// Upload is a JSON request whose body the test sends, delays or truncates.
type Upload struct {
	client  *Client
	request *http.Request
	conn    *net.TCPConn
	reader  *bufio.Reader
}

// StartUpload sends only the headers of a request. The first response is 100 Continue once the server reads the body,
// or its refusal.
func (c *Client) StartUpload(method, path string, contentLength int) *Upload {
	t := c.Server.T
	t.Helper()
	request := c.NewRequest(method, path, nil)
	conn, err := net.Dial("tcp", request.Host)
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	require.NoError(t, conn.SetDeadline(time.Now().Add(responseTimeout)))

	_, err = fmt.Fprintf(conn, "%s %s HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n",
		method, path, request.Host, c.Token, contentLength)
	require.NoError(t, err)
	return &Upload{client: c, request: request, conn: conn.(*net.TCPConn), reader: bufio.NewReader(conn)}
}

// WriteBody sends all or part of the body.
func (u *Upload) WriteBody(content string) {
	u.client.Server.T.Helper()
	_, err := io.WriteString(u.conn, content)
	require.NoError(u.client.Server.T, err)
}

// TruncateBody ends the request before its declared length.
func (u *Upload) TruncateBody() {
	u.client.Server.T.Helper()
	require.NoError(u.client.Server.T, u.conn.CloseWrite())
}

// ReadResponse waits for the next response.
func (u *Upload) ReadResponse() *Response {
	u.client.Server.T.Helper()
	httpResponse, err := http.ReadResponse(u.reader, u.request)
	require.NoError(u.client.Server.T, err)
	defer httpResponse.Body.Close()
	return readResponse(u.client.Server.T, httpResponse)
}
