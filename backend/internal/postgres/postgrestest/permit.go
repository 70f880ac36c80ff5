package postgrestest

import (
	"context"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const permitPollInterval = 20 * time.Millisecond

var (
	// permitMutex limits the waiting tests of a process to one connection.
	permitMutex   sync.Mutex
	permitHolders sync.Map
)

// connectWithPermit connects once fewer than maxConcurrentTests tests are running. A permit is an advisory lock,
// because `go test` runs each package in its own process. A top-level test takes one permit, so a test with several
// databases cannot deadlock.
func connectWithPermit(t testing.TB) *pgx.Conn {
	rootName, _, _ := strings.Cut(t.Name(), "/")
	if _, isHeld := permitHolders.LoadOrStore(rootName, true); isHeld {
		return openConnection(t)
	}
	t.Cleanup(func() { permitHolders.Delete(rootName) })

	permitMutex.Lock()
	defer permitMutex.Unlock()
	conn := openConnection(t)
	for {
		for permitIndex := range maxConcurrentTests {
			if queryBool(t, conn, "SELECT pg_try_advisory_lock($1, $2)", permitLock, permitIndex) {
				return conn
			}
		}
		time.Sleep(permitPollInterval)
	}
}

// openConnection returns a connection that is closed, and so releases its advisory locks, when the test ends.
func openConnection(t testing.TB) *pgx.Conn {
	conn, err := pgx.Connect(context.Background(), buildURL(t, "postgres").String())
	require.NoError(t, err, "set DATABASE_URL to a PostgreSQL server and a role with CREATEDB")
	t.Cleanup(func() { require.NoError(t, conn.Close(context.Background())) })
	return conn
}
