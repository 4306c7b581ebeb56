import type en from './en';

export default {
  actions: {
    back: 'Atrás',
    done: 'Listo',
    retry: 'Reintentar',
  },
  language: 'Idioma',
  unit: 'Unidad {{name}}',
  keyboard: {
    label: 'Teclado en pantalla',
    space: 'Espacio',
    delete: 'Borrar',
    clear: 'Limpiar',
  },
  connection: {
    title: 'Conectando…',
    message: 'El panel estará listo en cuanto tenga conexión.',
    lost: 'Sin conexión. Reconectando…',
  },
  pairing: {
    title: 'Configura este panel',
    message: 'Escribe el código de vinculación de la consola de Lintel.',
    revoked:
      'Este panel está fuera de servicio. El administrador puede volver a conectarlo con un código nuevo.',
    code: 'Código de vinculación',
    submit: 'Vincular panel',
    invalid: 'Ese código no es correcto o ha caducado. Revísalo o crea uno nuevo.',
  },
  errors: {
    rateLimited: 'Demasiados intentos. Espera un momento.',
    network: 'No pudimos conectar. Inténtalo de nuevo.',
  },
  home: {
    welcome: 'Te damos la bienvenida a',
    call: 'Llamar a un residente',
    callHint: 'Busca por unidad o nombre',
    pin: 'Escribir un PIN',
    scan: 'Escanear un pase',
    frontDesk: 'Recepción',
    cameraNotice: 'Al llamar, tu foto y tu video en directo se envían a quienes llamas.',
  },
  directory: {
    title: '¿A quién visitas?',
    search: 'Unidad o nombre',
    call: 'Llamar',
    select: 'Elegir',
    loading: 'Cargando el directorio',
    noMatch: 'Sin resultados para «{{search}}»',
    noMatchHint: 'No todos muestran su nombre. Prueba con el número de unidad.',
    empty: 'Aún no hay unidades',
    emptyHint: 'Ponte en contacto con el administrador.',
    more: 'Escribe una unidad o un nombre para ver más.',
    unitRequired: '¿Para qué unidad es tu PIN?',
  },
  call: {
    calling: 'Llamando…',
    connecting: 'Han contestado. Conectando…',
    connected: 'Conectado',
    talking: 'Conectado. Ya puedes hablar.',
    noMedia: 'Todavía no te oyen, pero pueden abrirte.',
    noMicrophone: 'El micrófono no funciona. Aun así pueden abrirte.',
    voiceOnly: 'Llamada de voz',
    selfView: 'Lo que verá el residente',
    cancel: 'Cancelar llamada',
    end: 'Colgar',
    again: 'Volver a llamar',
    reply: 'Mensaje para ti',
    leaveMessage: 'Dejar un mensaje',
  },
  outcomes: {
    unanswered: {
      title: 'Sin respuesta',
      message: 'Nadie pudo contestar en {{unit}}.',
    },
    unavailable: {
      title: 'No disponible',
      message: '{{unit}}: nadie puede atender llamadas ahora.',
    },
    ended: {
      title: 'Llamada finalizada',
      message: 'Gracias por tu visita.',
    },
    failed: 'No se pudo hacer la llamada',
  },
  replies: {
    on_my_way: 'Ya voy',
    leave_at_door: 'Déjalo en la puerta',
    come_back_later: 'Vuelve más tarde, por favor',
  },
  message: {
    title: 'Mensaje para {{unit}}',
    presets: {
      delivery_left: 'Dejé un paquete',
      will_return: 'Volveré más tarde',
      please_call: 'Llámame, por favor',
    },
    write: 'Escribir otro mensaje',
    field: 'Tu mensaje',
    send: 'Enviar mensaje',
    sent: 'Mensaje enviado',
    sentHint: 'Queda guardado con tu llamada.',
    notAllowed: 'Ya no se puede dejar un mensaje en esta llamada.',
  },
  door: {
    title: 'La puerta está abierta',
    message: 'Adelante, pasa.',
  },
  keypad: {
    title: 'Escribe tu PIN',
    hint: 'Los 6 dígitos que te envió tu anfitrión',
    progress: '{{digitCount}} de 6 dígitos escritos',
  },
  scanner: {
    title: 'Muestra tu pase',
    hint: 'Acerca el código QR a la cámara, con el brillo de la pantalla alto.',
    preview: 'Vista de la cámara',
    failed: 'La cámara no funciona',
    failedHint: 'Aun así puedes llamar a tu anfitrión.',
  },
  entry: {
    checking: 'Un momento…',
    opensAt: 'Es válido a partir del {{time}}.',
    retryIn: 'Inténtalo de nuevo en {{minutes}} min o llama a tu anfitrión.',
    hostNotified: 'Hemos avisado a tu anfitrión',
    hostNotifiedHint: 'Espera aquí. Puede abrirte desde su teléfono.',
  },
  refusals: {
    pass_not_started: {
      title: 'Llegas un poco pronto',
      message: 'Este pase aún no es válido.',
    },
    pass_outside_hours: {
      title: 'Este pase tiene otro horario',
      message: 'Solo abre ciertos días y a ciertas horas.',
    },
    pass_expired: {
      title: 'Este pase ha caducado',
      message: 'Tu anfitrión puede enviarte uno nuevo.',
    },
    pass_revoked: {
      title: 'Este pase ya no es válido',
      message: 'Consúltalo con tu anfitrión.',
    },
    pass_used_up: {
      title: 'Este pase ya se agotó',
      message: 'Tu anfitrión puede enviarte uno nuevo.',
    },
    pass_wrong_entrance: {
      title: 'Este pase es para otra entrada',
      message: 'Tu invitación indica dónde funciona.',
    },
    pass_unknown: {
      title: 'No reconocemos ese pase',
      message: 'Muestra el código QR que te envió tu anfitrión.',
    },
    pin_unknown: {
      title: 'Ese PIN no funcionó',
      message: 'Revisa los dígitos e inténtalo de nuevo.',
    },
    pin_entry_paused: {
      title: 'El acceso con PIN está en pausa',
      message: 'Aun así puedes llamar a tu anfitrión.',
    },
    entrance_offline: {
      title: 'Esta entrada está sin conexión',
      message: 'Tu pase no se ha usado. Prueba otra entrada o llama a tu anfitrión.',
    },
    entrance_timeout: {
      title: 'La entrada no respondió',
      message: 'Si la puerta sigue cerrada, inténtalo de nuevo.',
    },
    rate_limited: {
      title: 'Demasiados intentos',
      message: 'Espera un momento.',
    },
    network_error: {
      title: 'No pudimos conectar',
      message: 'Si la puerta sigue cerrada, inténtalo de nuevo.',
    },
  },
} satisfies typeof en;
