package timesheet

import "jornada/api"

// labels are the texts of an exported file in one language.
type labels struct {
	fileName, totals, shifts                     string
	worker, workedHours, breakHours, distance    string
	stops, doneStops, failedStops, onTimePercent string
	autoEndedShifts, correctedShifts             string
	start, end, notes                            string
	active, autoEnded, corrected                 string
}

var labelsByLanguage = map[api.Language]labels{
	api.LanguageEn: {
		fileName:        "timesheets",
		totals:          "Totals",
		shifts:          "Workdays",
		worker:          "Worker",
		workedHours:     "Hours worked",
		breakHours:      "Break hours",
		distance:        "Distance",
		stops:           "Stops",
		doneStops:       "Done",
		failedStops:     "Not delivered",
		onTimePercent:   "On time (%)",
		autoEndedShifts: "Auto-ended workdays",
		correctedShifts: "Corrected workdays",
		start:           "Start",
		end:             "End",
		notes:           "Notes",
		active:          "In progress",
		autoEnded:       "Auto-ended",
		corrected:       "Corrected",
	},
	api.LanguageEs: {
		fileName:        "horas",
		totals:          "Totales",
		shifts:          "Jornadas",
		worker:          "Trabajador",
		workedHours:     "Horas trabajadas",
		breakHours:      "Horas de pausa",
		distance:        "Distancia",
		stops:           "Paradas",
		doneStops:       "Hechas",
		failedStops:     "No entregadas",
		onTimePercent:   "A tiempo (%)",
		autoEndedShifts: "Jornadas con fin automático",
		correctedShifts: "Jornadas corregidas",
		start:           "Inicio",
		end:             "Fin",
		notes:           "Notas",
		active:          "En curso",
		autoEnded:       "Fin automático",
		corrected:       "Corregida",
	},
}
