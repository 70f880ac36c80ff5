package importing

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"jornada/api"
	"jornada/internal/geocode"
	"jornada/internal/place"
)

const localTimeLayout = "15:04"

var (
	// dueTimePattern captures the hour, the minute and the first letter of AM or PM. It skips a leading date.
	dueTimePattern = regexp.MustCompile(`^(?:\d{1,4}[-/.]\d\d?[-/.]\d{1,4},?[ t])?` +
		`(\d\d?)(?:[:.,h]?(\d\d)(?::\d\d)?)? ?(?:([ap])\.? ?m\.?|(?:h|hs|hrs?|horas?)\.?)?$`)
	// radiusPattern captures the thousands, the remaining digits and the decimals. "1.200" cannot mean 1.2 m.
	radiusPattern   = regexp.MustCompile(`^(?:(\d)[., ](\d{3})|(\d{1,4}))(?:[.,](\d+))? ?(?:m|mts?|met(?:er|re|ro)s)?\.?$`)
	exponentPattern = regexp.MustCompile(`^[+-]?\d+(?:[.,]\d+)?[eE][+-]?\d\d?$`)
)

// parseDueTime reads a time of day such as "9:30", "09.30", "9h30" or "2:15 PM". It rejects a bare hour of 1 to 3, as in
// "2:30", whose author more likely means the afternoon than the night.
func parseDueTime(cell string) (api.LocalTime, bool) {
	parts := dueTimePattern.FindStringSubmatch(strings.ToLower(cell))
	if parts == nil || parts[3] == "" && slices.Contains([]string{"1", "2", "3"}, parts[1]) {
		return "", false
	}
	layout, text := localTimeLayout, parts[1]+":"+cmp.Or(parts[2], "00")
	if parts[3] != "" {
		layout, text = "3:04pm", text+parts[3]+"m"
	}
	parsed, err := time.Parse(layout, text)
	return parsed.Format(localTimeLayout), err == nil
}

// parseRadius reads a radius in metres and checks its range.
func parseRadius(cell string) (int, bool) {
	parts := radiusPattern.FindStringSubmatch(strings.ToLower(cell))
	if parts == nil {
		return 0, false
	}
	radiusM, err := strconv.ParseFloat(parts[1]+parts[2]+parts[3]+"."+parts[4], 64)
	return int(math.Round(radiusM)), err == nil && radiusM >= place.MinRadiusM && radiusM <= place.MaxRadiusM
}

// parseDegrees reads a latitude or a longitude, also in the exponent notation that spreadsheets export.
func parseDegrees(cell string) (float64, bool) {
	if exponentPattern.MatchString(cell) {
		degrees, err := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64)
		return degrees, err == nil
	}
	return geocode.ParseDegrees(cell)
}

// truncateText returns the first maxLength characters of text.
func truncateText(text string, maxLength int) string {
	length := 0
	for byteIndex := range text {
		if length++; length > maxLength {
			return strings.TrimSpace(text[:byteIndex])
		}
	}
	return text
}
