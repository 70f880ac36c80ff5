package httpapi

import (
	"context"

	"jornada/api"
)

func (h *Handlers) CreateCompany(
	ctx context.Context, request api.CreateCompanyRequestObject,
) (api.CreateCompanyResponseObject, error) {
	userID := getCaller(ctx).UserID
	if err := h.Team.CreateCompany(ctx, userID, *request.Body); err != nil {
		return nil, err
	}
	result, err := h.Accounts.GetAccount(ctx, userID)
	return api.CreateCompany200JSONResponse(result), err
}

func (h *Handlers) UpdateCompany(
	ctx context.Context, request api.UpdateCompanyRequestObject,
) (api.UpdateCompanyResponseObject, error) {
	company, err := h.Team.UpdateCompany(ctx, getCaller(ctx).CompanyID, *request.Body)
	return api.UpdateCompany200JSONResponse(company), err
}

func (h *Handlers) JoinCompany(
	ctx context.Context, request api.JoinCompanyRequestObject,
) (api.JoinCompanyResponseObject, error) {
	userID := getCaller(ctx).UserID
	if err := h.Team.JoinCompany(ctx, userID, request.Body.Code, getClientIP(ctx)); err != nil {
		return nil, err
	}
	result, err := h.Accounts.GetAccount(ctx, userID)
	return api.JoinCompany200JSONResponse(result), err
}

func (h *Handlers) CreateInvite(
	ctx context.Context, request api.CreateInviteRequestObject,
) (api.CreateInviteResponseObject, error) {
	invite, err := h.Team.CreateInvite(ctx, getCaller(ctx).CompanyID, *request.Body)
	return api.CreateInvite200JSONResponse(invite), err
}

func (h *Handlers) ListMembers(
	ctx context.Context, request api.ListMembersRequestObject,
) (api.ListMembersResponseObject, error) {
	query, cursor := getValueOrZero(request.Params.Query), getValueOrZero(request.Params.Cursor)
	page, err := h.Team.ListMembers(ctx, getCaller(ctx).CompanyID, query, cursor)
	return api.ListMembers200JSONResponse(page), err
}

func (h *Handlers) RemoveMember(
	ctx context.Context, request api.RemoveMemberRequestObject,
) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Team.RemoveMember(ctx, getCaller(ctx).CompanyID, request.MembershipID)
}

func (h *Handlers) LeaveCompany(
	ctx context.Context, _ api.LeaveCompanyRequestObject,
) (api.LeaveCompanyResponseObject, error) {
	caller := getCaller(ctx)
	return api.LeaveCompany204Response{}, h.Team.RemoveMember(ctx, caller.CompanyID, caller.MembershipID)
}
