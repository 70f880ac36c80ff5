package main

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

type mailSummary struct {
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

type clockState struct {
	Now time.Time `json:"now"`
}

// registerRoutes exposes the stand-ins to end-to-end tests and test logins.
func (d *devServer) registerRoutes(router chi.Router) {
	router.Get("/mail", d.listMail)
	router.Get("/push", d.listPushNotifications)
	router.Put("/clock", d.setClock)
	router.Post("/jobs/run", d.runJobs)
	router.Mount("/debug", middleware.Profiler())
}

func (d *devServer) listMail(w http.ResponseWriter, r *http.Request) {
	summaries := []mailSummary{}
	for _, message := range d.mailbox.ListMessages(r.URL.Query().Get("to")) {
		summaries = append(summaries, mailSummary{Subject: message.Subject, Body: message.Body})
	}
	writeJSON(w, map[string]any{"messages": summaries})
}

func (d *devServer) listPushNotifications(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, map[string]any{"notifications": d.pushLog.ListNotifications()})
}

func (d *devServer) setClock(w http.ResponseWriter, r *http.Request) {
	var state clockState
	if err := json.NewDecoder(r.Body).Decode(&state); err != nil || state.Now.IsZero() {
		http.Error(w, `the body must be {"now": <RFC 3339 time>}`, http.StatusBadRequest)
		return
	}
	d.clock.SetTime(state.Now)
	writeJSON(w, clockState{Now: d.clock.Now()})
}

func (d *devServer) runJobs(w http.ResponseWriter, r *http.Request) {
	if err := d.Scheduler.RunAllJobs(r.Context()); err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	writeJSON(w, clockState{Now: d.clock.Now()})
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	// A failed write means that the client is gone.
	_ = json.NewEncoder(w).Encode(body)
}
