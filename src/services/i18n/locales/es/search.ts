import type { search as english } from '@/services/i18n/locales/en/search';

export const search: typeof english = {
  label: 'Busca una localidad o escribe unas coordenadas',
  placeholder: 'Localidad o coordenadas',
  clear: 'Borrar la búsqueda',
  pickOnMap: 'Elegir en el mapa',
  start: {
    title: '¿Dónde vas a estar?',
    message:
      'Escribe una localidad o pega unas coordenadas, como 36,01\u00A0-5,60. No\u00A0necesitas conexión.',
  },
  noMatch: {
    title: 'Sin resultados',
    message:
      'Ninguna localidad coincide con «{{query}}». Revisa cómo se escribe o elige el punto en\u00A0el\u00A0mapa.',
  },
  invalidTitle: {
    coordinates: 'Revisa las coordenadas',
    incomplete: 'Sigue escribiendo',
    link: 'El enlace no tiene coordenadas',
    length: 'Texto demasiado largo',
  },
  invalid: {
    latitudeOutOfRange: 'La latitud {{value}} no es válida: va de −90 a 90.',
    longitudeOutOfRange: 'La longitud {{value}} no es válida: va de −180 a 180.',
    minutesOutOfRange: '{{value}} minutos no es un valor válido: deben ser menos de 60.',
    secondsOutOfRange: '{{value}} segundos no es un valor válido: deben ser menos de 60.',
    ambiguousCoordinates:
      '«{{value}}» se puede leer de varias formas. Escríbelo así: 36,01\u00A0-5,60.',
    incompleteCoordinates: 'Hacen falta la latitud y la longitud, como en 36,01\u00A0-5,60.',
    linkWithoutCoordinates:
      'Abre el enlace en tu aplicación de mapas, copia las coordenadas del punto y pégalas aquí.',
    tooLong: 'La búsqueda admite hasta {{limit}} caracteres.',
  },
};
