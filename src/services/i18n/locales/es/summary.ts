import type { summary as english } from '@/services/i18n/locales/en/summary';

export const summary: typeof english = {
  official: '{{verdict}} (oficial)',
  covered: '{{percent}} cubierto',
  mismatchNote: {
    locationOutsidePath: 'Punto fuera de la franja',
    locationInsidePath: 'Punto dentro de la franja',
  },
  mismatchHeadline: {
    locationOutsidePath: '{{verdict}}, pero este punto queda fuera de la franja',
    locationInsidePath: '{{verdict}}, aunque este punto queda dentro de la franja',
  },
  clippedPhaseNote: { afterSunrise: 'Solo al amanecer', beforeSunset: 'Solo en el ocaso' },
  clippedPhase: {
    total: {
      afterSunrise: 'El Sol sale cuando acaba la totalidad.',
      beforeSunset: 'El Sol se pone cuando empieza la totalidad.',
    },
    annular: {
      afterSunrise: 'El Sol sale cuando se rompe el anillo.',
      beforeSunset: 'El Sol se pone cuando se forma el anillo.',
    },
  },
  view: {
    label: {
      clear: 'Vista libre',
      partlyHidden: 'Tapado en parte',
      hidden: 'Tras los montes',
      lowSun: 'Sol bajo',
    },
    headline: {
      partlyHidden: '{{verdict}}, en parte tras los montes',
      hidden: '{{verdict}}, pero tras los montes',
    },
    title: {
      partlyHidden: 'Los montes tapan parte del anillo',
      hidden: 'Los montes tapan el anillo',
      lowSun: 'Necesitas un horizonte despejado',
    },
    clear: 'Ningún monte tapa la vista.',
    withoutHills: 'sin los montes',
    lowSunNote: '{{note}}, Sol\u00A0bajo',
    lowSun: 'El Sol está a solo {{altitude}}, hacia el {{direction}}.',
    sunOnHorizon: 'El Sol está en el horizonte, hacia el {{direction}}.',
    hidden: 'El Sol se oculta tras ellos hacia las {{time}}, antes de formarse el anillo.',
    hiddenThroughout: 'El Sol queda tras ellos durante todo el eclipse.',
    partlyHidden:
      'Lo verás aprox. {{minutes}}\u00A0min. El Sol se oculta tras ellos hacia las {{time}}.',
    brieflySeen: 'Lo verás menos de un minuto. El Sol se oculta tras ellos hacia las {{time}}.',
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
    inside: 'dentro, a {{distance}} del {{limit}}',
    outside: 'fuera, a {{distance}} del {{limit}}',
  },
  mismatch: {
    advice: 'Cuenta con un eclipse parcial y adéntrate en la franja para asegurarte.',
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
    accuracy:
      'Tu posición tiene un margen de {{accuracy}} y el borde de la franja está a {{distance}}.',
    limit: {
      total:
        'Este punto queda {{position}} de la franja: demasiado cerca para saber si verás la totalidad.',
      annular:
        'Este punto queda {{position}} de la franja: demasiado cerca para saber si el anillo llegará a cerrarse.',
    },
    officialLimit:
      'El borde de la franja cruza este municipio. No se puede asegurar de qué lado quedarás.',
    belowHorizon: {
      total: 'Aquí la totalidad ocurre con el Sol bajo el horizonte.',
      annular: 'Aquí el anillo se forma con el Sol bajo el horizonte.',
    },
  },
  notVisible: {
    outsideShadow: 'En este eclipse, la sombra de la Luna no llega hasta aquí.',
    belowHorizon: 'Aquí el Sol está bajo el horizonte durante todo este eclipse.',
  },
};
