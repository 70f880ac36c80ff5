package servertest

import (
	"crypto/rand"
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"jornada/api"
)

// TimeZone is the time zone of CreateCompany. It is UTC-3 all year.
const TimeZone = "America/Montevideo"

// GenerateEmail returns an unused email address.
func GenerateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// RequestCode asks for a sign-in code and returns it from the mailbox.
func (s *Server) RequestCode(email string) string {
	s.T.Helper()
	s.NewClient().Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	return s.Mailbox.FindLatestCode(email)
}

// SignIn starts a new session with an emailed code.
func (s *Server) SignIn(email string) *Client {
	s.T.Helper()
	response := s.NewClient().Post("/auth/verify", api.SignInCodeVerification{Email: email, Code: s.RequestCode(email)})
	return &Client{Server: s, Token: Decode[api.SessionToken](response).Token, Email: email}
}

// CreateCompany returns the admin of a new company in TimeZone, whose plan never expires.
func (s *Server) CreateCompany(plan api.Plan) *Client {
	s.T.Helper()
	return s.CreateCompanyInZone(plan, TimeZone)
}

// CreateCompanyInZone is CreateCompany in another time zone.
func (s *Server) CreateCompanyInZone(plan api.Plan, timeZone string) *Client {
	s.T.Helper()
	admin := s.SignIn(GenerateEmail())
	admin.storeIDs(admin.Post("/companies", api.CompanyInput{Name: "Ruta Norte", TimeZone: timeZone, AdminName: new("Marta")}))
	_, err := s.Pool.Exec(s.T.Context(), `UPDATE companies SET plan = $2 WHERE id = $1`, admin.CompanyID, plan)
	require.NoError(s.T, err)
	return admin
}

// GetAccount returns the response of GET /me.
func (c *Client) GetAccount() api.Account {
	c.Server.T.Helper()
	return Decode[api.Account](c.Get("/me"))
}

// BuyPlan buys one month of plan with a new sandbox receipt.
func (c *Client) BuyPlan(plan api.Plan) api.Company {
	c.Server.T.Helper()
	return Decode[api.Company](c.Post("/billing/purchases", api.PurchaseInput{Plan: plan, Receipt: "sandbox-" + rand.Text()}))
}

// ExpirePlan makes the plan of the client's company expire at the clock's current time.
func (c *Client) ExpirePlan() {
	s := c.Server
	s.T.Helper()
	_, err := s.Pool.Exec(s.T.Context(), `UPDATE companies SET plan_expires_at = $2 WHERE id = $1`, c.CompanyID, s.Now())
	require.NoError(s.T, err)
}

// CreateInvite invites a member to the admin's company.
func (c *Client) CreateInvite(displayName string, role api.Role) api.Invite {
	c.Server.T.Helper()
	return Decode[api.Invite](c.Post("/invites", api.InviteInput{DisplayName: displayName, Role: &role}))
}

// JoinCompany redeems an invite code.
func (c *Client) JoinCompany(code string) {
	c.Server.T.Helper()
	c.storeIDs(c.Post("/join", api.JoinRequest{Code: code}))
}

// AddWorker returns a new user who has joined the admin's company as a worker.
func (c *Client) AddWorker(displayName string) *Client {
	c.Server.T.Helper()
	return c.addMember(displayName, api.RoleWorker)
}

// AddAdmin returns a new user who has joined the admin's company as an admin.
func (c *Client) AddAdmin(displayName string) *Client {
	c.Server.T.Helper()
	return c.addMember(displayName, api.RoleAdmin)
}

func (c *Client) addMember(displayName string, role api.Role) *Client {
	c.Server.T.Helper()
	member := c.Server.SignIn(GenerateEmail())
	member.JoinCompany(c.CreateInvite(displayName, role).Code)
	return member
}

func (c *Client) storeIDs(accountResponse *Response) {
	c.Server.T.Helper()
	account := Decode[api.Account](accountResponse)
	c.UserID, c.MembershipID, c.CompanyID = account.User.ID, account.Membership.ID, account.Company.ID
}
