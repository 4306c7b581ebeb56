import type en from '../en/common';

export default {
  actions: {
    retry: 'Réessayer',
    cancel: 'Annuler',
    close: 'Fermer',
    back: 'Retour',
    done: 'Terminé',
    save: 'Enregistrer',
    continue: 'Continuer',
    openSettings: 'Ouvrir les réglages',
  },
  tabs: {
    home: 'Accueil',
    passes: 'Pass',
    history: 'Historique',
    household: 'Foyer',
  },
  entranceTypes: {
    gate: 'Portail',
    door: 'Porte',
    garage: 'Garage',
    elevator: 'Ascenseur',
  },
  roles: {
    holder: 'Titulaire',
    household: 'Membre',
    staff: 'Personnel',
  },
  settings: 'Réglages',
  unit: 'Logement {{name}}',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  tomorrow: 'Demain',
  timeZone: 'heure de {{city}}',
  loading: 'Chargement',
  loadFailed: 'Chargement impossible',
  rateLimited_one: 'Trop de tentatives. Réessayez dans une minute.',
  rateLimited_other: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
  offline: {
    title: 'Vous êtes hors ligne',
    message: 'Le contenu s’affichera dès le retour de la connexion.',
    readOnly: 'Hors ligne — dernières données enregistrées',
  },
  failure: {
    title: 'Un problème est survenu',
    message: 'Rien n’a été perdu. Réessayez ou relancez Lintel.',
  },
} satisfies typeof en;
