version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - modernize
    - nilerr
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/backend/dev/**', '!**/servertest/**']
          deny:
            - pkg: jornada/dev
              desc: stand-ins are for the dev server and tests only
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [jornada]
