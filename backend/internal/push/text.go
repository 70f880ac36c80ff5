package push

import (
	"strconv"
	"strings"
	"time"

	"jornada/api"
)

// content is the text of a notification or an email. In a translation it holds {placeholders}.
type content struct {
	title string
	body  string
}

type translation struct {
	timeLayout string
	dateFormat string
	// weekdays starts with Sunday, as time.Weekday does.
	weekdays           [7]string
	months             [12]string
	alerts             map[api.AlertType]content
	failureReasons     map[api.StopFailureReason]string
	interruptionCauses map[api.InterruptionCause]string
	noPositionSuffix   string
	oneStop            string
	manyStops          string
	routeAssigned      content
	routeUpdated       content
	routeCleared       content
	routesUpdated      content
	shiftCorrected     content
	lateEmail          content
	manyLateSubject    string
}

func getTranslation(language api.Language) *translation {
	if language == api.LanguageEs {
		return &spanish
	}
	return &english
}

// fillPlaceholders replaces in one pass, so a value that looks like a placeholder stays text.
func (c content) fillPlaceholders(placeholdersAndValues ...string) content {
	replacer := strings.NewReplacer(placeholdersAndValues...)
	return content{title: replacer.Replace(c.title), body: strings.TrimSpace(replacer.Replace(c.body))}
}

func (t *translation) formatAlert(alert AlertDetails, location *time.Location) content {
	var dueTime string
	if alert.DueAt != nil {
		dueTime = alert.DueAt.In(location).Format(t.timeLayout)
	}
	template := t.alerts[alert.Type]
	if alert.NoPositionSince != nil {
		template.body += strings.ReplaceAll(t.noPositionSuffix, "{time}", alert.NoPositionSince.In(location).Format(t.timeLayout))
	}
	return template.fillPlaceholders(
		"{worker}", alert.WorkerName,
		"{place}", alert.PlaceName,
		"{time}", alert.OccurredAt.In(location).Format(t.timeLayout),
		"{dueTime}", dueTime,
		"{minutes}", strconv.Itoa((alert.DelaySeconds+30)/60),
		"{reason}", t.failureReasons[alert.FailureReason],
		"{cause}", t.interruptionCauses[alert.InterruptionCause],
	)
}

func (t *translation) formatRouteChange(first RouteChange, dateCount int) content {
	template := t.routeUpdated
	switch {
	case dateCount > 1:
		template = t.routesUpdated
	case first.StopCount == 0:
		template = t.routeCleared
	case first.PreviousStopCount == 0:
		template = t.routeAssigned
	}
	stops := t.oneStop
	if first.StopCount != 1 {
		stops = strings.ReplaceAll(t.manyStops, "{count}", strconv.Itoa(first.StopCount))
	}
	return template.fillPlaceholders(
		"{date}", t.formatDate(first.Date), "{stops}", stops, "{count}", strconv.Itoa(dateCount))
}

func (t *translation) formatShiftCorrection(shiftDate time.Time) content {
	return t.shiftCorrected.fillPlaceholders("{date}", t.formatDate(shiftDate))
}

// formatLateEmail lists late notifications, of which titles and bodies hold at least one.
func (t *translation) formatLateEmail(titles, bodies []string) content {
	entries := make([]string, len(titles))
	for index, title := range titles {
		entries[index] = title + "\n" + bodies[index]
	}
	template := t.lateEmail
	if len(titles) > 1 {
		template.title = t.manyLateSubject
	}
	return template.fillPlaceholders(
		"{title}", titles[0], "{count}", strconv.Itoa(len(titles)), "{entries}", strings.Join(entries, "\n\n"))
}

func (t *translation) formatDate(date time.Time) string {
	return strings.NewReplacer(
		"{weekday}", t.weekdays[date.Weekday()], "{day}", strconv.Itoa(date.Day()), "{month}", t.months[date.Month()-1],
	).Replace(t.dateFormat)
}
