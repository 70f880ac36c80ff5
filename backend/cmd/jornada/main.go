// Command jornada is the production server and its operator commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"jornada/internal/config"
	"jornada/internal/postgres"
)

const usage = `Usage:
  jornada serve       Apply pending migrations, then serve the API and run the scheduled jobs.
  jornada migrate     Apply pending migrations.
  jornada set-plan -company <id> -plan free|pro|enterprise [-expires YYYY-MM-DD]

Configuration comes from environment variables; see docs/configuration.md.`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal starts the graceful shutdown, a second one ends the process.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "jornada:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return fmt.Errorf("a command is required\n\n%s", usage)
	}
	switch command := arguments[0]; command {
	case "serve":
		return runServer(ctx)
	case "migrate":
		return runMigrations(ctx)
	case "set-plan":
		return setPlan(ctx, arguments[1:])
	case "help", "-h", "--help":
		fmt.Println(usage)
		return nil
	default:
		return fmt.Errorf("unknown command %q\n\n%s", command, usage)
	}
}

func runMigrations(ctx context.Context) error {
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.ApplyMigrations(ctx, pool); err != nil {
		return err
	}
	fmt.Println("The schema is up to date.")
	return nil
}

func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	database, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return nil, err
	}
	return postgres.OpenPool(ctx, database.DatabaseURL)
}
