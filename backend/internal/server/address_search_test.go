package server_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jornada/api"
	"jornada/internal/server/servertest"
)

func TestSearchAddressesRanksFromGivenCenter(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompanyInZone(api.PlanPro, "Europe/Madrid")

	list := servertest.Decode[api.AddressList](admin.Get("/addresses?query=cordoba&lat=-32&lon=-65"))

	assert.Equal(t, "Córdoba, Argentina", list.Matches[0].Address)
}

func TestSearchAddressesRanksFromCompanyCityByDefault(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateCompanyInZone(api.PlanPro, "Europe/Madrid")

	list := servertest.Decode[api.AddressList](admin.Get("/addresses?query=cordoba"))

	assert.Equal(t, "Córdoba, Spain", list.Matches[0].Address)
}
