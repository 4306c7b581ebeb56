import type en from '../en/household';

export default {
  title: 'Foyer',
  count_one: '{{count}} membre sur {{limit}}',
  count_other: '{{count}} membres sur {{limit}}',
  explanation: 'Tous les téléphones sonnent. Le premier qui répond prend l’appel.',
  readOnly: 'Seul le titulaire peut inviter ou retirer des membres.',
  staffReadOnly: 'Votre gestionnaire décide qui figure sur cette liste.',
  member: 'Membre du foyer',
  members: 'Membres',
  invited: 'Invitations',
  self: '{{name}} (vous)',
  options: 'Options pour {{name}}',
  alone: {
    title: 'Il n’y a que vous',
    message:
      'Invitez vos proches ou vos collègues\u00a0: ils pourront aussi répondre aux visiteurs et ouvrir les entrées.',
  },
  expiry: {
    days_one: 'Expire dans {{count}} jour',
    days_other: 'Expire dans {{count}} jours',
    hours_one: 'Expire dans l’heure',
    hours_other: 'Expire dans {{count}} heures',
    expired: 'Invitation expirée',
  },
  invite: {
    action: 'Inviter',
    title: 'Inviter quelqu’un',
    description:
      'Cette personne recevra les appels, ouvrira les mêmes entrées que vous et verra l’historique partagé.',
    email: 'Son e-mail',
    language: 'Langue de l’invitation',
    languageHint: 'Si elle utilise déjà Lintel, elle la recevra dans sa propre langue.',
    send: 'Envoyer l’invitation',
    sent: 'Invitation envoyée à {{email}}',
    full: 'Votre foyer est complet',
    notSent: 'Invitation non envoyée',
    details: 'Invitation',
    resend: 'Renvoyer l’invitation',
    cancel: 'Annuler l’invitation',
    cancelled: 'Invitation annulée',
  },
  remove: {
    action: 'Retirer du foyer',
    title: 'Retirer {{name}}\u00a0?',
    message:
      'Sa session sera fermée aussitôt\u00a0: plus d’appels ni d’accès à vos entrées. Nous l’en informerons par e-mail.',
    passes_one: '{{count}} de ses pass est encore valable',
    passes_other: '{{count}} de ses pass sont encore valables',
    keep_one: 'Le conserver',
    keep_other: 'Les conserver',
    revoke_one: 'Le révoquer',
    revoke_other: 'Les révoquer',
    confirm: 'Retirer',
    confirmAndRevoke: 'Retirer et révoquer',
    done: 'Vous avez retiré {{name}}',
  },
} satisfies typeof en;
