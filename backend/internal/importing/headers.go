package importing

import (
	"regexp"
	"slices"
	"strings"

	"jornada/api"
	"jornada/internal/textmatch"
)

// meaning is what a header says about its column: an import field, or a part of an address or of a name.
type meaning string

const (
	meaningUnknown             = meaning(api.ImportFieldIgnored)
	meaningAddress             = meaning(api.ImportFieldAddress)
	meaningStreet      meaning = "street"
	meaningHouseNumber meaning = "houseNumber"
	meaningLocality    meaning = "locality"
	meaningName                = meaning(api.ImportFieldName)
	meaningFirstName   meaning = "firstName"
	meaningLastName    meaning = "lastName"

	maxHeaderWordCount = 6
)

type headerRule struct {
	meaning  meaning
	keywords []string
}

var (
	latitudeRule  = newHeaderRule(api.ImportFieldLat, "lat latitude latitud")
	longitudeRule = newHeaderRule(api.ImportFieldLon, "lon lng long longitude longitud")
	workerRule    = newHeaderRule(api.ImportFieldWorker, "worker driver courier rider employee technician assignee "+
		"assigned trabajador repartidor chofer conductor cadete mensajero empleado tecnico asignado")
	// originRule matches the columns that describe an order's payer or its collection, not its delivery.
	originRule = newHeaderRule(meaningUnknown, "billing invoice order pickup origin sender departure "+
		"facturacion fiscal pedido retiro recogida origen remitente salida")
)

// headerRules is ordered from specific to general, and the first match applies: "Driver name" names a worker.
var headerRules = []headerRule{
	newHeaderRule(meaningFirstName, "firstname"),
	newHeaderRule(meaningLastName, "lastname"),
	newHeaderRule(meaningUnknown, "id fk code codigo zip postal icon group data type tipo first last "+
		"service servicio duration duracion start inicio desde opening closing apertura cierre zone state country"),
	latitudeRule,
	longitudeRule,
	newHeaderRule(api.ImportFieldCoordinates, "coordinates coordenadas coords latlng latlon gps map maps mapa"),
	newHeaderRule(api.ImportFieldRadius, "radius radio"),
	newHeaderRule(api.ImportFieldPhone, "phone telephone tel mobile telefono celular cel movil whatsapp"),
	newHeaderRule(api.ImportFieldNotes, "note notes instructions comment comments remarks nota notas instrucciones "+
		"indicaciones comentario comentarios observacion observaciones obs"),
	workerRule,
	newHeaderRule(meaningUnknown, "email mail correo"),
	newHeaderRule(api.ImportFieldDueTime, "time hour hora horario"),
	newHeaderRule(meaningUnknown, "date fecha"),
	newHeaderRule(api.ImportFieldDueTime, "due deadline eta"),
	newHeaderRule(meaningLocality, "city town locality ciudad localidad comuna municipio poblacion"),
	newHeaderRule(api.ImportFieldName, "alias"),
	newHeaderRule(meaningAddress, "address direccion domicilio"),
	newHeaderRule(meaningHouseNumber, "number numero num nro no nº n puerta altura"),
	newHeaderRule(meaningStreet, "street calle"),
	newHeaderRule(api.ImportFieldName, "name customer client recipient company business store place "+
		"nombre cliente destinatario empresa negocio comercio tienda sucursal lugar razon"),
	newHeaderRule(meaningLastName, "surname apellido apellidos"),
	newHeaderRule(meaningAddress, "location destination ubicacion destino"),
	newHeaderRule(api.ImportFieldName, "stop parada local"),
}

var (
	camelCasePattern = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	// numberPattern matches the numbers that occur in values. Headers have at most single digits, as in "Address 1".
	numberPattern = regexp.MustCompile(`\b\d\d`)
)

func newHeaderRule[Meaning ~string](value Meaning, keywords string) headerRule {
	return headerRule{meaning(value), strings.Fields(keywords)}
}

func (r headerRule) matchesWords(words []string) bool {
	return slices.ContainsFunc(words, func(word string) bool { return slices.Contains(r.keywords, word) })
}

func splitHeader(header string) []string {
	return textmatch.SplitWords(camelCasePattern.ReplaceAllString(header, "$1 $2"))
}

func recognizeHeader(header string) meaning {
	words := splitHeader(header)
	if len(words) > maxHeaderWordCount || numberPattern.MatchString(header) {
		return meaningUnknown
	}
	if latitudeRule.matchesWords(words) && longitudeRule.matchesWords(words) {
		return meaning(api.ImportFieldCoordinates)
	}
	// "WhatsApp" is one word, although it is written like "dueTime", and "First name" is one keyword.
	words = append(words, strings.Join(words, ""))
	words = append(words, textmatch.SplitWords(header)...)
	for _, rule := range headerRules {
		if rule.matchesWords(words) {
			return rule.meaning
		}
	}
	return meaningUnknown
}

// recognizeFields sets the field of each column from its header. Each meaning goes to one column.
func recognizeFields(columns []api.ImportColumn) {
	indexByMeaning := map[meaning]int{}
	for columnIndex, column := range columns {
		columnMeaning := recognizeHeader(column.Header)
		if otherIndex, exists := indexByMeaning[columnMeaning]; !exists || isBetterColumn(column, columns[otherIndex]) {
			indexByMeaning[columnMeaning] = columnIndex
		}
	}
	for part, whole := range map[meaning]meaning{meaningStreet: meaningAddress, meaningFirstName: meaningName} {
		_, hasWhole := indexByMeaning[whole]
		if partIndex, hasPart := indexByMeaning[part]; hasPart && !hasWhole {
			indexByMeaning[whole] = partIndex
		}
	}

	for columnMeaning, columnIndex := range indexByMeaning {
		switch columnMeaning {
		case meaningUnknown, meaningStreet, meaningHouseNumber, meaningFirstName:
		case meaningLastName:
			if nameIndex, hasName := indexByMeaning[meaningName]; hasName && columnIndex == nameIndex+1 {
				columns[columnIndex].Field = api.ImportFieldName
			}
		case meaningLocality:
			columns[columnIndex].Field = api.ImportFieldAddress
		case meaningAddress:
			columns[columnIndex].Field = api.ImportFieldAddress
			// Anywhere else, "Number" is usually an order or a row number.
			if next := columnIndex + 1; next < len(columns) && isHouseNumberHeader(columns[next].Header) {
				columns[next].Field = api.ImportFieldAddress
			}
		default:
			columns[columnIndex].Field = api.ImportField(columnMeaning)
		}
	}
}

var houseNumberQualifierRule = newHeaderRule(meaningHouseNumber, "house street door casa puerta finca exterior")

// isHouseNumberHeader tells "Number" and "House number" from "Order number".
func isHouseNumberHeader(header string) bool {
	words := splitHeader(header)
	return recognizeHeader(header) == meaningHouseNumber && (len(words) == 1 || houseNumberQualifierRule.matchesWords(words))
}

// isBetterColumn prefers a column that has values other than a row counter, then one that describes the delivery, and
// then a shorter header.
func isBetterColumn(column, other api.ImportColumn) bool {
	hasValues := func(c api.ImportColumn) bool { return c.Sample != "" && c.Sample != "1" }
	if hasValues(column) != hasValues(other) {
		return hasValues(column)
	}
	words, otherWords := splitHeader(column.Header), splitHeader(other.Header)
	if describesDelivery(words) != describesDelivery(otherWords) {
		return describesDelivery(words)
	}
	return len(words) < len(otherWords)
}

// describesDelivery tells "Shipping address" and "Customer phone" from "Billing address" and "Driver phone".
func describesDelivery(headerWords []string) bool {
	return !originRule.matchesWords(headerWords) && !workerRule.matchesWords(headerWords)
}
