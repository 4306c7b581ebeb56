import type en from '../en/common';

export default {
  actions: {
    retry: 'Reintentar',
    cancel: 'Cancelar',
    close: 'Cerrar',
    back: 'Atrás',
    done: 'Listo',
    save: 'Guardar',
    continue: 'Continuar',
    openSettings: 'Abrir ajustes',
  },
  tabs: {
    home: 'Inicio',
    passes: 'Pases',
    history: 'Historial',
    household: 'Hogar',
  },
  entranceTypes: {
    gate: 'Portón',
    door: 'Puerta',
    garage: 'Garaje',
    elevator: 'Ascensor',
  },
  roles: {
    holder: 'Titular',
    household: 'Miembro',
    staff: 'Personal',
  },
  settings: 'Ajustes',
  unit: 'Unidad {{name}}',
  today: 'Hoy',
  yesterday: 'Ayer',
  tomorrow: 'Mañana',
  timeZone: 'hora de {{city}}',
  loading: 'Cargando',
  loadFailed: 'No se ha podido cargar',
  rateLimited_one: 'Demasiados intentos. Inténtalo de nuevo en un minuto.',
  rateLimited_other: 'Demasiados intentos. Inténtalo de nuevo en {{count}} minutos.',
  offline: {
    title: 'Estás sin conexión',
    message: 'Se cargará automáticamente cuando vuelva la conexión.',
    readOnly: 'Sin conexión: se muestra lo último guardado',
  },
  failure: {
    title: 'Algo ha salido mal',
    message: 'No se ha perdido nada. Inténtalo de nuevo o reinicia Lintel.',
  },
} satisfies typeof en;
