package auth

import (
	"fmt"

	"jornada/api"
	"jornada/internal/mail"
)

// codeTemplate takes the code in its subject, and the code and its lifetime in minutes in its body.
type codeTemplate struct {
	subject string
	body    string
}

var codeTemplates = map[CodePurpose]map[api.Language]codeTemplate{
	PurposeSignIn: {
		api.LanguageEn: {
			subject: "%s is your Jornada code",
			body: "Enter this code in Jornada to sign in:\n\n%s\n\nIt works once and expires in %d minutes. " +
				"Don't share it with anyone.\n\nIf you didn't ask for it, you can ignore this email.\n",
		},
		api.LanguageEs: {
			subject: "%s es tu código de Jornada",
			body: "Ingresa este código en Jornada para iniciar sesión:\n\n%s\n\nSirve una sola vez y vence en %d minutos. " +
				"No lo compartas con nadie.\n\nSi no lo pediste, puedes ignorar este correo.\n",
		},
	},
	PurposeAccountDeletion: {
		api.LanguageEn: {
			subject: "%s is your code to delete your Jornada account",
			body: "Enter this code to delete your Jornada account for good:\n\n%s\n\nIt expires in %d minutes. " +
				"Don't share it with anyone.\n\nIf you didn't ask for it, ignore this email and nothing will change.\n",
		},
		api.LanguageEs: {
			subject: "%s es tu código para eliminar tu cuenta de Jornada",
			body: "Ingresa este código para eliminar tu cuenta de Jornada para siempre:\n\n%s\n\nVence en %d minutos. " +
				"No lo compartas con nadie.\n\nSi no lo pediste, ignora este correo y nada cambiará.\n",
		},
	},
}

func buildCodeMessage(purpose CodePurpose, language api.Language, email, code string) mail.Message {
	template := codeTemplates[purpose][language]
	return mail.Message{
		To:      email,
		Subject: fmt.Sprintf(template.subject, code),
		Body:    fmt.Sprintf(template.body, code, int(codeLifetime.Minutes())),
	}
}
