import type en from '../en/call';

const call: typeof en = {
  incoming: {
    heading: 'Hay alguien en',
    testHeading: 'Llamada de prueba de',
    announcement: 'Llamada entrante de {{entrance}}',
    accept: 'Aceptar',
    decline: 'Rechazar',
    reply: 'Responder sin hablar',
    snapshot: 'Foto de la visita',
    snapshotPending: 'Obteniendo la foto…',
    snapshotMissing: 'Acepta para ver quién es.',
    voiceOnly: 'Llamada de voz. Esta entrada no tiene cámara.',
    testHint: 'Así te llamarán tus visitas.',
  },
  status: {
    connecting: 'Conectando…',
    reconnecting: 'Reconectando…',
    video: 'Te oyen, pero no te ven',
    voice: 'Te oyen',
    muted: 'Tu micrófono está silenciado',
    viewOnly: 'No pueden oírte',
    failed: 'Sin conexión',
  },
  controls: {
    mute: 'Silenciar',
    speaker: 'Altavoz',
    reply: 'Responder',
    end: 'Colgar',
    showWholePicture: 'Ver la imagen completa',
    fillScreen: 'Llenar la pantalla',
    video: 'Video en directo de la visita',
    duration: 'Duración de la llamada: {{time}}',
  },
  unlock: {
    action: 'Abrir',
    opened: 'Abierto',
    notGranted: 'No tienes permiso para abrir esta entrada.',
  },
  notices: {
    videoFailed: 'No se pudo conectar el video ni el sonido. Aún puedes abrir o responder.',
    voiceFailed: 'No se pudo conectar el sonido. Aún puedes abrir o responder.',
    microphoneDenied: 'Tu micrófono está desactivado',
    microphoneUnavailable: 'Tu micrófono está ocupado',
    enableMicrophone: 'Activar',
    retryMicrophone: 'Reintentar',
    timeLimit: 'La llamada termina en {{time}}',
    lastMinute: 'La llamada termina en un minuto',
    replySent: 'Tu visita ve: «{{text}}»',
  },
  waiting: {
    heading: 'También hay alguien en {{entrance}}',
    accept: 'Aceptar esta',
    endAndAccept: 'Colgar y aceptar',
    decline: 'Rechazar esta',
  },
  reply: {
    title: 'Responder sin hablar',
    description: 'Tu respuesta aparece en la pantalla de la entrada.',
    presets: {
      on_my_way: 'Ya voy',
      leave_at_door: 'Déjalo en la puerta',
      come_back_later: 'Vuelve más tarde, por favor',
    },
    textLabel: 'O escribe tu respuesta',
    send: 'Enviar',
  },
  endings: {
    answered_elsewhere: {
      title: 'Contestó otro miembro',
      body: 'Alguien de tu hogar está hablando con la visita.',
    },
    answered_on_other_device: {
      title: 'Contestaste en tu otro teléfono',
      body: 'La llamada continúa allí.',
    },
    declined: { title: 'Llamada rechazada', body: 'La rechazaste en otro teléfono.' },
    missed: { title: 'Llamada perdida', body: 'Nadie contestó a tiempo. Está en el Historial.' },
    visitor_left: { title: 'La visita se fue', body: 'Colgó en la entrada.' },
    ended: { title: 'Llamada finalizada', body: 'La encontrarás en el Historial.' },
    time_limit: { title: 'Llamada finalizada', body: 'Las llamadas duran 10 minutos como máximo.' },
    access_ended: {
      title: 'Tu acceso ha terminado',
      body: 'Ya no recibes las llamadas de esta unidad.',
    },
    connection_failed: {
      title: 'No se pudo contestar',
      body: 'Revisa tu conexión a internet. La visita puede volver a llamar.',
    },
    signed_out: { title: 'Llamada finalizada', body: 'Se cerró tu sesión en este teléfono.' },
    test_completed: {
      title: 'Tu teléfono suena',
      body: 'Tus visitas pueden llamarte a este teléfono.',
    },
  },
  done: 'Listo',
};

export default call;
