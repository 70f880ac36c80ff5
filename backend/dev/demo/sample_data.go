package demo

import (
	"jornada/api"
	"jornada/internal/geo"
)

const timeZone = "America/Montevideo"

type person struct {
	name, email string
}

// The test logins. The app's dev entry points list the same addresses.
var (
	proAdmin   = person{"Carolina Méndez", "admin@rutanorte.test"}
	testWorker = person{"Andrés Castro", "worker@rutanorte.test"}
	freeAdmin  = person{"Paula Núñez", "free@jornada.test"}
)

// ListTestLogins returns the email addresses of the test logins.
func ListTestLogins() []string {
	return []string{proAdmin.email, testWorker.email, freeAdmin.email}
}

// opening is the state of a simulated worker when the demo starts.
type opening struct {
	situation situation
	// position is approximate. The positions are far apart, so that the pins do not form a cluster.
	position geo.Point
}

var simulatedWorkers = []struct {
	person  person
	opening opening
}{
	{person{"Mateo Silva", "mateo@rutanorte.test"}, opening{situationAtRisk, geo.Point{Lat: -34.896, Lon: -56.182}}},
	{person{"Valeria Rodríguez", "valeria@rutanorte.test"}, opening{situationLate, geo.Point{Lat: -34.912, Lon: -56.15}}},
	{person{"Lucía Pereira", "lucia@rutanorte.test"}, opening{situationAtStop, geo.Point{Lat: -34.905, Lon: -56.21}}},
	{person{"Diego Ferreira", "diego@rutanorte.test"}, opening{situationStale, geo.Point{Lat: -34.916, Lon: -56.178}}},
	{person{"Sofía Acosta", "sofia@rutanorte.test"}, opening{situation: situationOnBreak}},
	{person{"Joaquín Techera", "joaquin@rutanorte.test"}, opening{situationDriving, geo.Point{Lat: -34.885, Lon: -56.157}}},
}

type samplePlace struct {
	name, address, accessNotes string
}

var sampleDepot = samplePlace{"Depósito Ruta Norte", "Arenal Grande 2250", "Carga por el portón 2."}

// sampleCustomers are invented businesses at real addresses. The first five are the test worker's route.
var sampleCustomers = []samplePlace{
	{"Farmacia Central", "Av. Uruguay 1120", "Entregar en el mostrador del fondo."},
	{"Panadería del Sol", "Maldonado 1345", "Puerta lateral, tocar timbre."},
	{"Ferretería Cordón", "Colonia 1680", "Hay zona de carga frente al local."},
	{"Óptica Palermo", "Durazno 1902", ""},
	{"Librería Rodó", "Chaná 2140", "Preguntar por Inés."},
	{"Clínica Pocitos", "Av. Brasil 2750", "Recepción en el primer piso."},
	{"Café del Puerto", "Piedras 290", ""},
	{"Imprenta Matriz", "Ituzaingó 1380", "No estacionar en la peatonal."},
	{"Almacén Barrio Sur", "Carlos Gardel 1080", ""},
	{"Repuestos Aguada", "Av. Rondeau 1900", ""},
	{"Bazar Goes", "Av. General Flores 2500", "Cierra de 13 a 14."},
	{"Veterinaria La Comercial", "Justicia 1950", ""},
	{"Hotel Tres Cruces", "Av. 8 de Octubre 2400", "Entrada de proveedores por el garaje."},
	{"Florería La Blanqueada", "Av. 8 de Octubre 2900", ""},
	{"Mercadito Jacinto Vera", "Av. Garibaldi 2200", ""},
	{"Gimnasio Parque Batlle", "Av. Rivera 2700", ""},
	{"Heladería La Rambla", "Benito Blanco 1250", "Mantener la cadena de frío."},
	{"Vinoteca Ellauri", "José Ellauri 500", ""},
	{"Juguetería Trouville", "21 de Setiembre 2500", ""},
	{"Taller Reducto", "Av. San Martín 2500", ""},
	{"Papelería Sierra", "Av. Daniel Fernández Crespo 1950", ""},
	{"Rotisería Italia", "Av. Italia 3002", ""},
}

var sampleInstructions = []string{"", "", "", "2 cajas", "Frágil", "Retirar devolución", "Cobrar contra entrega"}

var sampleFailures = []api.StopFailure{
	{Reason: api.StopFailureReasonClosed, Note: new("Cortina baja, nadie atiende el teléfono.")},
	{Reason: api.StopFailureReasonRecipientAbsent, Note: new("El encargado vuelve mañana.")},
	{Reason: api.StopFailureReasonRefused, Note: new("Una caja llegó golpeada.")},
}
