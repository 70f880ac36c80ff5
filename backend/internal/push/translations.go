package push

import "jornada/api"

var english = translation{
	timeLayout: "15:04",
	dateFormat: "{weekday}, {month} {day}",
	weekdays:   [7]string{"Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"},
	months: [12]string{
		"January", "February", "March", "April", "May", "June",
		"July", "August", "September", "October", "November", "December",
	},
	alerts: map[api.AlertType]content{
		api.AlertTypeArrival:             {"{worker} arrived", "{place} · {time}"},
		api.AlertTypeLate:                {"{worker} is late", "{place} · due {dueTime}"},
		api.AlertTypeLatePredicted:       {"{worker} may be late", "{place} · due {dueTime}, about {minutes} min behind"},
		api.AlertTypeStopFailed:          {"{worker} couldn't deliver", "{place} · {reason}"},
		api.AlertTypeTrackingInterrupted: {"No position from {worker}", "Sharing was interrupted. {cause}"},
	},
	failureReasons: map[api.StopFailureReason]string{
		api.StopFailureReasonRecipientAbsent: "Nobody there",
		api.StopFailureReasonClosed:          "Closed",
		api.StopFailureReasonWrongAddress:    "Wrong address",
		api.StopFailureReasonRefused:         "Delivery refused",
		api.StopFailureReasonNoAccess:        "No access",
		api.StopFailureReasonOther:           "Other reason",
	},
	interruptionCauses: map[api.InterruptionCause]string{
		api.InterruptionCausePermissionDenied:            "Location permission is off.",
		api.InterruptionCauseLocationDisabled:            "The phone's location is off.",
		api.InterruptionCauseApproximateLocation:         "Precise location is off.",
		api.InterruptionCauseMockLocation:                "The phone reports a simulated location.",
		api.InterruptionCauseLowBattery:                  "The battery was almost empty.",
		api.InterruptionCauseBackgroundPermissionMissing: "Location is allowed only while the app is open.",
		api.InterruptionCauseWeakSignal:                  "The GPS signal is weak.",
		api.InterruptionCauseNoConnection:                "The phone is off or has no connection.",
	},
	noPositionSuffix: " · no position since {time}",

	oneStop:        "1 stop",
	manyStops:      "{count} stops",
	routeAssigned:  content{"New route", "You have {stops} on {date}."},
	routeUpdated:   content{"Your route changed", "You have {stops} on {date}."},
	routeCleared:   content{"Your route was cleared", "You have no stops on {date}."},
	routesUpdated:  content{"Your routes changed", "{count} days were updated, starting {date}."},
	shiftCorrected: content{"Your hours changed", "An administrator corrected your workday on {date}."},
	lateEmail: content{
		"Jornada: {title}",
		"{entries}\n\nOpen Jornada to see your team on the map.\n\n" +
			"You get this email when a late alert doesn't reach any administrator's phone. " +
			"To stop it, turn off late alerts in Settings.",
	},
	manyLateSubject: "Jornada: {count} stops are late",
}

var spanish = translation{
	timeLayout: "15:04",
	dateFormat: "{weekday} {day} de {month}",
	weekdays:   [7]string{"domingo", "lunes", "martes", "miércoles", "jueves", "viernes", "sábado"},
	months: [12]string{
		"enero", "febrero", "marzo", "abril", "mayo", "junio",
		"julio", "agosto", "septiembre", "octubre", "noviembre", "diciembre",
	},
	alerts: map[api.AlertType]content{
		api.AlertTypeArrival: {"{worker} llegó", "{place} · {time}"},
		api.AlertTypeLate:    {"{worker} va con retraso", "{place} · hora prevista {dueTime}"},
		api.AlertTypeLatePredicted: {
			"{worker} podría llegar tarde", "{place} · hora prevista {dueTime}, unos {minutes} min de retraso",
		},
		api.AlertTypeStopFailed:          {"{worker} no pudo entregar", "{place} · {reason}"},
		api.AlertTypeTrackingInterrupted: {"Sin posición de {worker}", "Su ubicación dejó de llegar. {cause}"},
	},
	failureReasons: map[api.StopFailureReason]string{
		api.StopFailureReasonRecipientAbsent: "No había nadie",
		api.StopFailureReasonClosed:          "Cerrado",
		api.StopFailureReasonWrongAddress:    "Dirección incorrecta",
		api.StopFailureReasonRefused:         "Entrega rechazada",
		api.StopFailureReasonNoAccess:        "Sin acceso",
		api.StopFailureReasonOther:           "Otro motivo",
	},
	interruptionCauses: map[api.InterruptionCause]string{
		api.InterruptionCausePermissionDenied:            "El permiso de ubicación está desactivado.",
		api.InterruptionCauseLocationDisabled:            "La ubicación del teléfono está apagada.",
		api.InterruptionCauseApproximateLocation:         "La ubicación precisa está desactivada.",
		api.InterruptionCauseMockLocation:                "El teléfono informa una ubicación simulada.",
		api.InterruptionCauseLowBattery:                  "La batería estaba casi agotada.",
		api.InterruptionCauseBackgroundPermissionMissing: "La ubicación solo está permitida con la app abierta.",
		api.InterruptionCauseWeakSignal:                  "La señal de GPS es débil.",
		api.InterruptionCauseNoConnection:                "El teléfono está apagado o sin conexión.",
	},
	noPositionSuffix: " · sin posición desde las {time}",

	oneStop:        "1 parada",
	manyStops:      "{count} paradas",
	routeAssigned:  content{"Nueva ruta", "Tienes {stops} el {date}."},
	routeUpdated:   content{"Tu ruta cambió", "Tienes {stops} el {date}."},
	routeCleared:   content{"Tu ruta se canceló", "No tienes paradas el {date}."},
	routesUpdated:  content{"Tus rutas cambiaron", "Se actualizaron {count} días, a partir del {date}."},
	shiftCorrected: content{"Tus horas cambiaron", "Un administrador corrigió tu jornada del {date}."},
	lateEmail: content{
		"Jornada: {title}",
		"{entries}\n\nAbre Jornada para ver a tu equipo en el mapa.\n\n" +
			"Recibes este correo cuando una alerta de retraso no llega al teléfono de ningún administrador. " +
			"Para dejar de recibirlo, desactiva las alertas de retraso en Ajustes.",
	},
	manyLateSubject: "Jornada: {count} paradas con retraso",
}
