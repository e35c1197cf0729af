import type { compare as english } from '@/services/i18n/locales/en/compare';

export const compare: typeof english = {
  title: 'Comparar',
  placeCount_one: '{{count}} lugar',
  placeCount_other: '{{count}} lugares',
  best: {
    total: 'La totalidad más larga',
    annular: 'El anillo más largo',
    overall: 'La mejor opción',
  },
  noWinner: 'Sin ganador claro',
  reason: {
    duration: '{{duration}} más que {{rival}}, a {{distance}}',
    obscuration: '{{percent}} del Sol cubierto; {{rival}} se queda en el {{rivalPercent}}',
    history: 'Despejado el {{percent}} de los días; {{rival}} se queda en el {{rivalPercent}}',
    forecast: 'Se prevé un {{percent}} de nubes; {{rival}} llega al {{rivalPercent}}',
    view: 'Horizonte libre, mientras que {{rival}} tiene montes delante',
    unknownView: '{{rival}} tiene montes delante. Aquí necesitas un horizonte despejado.',
    onlyCentral: {
      total: 'El único de tus lugares con la totalidad asegurada',
      annular: 'El único de tus lugares con el anillo asegurado',
    },
    onlyVisible: 'El único de tus lugares desde el que se ve este eclipse',
    tie: 'Apenas hay diferencia: {{name}} o {{rival}}',
    nearLimit: '{{name}} es el que más se acerca, pero está demasiado al borde de la franja',
    centralOvercast: {
      total: '{{rival}} tiene totalidad, pero allí se prevé cielo cubierto',
      annular: '{{rival}} tiene anillo, pero allí se prevé cielo cubierto',
    },
    overcast:
      'Se prevé cielo cubierto. La previsión de cada lugar indica dónde estará más despejado.',
    hidden: 'Los montes tapan el Sol en tus lugares. Abre uno para buscar mejores vistas cerca.',
  },
  onePlace: 'Guarda otro lugar para saber cuál es la mejor opción.',
  noneVisible: {
    title: 'No se ve desde tus lugares',
    message: 'Elige otro eclipse o busca en el mapa un lugar desde el que se vea este.',
    action: 'Abrir el mapa',
  },
  column: {
    rank: 'Mejores',
    place: 'Lugar',
    total: 'Totalidad',
    annular: 'Anillo',
    duration: 'Duración',
    view: 'Vista',
    history: 'Despej.',
    forecast: 'Nubes',
    distance: 'Dist.',
  },
  sort: {
    choose: 'Ordenar por: {{column}}',
    forward: 'Ordenado por: {{column}}',
    reversed: 'Ordenado por: {{column}}, en orden inverso',
  },
  start: 'a las {{time}}',
  aboutMinutes: '≈{{minutes}}\u00A0min',
  underOneMinute: '<1\u00A0min',
  spoken: {
    sun: 'Sol: {{altitude}}',
    history: 'Despejado el {{percent}} de los días en años anteriores',
    forecast: '{{percent}} de nubes bajas y medias',
    distance: 'A {{distance}} de tu lugar principal',
    primary: 'Tu lugar principal',
  },
  legend: {
    total: 'Totalidad: minutos y segundos. Inicio en {{offset}}.',
    annular: 'Anillo: minutos y segundos. Inicio en {{offset}}.',
    view: 'Vista: la altura del Sol.',
    viewWithSkyline: 'Vista: la altura del Sol, con un ojo donde ningún monte lo tapa.',
    history: 'Despej.: días despejados en años anteriores.',
    forecast:
      'Nubes: la previsión de nubes bajas y medias. El total suma las altas, que suelen dejar ver el Sol.',
    distance: 'Dist.: en línea recta desde tu lugar principal.',
  },
  addHistory: 'Ver las nubes de otros años',
  historyTitle: '{{name}}, otros años',
  addPlace: 'Añadir un lugar',
  empty: {
    title: 'Nada que comparar todavía',
    message: 'Guarda dos o más lugares para saber desde cuál se verá mejor.',
  },
};
