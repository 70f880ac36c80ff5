package demo

import (
	"context"
	"fmt"
	"net/url"
	"slices"

	"jornada/api"
)

func (f *Fleet) signIn(ctx context.Context, user person) (*client, error) {
	session := &client{httpClient: f.httpClient, baseURL: f.options.BaseURL}
	if err := session.post(ctx, "/auth/code", api.SignInCodeRequest{Email: user.email}, nil); err != nil {
		return nil, err
	}
	verification := api.SignInCodeVerification{Email: user.email, Code: f.options.Mailbox.FindLatestCode(user.email)}
	var token api.SessionToken
	if err := session.post(ctx, "/auth/verify", verification, &token); err != nil {
		return nil, err
	}
	session.token = token.Token
	return session, session.get(ctx, "/me", &session.account)
}

// signInAdmin creates the company unless the user has one.
func (f *Fleet) signInAdmin(ctx context.Context, user person, companyName string) (*client, error) {
	session, err := f.signIn(ctx, user)
	if err != nil || session.account.Company != nil {
		return session, err
	}
	input := api.CompanyInput{Name: companyName, TimeZone: timeZone, AdminName: &user.name}
	return session, session.post(ctx, "/companies", input, &session.account)
}

// signInWorker invites the user unless they are a member.
func (f *Fleet) signInWorker(ctx context.Context, user person) (*client, error) {
	session, err := f.signIn(ctx, user)
	if err != nil || session.account.Membership != nil {
		return session, err
	}
	var invite api.Invite
	if err := f.admin.post(ctx, "/invites", api.InviteInput{DisplayName: user.name}, &invite); err != nil {
		return nil, err
	}
	return session, session.post(ctx, "/join", api.JoinRequest{Code: invite.Code}, &session.account)
}

// ensurePlaces creates the sample places that the company lacks, and sets the place ID of every site.
func (f *Fleet) ensurePlaces(ctx context.Context) error {
	for index, current := range f.city.listSites() {
		var page api.PlacePage
		if err := f.admin.get(ctx, "/places?query="+url.QueryEscape(current.name), &page); err != nil {
			return err
		}
		if len(page.Places) > 0 {
			current.placeID = page.Places[0].ID
			continue
		}
		var created api.Place
		err := f.admin.post(ctx, "/places", api.PlaceInput{
			Name:           current.name,
			Address:        current.address,
			Lat:            current.zone.Center.Lat,
			Lon:            current.zone.Center.Lon,
			RadiusM:        new(int(current.zone.RadiusM)),
			AlertOnArrival: index%3 == 0,
			ContactPhone:   new(fmt.Sprintf("+598 2000 01%02d", index)),
			AccessNotes:    &current.accessNotes,
		}, &created)
		if err != nil {
			return err
		}
		current.placeID = created.ID
	}
	return nil
}

// discardNotifications keeps what seeding caused from appearing at the first sign-in.
func discardNotifications(ctx context.Context, session *client) error {
	for {
		var list api.NotificationList
		if err := session.get(ctx, "/notifications", &list); err != nil || len(list.Notifications) == 0 {
			return err
		}
		var selection api.NotificationSelection
		for _, notification := range list.Notifications {
			selection.NotificationIds = append(selection.NotificationIds, notification.ID)
		}
		if err := session.post(ctx, "/notifications/delivered", selection, nil); err != nil {
			return err
		}
	}
}

// IsDemoEmail reports whether the demo signs in with email.
func IsDemoEmail(email string) bool {
	emails := []string{proAdmin.email, testWorker.email, freeAdmin.email}
	for _, simulated := range simulatedWorkers {
		emails = append(emails, simulated.person.email)
	}
	return slices.Contains(emails, email)
}
