package postgres

import (
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE classes for connection exception, transaction rollback (deadlock), insufficient resources and operator
// intervention, and the codes for a read-only server during a failover and for the idle and lock timeouts.
var transientCodePrefixes = []string{"08", "40", "53", "57", "25006", "25P03", "55P03"}

// IsTransient reports whether the statement that failed with err can succeed when it is repeated later.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientCodePrefixes, func(prefix string) bool {
			return strings.HasPrefix(pgError.Code, prefix)
		})
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
