package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
output-options:
  # The WebSocket event schemas are referenced by no operation.
  skip-prune: true
  # The WebSocket route needs the raw connection, so the router mounts it directly.
  exclude-tags: [events]
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
