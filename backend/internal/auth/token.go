package auth

import (
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"jornada/api"
	"jornada/internal/apperror"
)

const maxCachedTokenCount = 20_000

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithStrictDecoding())

// Claims is the content of a session token. It has no expiry, because the session's row has one that moves with use.
type Claims struct {
	SessionID uuid.UUID
	// Subject is the same in every session of one user.
	Subject string
}

// ParseToken verifies the signature of a session token without reading the database. It caches valid tokens, whose
// claims never change; whether the session has ended is checked by GetCaller on every request.
func (s *Sessions) ParseToken(token string) (Claims, error) {
	if claims, isCached := s.claimsByToken.Load(token); isCached {
		return claims.(Claims), nil
	}
	claims, err := s.verifyToken(token)
	if err != nil {
		return Claims{}, err
	}
	if s.verifiedTokenCount.Add(1)%maxCachedTokenCount == 0 {
		s.claimsByToken.Clear()
	}
	s.claimsByToken.Store(token, claims)
	return claims, nil
}

func (s *Sessions) verifyToken(token string) (Claims, error) {
	var claims jwt.RegisteredClaims
	_, err := tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil })
	if err != nil {
		return Claims{}, apperror.New(api.ErrorCodeUnauthenticated, "the bearer token is missing or invalid")
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Claims{}, apperror.New(api.ErrorCodeUnauthenticated, "the bearer token has no session ID")
	}
	return Claims{SessionID: sessionID, Subject: claims.Subject}, nil
}

func (s *Sessions) signToken(claims Claims) (string, error) {
	registeredClaims := jwt.RegisteredClaims{ID: claims.SessionID.String(), Subject: claims.Subject}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, registeredClaims).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}
