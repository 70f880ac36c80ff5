package servertest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"jornada/api"
)

// UploadImport posts content to /imports/preview with a query string such as "kind=places".
func (c *Client) UploadImport(query, content string) *Response {
	c.Server.T.Helper()
	return c.SendBytes(http.MethodPost, "/imports/preview?"+query, "application/octet-stream", []byte(content))
}

// PreviewImport returns the preview rows of content.
func (c *Client) PreviewImport(kind api.ImportKind, content string) []api.ImportPreviewRow {
	c.Server.T.Helper()
	return Decode[api.ImportPreview](c.UploadImport("kind="+string(kind), content)).Rows
}

// PrepareImport previews content, which must have no errors, and returns its confirmation for the next day.
func (c *Client) PrepareImport(kind api.ImportKind, content string) api.ImportConfirmation {
	c.Server.T.Helper()
	confirmation := api.ImportConfirmation{Kind: kind, Date: &api.Date{Time: c.Server.Now().AddDate(0, 0, 1)}}
	for _, row := range c.PreviewImport(kind, content) {
		require.Empty(c.Server.T, row.Errors)
		confirmation.Rows = append(confirmation.Rows, api.ImportRow{
			Name: row.Name, Address: row.Address, Lat: *row.Lat, Lon: *row.Lon, PlaceID: row.PlaceID, RadiusM: row.RadiusM,
			ContactPhone: &row.ContactPhone, Notes: &row.Notes, MembershipID: row.MembershipID, DueTime: row.DueTime,
		})
	}
	return confirmation
}

// ConfirmImport saves an import.
func (c *Client) ConfirmImport(confirmation api.ImportConfirmation) api.ImportResult {
	c.Server.T.Helper()
	return Decode[api.ImportResult](c.Post("/imports", confirmation))
}

// ImportFile previews and confirms content.
func (c *Client) ImportFile(kind api.ImportKind, content string) api.ImportResult {
	c.Server.T.Helper()
	return c.ConfirmImport(c.PrepareImport(kind, content))
}
