import type { detail as english } from '@/services/i18n/locales/en/detail';

export const detail: typeof english = {
  times: 'Horario',
  localTime: '{{date}} · hora local, {{offset}}',
  path: 'En el mapa',
  source: {
    official: 'Dato oficial del municipio',
    officialMethod: 'Según los mapas del IGN, en el centro urbano',
    computed: 'Calculado',
  },
  nearTotal: {
    title: 'Un {{percent}} no es totalidad',
    message:
      'El Sol aún deslumbra: ni oscuridad ni corona. No mires nunca sin gafas certificadas ISO\u00A012312-2.',
  },
  alwaysFiltered: {
    title: 'No hay ningún momento seguro',
    message: 'Aquí, mira al Sol solo con gafas certificadas ISO\u00A012312-2.',
  },
  limbAbsent: {
    total: 'Aquí puede que el Sol no se tape del todo',
    annular: 'El anillo puede no cerrarse aquí',
  },
  limbShort: {
    total: 'Aquí la totalidad real es mucho más corta',
    annular: 'Aquí el anillo completo dura mucho menos',
  },
  limbMessage:
    'Tan cerca del borde deciden los montes y valles de la Luna. Adéntrate más en la franja.',
  approximate: {
    title: 'Posición aproximada (±{{accuracy}})',
    openMap: 'Elige tu punto en el mapa',
  },
  laterEclipse: 'Más adelante: {{date}}',
  details: {
    title: 'Detalles',
    subtitle: 'Magnitud, altitud y método',
    method: {
      official:
        'El Instituto Geográfico Nacional (IGN) publica los mapas oficiales del eclipse. Este dato se ha leído en ellos, en el centro del municipio. Las horas se calculan para tu punto exacto.',
      computed:
        'Calculado en este móvil para tu punto exacto, con los datos de eclipses de la NASA. El horario supone una Luna lisa y un horizonte llano.',
    },
    obscuration: 'Oscurecimiento',
    obscurationMeaning: 'Parte cubierta del disco solar',
    magnitude: 'Magnitud',
    magnitudeMeaning: 'Parte cubierta de su diámetro',
    elevation: 'Altitud',
    elevationSource: {
      fix: 'Medida por este móvil',
      gazetteer: 'Registrada para este lugar',
      estimate: 'Estimada por un lugar cercano',
    },
    about: 'unos {{value}}',
  },
  nextEclipse: 'Próximo eclipse aquí: {{date}}',
  action: { compass: 'Brújula', forecast: 'Nubes', map: 'Mapa' },
};
