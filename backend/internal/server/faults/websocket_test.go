package faults_test

import (
	"errors"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

// singleConnListener accepts one existing connection.
type singleConnListener struct {
	net.Conn
	isAccepted bool
}

func (l *singleConnListener) Accept() (net.Conn, error) {
	if l.isAccepted {
		return nil, net.ErrClosed
	}
	l.isAccepted = true
	return l.Conn, nil
}

func (l *singleConnListener) Addr() net.Addr { return l.LocalAddr() }
func (l *singleConnListener) Close() error   { return nil }

// subscribeAndStall returns a subscribed client that reads no further event. Unlike TCP, net.Pipe has no buffer, so the
// server's next write blocks.
func subscribeAndStall(t *testing.T, admin *servertest.Client) *websocket.Conn {
	clientConn, serverConn := net.Pipe()
	t.Cleanup(func() { clientConn.Close() })
	require.ErrorIs(t, http.Serve(&singleConnListener{Conn: serverConn}, admin.Server.App.Router), net.ErrClosed)

	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientConn, nil }}
	socket, response, err := dialer.Dial(admin.Server.EventsURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, socket.WriteJSON(api.SessionToken{Token: admin.Token}))
	var event api.ChangeEvent
	require.NoError(t, socket.ReadJSON(&event))
	require.Equal(t, api.ChangeTypeSnapshotRequired, event.Type)
	return socket
}

func TestStalledWebSocketClientBlocksNeitherIngestNorOtherClients(t *testing.T) {
	t.Parallel()
	f := newFleet(servertest.New(t))
	subscribeAndStall(t, f.admin)
	events := f.admin.SubscribeEvents()

	f.uploadWorkday(f.server.URL)

	f.assertStoredOnce()
	pointCounts := map[uuid.UUID]int{}
	for range phoneCount * pointsPerShift / pointsPerBatch {
		position := events.WaitForPosition()
		pointCounts[position.ShiftID] += position.AcceptedCount
	}
	for _, phone := range f.phones {
		assert.Equal(t, pointsPerShift, pointCounts[phone.shiftID])
	}
}

func TestServerDisconnectsStalledWebSocketClient(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompany(api.PlanFree)
	socket := subscribeAndStall(t, admin)

	admin.CreateInvite("Ana", api.RoleWorker)

	isClosed := func() bool { return errors.Is(socket.WriteMessage(websocket.PongMessage, nil), io.ErrClosedPipe) }
	assert.Eventually(t, isClosed, waitTimeout, pollInterval)
}
