package server_test

// routeAccess is the caller that a route is meant for. The table states it independently of the OpenAPI file.
type routeAccess int

const (
	forAnyone routeAccess = iota
	forUser
	forMember
	forWorker
	forAdmin
)

// accessRow is a valid request. A name in braces stands for a value of the company under test.
type accessRow struct {
	// request is the method, the route and an optional query.
	request string
	access  routeAccess
	// isPaid is true if the route refuses an admin on the Free plan.
	isPaid bool
	body   string
}

const (
	itineraryRoute = "/itineraries/{membershipId}/{date}"
	dateRangeQuery = "?from={date}&to={date}"
	stopListBody   = `{"stops": [{"placeId": "{placeId}", "dueAt": "{date}T15:00:00Z"}]}`
)

var accessTable = []accessRow{
	{"GET /healthz", forAnyone, false, ""},
	{"GET /readyz", forAnyone, false, ""},
	{"GET /events", forAnyone, false, ""},
	{"POST /auth/code", forAnyone, false, `{"email": "ana@example.com"}`},
	{"POST /auth/verify", forAnyone, false, `{"email": "ana@example.com", "code": "123456"}`},
	{"GET /auth/providers?platform=ios", forAnyone, false, ""},
	{"POST /auth/nonce", forAnyone, false, ""},
	{"POST /auth/provider", forAnyone, false, `{"providerId": "test", "idToken": "token", "nonce": "nonce"}`},

	{"DELETE /auth/session", forUser, false, ""},
	{"GET /me", forUser, false, ""},
	{"PATCH /me", forUser, false, `{"language": "es"}`},
	{"DELETE /me?deleteCompany=true", forUser, false, ""},
	{"PUT /me/push-token", forUser, false, `{"pushToken": "token"}`},
	{"POST /companies", forUser, false, `{"name": "Ruta Sur", "timeZone": "UTC"}`},
	{"POST /join", forUser, false, `{"code": "{inviteCode}"}`},

	{"DELETE /me/membership", forMember, false, ""},
	{"GET /plans", forMember, false, ""},
	{"GET /shifts/{shiftId}/points", forMember, false, ""},
	{"GET /history?membershipId={membershipId}&date={date}", forMember, false, ""},
	{"GET /members/{membershipId}/timesheet" + dateRangeQuery, forMember, true, ""},
	{"POST /shifts/{shiftId}/corrections", forMember, true, `{"endedAt": "{date}T12:01:00Z", "reason": "Forgot"}`},
	{"GET /notifications", forMember, false, ""},
	{"POST /notifications/delivered", forMember, false, `{"notificationIds": []}`},
	// The worker's running shift keeps the itinerary readable on Free.
	{"GET " + itineraryRoute, forMember, false, ""},
	{"GET /stops/{stopId}/photo", forMember, false, ""},

	{"POST /shifts", forWorker, false, ""},
	{"GET /me/shift", forWorker, false, ""},
	{"POST /shifts/{shiftId}/end", forWorker, false, ""},
	{"POST /shifts/{shiftId}/pause", forWorker, false, ""},
	{"POST /shifts/{shiftId}/resume", forWorker, false, ""},
	{"POST /points/batch", forWorker, false, `{"shiftId": "{shiftId}", "points": []}`},
	{"POST /stops/{stopId}/complete", forWorker, false, ""},
	{"POST /stops/{stopId}/fail", forWorker, false, `{"reason": "closed"}`},
	{"POST /stops/{stopId}/reopen", forWorker, false, ""},
	{"PUT /stops/{stopId}/note", forWorker, false, `{"note": "Left at the door"}`},
	{"PUT /stops/{stopId}/photo", forWorker, false, "{photo}"},

	{"PATCH /company", forAdmin, false, `{"name": "Ruta Sur"}`},
	{"POST /invites", forAdmin, false, `{"displayName": "Bruno"}`},
	{"GET /members", forAdmin, false, ""},
	{"DELETE /members/{membershipId}", forAdmin, false, ""},
	{"POST /billing/purchases", forAdmin, false, `{"plan": "pro", "receipt": "sandbox-1"}`},
	{"POST /billing/upgrade-requests", forAdmin, false, `{"plan": "pro"}`},
	{"POST /support-tickets", forAdmin, true, `{"subject": "Help", "body": "The map is empty."}`},
	{"GET /map", forAdmin, false, ""},
	{"GET /map/workers/{membershipId}", forAdmin, false, ""},
	{"GET /timesheets" + dateRangeQuery, forAdmin, true, ""},
	{"GET /timesheets/export" + dateRangeQuery + "&format=csv", forAdmin, true, ""},
	{
		"POST /members/{membershipId}/shifts", forAdmin, true,
		`{"startedAt": "{date}T04:00:00Z", "endedAt": "{date}T06:00:00Z", "reason": "No phone"}`,
	},
	{"GET /alerts", forAdmin, false, ""},
	{"GET /alerts/unread", forAdmin, false, ""},
	{"POST /alerts/read", forAdmin, false, `{}`},
	{"GET /places", forAdmin, true, ""},
	{"POST /places", forAdmin, true, `{"name": "Depot", "address": "", "lat": 41, "lon": -3, "alertOnArrival": true}`},
	{"GET /places/{placeId}", forAdmin, true, ""},
	{"PATCH /places/{placeId}", forAdmin, true, `{"name": "Depot"}`},
	{"DELETE /places/{placeId}", forAdmin, true, ""},
	{"GET /addresses?query=Colonia", forAdmin, true, ""},
	{"GET /itineraries?date={date}", forAdmin, true, ""},
	{"PUT " + itineraryRoute, forAdmin, true, stopListBody},
	{"POST " + itineraryRoute + "/copies", forAdmin, true, `{"membershipId": "{membershipId}", "dates": ["2026-03-12"]}`},
	{"PUT " + itineraryRoute + "/recurrence", forAdmin, true, `{"weekdays": [1]}`},
	{"POST " + itineraryRoute + "/transfers", forAdmin, true, `{"membershipId": "{colleagueId}", "stopIds": ["{stopId}"]}`},
	{"POST " + itineraryRoute + "/best-order", forAdmin, true, stopListBody},
	{"POST " + itineraryRoute + "/due-times", forAdmin, true, stopListBody},
	{"POST /imports/preview?kind=places", forAdmin, true, "name,lat,lon\nDepot,41,-3"},
	{"POST /imports", forAdmin, true, `{"kind": "places", "rows": [{"name": "Depot", "address": "", "lat": 41, "lon": -3}]}`},
}
