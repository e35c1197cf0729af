import type { compare as english } from '@/services/i18n/locales/en/compare';

export const compare: typeof english = {
  title: 'Comparar',
  placeCount_one: '{{count}} lugar',
  placeCount_other: '{{count}} lugares',
  best: {
    total: 'La totalidad más larga',
    annular: 'El anillo más largo',
    partial: 'Donde más se cubre el Sol',
  },
  noneVisible: {
    title: 'No se ve desde tus lugares',
    message: 'Elige otro eclipse o busca en el mapa un lugar desde el que se vea este.',
    action: 'Abrir el mapa',
  },
  sort: {
    duration: 'Duración',
    start: 'Inicio',
    altitude: 'Altura del Sol',
    limit: 'Límite',
    name: 'Nombre',
    choose: 'Ordenar por: {{key}}',
    ascending: 'Ordenado por: {{key}}, ascendente',
    descending: 'Ordenado por: {{key}}, descendente',
  },
  start: 'inicio, {{offset}}',
  altitude: 'de altura',
  insideLimit: 'dentro del límite',
  outsideLimit: 'fuera del límite',
  legend:
    'El inicio es el primer momento visible, en la hora de cada lugar. La altura del Sol es la del máximo del eclipse.',
  addPlace: 'Añadir un lugar',
  empty: {
    title: 'Nada que comparar todavía',
    message: 'Guarda dos o más lugares para saber desde cuál se verá mejor.',
  },
};
