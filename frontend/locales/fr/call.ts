import type en from '../en/call';

const call: typeof en = {
  incoming: {
    heading: 'Quelqu’un sonne',
    testHeading: 'Sonnerie de test',
    announcement: 'Appel entrant\u00a0: {{entrance}}',
    accept: 'Accepter',
    decline: 'Refuser',
    reply: 'Répondre sans parler',
    snapshot: 'Photo du visiteur',
    snapshotPending: 'Réception de la photo…',
    snapshotMissing: 'Acceptez pour voir qui c’est.',
    voiceOnly: 'Appel vocal. Cette entrée n’a pas de caméra.',
    testHint: 'Voici comment vos visiteurs vous joindront.',
  },
  status: {
    connecting: 'Connexion…',
    reconnecting: 'Reconnexion…',
    video: 'On vous entend, sans vous voir',
    voice: 'On vous entend',
    muted: 'Votre micro est coupé',
    viewOnly: 'On ne vous entend pas',
    failed: 'Pas de connexion',
  },
  controls: {
    mute: 'Silence',
    speaker: 'Haut-parleur',
    reply: 'Message',
    end: 'Raccrocher',
    showWholePicture: 'Afficher toute l’image',
    fillScreen: 'Remplir l’écran',
    video: 'Vidéo en direct du visiteur',
    duration: 'Durée de l’appel\u00a0: {{time}}',
  },
  unlock: {
    action: 'Ouvrir',
    opened: 'Ouvert',
    notGranted: 'Vous n’avez pas le droit d’ouvrir cette entrée.',
  },
  notices: {
    videoFailed: 'La vidéo et le son sont indisponibles. Vous pouvez toujours ouvrir ou écrire.',
    voiceFailed: 'Le son est indisponible. Vous pouvez toujours ouvrir ou écrire.',
    microphoneDenied: 'Votre micro est désactivé',
    microphoneUnavailable: 'Votre micro est occupé',
    enableMicrophone: 'Activer',
    retryMicrophone: 'Réessayer',
    timeLimit: 'L’appel se termine dans {{time}}',
    lastMinute: 'L’appel se termine dans une minute',
    replySent: 'Le visiteur lit\u00a0: «\u00a0{{text}}\u00a0»',
  },
  waiting: {
    heading: 'Quelqu’un sonne aussi\u00a0: {{entrance}}',
    accept: 'Accepter celui-ci',
    endAndAccept: 'Raccrocher et accepter',
    decline: 'Refuser celui-ci',
  },
  reply: {
    title: 'Répondre sans parler',
    description: 'Votre message s’affiche sur l’écran de l’entrée.',
    presets: {
      on_my_way: 'J’arrive',
      leave_at_door: 'Laissez-le à la porte',
      come_back_later: 'Merci de repasser plus tard',
    },
    textLabel: 'Ou écrivez votre message',
    send: 'Envoyer',
  },
  endings: {
    answered_elsewhere: {
      title: 'Un autre membre a répondu',
      body: 'Quelqu’un de votre foyer parle avec le visiteur.',
    },
    answered_on_other_device: {
      title: 'Appel pris sur votre autre téléphone',
      body: 'La conversation s’y poursuit.',
    },
    declined: { title: 'Appel refusé', body: 'Vous l’avez refusé sur un autre téléphone.' },
    missed: {
      title: 'Appel manqué',
      body: 'Personne n’a répondu à temps. Retrouvez-le dans l’Historique.',
    },
    visitor_left: { title: 'Le visiteur est parti', body: 'Il a raccroché à l’entrée.' },
    ended: { title: 'Appel terminé', body: 'Retrouvez-le dans l’Historique.' },
    time_limit: { title: 'Appel terminé', body: 'Un appel dure 10 minutes au plus.' },
    access_ended: {
      title: 'Votre accès a pris fin',
      body: 'Vous ne recevez plus les appels de ce logement.',
    },
    connection_failed: {
      title: 'Impossible de répondre',
      body: 'Vérifiez votre connexion internet. Le visiteur peut rappeler.',
    },
    signed_out: { title: 'Appel terminé', body: 'Votre session a été fermée sur ce téléphone.' },
    test_completed: {
      title: 'Votre téléphone sonne',
      body: 'Vos visiteurs peuvent vous joindre sur ce téléphone.',
    },
  },
  done: 'OK',
};

export default call;
