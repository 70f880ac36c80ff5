package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Client sends requests as one user. A body is any value that encodes as JSON, or nil for none.
type Client struct {
	Server *Server
	// Token is empty for a signed-out client.
	Token string
	Email string
	// The IDs are set once the user has created or joined a company through a method of this package.
	UserID       uuid.UUID
	MembershipID uuid.UUID
	CompanyID    uuid.UUID
}

// NewClient returns a signed-out client.
func (s *Server) NewClient() *Client {
	return &Client{Server: s}
}

// ConnectTo returns a client with the same session on another replica.
func (c *Client) ConnectTo(replica *Server) *Client {
	client := *c
	client.Server = replica
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends a request with any method.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.Server.T.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.Server.T, err)
	return c.SendBytes(method, path, "application/json", encoded)
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	c.Server.T.Helper()
	request := c.NewRequest(method, path, bytes.NewReader(body))
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	return c.SendRequest(request)
}

// NewRequest returns a request with the client's token, for a test that sets other headers.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	c.Server.T.Helper()
	request, err := http.NewRequestWithContext(c.Server.T.Context(), method, c.Server.URL+path, body)
	require.NoError(c.Server.T, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// SendRequest sends request, and fails the test if a JSON response does not match the OpenAPI file.
func (c *Client) SendRequest(request *http.Request) *Response {
	t := c.Server.T
	t.Helper()
	httpResponse, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	return readResponse(t, httpResponse)
}
