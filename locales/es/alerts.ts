import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertas',
  unreadCount: '{{value}} sin leer',
  allRead: 'Todo leído',
  unread: 'Sin leer',
  markAllRead: 'Marcar todo como leído',
  filter: { label: 'Filtrar por tipo', all: 'Todas', problems: 'Problemas', arrivals: 'Llegadas', shifts: 'Jornadas' },
  empty: {
    all: { title: 'Aún no hay alertas', message: 'Aquí verás cuándo tu equipo empieza, llega o se retrasa.' },
    problems: {
      title: 'Sin problemas',
      message: 'Aquí aparecen los retrasos, las entregas fallidas y las pérdidas de señal.',
    },
    arrivals: {
      title: 'Aún no hay llegadas',
      message: 'Planifica una ruta o activa la alerta de llegada de un lugar.',
    },
    shifts: { title: 'Aún no hay jornadas', message: 'Aquí verás cuándo empieza y termina cada trabajador.' },
  },
  locked: {
    title: 'Las alertas de llegada y retraso vienen con Pro',
    message: 'El plan Gratis muestra el inicio y el fin de cada jornada.',
    action: 'Ver planes',
  },
  permission: {
    title: 'Notificaciones desactivadas',
    message: 'Actívalas para enterarte al momento de llegadas y retrasos.',
    request: 'Activar notificaciones',
    openSettings: 'Abrir Ajustes',
  },
  type: {
    shiftStart: '{{name}} empezó su jornada',
    shiftEnd: '{{name}} terminó su jornada',
    shiftClosed: 'Se cerró la jornada de {{name}}',
    arrival: '{{name}} llegó',
    late: '{{name}} va con retraso',
    wasLate: '{{name}} iba con retraso',
    arrivedLate: '{{name}} llegó tarde',
    arrivedOnTime: '{{name}} sí llegó a tiempo',
    latePredicted: '{{name}} podría retrasarse',
    stopFailed: '{{name}} no pudo entregar',
    trackingInterrupted: 'Sin posición de {{name}}',
  },
  due: 'para las {{time}}',
  arrived: 'llegó {{time}}',
  onTime: 'a tiempo',
  lateBy: '{{duration}} tarde',
  predictedDelay: 'aprox. {{duration}}',
  silence: 'Durante 15 minutos',
};
