import type en from '../en/settings';

export default {
  title: 'Réglages',
  offline: 'Hors ligne — la plupart des réglages demandent une connexion',
  sections: {
    calls: 'Appels',
    panel: 'Nom sur l’interphone',
    app: 'Application',
    permissions: 'Autorisations',
    account: 'Compte',
  },
  system: 'Système',
  name: {
    title: 'Votre nom',
    add: 'Ajoutez votre nom',
    edit: 'Modifier votre nom\u00a0: {{name}}',
    label: 'Nom',
    hint: 'Votre foyer le voit dans l’historique et sur vos pass.',
    required: 'Saisissez votre nom.',
    saved: 'Nom enregistré',
  },
  language: {
    title: 'Langue',
    notSaved:
      'Modifiée sur ce téléphone seulement. Choisissez-la de nouveau une fois en ligne pour vos e-mails.',
  },
  appearance: {
    title: 'Apparence',
    light: 'Clair',
    dark: 'Sombre',
  },
  dnd: {
    title: 'Ne pas déranger',
    on: 'Activé',
    off: 'Désactivé',
    scheduled: 'Programmé',
    description:
      'Vos téléphones restent silencieux. Le reste du foyer reçoit toujours l’appel, et vous le retrouvez dans l’historique.',
    now: 'Activer maintenant',
    nowDetail: 'Jusqu’à nouvel ordre',
    schedule: 'Programmer',
    scheduleDetail: 'Aux mêmes heures chaque jour',
    start: 'De',
    end: 'À',
    sameDay: 'Silencieux chaque jour de {{start}} à {{end}}.',
    overnight: 'Silencieux de {{start}} à {{end}} le lendemain.',
    timeZone: 'Ce sont les heures de la résidence ({{zone}}), pas celles de votre téléphone.',
    equalEnds: 'Non enregistré. Choisissez des heures de début et de fin différentes.',
    emptyTitle: 'Aucun appel à couper',
    emptyMessage: 'Demandez à votre gestionnaire de vous rattacher à une résidence.',
  },
  panel: {
    switch: 'Afficher mon nom\u00a0: {{property}}, {{unit}}',
    hint: 'Une fois activé, les visiteurs vous trouvent par votre nom. Sinon, ils ne voient que votre logement.',
    needsName: 'Ajoutez votre nom ci-dessus pour que l’interphone puisse l’afficher.',
  },
  permissions: {
    notifications: {
      title: 'Notifications',
      purpose: 'Pour sonner',
    },
    microphone: {
      title: 'Micro',
      purpose: 'Pour vous entendre',
    },
    location: {
      title: 'Position',
      purpose: 'Raccourci d’arrivée',
    },
    granted: 'Oui',
    denied: 'Non',
    undetermined: 'Autoriser',
    hint: 'Votre position ne quitte jamais ce téléphone, et Lintel n’utilise jamais votre caméra.',
  },
  password: {
    set: 'Créer un mot de passe',
    change: 'Changer le mot de passe',
    description:
      'Connectez-vous sans attendre de code. Les codes par e-mail fonctionnent toujours.',
    label: 'Nouveau mot de passe',
    hint: 'Au moins {{minLength}} caractères.',
    invalidLength: 'Utilisez de {{minLength}} à {{maxLength}} caractères.',
    saved: 'Mot de passe enregistré',
  },
  phones: {
    title: 'Téléphones connectés',
    current: 'Ce téléphone',
    others: 'Autres téléphones',
    unnamed: 'Téléphone',
    signedIn: 'Connecté le {{date}}',
    lastUsed: 'Dernière activité\u00a0: {{day}}, {{time}}',
    hint: 'Un téléphone perdu ou inconnu\u00a0? Déconnectez-le.',
    emptyTitle: 'Aucun autre téléphone',
    emptyMessage:
      'Connectez-vous sur un autre téléphone avec le même e-mail, et les deux sonneront.',
    signOutNamed: 'Déconnecter {{name}}',
    confirmTitle: 'Déconnecter {{name}}\u00a0?',
    confirmMessage: 'Il ne sonnera plus et ne pourra plus ouvrir vos entrées.',
    confirm: 'Déconnecter',
    done: '{{name}} a été déconnecté',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter de ce téléphone\u00a0?',
    message: 'Il ne sonnera plus et n’ouvrira plus les entrées avant votre prochaine connexion.',
  },
  deletion: {
    offline: 'Hors ligne — la suppression demande une connexion',
    title: 'Supprimer mes données',
    heading: 'Ce qui va se passer',
    access: {
      title: 'Votre accès prend fin',
      detail:
        'Tous vos téléphones sont déconnectés\u00a0: plus d’appels ni d’ouverture des entrées.',
    },
    passes: {
      title: 'Vos pass sont révoqués',
      detail: 'Les pass et les codes PIN que vous avez créés ne fonctionnent plus.',
    },
    data: {
      title: 'Vos données sont effacées',
      detail:
        'Votre nom et votre e-mail sont effacés, et l’historique ne vous nomme plus. Nous vous le confirmons par e-mail.',
    },
    householdTitle: 'Votre foyer perd aussi son accès',
    householdMessage:
      '{{units}}\u00a0: vous en êtes titulaire. Tous les membres perdront leur accès et leurs pass, et le gestionnaire sera prévenu.',
    confirmTitle: 'Supprimer définitivement vos données\u00a0?',
    confirmMessage:
      'Cette action est irréversible. Pour revenir, il vous faudra une nouvelle invitation.',
    confirm: 'Tout supprimer',
    keep: 'Garder mon compte',
    done: 'Vos données sont en cours de suppression. Nous vous le confirmerons par e-mail.',
  },
} satisfies typeof en;
