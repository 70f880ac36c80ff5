LINT := go tool -modfile=tools/lint/go.mod golangci-lint

.PHONY: build dev test lint format generate

build:
	CGO_ENABLED=0 go build -trimpath -o bin/jornada ./cmd/jornada

dev:
	go run ./dev/devserver

test:
	go test ./...

lint:
	$(LINT) run

format:
	$(LINT) fmt

generate:
	go generate ./api
