import type { map as english } from '../en/map';

export const map: typeof english = {
  open: 'Mapa de la franja',
  line: {
    centreLine: 'Línea central',
    northLimit: 'Límite norte',
    southLimit: 'Límite sur',
    limitStrip: 'En el límite',
  },
};
