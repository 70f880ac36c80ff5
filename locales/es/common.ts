import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Jornada',
  name: 'Nombre',
  save: 'Guardar',
  saved: 'Guardado',
  signOut: 'Cerrar sesión',
  terms: 'Términos',
  privacy: 'Privacidad',
  roles: { admin: 'Administrador', worker: 'Trabajador' },
  tabs: {
    routes: 'Rutas',
    places: 'Lugares',
    map: 'Mapa',
    team: 'Equipo',
    alerts: 'Alertas',
    myHours: 'Mis horas',
    today: 'Hoy',
    profile: 'Perfil',
  },
  connection: {
    retrying: 'Sin conexión, reintentando',
    dataAge: 'Actualizado hace {{age}}',
  },
  validation: {
    nameRequired: 'Escribe un nombre',
    tooLong: 'Usa {{maxLength}} caracteres o menos',
  },
  timeZone: {
    label: 'Zona horaria',
    hint: 'Todos ven las fechas y horas en esta zona.',
    search: 'Busca por ciudad o país',
    noMatchTitle: 'No encontramos esa zona',
    noMatchMessage: 'Prueba con el nombre de tu país.',
  },
  renderError: {
    title: 'Algo salió mal',
    message: 'No se perdió nada. Si tu jornada está activa, se sigue registrando.',
    reload: 'Recargar Jornada',
  },
};
