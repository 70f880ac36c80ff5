import type { team as english } from '../en/team';

export const team: typeof english = {
  title: 'Equipo',
  planName: 'Plan {{plan}}',
  search: 'Buscar en el equipo',
  sections: { invited: 'Invitaciones pendientes', admin: 'Administradores', worker: 'Trabajadores' },
  you: 'Tú',
  noWorkers: 'Invita a tu primer trabajador para verlo en el mapa.',
  noMatchTitle: 'Nadie coincide',
  noMatchMessage: 'Revisa cómo lo escribiste o prueba con otro nombre.',
  invite: {
    worker: 'Invitar trabajador',
    admin: 'Invitar administrador',
    workerHint: 'Recibirás un código para enviarle.',
    adminHint: 'Los administradores ven a todos y pueden cambiar el equipo y el plan.',
    create: 'Crear invitación',
    title: 'Invitación para {{name}}',
    code: 'Código de invitación',
    instructions: 'Debe instalar Jornada, iniciar sesión y escribir este código. Sirve una sola vez.',
    expires: 'Vence el {{date}}',
    expired: 'Vencida',
    expiredMessage: 'Este código venció sin usarse.',
    renew: 'Crear otro código',
    share: 'Compartir invitación',
    copy: 'Copiar código',
    copied: 'Código copiado',
    message:
      '{{name}}, únete a {{company}} en Jornada. Instala la app, inicia sesión y escribe el código {{code}}, o abre este enlace:\n{{link}}\nEl código sirve una sola vez, hasta el {{date}}.',
  },
  viewOnMap: 'Ver en el mapa',
  viewHistory: 'Historial de recorridos',
  viewTimesheet: 'Planilla de horas',
  removal: {
    invited: {
      action: 'Anular invitación',
      title: '¿Anular la invitación de {{name}}?',
      message: 'El código deja de funcionar de inmediato.',
      confirm: 'Anular',
      done: 'Invitación anulada',
    },
    worker: {
      action: 'Quitar del equipo',
      title: '¿Quitar a {{name}}?',
      message:
        'Su jornada termina ahora y se pierde lo que su teléfono no envió. Sus paradas de hoy quedan en Rutas para reasignarlas; las futuras se cancelan.',
      confirm: 'Quitar',
      done: 'Quitaste a {{name}}',
    },
    admin: {
      action: 'Quitar del equipo',
      title: '¿Quitar a {{name}}?',
      message: 'Pierde de inmediato el acceso al mapa, al equipo y al plan de tu empresa.',
      confirm: 'Quitar',
      done: 'Quitaste a {{name}}',
    },
  },
};
