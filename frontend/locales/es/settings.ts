import type en from '../en/settings';

export default {
  title: 'Ajustes',
  offline: 'Sin conexión: casi todos los ajustes la necesitan',
  sections: {
    calls: 'Llamadas',
    panel: 'Nombre en el panel de entrada',
    app: 'App',
    permissions: 'Permisos',
    account: 'Cuenta',
  },
  system: 'Sistema',
  name: {
    title: 'Tu nombre',
    add: 'Añade tu nombre',
    edit: 'Editar tu nombre: {{name}}',
    label: 'Nombre',
    hint: 'Tu hogar lo ve en el historial y en tus pases.',
    required: 'Escribe tu nombre.',
    saved: 'Nombre guardado',
  },
  language: {
    title: 'Idioma',
    notSaved:
      'Solo ha cambiado en este teléfono. Vuelve a elegirlo con conexión para cambiar también tus correos.',
  },
  appearance: {
    title: 'Aspecto',
    light: 'Claro',
    dark: 'Oscuro',
  },
  dnd: {
    title: 'No molestar',
    on: 'Activado',
    off: 'Desactivado',
    scheduled: 'Programado',
    description:
      'Tus teléfonos no suenan. El resto de tu hogar sigue recibiendo la llamada y tú la verás en el historial.',
    now: 'Silenciar ahora',
    nowDetail: 'Hasta que lo desactives',
    schedule: 'Horario',
    scheduleDetail: 'Las mismas horas cada día',
    start: 'Desde',
    end: 'Hasta',
    sameDay: 'En silencio cada día de {{start}} a {{end}}.',
    overnight: 'En silencio de {{start}} a {{end}} del día siguiente.',
    timeZone: 'Son las horas de la propiedad ({{zone}}), no las de tu teléfono.',
    equalEnds: 'No se ha guardado. Elige horas distintas para el inicio y el final.',
    emptyTitle: 'Aún no hay llamadas que silenciar',
    emptyMessage: 'Pide al administrador que te vincule a una propiedad.',
  },
  panel: {
    switch: 'Mostrar mi nombre en {{property}}, {{unit}}',
    hint: 'Si lo activas, las visitas pueden buscarte por tu nombre. Si no, solo ven tu unidad.',
    needsName: 'Añade tu nombre arriba para que el panel pueda mostrarlo.',
  },
  permissions: {
    notifications: {
      title: 'Notificaciones',
      purpose: 'Para que suene',
    },
    microphone: {
      title: 'Micrófono',
      purpose: 'Para que te oigan',
    },
    location: {
      title: 'Ubicación',
      purpose: 'Acceso al llegar',
    },
    granted: 'Sí',
    denied: 'No',
    undetermined: 'Permitir',
    hint: 'Tu ubicación nunca sale de este teléfono y Lintel nunca usa tu cámara.',
  },
  password: {
    set: 'Crear contraseña',
    change: 'Cambiar contraseña',
    description: 'Inicia sesión sin esperar un código. Los códigos por correo siguen funcionando.',
    label: 'Nueva contraseña',
    hint: 'Al menos {{minLength}} caracteres.',
    invalidLength: 'Usa entre {{minLength}} y {{maxLength}} caracteres.',
    saved: 'Contraseña guardada',
  },
  phones: {
    title: 'Teléfonos conectados',
    current: 'Este teléfono',
    others: 'Otros teléfonos',
    unnamed: 'Teléfono',
    signedIn: 'Sesión iniciada el {{date}}',
    lastUsed: 'Último uso: {{day}}, {{time}}',
    hint: '¿Has perdido un teléfono o no reconoces alguno? Cierra su sesión.',
    emptyTitle: 'No hay otros teléfonos',
    emptyMessage: 'Inicia sesión en otro teléfono con el mismo correo y sonarán los dos.',
    signOutNamed: 'Cerrar sesión en {{name}}',
    confirmTitle: '¿Cerrar sesión en {{name}}?',
    confirmMessage: 'Dejará de sonar y ya no podrá abrir tus entradas.',
    confirm: 'Cerrar sesión',
    done: 'Sesión cerrada en {{name}}',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en este teléfono?',
    message: 'No sonará ni abrirá entradas hasta que vuelvas a iniciar sesión.',
  },
  deletion: {
    offline: 'Sin conexión: la necesitas para eliminar tus datos',
    title: 'Eliminar mis datos',
    heading: 'Esto es lo que pasará',
    access: {
      title: 'Tu acceso termina ya',
      detail:
        'Se cierra tu sesión en todos los teléfonos y no podrás recibir llamadas ni abrir entradas.',
    },
    passes: {
      title: 'Tus pases dejan de funcionar',
      detail: 'Se revocan todos los pases y PIN que creaste.',
    },
    data: {
      title: 'Tus datos se borran',
      detail:
        'Se borran tu nombre y tu correo, y el historial deja de nombrarte. Te lo confirmamos por correo.',
    },
    householdTitle: 'Tu hogar también pierde el acceso',
    householdMessage:
      'Eres titular de {{units}}. Todos allí perderán su acceso y sus pases, y se avisará al administrador.',
    confirmTitle: '¿Eliminar tus datos para siempre?',
    confirmMessage: 'No se puede deshacer. Para volver necesitarás una nueva invitación.',
    confirm: 'Eliminar para siempre',
    keep: 'Conservar mi cuenta',
    done: 'Estamos eliminando tus datos. Te lo confirmaremos por correo.',
  },
} satisfies typeof en;
