import type en from '../en/ringTest';

export default {
  title: 'Prueba de notificaciones',
  start: 'Llamar a este teléfono',
  startAgain: 'Probar de nuevo',
  idle: {
    title: '¿Sonará tu teléfono?',
    message:
      'Te haremos una llamada de prueba igual que la de una visita. Solo sonará este teléfono.',
  },
  running: { title: 'Llamando a tu teléfono…', message: 'Suele tardar uno o dos segundos.' },
  rang: {
    title: 'Tu teléfono sonó',
    message: 'Las llamadas de tus visitas llegan a este teléfono.',
    slowMessage:
      'Tardó más de lo normal. Una señal débil o el ahorro de batería pueden retrasar las llamadas.',
    delay: '{{seconds}} s',
  },
  blockers: {
    notifications_off: {
      title: 'Las notificaciones están desactivadas',
      message: 'Lintel las necesita para avisarte cuando hay alguien en la puerta.',
      action: 'Activar notificaciones',
    },
    full_screen_off: {
      title: 'La pantalla completa está desactivada',
      message: 'Sin ella, es fácil perder una llamada con el teléfono bloqueado.',
      action: 'Permitir pantalla completa',
    },
    do_not_disturb: {
      title: 'No molestar está activado',
      message: 'Mientras lo esté, las visitas no pueden llamar a este teléfono.',
      action: 'Desactivar No molestar',
    },
    do_not_disturb_schedule: {
      title: 'No molestar está programado ahora',
      message: 'Las visitas no pueden llamar a este teléfono en el horario que elegiste.',
      action: 'Cambiar el horario',
    },
    no_push_token: {
      title: 'Este teléfono aún no está listo para llamadas',
      message: 'Por ahora solo suena cuando Lintel está abierto.',
      action: 'Configurar este teléfono',
    },
    push_not_configured: {
      title: 'Tu propiedad no ha activado los avisos',
      message: 'Las llamadas solo suenan con Lintel abierto. Pide al administrador que los active.',
      action: 'Probar de nuevo',
    },
    not_delivered: {
      title: 'La llamada de prueba no llegó',
      message:
        'Comprueba que el ahorro de batería y de datos permitan a Lintel funcionar en segundo plano.',
      action: 'Abrir ajustes del teléfono',
    },
  },
  checks: {
    heading: 'Lo que necesita una llamada',
    notifications: 'Notificaciones',
    fullScreen: 'Pantalla completa',
    doNotDisturb: 'No molestar',
    delivery: 'Recepción',
    on: 'Sí',
    off: 'No',
    working: 'Funciona',
    notWorking: 'No funciona',
    notTested: 'Sin probar',
  },
  noProperty: {
    title: 'Aún no tienes una propiedad vinculada',
    message: 'Pide una invitación al administrador y luego prueba tu teléfono.',
  },
  offline: 'Sin conexión: conéctate para probar tu teléfono',
} satisfies typeof en;
