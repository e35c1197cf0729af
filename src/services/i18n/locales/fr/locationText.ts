import type { locationText as english } from '@/services/i18n/locales/en/locationText';

const CHECK_COORDINATES = 'Vérifiez les coordonnées';

export const locationText: typeof english = {
  latitudeOutOfRange: {
    title: CHECK_COORDINATES,
    message:
      'La latitude {{value}} est impossible\u00A0: elle va de −90 à 90. Elle s’écrit en premier.',
  },
  longitudeOutOfRange: {
    title: CHECK_COORDINATES,
    message: 'La longitude {{value}} est impossible\u00A0: elle va de −180 à 180.',
  },
  minutesOutOfRange: {
    title: CHECK_COORDINATES,
    message: '{{value}} minutes, c’est trop\u00A0: les minutes restent inférieures à 60.',
  },
  secondsOutOfRange: {
    title: CHECK_COORDINATES,
    message: '{{value}} secondes, c’est trop\u00A0: les secondes restent inférieures à 60.',
  },
  ambiguousCoordinates: {
    title: CHECK_COORDINATES,
    message:
      '«\u00A0{{value}}\u00A0» peut se lire de plusieurs façons. Écrivez par exemple 35.77,\u00A0-5.80.',
  },
  incompleteCoordinates: {
    title: 'Continuez la saisie',
    message: 'Il faut une latitude et une longitude, par exemple 35.77,\u00A0-5.80.',
  },
  malformedNumber: {
    title: CHECK_COORDINATES,
    message: '«\u00A0{{value}}\u00A0» n’est pas un nombre. Cherchez un caractère en trop.',
  },
  severalLocations: {
    title: 'Plusieurs points',
    message:
      'Ce texte contient plusieurs points différents. Ne collez que celui qui vous intéresse.',
  },
  postcode: {
    title: 'Cela ressemble à un code postal',
    message: 'Umbrario ne connaît pas les codes postaux. Saisissez plutôt le nom de la ville.',
  },
  unsupportedFormat: {
    title: 'Format non pris en charge',
    message:
      'MGRS, ED50 et what3words ne sont pas reconnus. Collez la latitude et la longitude du point.',
  },
  invalidPlusCode: {
    title: 'Vérifiez le plus code',
    message: '{{value}} n’est pas un plus code valide.',
  },
  plusCodeWithoutLocality: {
    title: 'Ajoutez la ville',
    message:
      '{{value}} est un plus code abrégé. Faites-le suivre du nom de la ville la plus proche.',
  },
  unknownLocality: {
    title: 'Ville introuvable',
    message:
      'Ce plus code renvoie au lieu «\u00A0{{value}}\u00A0», qui est introuvable. Essayez une ville voisine plus grande.',
  },
  invalidUtm: {
    title: 'Vérifiez la position UTM',
    message:
      'Le fuseau ne correspond pas à ces nombres. Écrivez par exemple 30S\u00A0265289\u00A03988672.',
  },
  utmWithoutZone: {
    title: 'Ajoutez le fuseau UTM',
    message:
      'Une position UTM commence par son fuseau et sa lettre, par exemple 30S\u00A0265289\u00A03988672.',
  },
  shortLink: {
    title: 'C’est un lien raccourci',
    message:
      'Il ne contient pas de coordonnées. Ouvrez-le dans votre application de cartes, puis copiez les coordonnées ou le plus code du point et collez-les ici.',
  },
  linkWithoutCoordinates: {
    title: 'Pas de coordonnées dans ce lien',
    message:
      'Ouvrez le lien dans votre application de cartes, copiez les coordonnées du point et collez-les ici.',
  },
  malformedLink: {
    title: 'Ce lien est endommagé',
    message: 'Le lien est incomplet ou endommagé. Redemandez-le, ou cherchez le lieu.',
  },
  unknownEclipse: {
    title: 'Éclipse inconnue',
    message: 'Ce lien concerne une éclipse du «\u00A0{{value}}\u00A0», qu’Umbrario ne connaît pas.',
  },
  textTooLong: {
    title: 'C’est trop long',
    message:
      'Un texte collé peut compter jusqu’à {{limit}} caractères. Ne collez que le lien ou le lieu.',
  },
};
