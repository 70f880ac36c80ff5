package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"jornada/api"
	"jornada/internal/apperror"
	"jornada/internal/auth"
	"jornada/internal/company"
	"jornada/internal/itinerary"
	"jornada/internal/membership"
	"jornada/internal/push"
	"jornada/internal/realtime"
	"jornada/internal/shift"
	"jornada/internal/team"
	"jornada/internal/user"
)

// anonymousNames replace a deleted user's name in the records that their companies keep.
var anonymousNames = map[api.Language]string{api.LanguageEn: "Deleted account", api.LanguageEs: "Cuenta eliminada"}

// DeleteAccount deletes a user with their points, photos and notes. Their shift times and distances remain without a
// name. A company's only admin gets a lastAdmin error unless shouldDeleteCompany is true.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, shouldDeleteCompany bool) error {
	return s.publisher.RunTransaction(ctx, func(tx pgx.Tx) ([]realtime.Event, error) {
		return deleteUser(ctx, tx, userID, shouldDeleteCompany, s.clock.Now())
	})
}

// DeleteAccountWithCode is DeleteAccount for a person without the app. It also succeeds for an address with no account.
func (s *Service) DeleteAccountWithCode(ctx context.Context, attempt auth.CodeAttempt, shouldDeleteCompany bool) error {
	var events []realtime.Event
	err := s.codes.RedeemCode(ctx, auth.PurposeAccountDeletion, attempt, func(tx pgx.Tx, email auth.VerifiedEmail) error {
		userID, err := user.FindIDByEmail(ctx, tx, email.Address)
		if err != nil || userID == uuid.Nil {
			return err
		}
		events, err = deleteUser(ctx, tx, userID, shouldDeleteCompany, s.clock.Now())
		return err
	})
	if err != nil {
		return err
	}
	s.publisher.Publish(events...)
	return nil
}

func deleteUser(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, shouldDeleteCompany bool, now time.Time,
) ([]realtime.Event, error) {
	deletedUser, err := user.Lock(ctx, tx, userID)
	if err != nil {
		return nil, err
	}
	events, err := endActiveMembership(ctx, tx, userID, shouldDeleteCompany, now)
	if err != nil {
		return nil, err
	}

	memberships, err := membership.ListByUser(ctx, tx, userID)
	if err != nil {
		return nil, err
	}
	for _, member := range memberships {
		if err := erasePersonalData(ctx, tx, member, anonymousNames[deletedUser.Language], now); err != nil {
			return nil, err
		}
	}

	if err := auth.DeleteCode(ctx, tx, deletedUser.Email); err != nil {
		return nil, err
	}
	return events, user.Delete(ctx, tx, userID)
}

func endActiveMembership(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, shouldDeleteCompany bool, now time.Time,
) ([]realtime.Event, error) {
	active, err := membership.FindActive(ctx, tx, userID)
	if err != nil || active == nil {
		return nil, err
	}
	events, err := team.EndMembership(ctx, tx, active.CompanyID, active.ID, now)
	if shouldDeleteCompany && apperror.HasCode(err, api.ErrorCodeLastAdmin) {
		return deleteCompany(ctx, tx, active.CompanyID, now)
	}
	return events, err
}

func deleteCompany(ctx context.Context, tx pgx.Tx, companyID uuid.UUID, now time.Time) ([]realtime.Event, error) {
	if err := itinerary.DeleteCompanyPhotos(ctx, tx, companyID, now); err != nil {
		return nil, err
	}
	return []realtime.Event{realtime.NewCompanyDeleted(companyID)}, company.Delete(ctx, tx, companyID)
}

func erasePersonalData(
	ctx context.Context, tx pgx.Tx, member api.Membership, anonymousName string, now time.Time,
) error {
	if err := membership.SetDisplayName(ctx, tx, member.CompanyID, member.ID, anonymousName); err != nil {
		return err
	}
	if err := shift.DeleteMemberTracks(ctx, tx, member.CompanyID, member.ID); err != nil {
		return err
	}
	if err := itinerary.DeleteMemberPhotos(ctx, tx, member.CompanyID, member.ID, now); err != nil {
		return err
	}
	if err := itinerary.DeleteMemberNotes(ctx, tx, member.CompanyID, member.ID); err != nil {
		return err
	}
	return push.DeleteMemberNotifications(ctx, tx, member.CompanyID, member.ID)
}
