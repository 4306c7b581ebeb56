import type en from '../en/home';

export default {
  entrances: 'Entradas',
  recent: 'Actividad reciente',
  open: 'Abrir',
  opened: 'Abierto',
  offline: 'Sin señal',
  openEntrance: 'Abrir {{name}}',
  entranceOpened: 'Abierto: {{name}}',
  entranceOffline: 'Sin conexión: {{name}}',
  offlineBanner: 'Sin conexión: no se pueden abrir las entradas',
  empty: {
    title: 'Aún no hay entradas',
    message: 'Pide al administrador acceso a las entradas que usas.',
  },
  switcher: {
    title: 'Tus propiedades',
    label: 'Cambiar de propiedad: {{name}}',
    hint: 'Las llamadas de todas tus propiedades suenan en este teléfono.',
  },
  arrival: {
    nearby: 'Cerca · {{meters}} m',
    open: 'Abrir la entrada cercana: {{name}}',
    away: 'Acceso al llegar',
    awayTitle: 'Nada cerca',
    awayMessage: 'La entrada más cercana aparecerá aquí cuando llegues.',
  },
  dnd: {
    title: 'No molestar',
    on: 'Activado · las llamadas no suenan',
    off: 'Silencia las llamadas',
    scheduled: 'Programado: {{start}} – {{end}}',
  },
  cannotRing: {
    title: 'Las llamadas no pueden sonar',
    message: 'Activa las notificaciones para saber cuándo llaman a la puerta.',
    allow: 'Activar notificaciones',
  },
  fullScreen: {
    title: 'Las llamadas no se ven a pantalla completa',
    message: 'Permite las notificaciones a pantalla completa para no perderte ninguna visita.',
  },
  invitations_one: '{{count}} invitación',
  invitations_other: '{{count}} invitaciones',
} satisfies typeof en;
