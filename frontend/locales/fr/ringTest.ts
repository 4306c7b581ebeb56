import type en from '../en/ringTest';

export default {
  title: 'Test des notifications',
  start: 'Faire sonner ce téléphone',
  startAgain: 'Refaire le test',
  idle: {
    title: 'Votre téléphone sonnera-t-il ?',
    message: 'Nous envoyons un appel test, comme celui d’un visiteur. Seul ce téléphone sonnera.',
  },
  running: { title: 'Appel en cours…', message: 'Cela prend en général une ou deux secondes.' },
  rang: {
    title: 'Votre téléphone a sonné',
    message: 'Les appels des visiteurs arrivent sur ce téléphone.',
    slowMessage:
      'C’est plus lent que d’habitude. Un signal faible ou l’économiseur de batterie peut retarder les appels.',
    delay: '{{seconds}} s',
  },
  blockers: {
    notifications_off: {
      title: 'Les notifications sont désactivées',
      message: 'Lintel en a besoin pour vous prévenir quand quelqu’un sonne.',
      action: 'Activer les notifications',
    },
    full_screen_off: {
      title: 'Le plein écran est désactivé',
      message: 'Sans lui, un appel est facile à manquer quand le téléphone est verrouillé.',
      action: 'Autoriser le plein écran',
    },
    do_not_disturb: {
      title: 'Ne pas déranger est activé',
      message: 'Tant qu’il est activé, les visiteurs ne peuvent pas faire sonner ce téléphone.',
      action: 'Désactiver Ne pas déranger',
    },
    do_not_disturb_schedule: {
      title: 'Ne pas déranger est programmé en ce moment',
      message: 'Les visiteurs ne peuvent pas faire sonner ce téléphone aux heures choisies.',
      action: 'Modifier les horaires',
    },
    no_push_token: {
      title: 'Ce téléphone n’est pas encore prêt pour les appels',
      message: 'Pour l’instant, il ne sonne que si Lintel est ouvert.',
      action: 'Configurer ce téléphone',
    },
    push_not_configured: {
      title: 'Votre résidence n’a pas activé les alertes',
      message:
        'Les appels ne sonnent que si Lintel est ouvert. Demandez à votre gestionnaire de les activer.',
      action: 'Refaire le test',
    },
    not_delivered: {
      title: 'L’appel test n’est pas arrivé',
      message:
        'Vérifiez que les économiseurs de batterie et de données laissent Lintel fonctionner en arrière-plan.',
      action: 'Ouvrir les réglages',
    },
  },
  checks: {
    heading: 'Pour recevoir un appel',
    notifications: 'Notifications',
    fullScreen: 'Plein écran',
    doNotDisturb: 'Ne pas déranger',
    delivery: 'Réception',
    on: 'Oui',
    off: 'Non',
    working: 'Fonctionne',
    notWorking: 'En échec',
    notTested: 'Non testée',
  },
  noProperty: {
    title: 'Aucune résidence associée',
    message: 'Demandez une invitation à votre gestionnaire, puis testez votre téléphone.',
  },
  offline: 'Hors ligne — connectez-vous pour tester votre téléphone',
} satisfies typeof en;
