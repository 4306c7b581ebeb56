import type en from '../en/auth';

export default {
  welcome: {
    tagline: 'Voyez qui est là.\nOuvrez, où que vous soyez.',
    emailLabel: 'L’e-mail de votre invitation',
    sendCode: 'Recevoir un code',
    usePassword: 'Utiliser un mot de passe',
  },
  email: {
    label: 'E-mail',
    placeholder: 'nom@exemple.com',
    invalid: 'Saisissez une adresse e-mail valide.',
  },
  code: {
    title: 'Saisissez le code',
    message:
      'Si {{email}} a reçu une invitation, un code à 6 chiffres arrive. Il est valable 10 minutes.',
    label: 'Code à 6 chiffres',
    paste: 'Coller le code',
    incomplete: 'Saisissez les 6 chiffres.',
    clipboardEmpty: 'Copiez d’abord le code reçu par e-mail.',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code dans {{seconds}} s',
    resent: 'Un nouveau code vous a été envoyé.',
  },
  password: {
    title: 'Bon retour',
    message: 'Connectez-vous avec le mot de passe défini dans Lintel.',
    label: 'Mot de passe',
    required: 'Saisissez votre mot de passe.',
    show: 'Afficher le mot de passe',
    hide: 'Masquer le mot de passe',
    useCode: 'Oublié\u00a0? Recevoir un code',
  },
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  permissions: {
    title: 'Ne manquez aucune visite',
    message: 'Lintel n’utilise jamais votre caméra. Voici ce dont il a besoin.',
    allow: 'Autoriser',
    allowNamed: 'Autoriser {{name}}',
    granted: 'Activé',
    denied: 'Désactivé',
    required: 'Pour les appels',
    optional: 'Facultatif',
    notifications: {
      title: 'Notifications',
      reason: 'Pour que votre téléphone sonne quand quelqu’un est à la porte, même verrouillé.',
    },
    microphone: {
      title: 'Micro',
      reason: 'Pour que vos visiteurs vous entendent. Il ne s’active que lorsque vous répondez.',
    },
    location: {
      title: 'Position',
      reason:
        'Affiche l’entrée la plus proche à votre arrivée. Elle ne quitte jamais votre téléphone.',
    },
  },
  invitations: {
    title: 'On vous invite',
    message: 'Acceptez pour répondre aux visiteurs et ouvrir les entrées depuis ce téléphone.',
    invitedBy: 'De la part de {{name}}',
    invitedByManager: 'De la part de votre gestionnaire',
    expires: 'Valable jusqu’au {{date}}',
    accept: 'Accepter',
    acceptNamed: 'Accepter l’invitation à {{name}}',
    decline: 'Refuser',
    declineNamed: 'Refuser l’invitation à {{name}}',
    declineTitle: 'Refuser cette invitation\u00a0?',
    declineMessage: 'Il vous faudra une nouvelle invitation pour rejoindre {{name}}.',
    later: 'Décider plus tard',
  },
  otherAccount: {
    title: 'Cette invitation concerne un autre compte',
    message: 'Elle a été envoyée à {{invitedEmail}}, et vous utilisez le compte {{email}}.',
    switch: 'Changer de compte',
  },
  noProperty: {
    title: 'Aucune résidence associée pour l’instant — contactez votre gestionnaire.',
    message: 'Demandez-lui d’inviter {{email}}. Votre invitation apparaîtra ici.',
    checkAgain: 'Vérifier à nouveau',
    unchanged: 'Pas encore d’invitation.',
  },
} satisfies typeof en;
