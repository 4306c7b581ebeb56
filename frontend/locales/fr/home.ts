import type en from '../en/home';

export default {
  entrances: 'Entrées',
  recent: 'Activité récente',
  open: 'Ouvrir',
  opened: 'Ouvert',
  offline: 'Hors ligne',
  openEntrance: 'Ouvrir {{name}}',
  entranceOpened: 'Ouvert\u00a0: {{name}}',
  entranceOffline: 'Hors ligne\u00a0: {{name}}',
  offlineBanner: 'Hors ligne — impossible d’ouvrir les entrées',
  empty: {
    title: 'Aucune entrée pour l’instant',
    message: 'Demandez à votre gestionnaire l’accès aux entrées que vous utilisez.',
  },
  switcher: {
    title: 'Vos résidences',
    label: 'Changer de résidence\u00a0: {{name}}',
    hint: 'Les appels de toutes vos résidences sonnent sur ce téléphone.',
  },
  arrival: {
    nearby: 'À proximité · {{meters}} m',
    open: 'Ouvrir l’entrée à proximité\u00a0: {{name}}',
    away: 'Raccourci d’arrivée',
    awayTitle: 'Rien à proximité',
    awayMessage: 'L’entrée la plus proche s’affichera ici à votre arrivée.',
  },
  dnd: {
    title: 'Ne pas déranger',
    on: 'Activé · les appels ne sonnent pas',
    off: 'Couper la sonnerie',
    scheduled: 'Programmé\u00a0: {{start}} – {{end}}',
  },
  cannotRing: {
    title: 'Les appels ne peuvent pas sonner',
    message: 'Activez les notifications pour savoir quand quelqu’un est à la porte.',
    allow: 'Activer les notifications',
  },
  fullScreen: {
    title: 'Les appels ne s’affichent pas en plein écran',
    message: 'Autorisez les notifications en plein écran pour ne manquer aucune visite.',
  },
  invitations_one: '{{count}} invitation',
  invitations_other: '{{count}} invitations',
} satisfies typeof en;
