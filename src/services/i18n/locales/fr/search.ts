import type { search as english } from '@/services/i18n/locales/en/search';

export const search: typeof english = {
  label: 'Chercher un lieu ou saisir des coordonnées',
  placeholder: 'Lieu, lien ou coordonnées',
  clear: 'Effacer la recherche',
  pickOnMap: 'Choisir sur la carte',
  filter: 'Éclipse du {{date}}',
  clearFilter: 'Retirer le filtre de l’éclipse du {{date}}',
  linkedEclipse: 'Ce lien concerne l’éclipse du {{date}}',
  linkViewport: 'Centre de la carte de ce lien',
  alsoCalled: 'Autre nom\u00A0: {{name}}',
  quality: {
    corrected: 'Vouliez-vous dire…',
    partial: 'Résultat approchant (ni rues ni commerces)',
  },
  kind: {
    city: 'Ville',
    town: 'Ville',
    village: 'Village',
    district: 'Quartier',
    locality: 'Localité',
    beach: 'Plage',
    cape: 'Cap',
    summit: 'Sommet',
    viewpoint: 'Point de vue',
    landmark: 'Site',
    airport: 'Aéroport',
  },
  start: {
    title: 'Où serez-vous\u00A0?',
    message:
      'Saisissez une ville, une plage ou un aéroport, ou collez un lien de carte ou des coordonnées comme 35.77,\u00A0-5.80. Aucune connexion n’est nécessaire.',
  },
  noMatch: {
    title: 'Aucun lieu de ce nom',
    message:
      'Aucun résultat pour «\u00A0{{query}}\u00A0». Essayez une ville voisine, ou choisissez le point sur la carte.',
  },
  outsideArea: {
    title: 'Pas dans cette région',
    message:
      'Aucun résultat pour «\u00A0{{query}}\u00A0». Cherchez-vous {{name}} ({{region}})\u00A0?',
    action: 'Chercher {{name}}',
  },
  tooLong: {
    title: 'C’est trop long',
    message: 'Une recherche peut compter jusqu’à {{limit}} caractères.',
  },
};
