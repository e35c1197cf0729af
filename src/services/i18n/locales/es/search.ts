import type { search as english } from '@/services/i18n/locales/en/search';

export const search: typeof english = {
  label: 'Busca un lugar o escribe unas coordenadas',
  placeholder: 'Lugar, enlace o coordenadas',
  clear: 'Borrar la búsqueda',
  pickOnMap: 'Elegir en el mapa',
  filter: 'Eclipse del {{date}}',
  clearFilter: 'Quitar el filtro del eclipse del {{date}}',
  linkedEclipse: 'Este enlace es del eclipse del {{date}}',
  linkViewport: 'Centro del mapa de este enlace',
  alsoCalled: 'También {{name}}',
  quality: {
    corrected: 'Quizás quisiste decir…',
    partial: 'Lo más parecido (sin calles ni negocios)',
  },
  kind: {
    city: 'Ciudad',
    town: 'Población',
    village: 'Pueblo',
    district: 'Barrio',
    locality: 'Localidad',
    beach: 'Playa',
    cape: 'Cabo',
    summit: 'Cumbre',
    viewpoint: 'Mirador',
    landmark: 'Lugar de interés',
    airport: 'Aeropuerto',
  },
  start: {
    title: '¿Dónde vas a estar?',
    message:
      'Escribe un pueblo, una playa o un aeropuerto, o pega un enlace de mapa o unas coordenadas, como 36,01\u00A0-5,60. No\u00A0necesitas conexión.',
  },
  noMatch: {
    title: 'Sin resultados',
    message:
      'Ningún lugar coincide con «{{query}}». Prueba con un pueblo cercano o elige el punto en\u00A0el\u00A0mapa.',
  },
  outsideArea: {
    title: 'No está en esa zona',
    message: 'Ningún lugar coincide con «{{query}}». ¿Buscas {{name}} ({{region}})?',
    action: 'Buscar {{name}}',
  },
  tooLong: {
    title: 'Texto demasiado largo',
    message: 'La búsqueda admite hasta {{limit}} caracteres.',
  },
};
