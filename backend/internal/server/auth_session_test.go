package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestSignOutAppliesAtOnceOnEveryReplica(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	client := s.SignIn(signInEmail)
	replicaClient := client.ConnectTo(s.StartReplica())
	replicaClient.Get("/me").RequireStatus(http.StatusOK)

	client.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	replicaClient.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	firstPhone, secondPhone := s.SignIn(signInEmail), s.SignIn(signInEmail)

	firstPhone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	secondPhone.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfter180IdleDays(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	client := s.SignIn(signInEmail)

	s.AdvanceTime(180 * 24 * time.Hour)

	client.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestSessionInRegularUseDoesNotExpire(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	client := s.SignIn(signInEmail)

	for range 24 {
		s.AdvanceTime(30 * 24 * time.Hour)
		client.Get("/me").RequireStatus(http.StatusOK)
	}
}

func TestSessionTokenNeedsServerSignature(t *testing.T) {
	t.Parallel()
	client := servertest.New(t).SignIn(signInEmail)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, &claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another session secret of the same length"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		client.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		client.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
	}
}

func TestGroupedSessionLookupsResolveEachCaller(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	clients := make([]*servertest.Client, 10)
	for index := range clients {
		clients[index] = s.SignIn(servertest.GenerateEmail())
	}
	clients[3].Delete("/auth/session").RequireStatus(http.StatusNoContent)

	actual := servertest.CountStatuses(100, func(index int) *servertest.Response {
		client := clients[index%len(clients)]
		response := client.Get("/me")
		if response.Status == http.StatusOK {
			assert.Contains(t, string(response.Body), client.Email)
		}
		return response
	})

	assert.Equal(t, map[int]int{http.StatusOK: 90, http.StatusUnauthorized: 10}, actual)
}
