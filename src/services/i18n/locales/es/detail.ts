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
  nextEclipse: 'Próximo eclipse aquí: {{date}}',
  action: { compass: 'Brújula', forecast: 'Previsión', map: 'Mapa', alerts: 'Avisos' },
};
