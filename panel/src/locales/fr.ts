import type en from './en';

export default {
  actions: {
    back: 'Retour',
    done: 'Terminé',
    retry: 'Réessayer',
  },
  language: 'Langue',
  unit: 'Logement {{name}}',
  keyboard: {
    label: 'Clavier à l’écran',
    space: 'Espace',
    delete: 'Supprimer',
    clear: 'Effacer',
  },
  connection: {
    title: 'Connexion…',
    message: 'L’interphone sera prêt dès qu’il sera en ligne.',
    lost: 'Connexion perdue. Reconnexion…',
  },
  pairing: {
    title: 'Configurez cet interphone',
    message: 'Saisissez le code d’association affiché dans la console Lintel.',
    revoked:
      'Cet interphone est hors service. Le gestionnaire peut le reconnecter avec un nouveau code.',
    code: 'Code d’association',
    submit: 'Associer l’interphone',
    invalid: 'Ce code est incorrect ou a expiré. Vérifiez-le ou créez-en un autre.',
  },
  errors: {
    rateLimited: 'Trop de tentatives. Veuillez patienter un instant.',
    network: 'Connexion impossible. Veuillez réessayer.',
  },
  home: {
    welcome: 'Bienvenue à',
    call: 'Appeler un résident',
    callHint: 'Cherchez par logement ou par nom',
    pin: 'Saisir un code PIN',
    scan: 'Scanner un pass',
    frontDesk: 'Accueil',
    cameraNotice:
      'Quand vous appelez, votre photo et votre vidéo sont transmises aux personnes appelées.',
  },
  directory: {
    title: 'Qui venez-vous voir ?',
    search: 'Logement ou nom',
    call: 'Appeler',
    select: 'Choisir',
    loading: 'Chargement de l’annuaire',
    noMatch: 'Aucun résultat pour « {{search}} »',
    noMatchHint: 'Certains noms ne sont pas affichés. Essayez le numéro du logement.',
    empty: 'Aucun logement pour le moment',
    emptyHint: 'Veuillez contacter le gestionnaire.',
    more: 'Saisissez un logement ou un nom pour en voir plus.',
    unitRequired: 'Pour quel logement est votre code PIN ?',
  },
  call: {
    calling: 'Appel en cours…',
    connecting: 'On vous répond. Connexion…',
    connected: 'En ligne',
    talking: 'En ligne. Vous pouvez parler.',
    noMedia: 'On ne vous entend pas encore, mais on peut vous ouvrir.',
    noMicrophone: 'Le micro ne fonctionne pas. On peut quand même vous ouvrir.',
    voiceOnly: 'Appel vocal',
    selfView: 'Ce que verra le résident',
    cancel: 'Annuler l’appel',
    end: 'Raccrocher',
    again: 'Rappeler',
    reply: 'Message pour vous',
    leaveMessage: 'Laisser un message',
  },
  outcomes: {
    unanswered: {
      title: 'Pas de réponse',
      message: '{{unit}} : personne n’a pu répondre.',
    },
    unavailable: {
      title: 'Indisponible',
      message: '{{unit}} : personne n’est joignable pour le moment.',
    },
    ended: {
      title: 'Appel terminé',
      message: 'Merci de votre visite.',
    },
    failed: 'L’appel n’a pas abouti',
  },
  replies: {
    on_my_way: 'J’arrive',
    leave_at_door: 'Laissez-le à la porte',
    come_back_later: 'Merci de repasser plus tard',
  },
  message: {
    title: 'Message pour {{unit}}',
    presets: {
      delivery_left: 'J’ai déposé un colis',
      will_return: 'Je repasserai plus tard',
      please_call: 'Merci de m’appeler',
    },
    write: 'Écrire un autre message',
    field: 'Votre message',
    send: 'Envoyer le message',
    sent: 'Message envoyé',
    sentHint: 'Il est enregistré avec votre appel.',
    notAllowed: 'Il n’est plus possible de laisser un message pour cet appel.',
  },
  door: {
    title: 'La porte est ouverte',
    message: 'Entrez, je vous en prie.',
  },
  keypad: {
    title: 'Saisissez votre code PIN',
    hint: 'Les 6 chiffres envoyés par votre hôte',
    progress: 'Chiffres saisis : {{digitCount}} sur 6',
  },
  scanner: {
    title: 'Présentez votre pass',
    hint: 'Placez le code QR devant la caméra, avec l’écran bien lumineux.',
    preview: 'Image de la caméra',
    failed: 'La caméra ne fonctionne pas',
    failedHint: 'Vous pouvez toujours appeler votre hôte.',
  },
  entry: {
    checking: 'Un instant…',
    opensAt: 'Il sera valable à partir du {{time}}.',
    retryIn: 'Réessayez dans {{minutes}} min ou appelez votre hôte.',
    hostNotified: 'Votre hôte a été prévenu',
    hostNotifiedHint: 'Patientez ici. Il peut vous ouvrir depuis son téléphone.',
  },
  refusals: {
    pass_not_started: {
      title: 'Vous êtes un peu en avance',
      message: 'Ce pass n’est pas encore valable.',
    },
    pass_outside_hours: {
      title: 'Ce pass a d’autres horaires',
      message: 'Il n’ouvre qu’à certains jours et certaines heures.',
    },
    pass_expired: {
      title: 'Ce pass a expiré',
      message: 'Votre hôte peut vous en envoyer un autre.',
    },
    pass_revoked: {
      title: 'Ce pass n’est plus valable',
      message: 'Veuillez contacter votre hôte.',
    },
    pass_used_up: {
      title: 'Ce pass est épuisé',
      message: 'Votre hôte peut vous en envoyer un autre.',
    },
    pass_wrong_entrance: {
      title: 'Ce pass est pour une autre entrée',
      message: 'Votre invitation indique où l’utiliser.',
    },
    pass_unknown: {
      title: 'Nous ne reconnaissons pas ce pass',
      message: 'Présentez le code QR envoyé par votre hôte.',
    },
    pin_unknown: {
      title: 'Ce code PIN n’a pas fonctionné',
      message: 'Vérifiez les chiffres et réessayez.',
    },
    pin_entry_paused: {
      title: 'La saisie des codes PIN est suspendue',
      message: 'Vous pouvez toujours appeler votre hôte.',
    },
    entrance_offline: {
      title: 'Cette entrée est hors ligne',
      message: 'Votre pass n’a pas été utilisé. Essayez une autre entrée ou appelez votre hôte.',
    },
    entrance_timeout: {
      title: 'L’entrée n’a pas répondu',
      message: 'Si la porte est toujours fermée, réessayez.',
    },
    rate_limited: {
      title: 'Trop de tentatives',
      message: 'Veuillez patienter un instant.',
    },
    network_error: {
      title: 'Connexion impossible',
      message: 'Si la porte est toujours fermée, réessayez.',
    },
  },
} satisfies typeof en;
