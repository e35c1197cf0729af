import type { detail as english } from '@/services/i18n/locales/en/detail';

export const detail: typeof english = {
  timeSlider: 'Hora que muestra el dibujo del cielo',
  times: 'Horario',
  localTime: '{{date}} · hora local, {{offset}}',
  obscuration: 'Oscurecimiento',
  magnitude: 'Magnitud',
  elevation: 'Altitud',
  path: 'En el mapa',
  safeTown: 'Localidad más cercana bien dentro de la franja, con {{duration}} de {{phase}}',
  source: {
    official: 'Dato oficial del municipio',
    officialMethod: 'Según los mapas del IGN, en el centro urbano',
    computed: 'Calculado',
  },
  coverage: {
    max: 'del Sol cubierto',
    sunrise: 'cubierto al salir el Sol',
    sunset: 'cubierto al ponerse el Sol',
  },
  duration: {
    total: {
      whole: 'de totalidad',
      afterSunrise: 'de totalidad tras el amanecer',
      beforeSunset: 'de totalidad antes del ocaso',
    },
    annular: {
      whole: 'de anillo',
      afterSunrise: 'de anillo tras el amanecer',
      beforeSunset: 'de anillo antes del ocaso',
    },
  },
  phase: { total: 'totalidad', annular: 'anillo' },
  limitName: { north: 'límite norte', south: 'límite sur' },
  limitDistance: {
    inside: 'a {{distance}} del {{limit}}, por dentro',
    outside: 'a {{distance}} del {{limit}}, por fuera',
  },
  mismatch: {
    official: '{{municipality}}: {{verdict}} (oficial)',
    outside: 'Este punto queda fuera de la franja: aquí no\u00A0hay\u00A0{{phase}}',
    outsideBy: 'Este punto queda {{distance}} fuera de la franja: aquí no\u00A0hay\u00A0{{phase}}',
    belowHorizon: 'En este punto el Sol estará bajo el horizonte: aquí no\u00A0hay\u00A0{{phase}}',
    inside:
      'Según el cálculo, este punto queda dentro de la franja, con aprox. {{duration}} de {{phase}}',
    insideBy:
      'Según el cálculo, este punto queda {{distance}} dentro de la franja, con aprox. {{duration}} de {{phase}}',
  },
  explanation: {
    limit: {
      total:
        'Este punto queda {{position}}. Está demasiado cerca para saber si verás la totalidad.',
      annular:
        'Este punto queda {{position}}. Está demasiado cerca para saber si el anillo llegará a cerrarse.',
    },
    officialLimit:
      'El borde de la franja cruza este municipio. No se puede asegurar de qué lado quedarás.',
    belowHorizon: {
      total: 'Aquí la totalidad ocurre con el Sol bajo el horizonte.',
      annular: 'Aquí el anillo se forma con el Sol bajo el horizonte.',
    },
  },
  filter: {
    neverTitle: 'No hay ningún momento seguro',
    never: 'Usa todo el tiempo filtros con certificado ISO\u00A012312-2.',
    nearLimitTitle: 'Aquí no te quites las gafas',
    nearLimit:
      'Tan cerca del límite, la luz del Sol puede colarse por los valles de la Luna. Usa todo el tiempo filtros con certificado ISO\u00A012312-2 o adéntrate más en la franja.',
    totalityTitle: 'Gafas puestas, salvo en plena totalidad',
    totality:
      'En este punto exacto, la Luna tapa toda la luz del Sol de {{start}} a {{end}}. El resto del tiempo, y siempre que veas luz solar, usa filtros con certificado ISO\u00A012312-2.',
    approximate:
      'Usa filtros con certificado ISO\u00A012312-2 siempre que veas luz solar. El tiempo sin ellos depende de tu posición exacta.',
  },
  approximate: {
    title: 'Posición aproximada (±{{accuracy}})',
    message: 'Activa la ubicación precisa o elige tu punto en\u00A0el\u00A0mapa.',
  },
  notVisible: {
    outsideShadow: 'En este eclipse, la sombra de la Luna no llega hasta aquí.',
    belowHorizon: 'Aquí el Sol está bajo el horizonte durante todo este eclipse.',
    next: 'Próximo eclipse aquí: {{date}}',
  },
  action: { compass: 'Brújula', forecast: 'Previsión', map: 'Mapa', alerts: 'Avisos' },
};
