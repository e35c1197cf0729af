import type { places as english } from '@/services/i18n/locales/en/places';

export const places: typeof english = {
  save: 'Enregistrer le lieu',
  edit: 'Modifier le lieu enregistré',
  saved: 'Lieu enregistré. Revenez en arrière pour en ajouter un\u00A0autre.',
  removed: 'Lieu retiré\u00A0: {{label}}',
  removedLastAlerts: 'Lieu retiré\u00A0: {{label}}. Plus aucun lieu n’a d’alertes.',
  editNamed: 'Renommer ou retirer {{label}}',
  undo: 'Annuler',
  limitReached:
    'Vous pouvez enregistrer jusqu’à {{limit}} lieux. Retirez-en un pour faire de la place.',
  sheet: {
    title: 'Lieu enregistré',
    name: 'Nom',
    length: '{{length}} / {{limit}}',
    error: {
      empty: 'Donnez un nom à ce lieu.',
      tooLong: '{{limit}} caractères au maximum.',
    },
    keepName: 'Garder le nom précédent',
    makePrimary: 'En faire mon lieu principal',
    isPrimary: 'Votre lieu principal',
    primaryHint: 'L’accueil et le widget comptent les jours jusqu’à son éclipse.',
    remove: 'Retirer de mes lieux',
  },
  storage: {
    failedWrite: {
      title: 'Vos dernières modifications ne sont pas enregistrées',
      message: 'Votre téléphone manque peut-être d’espace. Libérez-en avant de fermer Umbrario.',
      toast: 'Impossible d’enregistrer cette modification.',
    },
    failedRead: {
      title: 'Certaines données n’ont pas pu être chargées',
      message:
        'Elles sont restées intactes. Tant qu’elles ne sont pas chargées, des modifications peuvent être perdues.',
    },
    newerVersion: {
      title: 'Certaines données demandent une version plus récente',
      message:
        'Elles sont restées intactes. Mettez Umbrario à jour pour les voir. D’ici là, des modifications peuvent être perdues.',
    },
    corrupt: {
      title_one: '{{count}} élément enregistré est endommagé',
      title_other: '{{count}} éléments enregistrés sont endommagés',
      message:
        'Le reste est intact, et une copie est conservée sur ce téléphone. Vérifiez vos lieux et vos réglages.',
      acknowledge: 'Compris',
    },
  },
  crash: {
    title: 'Un problème est survenu',
    message:
      'Vos lieux sont intacts. Si une éclipse est en cours, gardez vos lunettes spéciales éclipse.',
    action: 'Retour à l’accueil',
  },
};
