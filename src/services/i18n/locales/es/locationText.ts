import type { locationText as english } from '@/services/i18n/locales/en/locationText';

const CHECK_COORDINATES = 'Revisa las coordenadas';

export const locationText: typeof english = {
  latitudeOutOfRange: {
    title: CHECK_COORDINATES,
    message: 'La latitud {{value}} no es válida: va de −90 a 90. La latitud se escribe primero.',
  },
  longitudeOutOfRange: {
    title: CHECK_COORDINATES,
    message: 'La longitud {{value}} no es válida: va de −180 a 180.',
  },
  minutesOutOfRange: {
    title: CHECK_COORDINATES,
    message: '{{value}} minutos no es un valor válido: deben ser menos de 60.',
  },
  secondsOutOfRange: {
    title: CHECK_COORDINATES,
    message: '{{value}} segundos no es un valor válido: deben ser menos de 60.',
  },
  ambiguousCoordinates: {
    title: CHECK_COORDINATES,
    message: '«{{value}}» se puede leer de varias formas. Escríbelo así: 36,01\u00A0-5,60.',
  },
  incompleteCoordinates: {
    title: 'Sigue escribiendo',
    message: 'Hacen falta la latitud y la longitud, como en 36,01\u00A0-5,60.',
  },
  malformedNumber: {
    title: CHECK_COORDINATES,
    message: '«{{value}}» no es un número. Mira si sobra algún carácter.',
  },
  severalLocations: {
    title: 'Hay más de un punto',
    message: 'El texto contiene varios puntos distintos. Pega solo el que buscas.',
  },
  postcode: {
    title: 'Parece un código postal',
    message: 'Umbrario no incluye códigos postales. Escribe el nombre de la localidad.',
  },
  unsupportedFormat: {
    title: 'Formato no admitido',
    message: 'No se pueden leer MGRS, ED50 ni what3words. Pega la latitud y la longitud del punto.',
  },
  invalidPlusCode: {
    title: 'Revisa el plus code',
    message: '{{value}} no es un plus code válido.',
  },
  plusCodeWithoutLocality: {
    title: 'Añade la localidad',
    message: '{{value}} es un plus code corto. Escribe detrás la localidad más cercana.',
  },
  unknownLocality: {
    title: 'No se encuentra la localidad',
    message: 'El plus code depende de «{{value}}», que no aparece. Prueba con una ciudad cercana.',
  },
  invalidUtm: {
    title: 'Revisa las coordenadas UTM',
    message: 'El huso no cuadra con esos números. Escríbelas así: 30S\u00A0265289\u00A03988672.',
  },
  utmWithoutZone: {
    title: 'Añade el huso UTM',
    message: 'Hacen falta el huso y su letra, como en 30S\u00A0265289\u00A03988672.',
  },
  shortLink: {
    title: 'Es un enlace acortado',
    message:
      'No lleva coordenadas. Ábrelo en tu aplicación de mapas, copia las coordenadas o el plus code del punto y pégalos aquí.',
  },
  linkWithoutCoordinates: {
    title: 'El enlace no tiene coordenadas',
    message:
      'Abre el enlace en tu aplicación de mapas, copia las coordenadas del punto y pégalas aquí.',
  },
  malformedLink: {
    title: 'El enlace está dañado',
    message: 'El enlace está incompleto o dañado. Pídelo de nuevo o busca el lugar.',
  },
  unknownEclipse: {
    title: 'Eclipse desconocido',
    message: 'El enlace es de un eclipse del «{{value}}», que no está en Umbrario.',
  },
  textTooLong: {
    title: 'Texto demasiado largo',
    message: 'Puedes pegar hasta {{limit}} caracteres. Pega solo el enlace o el lugar.',
  },
};
