package geocode

import (
	"net/url"
	"regexp"
	"strconv"
	"strings"

	"jornada/internal/geo"
)

const (
	maxCoordinatePairLength = 100

	decimalPattern     = `(\d+(?:[.,]\d+)?)`
	linkDecimalPattern = `(-?\d+(?:\.\d+)?)`
	linkPairPattern    = linkDecimalPattern + `[,~][ +]*` + linkDecimalPattern
)

// anglePattern captures hemisphere, sign, degrees, minutes, seconds and hemisphere. O is the Spanish west.
var anglePattern = regexp.MustCompile(`^([NSEWO]?) ?([+-]?) ?` + decimalPattern +
	`(?: ?° ?(?:` + decimalPattern + ` ?' ?(?:` + decimalPattern + ` ?")?)?)? ?([NSEWO]?)$`)

var pairSeparatorPattern = regexp.MustCompile(` ?[,;/] ?| `)

// linkPatterns capture a latitude and a longitude. A link's pin comes before the centre of its viewport.
var linkPatterns = []*regexp.Regexp{
	regexp.MustCompile(`.*!3d` + linkDecimalPattern + `!4d` + linkDecimalPattern),
	regexp.MustCompile(`[?&]mlat=` + linkDecimalPattern + `&mlon=` + linkDecimalPattern),
	regexp.MustCompile(`[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\.)?` + linkPairPattern),
	regexp.MustCompile(`/(?:place|search)/` + linkPairPattern),
	regexp.MustCompile(`(?:[?&](?:ll|sll|center|cp)=|/@|geo:)` + linkPairPattern),
	regexp.MustCompile(`#map=[\d.]+/` + linkDecimalPattern + `/` + linkDecimalPattern),
}

var linkStartPattern = regexp.MustCompile(`(?i)https?://|\bgeo:|\w\.(?:com|org|gl)\S*/`)

var symbolReplacer = strings.NewReplacer(
	"−", "-", "–", "-", "º", "°", "''", `"`, "′", "'", "’", "'", "″", `"`, "”", `"`,
)

// ParseCoordinates reads a position from a pair of angles, latitude first, or from the text of a map link.
// A shortened link holds no position, and is never followed.
func ParseCoordinates(text string) (geo.Point, bool) {
	position, isParsed := ParseUncheckedCoordinates(text)
	return position, isParsed && IsUsablePosition(position)
}

// IsUsablePosition reports whether position is in range and is not 0,0, which files use for an unknown position.
func IsUsablePosition(position geo.Point) bool {
	return position.IsValid() && position != geo.Point{}
}

// ParseUncheckedCoordinates is ParseCoordinates without the range check, for callers that detect swapped values.
func ParseUncheckedCoordinates(text string) (geo.Point, bool) {
	if isLink(text) {
		return parseLink(text)
	}
	return parsePair(strings.Trim(normalizeAngleText(text), "()[] "))
}

// ParseDegrees reads one angle, such as -34.9, "-34,9", 34.9 S or 34°54'12"S.
func ParseDegrees(text string) (float64, bool) {
	parts := anglePattern.FindStringSubmatch(normalizeAngleText(text))
	if parts == nil {
		return 0, false
	}
	direction := parts[1] + parts[2] + parts[6]
	degrees, minutes, seconds := parseDecimal(parts[3]), parseDecimal(parts[4]), parseDecimal(parts[5])
	if len(direction) > 1 || degrees > 360 || minutes >= 60 || seconds >= 60 {
		return 0, false
	}
	degrees += minutes/60 + seconds/3600
	if strings.ContainsAny(direction, "-SWO") {
		return -degrees, true
	}
	return degrees, true
}

func isLink(text string) bool {
	return linkStartPattern.MatchString(text)
}

func parseLink(link string) (geo.Point, bool) {
	if unescaped, err := url.PathUnescape(link); err == nil {
		link = unescaped
	}
	for _, pattern := range linkPatterns {
		if parts := pattern.FindStringSubmatch(link); parts != nil {
			return geo.Point{Lat: parseDecimal(parts[1]), Lon: parseDecimal(parts[2])}, true
		}
	}
	return geo.Point{}, false
}

// parsePair tries every separator, because a comma may also be a decimal mark, and accepts a single reading.
func parsePair(text string) (geo.Point, bool) {
	if len(text) > maxCoordinatePairLength {
		return geo.Point{}, false
	}
	var readings []geo.Point
	for _, separator := range pairSeparatorPattern.FindAllStringIndex(text, -1) {
		first, second := text[:separator[0]], text[separator[1]:]
		if strings.ContainsAny(first, "EWO") {
			first, second = second, first
		}
		lat, isLatParsed := ParseDegrees(first)
		lon, isLonParsed := ParseDegrees(second)
		// Two bare integers, as in "18 25", are the start of an address.
		areBareIntegers := strings.Trim(first+second, "0123456789") == ""
		hasWrongAxis := strings.ContainsAny(first, "EWO") || strings.ContainsAny(second, "NS")
		if isLatParsed && isLonParsed && !areBareIntegers && !hasWrongAxis {
			readings = append(readings, geo.Point{Lat: lat, Lon: lon})
		}
	}
	if len(readings) != 1 {
		return geo.Point{}, false
	}
	return readings[0], true
}

func normalizeAngleText(text string) string {
	return strings.ToUpper(symbolReplacer.Replace(strings.Join(strings.Fields(text), " ")))
}

// parseDecimal reads text that a decimal pattern captured. An empty capture gives 0, and an overflow infinity.
func parseDecimal(text string) float64 {
	value, _ := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return value
}
