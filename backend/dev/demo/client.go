package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"jornada/api"
	"jornada/internal/apperror"
)

// client calls the public API as one user.
type client struct {
	httpClient *http.Client
	baseURL    string
	token      string
	account    api.Account
}

func (c *client) get(ctx context.Context, path string, result any) error {
	return c.sendRequest(ctx, http.MethodGet, path, nil, result)
}

func (c *client) post(ctx context.Context, path string, body, result any) error {
	return c.sendRequest(ctx, http.MethodPost, path, body, result)
}

// sendRequest sends body as JSON and decodes the response into result. Either may be nil.
// An error response is returned as an *apperror.Error.
func (c *client) sendRequest(ctx context.Context, method, path string, body, result any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, &encoded)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.token)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if err := decodeResponse(response, result); err != nil {
		return fmt.Errorf("%s %s: %w", method, path, err)
	}
	return nil
}

func decodeResponse(response *http.Response, result any) error {
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusBadRequest {
		var problem api.Problem
		if err := json.Unmarshal(content, &problem); err != nil {
			return fmt.Errorf("status %d: %w", response.StatusCode, err)
		}
		return apperror.New(problem.Code, "%s", problem.Detail)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(content, result)
}
