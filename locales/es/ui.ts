import type { ui as en } from '../en/ui';

export const ui: typeof en = {
  back: 'Volver',
  cancel: 'Cancelar',
  clearSearch: 'Borrar búsqueda',
  close: 'Cerrar',
  done: 'Listo',
  loadFailed: 'No se pudo cargar',
  loading: 'Cargando',
  retry: 'Reintentar',
  selectDate: 'Elige una fecha',
  selectDates: 'Elige las fechas',
  selectRange: 'Elige el primer y el último día',
  time: {
    hour: 'Hora',
    minutes: 'Minutos',
    useKeyboard: 'Usar teclado',
    useClock: 'Usar reloj',
    invalid: 'Escribe una hora entre 00:00 y 23:59',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Tus cambios no se guardaron y se perderán.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
