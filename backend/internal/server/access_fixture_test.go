package server_test

import (
	"image"
	"image/jpeg"
	"net/http"
	"strings"
	"time"

	"github.com/stretchr/testify/require"

	"jornada/api"
	"jornada/internal/server/servertest"
	"jornada/internal/tracking/trackingtest"
)

const (
	populatedWorkerName = "Ana Zubizarreta"
	populatedStopNote   = "Handed to the porter"
)

// populatedCompany is an Enterprise company whose worker is on shift at a stop that has a note and a photo.
type populatedCompany struct {
	admin, worker, colleague *servertest.Client
	// placeholders holds the value of each name that accessTable has in braces.
	placeholders map[string]string
}

func createPopulatedCompany(s *servertest.Server) populatedCompany {
	s.SetTime(servertest.StartTime)
	admin := s.CreateCompany(api.PlanEnterprise)
	worker, colleague := admin.AddWorker(populatedWorkerName), admin.AddWorker("Bruno")
	place := admin.CreatePlace("Farmacia Central", 0)
	stopID := admin.SaveItinerary(worker, servertest.Today, servertest.NewStopInput(place, "10:00")).Stops[0].ID.String()
	shift := servertest.Decode[api.Shift](worker.Post("/shifts", nil))

	s.AdvanceTime(2 * time.Minute)
	points := []api.PointInput{trackingtest.NewPointAt(s.Now(), 0)}
	worker.Post("/points/batch", api.PointBatch{ShiftID: shift.ID, Points: points}).RequireStatus(http.StatusOK)
	var photo strings.Builder
	require.NoError(s.T, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	worker.SendBytes(http.MethodPut, "/stops/"+stopID+"/photo", "image/jpeg", []byte(photo.String())).RequireStatus(http.StatusOK)
	worker.Put("/stops/"+stopID+"/note", api.StopNoteUpdate{Note: populatedStopNote}).RequireStatus(http.StatusOK)

	return populatedCompany{admin: admin, worker: worker, colleague: colleague, placeholders: map[string]string{
		"membershipId": worker.MembershipID.String(),
		"colleagueId":  colleague.MembershipID.String(),
		"placeId":      place.ID.String(),
		"stopId":       stopID,
		"shiftId":      shift.ID.String(),
		"inviteCode":   admin.CreateInvite("Luis", api.RoleAdmin).Code,
		"date":         servertest.Today,
		"photo":        photo.String(),
	}}
}

func (c populatedCompany) fillPlaceholders(text string) string {
	for name, value := range c.placeholders {
		text = strings.ReplaceAll(text, "{"+name+"}", value)
	}
	return text
}
