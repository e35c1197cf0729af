import type { sky as english } from '@/services/i18n/locales/en/sky';

export const sky: typeof english = {
  timeSlider: 'Hora mostrada en el dibujo del cielo',
  beads: 'Perlas de Baily',
  hills: 'Montes, a {{altitude}}°',
  hiddenRing: 'El anillo, oculto',
  hiddenSun: 'El Sol, oculto',
  timelineTitle: {
    total: 'La totalidad, segundo a segundo',
    annular: 'El anillo, segundo a segundo',
  },
  steps: {
    totalityStart: {
      title: 'Última luz del Sol',
      preview: 'Últimas perlas',
      onTime: 'Tras las montañas de la Luna',
      early: '{{duration}} antes, tras las montañas lunares',
      late: '{{duration}} después, por un valle lunar',
    },
    unfilteredStart: { title: 'Gafas fuera', details: 'Durante {{duration}}, con la guía' },
    unfilteredEnd: { title: 'Ponte las gafas', details: 'Aviso {{duration}} antes' },
    totalityEnd: {
      title: 'Vuelve la luz',
      preview: 'Primeras perlas',
      onTime: 'Por un valle lunar',
      early: '{{duration}} antes, por un valle lunar',
      late: '{{duration}} después, por el relieve lunar',
    },
    annularityStart: {
      title: 'El anillo se cierra',
      preview: 'Se cierra',
      onTime: 'Libre de las montañas de la Luna',
      early: '{{duration}} antes, por los valles lunares',
      late: '{{duration}} después, por el relieve lunar',
    },
    annularityEnd: {
      title: 'El anillo se rompe',
      preview: 'Se rompe',
      onTime: 'En una montaña lunar',
      early: '{{duration}} antes, en una montaña lunar',
      late: '{{duration}} después, por los valles lunares',
    },
  },
  shortfall: {
    absent: {
      total:
        'Aquí la luz del Sol no deja de colarse por los valles de la Luna: no hay totalidad real.',
      annular: 'Aquí las montañas de la Luna parten el anillo en perlas. No llega a cerrarse.',
    },
    short: {
      total: 'Aquí los valles de la Luna reducen la totalidad real a {{duration}}.',
      annular: 'Aquí las montañas de la Luna solo dejan el anillo entero durante {{duration}}.',
    },
  },
  filterRule:
    'Para este punto exacto. En cualquier otro momento, y siempre que veas luz del Sol, usa gafas certificadas ISO\u00A012312-2.',
  noUnfilteredInterval: {
    approximate:
      'Usa gafas certificadas ISO\u00A012312-2 siempre que veas luz del Sol. El tiempo sin ellas depende de tu posición exacta.',
    total:
      'Aquí la totalidad es demasiado corta o incierta para mirar a simple vista. Usa gafas certificadas ISO\u00A012312-2 todo el tiempo.',
    annular:
      'El anillo es luz directa del Sol. Usa gafas certificadas ISO\u00A012312-2 todo el tiempo.',
  },
};
