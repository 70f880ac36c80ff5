package realtime

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"

	"github.com/gorilla/websocket"
)

// ErrUnauthenticated is the error of an AuthenticateFunc for a token without a session or an active membership.
var ErrUnauthenticated = errors.New("token has no session or no active membership")

// AuthenticateFunc checks a session token against the database.
type AuthenticateFunc func(ctx context.Context, token string) (Subscriber, error)

// NewHandler returns the handler of GET /events. Browsers may connect from allowedOrigins, in which * is a wildcard.
func NewHandler(hub *Hub, authenticate AuthenticateFunc, allowedOrigins []string) http.Handler {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		CheckOrigin:      func(request *http.Request) bool { return isOriginAllowed(request, allowedOrigins) },
	}
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		socket, err := upgrader.Upgrade(writer, request, nil)
		if err != nil {
			return // Upgrade has written the error response.
		}
		client := &connection{socket: socket, hub: hub, authenticate: authenticate}
		client.closeSocket(client.serveEvents(request.Context()))
	})
}

// isOriginAllowed also accepts the server's own origin, which React Native's WebSocket sends.
func isOriginAllowed(request *http.Request, allowedOrigins []string) bool {
	origin := request.Header.Get("Origin")
	matchesOrigin := func(pattern string) bool {
		isMatch, err := path.Match(pattern, origin)
		return err == nil && isMatch
	}
	if origin == "" || slices.ContainsFunc(allowedOrigins, matchesOrigin) {
		return true
	}
	originURL, err := url.Parse(origin)
	return err == nil && strings.EqualFold(originURL.Host, request.Host)
}
