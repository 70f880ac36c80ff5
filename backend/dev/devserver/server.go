package main

import (
	"context"
	"fmt"
	"log/slog"

	"jornada/dev/demo"
	"jornada/dev/directorystore"
	"jornada/dev/fakes"
	"jornada/dev/oidcissuer"
	"jornada/dev/pushlog"
	"jornada/internal/mail"
	"jornada/internal/server"
)

const demoHistoryDayCount = 14

// devServer is the server with the stand-ins that it was given.
type devServer struct {
	*server.Server
	clock   *fakes.RunningClock
	mailbox *fakes.Mailbox
	pushLog *pushlog.Log
}

func newDevServer(options options, address string, storage *storage, logger *slog.Logger) (*devServer, error) {
	objectStore, err := directorystore.New(storage.objectDirectory)
	if err != nil {
		return nil, err
	}
	issuer, err := oidcissuer.New(address)
	if err != nil {
		return nil, err
	}

	d := &devServer{clock: &fakes.RunningClock{}, mailbox: &fakes.Mailbox{OnMessage: printMessage}, pushLog: pushlog.New()}
	d.Server, err = server.New(server.Dependencies{
		Settings:         options.buildSettings(issuer.BuildProvider(options.getPreviewURL())),
		Pool:             storage.pool,
		Clock:            d.clock,
		Logger:           logger,
		MailSender:       d.mailbox,
		PurchaseVerifier: fakes.SandboxVerifier{Clock: d.clock},
		ObjectStore:      objectStore,
		WrapPushSender:   d.pushLog.Wrap,
	})
	if err != nil {
		return nil, err
	}
	d.Router.Route("/dev", d.registerRoutes)
	d.Router.Mount(oidcissuer.PathPrefix, issuer)
	return d, nil
}

func (d *devServer) seedDemo(ctx context.Context, address string) (*demo.Fleet, error) {
	return demo.Seed(ctx, demo.Options{
		BaseURL:         "http://" + address,
		Clock:           d.clock,
		Mailbox:         d.mailbox,
		RunJobs:         d.Scheduler.RunAllJobs,
		HistoryDayCount: demoHistoryDayCount,
	})
}

// printMessage shows sign-in codes, which are in the subject. The test logins read theirs from /dev/mail.
func printMessage(message mail.Message) {
	if !demo.IsDemoEmail(message.To) {
		fmt.Printf("Email to %s: %s\n", message.To, message.Subject)
	}
}
