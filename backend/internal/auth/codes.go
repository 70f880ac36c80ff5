package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/clock"
	"jornada/internal/config"
	"jornada/internal/mail"
	"jornada/internal/ratelimit"
	"jornada/internal/user"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

// CodePurpose is the action that an emailed code authorizes. A code is valid for one purpose only.
type CodePurpose string

// The purposes of a code.
const (
	PurposeSignIn          CodePurpose = "signIn"
	PurposeAccountDeletion CodePurpose = "accountDeletion"
)

// CodeRequest asks for a code by email.
type CodeRequest struct {
	Purpose  CodePurpose
	Email    string
	Language api.Language
	ClientIP string
}

// CodeAttempt is a code as a user typed it.
type CodeAttempt struct {
	Email    string
	Code     string
	ClientIP string
}

// VerifiedEmail is a normalized address whose owner entered its code, with the language of the code's request.
type VerifiedEmail struct {
	Address  string
	Language api.Language
}

// Codes proves ownership of an email address with a 6-digit code.
type Codes struct {
	pool           *pgxpool.Pool
	clock          clock.Clock
	mailSender     mail.Sender
	sessions       *Sessions
	secret         []byte
	pendingSignIns ratelimit.Rule
}

// NewCodes returns the service.
func NewCodes(
	pool *pgxpool.Pool, clock clock.Clock, mailSender mail.Sender, sessions *Sessions, settings config.Settings,
) *Codes {
	return &Codes{
		pool:           pool,
		clock:          clock,
		mailSender:     mailSender,
		sessions:       sessions,
		secret:         []byte(settings.SessionSecret),
		pendingSignIns: newPendingSignInRule(settings.MaxPendingSignInsPerIP),
	}
}

// SendCode emails a code that replaces the address's previous one. It never reads the users table, so neither its
// result nor its duration reveals an account.
func (c *Codes) SendCode(ctx context.Context, request CodeRequest) error {
	email, err := user.NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	now := c.clock.Now()
	code, err := generateCode()
	if err != nil {
		return err
	}

	if err := c.pendingSignIns.AdmitEvent(ctx, c.pool, request.ClientIP, now); err != nil {
		return err
	}
	err = pgx.BeginFunc(ctx, c.pool, func(tx pgx.Tx) error {
		hash := c.hashCode(request.Purpose, email, code)
		if err := saveCode(ctx, tx, email, hash, request.Language, now.Add(codeLifetime)); err != nil {
			return err
		}
		return unusedCodesByEmail.AdmitEvent(ctx, tx, email, now)
	})
	if err != nil {
		return err
	}

	if err := c.mailSender.SendMessage(ctx, buildCodeMessage(request.Purpose, request.Language, email, code)); err != nil {
		// Retries during a mail outage must not use up the limits.
		cancelErr := c.cancelPendingCode(context.WithoutCancel(ctx), email, request.ClientIP)
		return apperror.NewUnavailable("the mail server", errors.Join(err, cancelErr))
	}
	return nil
}

// SignIn redeems a sign-in code, creates the user on their first sign-in, and returns a session token.
func (c *Codes) SignIn(ctx context.Context, attempt CodeAttempt) (string, error) {
	var token string
	err := c.RedeemCode(ctx, PurposeSignIn, attempt, func(tx pgx.Tx, email VerifiedEmail) error {
		now := c.clock.Now()
		userID, err := user.GetOrCreate(ctx, tx, email.Address, email.Language, now)
		if err != nil {
			return err
		}
		token, err = c.sessions.createSession(ctx, tx, userID, now)
		return err
	})
	return token, err
}

// RedeemCode checks a code and runs action in the transaction that marks it as used. If action fails, the code stays
// valid.
func (c *Codes) RedeemCode(
	ctx context.Context, purpose CodePurpose, attempt CodeAttempt, action func(pgx.Tx, VerifiedEmail) error,
) error {
	email, err := user.NormalizeEmail(attempt.Email)
	if err != nil {
		return err
	}
	now := c.clock.Now()
	if err := failuresByIP.CheckLimit(ctx, c.pool, attempt.ClientIP, now); err != nil {
		return err
	}

	// A rejection is not the transaction's error, because the failure counters must be committed.
	var rejection error
	err = pgx.BeginFunc(ctx, c.pool, func(tx pgx.Tx) error {
		// The row lock serializes attempts, so concurrent guesses cannot exceed a limit.
		stored, err := lockCode(ctx, tx, email)
		if err != nil {
			return err
		}
		if err := failuresByEmail.CheckLimit(ctx, tx, email, now); err != nil {
			return err
		}
		if rejection = checkCode(stored, c.hashCode(purpose, email, attempt.Code), now); rejection != nil {
			return recordFailure(ctx, tx, email, attempt.ClientIP, now)
		}
		if err := markCodeUsed(ctx, tx, email); err != nil {
			return err
		}
		return action(tx, VerifiedEmail{Address: email, Language: stored.language})
	})
	if err != nil {
		return err
	}
	if rejection != nil {
		return rejection
	}
	return c.cancelPendingCode(ctx, email, attempt.ClientIP)
}

// cancelPendingCode runs outside a transaction, because every sign-in from one IP address updates the same counter.
func (c *Codes) cancelPendingCode(ctx context.Context, email, clientIP string) error {
	if err := unusedCodesByEmail.CancelEvent(ctx, c.pool, email); err != nil {
		return err
	}
	return c.pendingSignIns.CancelEvent(ctx, c.pool, clientIP)
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (c *Codes) hashCode(purpose CodePurpose, email, code string) []byte {
	digits := strings.Join(strings.Fields(code), "")
	hash := hmac.New(sha256.New, c.secret)
	hash.Write([]byte(string(purpose) + "\n" + email + "\n" + digits))
	return hash.Sum(nil)
}

// checkCode returns the reason to reject a code. stored is nil for an address without one.
func checkCode(stored *storedCode, hash []byte, now time.Time) error {
	wrongCode := apperror.New(api.ErrorCodeSignInCodeInvalid, "code does not match").WithField("code")
	if stored == nil {
		return wrongCode
	}
	isMatch := hmac.Equal(stored.hash, hash)
	switch {
	case stored.isUsed && !isMatch:
		// Any other response would reveal that the address has signed in.
		return wrongCode
	case stored.isUsed || !now.Before(stored.expiresAt) || stored.attemptCount >= maxCodeAttempts:
		return apperror.New(api.ErrorCodeSignInCodeExpired,
			"code was used, is older than %s, or had %d wrong attempts", codeLifetime, maxCodeAttempts).WithField("code")
	case !isMatch:
		return wrongCode
	default:
		return nil
	}
}

func recordFailure(ctx context.Context, tx pgx.Tx, email, clientIP string, now time.Time) error {
	if err := incrementAttemptCount(ctx, tx, email); err != nil {
		return err
	}
	if err := failuresByEmail.AdmitEvent(ctx, tx, email, now); err != nil {
		return err
	}
	return failuresByIP.CountEvent(ctx, tx, clientIP, now)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
